import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const calculators: Translation<typeof cs.calculators> = {
  title: 'Kalkulačky',
};
