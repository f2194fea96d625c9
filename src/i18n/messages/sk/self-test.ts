import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const selfTest: Translation<typeof cs.selfTest> = {
  title: 'Som opatrovateľ?',
};
