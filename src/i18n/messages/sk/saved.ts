import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const saved: Translation<typeof cs.saved> = {
  title: 'Uložené',
};
