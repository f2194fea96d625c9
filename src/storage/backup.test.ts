import type { Provider } from '@/domain/provider';
import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import { createUserData } from '@test/create-user-data';
import backupFixture from '@test/fixtures/backup-v1.json';

import { parseBackup, serializeBackup } from './backup';

const fixtureText = JSON.stringify(backupFixture);

function createBackupText(providerOverrides: Partial<Provider>): string {
  const provider = createProvider({ id: 'cz-1', ...providerOverrides });
  return serializeBackup(createUserData({ savedItems: [createSavedItem({ provider })] }), new Date(0));
}

test.each([
  ['a byte order mark', `\ufeff${fixtureText}`],
  ['indentation with Windows line ends', JSON.stringify(backupFixture, null, '\t').replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(backupFixture).reverse()))],
])('reads a backup with %s', (_description, text) => {
  expect(parseBackup(text)).toEqual({ ...parseBackup(fixtureText), status: 'valid' });
});

test.each([
  ['an empty file', 'not_a_backup', ''],
  ['a PDF', 'not_a_backup', '%PDF-1.7'],
  ['JSON null', 'not_a_backup', 'null'],
  ['JSON of another app', 'not_a_backup', '{"format":"other","version":2}'],
  ['a truncated backup', 'damaged', fixtureText.slice(0, -1)],
  ['a newer backup of unknown shape', 'newer_version', '{"format":"opora-backup","version":2}'],
  ['text above 20 MB', 'oversized', 'ř'.repeat(10_000_001)],
  ['an item above the record limit', 'oversized', createBackupText({ hours: 'ř'.repeat(500_000) })],
  ['an id with a control character', 'damaged', createBackupText({ id: 'cz-1\u0000' })],
])('reports %s as %s', (_description, expectedStatus, text) => {
  expect(parseBackup(text)).toEqual({ status: expectedStatus });
});

test.each([
  ['no version', { version: undefined }],
  ['no items', { savedItems: undefined }],
  ['one invalid item', { savedItems: [...backupFixture.savedItems, { note: 'Volno' }] }],
  ['repeated items', { savedItems: [...backupFixture.savedItems, ...backupFixture.savedItems] }],
  ['an impossible export time', { exportedAt: '2027-02-30T09:00:00.000Z' }],
])('reports a backup with %s as damaged', (_description, overrides) => {
  expect(parseBackup(JSON.stringify({ ...backupFixture, ...overrides }))).toEqual({ status: 'damaged' });
});

test.each([
  [{ web: 'javascript:alert(1)' }, { web: null }],
  [{ web: 'opora://settings' }, { web: null }],
  [{ email: 'a@example.org?bcc=b@example.org' }, { email: null }],
  [{ otherEmails: ['a@example.org', 'tel:1'] }, { otherEmails: ['a@example.org'] }],
  [{ phones: ['*#06#', '+420200000001'] }, { phones: ['+420200000001'] }],
])('imports the contact %j as %j', (contact, expectedContact) => {
  const provider = createProvider({ id: 'cz-1', ...expectedContact });

  const result = parseBackup(createBackupText(contact));

  expect(result).toHaveProperty('backup.savedItems', new Map([['cz-1', createSavedItem({ provider })]]));
});

test.each(['__proto__', 'constructor', '../settings'])('reads %s as an ordinary id', (id) => {
  const item = createSavedItem({ provider: createProvider({ id }) });

  expect(parseBackup(createBackupText({ id }))).toHaveProperty('backup.savedItems', new Map([[id, item]]));
});
