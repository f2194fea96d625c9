import * as v from 'valibot';

import { ProviderSchema } from '@/domain/provider';
import type { UserData } from '@/domain/user-data';
import { createFakeStorage } from '@test/fake-storage';
import backupFixture from '@test/fixtures/backup-v1.json';
import storageFixture from '@test/fixtures/storage-v1.json';
import { loadStore } from '@test/load-store';

import { parseBackup } from './backup';

// Released apps have written these formats. If a test here fails, change the reader, never the fixture.

async function readStorageFixture(): Promise<UserData> {
  const { getState } = await loadStore(createFakeStorage({ entries: storageFixture }));
  return getState();
}

async function readBackupFixture(): Promise<UserData> {
  const result = parseBackup(JSON.stringify(backupFixture));
  if (result.status !== 'valid') throw new Error(`backup-v1.json parsed as "${result.status}"`);
  return result.backup;
}

describe.each([
  ['storage', readStorageFixture],
  ['backup', readBackupFixture],
])('version 1 %s', (_format, readFixture) => {
  test('has its settings', async () => {
    const { settings } = await readFixture();

    expect(settings).toEqual({
      countryCode: 'SK',
      districtId: 'SK0417',
      uiLanguage: 'cs',
      textScale: 1.25,
      onboarded: true,
    });
  });

  test('has its kept result', async () => {
    const { keptResult } = await readFixture();

    expect(keptResult).toEqual({ date: '2027-01-05T19:30:00.000Z', topTypes: ['respite', 'day_centre'] });
  });

  test('has its checked items', async () => {
    const { checkedItemIds } = await readFixture();

    expect(checkedItemIds).toEqual(new Set(['cz-sample-documents', 'sk-sample-doctor']));
  });

  test('has what the user wrote about a provider', async () => {
    const { savedItems } = await readFixture();

    expect(savedItems.get('cz-sample-1')).toMatchObject({
      savedAt: '2027-01-04T09:00:00.000Z',
      note: 'Prohlídka v úterý v 10:00.\nVzít vyjádření lékaře 🙂',
      application: { status: 'waiting_list', date: '2027-01-06' },
      callLog: [
        { kind: 'call', createdAt: '2027-01-06T08:15:00.000Z', text: 'Jsme třetí v pořadí.' },
        { kind: 'note', createdAt: '2027-01-05T12:00:00.000Z', text: 'Zeptat se na pokoj.' },
      ],
      followUpDate: '2027-02-06',
    });
  });

  test('has every application status', async () => {
    const { savedItems } = await readFixture();

    const statuses = Array.from(savedItems.values(), (item) => item.application?.status);
    expect(statuses).toEqual(['waiting_list', 'to_call', 'applied', 'accepted', 'declined', undefined]);
  });

  test('has the contact details of a provider', async () => {
    const { savedItems } = await readFixture();

    expect(savedItems.get('cz-sample-1')?.provider).toMatchObject({
      name: 'Domov Na Výsluní',
      addressText: 'Lipová 12, Kolín',
      sites: [{ districtId: 'CZ0204', postalCode: '28002' }, { districtId: 'CZ0208' }],
      phones: ['+420200000001', '+420200000002'],
      phoneExtensions: { '+420200000002': '12' },
      email: 'info@example.org',
      otherEmails: ['prijem@example.org'],
      web: 'https://example.org/vysluni',
    });
  });

  test.each([
    ['types', 11],
    ['serviceForms', 3],
    ['targetGroups', 9],
    ['ageGroups', 3],
  ] as const)('has every value of %s', async (field, expectedCount) => {
    const { savedItems } = await readFixture();

    expect(savedItems.get('sk-sample-2')?.provider[field]).toHaveLength(expectedCount);
  });

  test('yields a provider that the current schema accepts', async () => {
    const { savedItems } = await readFixture();

    expect(v.is(ProviderSchema, savedItems.get('cz-sample-1')?.provider)).toBe(true);
  });
});
