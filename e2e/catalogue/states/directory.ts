import { formatSampleId } from '../../../dev/sample/sample-ids';
import { getProviderPaths, type ScreenState } from '../screen-state';

/** Jeseník and Snina have no support group, and no hospice in their neighbouring districts either. */
function getRemoteDistrictPaths(path: string): ScreenState['path'] {
  return { CZ: `${path}?districtId=CZ0711`, SK: `${path}?districtId=SK0419` };
}

export const DIRECTORY_STATES: ScreenState[] = [
  { name: 'list', path: '/services/respite', expectedText: 'helpTypes.respite.description' },
  {
    name: 'list-filter-chip',
    path: '/services/respite',
    performSteps: ({ app, t }) => app.tapElement('checkbox', t('directory.filters.dementia')),
    expectedText: 'directory.unconfirmed.title',
  },
  {
    name: 'list-no-match',
    path: '/services/respite',
    performSteps: ({ app }) => app.typeQuery('xyz'),
    expectedText: 'directory.noMatch.title',
  },
  { name: 'list-similar-rows', path: '/services/home_care', expectedText: 'helpTypes.home_care.description' },
  { name: 'list-partial-coverage', path: '/services/aid_rental', expectedText: 'directory.partialCoverage' },
  { name: 'list-long-title', path: '/services/home_health', expectedText: 'helpTypes.home_health.name' },
  {
    name: 'list-empty-complete-type',
    path: '/services/home_hospice',
    expectedText: 'directory.noneRegistered.title',
  },
  {
    name: 'list-empty-incomplete-type',
    path: getRemoteDistrictPaths('/services/support_group'),
    expectedText: 'directory.noneListed.title',
  },
  {
    name: 'list-region-fallback',
    path: getRemoteDistrictPaths('/services/home_hospice'),
    expectedText: 'directory.nearby.region',
  },
  {
    name: 'list-nearby',
    path: '/services/home_hospice?scope=nearby',
    expectedText: ({ t }) => t('directory.nearby.subtitle', { name: '' }),
  },
  { name: 'homes', path: '/homes?helpType=senior_home', expectedText: 'directory.homes.guide' },
  {
    name: 'homes-special-regime',
    path: '/homes?helpType=special_regime_home',
    expectedText: 'directory.homes.guide',
  },
  { name: 'provider', path: getProviderPaths('complete'), expectedText: 'provider.fields.hours' },
  { name: 'provider-home', path: getProviderPaths('home-1'), expectedText: 'provider.fields.capacity' },
  {
    name: 'provider-no-waiting-note',
    path: getProviderPaths('dementia-home-1'),
    expectedText: 'provider.defaultWaitingNote',
  },
  { name: 'provider-no-phone', path: getProviderPaths('no-phone'), expectedText: 'provider.noPhone' },
  {
    name: 'provider-no-contact',
    path: getProviderPaths('no-contact'),
    expectedText: 'provider.actions.findInRegistry',
  },
  {
    name: 'provider-many-phones',
    path: getProviderPaths('many-phones'),
    expectedText: ({ t }) => t('provider.extension', { extension: '214' }),
  },
  { name: 'provider-many-sites', path: getProviderPaths('many-sites'), expectedText: 'provider.otherSites' },
  {
    name: 'provider-long-name',
    path: getProviderPaths('long-name'),
    expectedText: 'provider.fields.helpsWith',
  },
  {
    name: 'provider-stale',
    path: getProviderPaths('stale'),
    expectedText: ({ t }) => t('provider.stale', { date: '17. 3. 2025' }),
  },
  {
    name: 'provider-ending-registration',
    path: getProviderPaths('ending'),
    expectedText: ({ t }) => t('provider.registrationEnds', { date: '30. 6. 2027' }),
  },
  {
    name: 'provider-delisted',
    path: {
      CZ: `/provider/${formatSampleId('CZ', 'delisted')}`,
      SK: `/provider/${formatSampleId('SK', 'delisted')}`,
    },
    scenarios: ['shortlist'],
    expectedText: 'provider.delisted.title',
  },
  {
    name: 'provider-call-questions',
    path: getProviderPaths('complete', '/questions'),
    expectedText: 'callQuestions.intro',
  },
];
