import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const guides: Translation<typeof cs.guides> = {
  title: 'Sprievodca',
};
