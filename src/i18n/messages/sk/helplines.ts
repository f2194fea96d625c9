import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const helplines: Translation<typeof cs.helplines> = {
  title: 'Linky pomoci',
};
