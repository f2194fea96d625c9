/** The seed is fixed, so that a failure is reproducible. */
export const PROPERTY_PARAMETERS = { seed: 20270108, numRuns: 2000 };
