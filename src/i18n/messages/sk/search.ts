import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const search: Translation<typeof cs.search> = {
  placeholder: 'Hľadať službu, domov alebo radu',
};
