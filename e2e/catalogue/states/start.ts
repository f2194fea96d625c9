import { selectLocation } from '../../support/steps';
import type { ScreenState } from '../screen-state';

const LONG_DISTRICT_NAMES = { CZ: 'Rychnov nad Kněžnou', SK: 'Nové Mesto nad Váhom' };
const REMOTE_DISTRICT_NAMES = { CZ: 'Jeseník', SK: 'Snina' };
const POSTAL_CODES = { CZ: '280 02', SK: '080 01' };

export const START_STATES: ScreenState[] = [
  { name: 'welcome', path: '/', scenarios: ['first-run'], expectedText: 'onboarding.privacy' },
  { name: 'picker', path: '/district', scenarios: ['first-run'], expectedText: 'onboarding.picker.title' },
  {
    name: 'picker-municipalities',
    path: '/district',
    performSteps: ({ app }) => app.typeQuery('nov'),
    expectedText: 'onboarding.picker.municipalities',
  },
  {
    name: 'picker-postal-code',
    path: '/district',
    performSteps: ({ app, countryCode }) => app.typeQuery(POSTAL_CODES[countryCode]),
    expectedText: 'onboarding.picker.postalCodeDistricts',
  },
  {
    name: 'picker-no-match',
    path: '/district',
    performSteps: ({ app }) => app.typeQuery('xyz'),
    expectedText: 'onboarding.picker.noMatch.title',
  },
  { name: 'home', path: '/', expectedText: 'home.helpTypesTitle' },
  {
    name: 'home-long-district-name',
    path: '/district',
    performSteps: ({ app, countryCode }) => selectLocation(app, LONG_DISTRICT_NAMES[countryCode]),
    expectedText: 'home.helpTypesTitle',
  },
  {
    name: 'home-coverage-gap',
    path: '/district',
    performSteps: ({ app, countryCode }) => selectLocation(app, REMOTE_DISTRICT_NAMES[countryCode]),
    expectedText: 'home.coverageGap',
  },
  { name: 'home-stale-data', path: '/', scenarios: ['stale-data'], expectedText: 'home.staleData.title' },
  { name: 'home-shortlist', path: '/', scenarios: ['shortlist'], expectedText: () => /Domov Na Výsl/ },
];
