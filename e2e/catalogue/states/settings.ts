import fs from 'node:fs';

import type { ScreenState, StateContext } from '../screen-state';

const BACKUP_TEXT = fs.readFileSync(require.resolve('../../../test/fixtures/backup-v1.json'), 'utf8');

function pickBackup({ app, t }: StateContext): Promise<void> {
  return app.pickFile(t('settings.backup.pickFile'), BACKUP_TEXT);
}

async function importBackup(context: StateContext): Promise<void> {
  await pickBackup(context);
  await context.app.tapButton(context.t('settings.backup.preview.confirm'));
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings', path: '/settings', expectedText: 'settings.textSize.title' },
  {
    name: 'settings-country',
    path: '/settings',
    performSteps: ({ app, t }) => app.tapButton(t('settings.country')),
    expectedText: 'settings.countryHint',
  },
  {
    name: 'settings-deletion-confirmation',
    path: '/settings',
    performSteps: ({ app, t }) => app.tapButton(t('settings.deletion.action')),
    expectedText: 'settings.deletion.confirmation.title',
  },
  { name: 'privacy', path: '/privacy', expectedText: 'settings.privacy.sections.collection.title' },
  { name: 'data-sources', path: '/data-sources', expectedText: 'settings.dataSources.coverage.title' },
  { name: 'backup', path: '/backup', expectedText: 'settings.backup.notesWarning' },
  {
    name: 'backup-first-run',
    path: '/backup',
    scenarios: ['first-run'],
    expectedText: 'settings.backup.firstRunTitle',
  },
  {
    name: 'backup-preview',
    path: '/backup',
    performSteps: pickBackup,
    expectedText: 'settings.backup.preview.title',
  },
  {
    name: 'backup-imported',
    path: '/backup',
    performSteps: importBackup,
    expectedText: 'settings.backup.outcomes.saved.title',
  },
  {
    name: 'backup-failed-write',
    path: '/backup',
    scenarios: ['failed-write'],
    performSteps: importBackup,
    expectedText: 'settings.backup.outcomes.failed.title',
  },
  {
    name: 'backup-damaged',
    path: '/backup',
    performSteps: ({ app, t }) => app.pickFile(t('settings.backup.pickFile'), BACKUP_TEXT.slice(0, 200)),
    expectedText: 'settings.backup.errors.damaged.title',
  },
];
