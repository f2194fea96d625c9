export const SCENARIO_NAMES = [
  'czech',
  'slovak',
  'first-run',
  'shortlist',
  'no-telephony',
  'large-font',
  'stale-data',
  'corrupt-storage',
  'failed-read',
  'newer-version',
  'failed-write',
  'render-error',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

/** Parses a comma-separated list. Throws on an unknown name. */
export function parseScenarioNames(text: string): ScenarioName[] {
  return text
    .split(',')
    .map((value) => value.trim())
    .filter((value) => value !== '')
    .map((value) => {
      const scenarioName = SCENARIO_NAMES.find((name) => name === value);
      if (!scenarioName) {
        throw new Error(`Unknown scenario "${value}". Expected: ${SCENARIO_NAMES.join(', ')}.`);
      }
      return scenarioName;
    });
}
