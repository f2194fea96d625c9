import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const settings: Translation<typeof cs.settings> = {
  title: 'Nastavenia',
};
