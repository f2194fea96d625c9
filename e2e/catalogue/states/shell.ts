import { getProviderPaths, type ScreenState } from '../screen-state';

export const SHELL_STATES: ScreenState[] = [
  { name: 'unknown-link', path: '/unknown', expectedText: 'common.notFound.title' },
  { name: 'unknown-provider', path: '/provider/unknown', expectedText: 'provider.notFound.title' },
  {
    name: 'calling-unavailable',
    path: getProviderPaths('complete'),
    scenarios: ['no-telephony'],
    performSteps: ({ app, t }) => app.tapButton(t('common.call', { target: '' })),
    expectedText: 'shell.unavailable.call',
  },
  {
    name: 'storage-corrupt',
    path: '/',
    scenarios: ['corrupt-storage'],
    expectedText: 'shell.corruption.title',
  },
  { name: 'storage-failed-read', path: '/', scenarios: ['failed-read'], expectedText: () => '155' },
  {
    name: 'storage-newer-version',
    path: '/',
    scenarios: ['newer-version'],
    expectedText: () => 'Aktualizujte',
  },
  {
    name: 'storage-failed-write',
    path: getProviderPaths('complete'),
    scenarios: ['failed-write'],
    performSteps: ({ app, t }) => app.tapButton(t('provider.save', { name: '' })),
    expectedText: 'shell.writeFailed',
  },
  {
    name: 'render-error',
    path: '/services/respite',
    scenarios: ['render-error'],
    expectedText: 'shell.renderError.title',
    expectedErrorText: 'Scenario "render-error"',
  },
];
