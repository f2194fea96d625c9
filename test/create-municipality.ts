import type { Municipality } from '../pipeline/municipality';

/** Creates an invented village, by default in the district of Kolín. */
export function createMunicipality(overrides: Partial<Municipality> = {}): Municipality {
  return { name: 'Lhota', districtId: 'CZ0204', population: 100, postalCodes: [], ...overrides };
}
