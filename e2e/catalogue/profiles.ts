import type { ViewportSize } from '@playwright/test';

import type { CountryCode } from '@/domain/country';

import type { ScenarioName } from '../../dev/scenarios/scenario-names';

type Profile = {
  name: string;
  countryCode: CountryCode;
  scenarios: ScenarioName[];
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
};

export const PROFILES: Profile[] = [
  {
    name: 'czech-light',
    countryCode: 'CZ',
    scenarios: ['czech'],
    viewport: { width: 390, height: 844 },
    colorScheme: 'light',
  },
  {
    name: 'slovak-dark',
    countryCode: 'SK',
    scenarios: ['slovak'],
    viewport: { width: 360, height: 780 },
    colorScheme: 'dark',
  },
  // Slovak has the longer words.
  {
    name: 'largest-text',
    countryCode: 'SK',
    scenarios: ['slovak', 'large-font'],
    viewport: { width: 320, height: 640 },
    colorScheme: 'light',
  },
  {
    name: 'tablet',
    countryCode: 'CZ',
    scenarios: ['czech'],
    viewport: { width: 820, height: 1180 },
    colorScheme: 'light',
  },
];
