import { screen } from '@testing-library/react-native';

import type { PickedFile } from '@/device/device';
import { createBackupFile, createPickedFile } from '@test/create-picked-file';
import { createSavedItem } from '@test/create-saved-item';
import { createFakeDevice } from '@test/fake-device';
import { createFakeStorage } from '@test/fake-storage';
import { PRESOV_SETTINGS, renderApp, type RenderAppOptions } from '@test/render-app';

const savedItem = createSavedItem({ note: 'Volno od března' });
const backupFile = createBackupFile({ savedItems: [savedItem] });

async function pickFile(pickedFile: PickedFile | undefined, options?: RenderAppOptions) {
  const app = await renderApp({
    ...options,
    device: createFakeDevice({ pickedFile }),
    initialUrl: '/backup',
  });
  await app.user.press(screen.getByRole('button', { name: 'Vybrat soubor se zálohou' }));
  return app;
}

test('stays on the instructions when the picker is cancelled', async () => {
  await pickFile(undefined);

  expect(screen.getByRole('button', { name: 'Vybrat soubor se zálohou' })).toBeEnabled();
});

test.each<[string, PickedFile]>([
  ['Tohle není záloha Opory', createPickedFile('Nákupní seznam')],
  ['Záloha je poškozená', createPickedFile('{"format":"opora-backup","version":1,"exp')],
  ['Záloha je z novější verze Opory', createPickedFile('{"format":"opora-backup","version":2}')],
  ['Soubor je příliš velký', { ...backupFile, sizeInBytes: 20_000_001 }],
  ['Soubor se nepodařilo otevřít', { ...backupFile, readText: () => Promise.reject(new Error('EIO')) }],
])('rejects a file with "%s"', async (name, file) => {
  await pickFile(file);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

describe('preview', () => {
  test.each([
    ['Přibude do uložených (1)', []],
    ['Doplní se (1)', [{ ...savedItem, note: 'Jiná poznámka' }]],
    ['V záloze není nic nového', [savedItem]],
  ])('compares the backup with the saved items: "%s"', async (name, savedItems) => {
    await pickFile(backupFile, { savedItems });

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('counts the items after the fifth', async () => {
    await pickFile(createBackupFile({ savedItems: Array.from({ length: 12 }, () => createSavedItem()) }));

    expect(screen.getByText('a 7 dalších')).toBeOnTheScreen();
  });

  test('counts only the new checked items', async () => {
    await pickFile(createBackupFile({ checkedItemIds: ['a', 'b', 'c'] }), { checkedItemIds: ['a'] });

    expect(screen.getByText('2 odškrtnuté úkoly')).toBeOnTheScreen();
  });

  test('says that a newer kept result replaces the current one', async () => {
    const file = createBackupFile({
      keptResult: { date: '2027-01-05T09:00:00.000Z', topTypes: ['respite'] },
    });

    await pickFile(file, { keptResult: { date: '2026-01-05T09:00:00.000Z', topTypes: ['home_care'] } });

    expect(screen.getByText('Novější výsledek testu místo dosavadního')).toBeOnTheScreen();
  });

  test('writes nothing when cancelled', async () => {
    const { user, storage } = await pickFile(backupFile);

    await user.press(screen.getByRole('button', { name: 'Zrušit' }));

    expect([...storage.entries.keys()]).toEqual(['opora/settings']);
  });
});

describe('outcome', () => {
  test('leads to the imported items', async () => {
    const { user } = await pickFile(backupFile);

    await user.press(screen.getByRole('button', { name: 'Načíst zálohu' }));
    await user.press(screen.getByRole('button', { name: 'Zobrazit uložené' }));

    expect(await screen.findByText('Volno od března')).toBeOnTheScreen();
  });

  test('claims no success during the write', async () => {
    const { user, storage } = await pickFile(backupFile);
    storage.multiSet = () => new Promise(() => {});

    await user.press(screen.getByRole('button', { name: 'Načíst zálohu' }));

    expect(screen.getByRole('heading')).toHaveTextContent('Ukládáme zálohu');
  });

  test('reports a failed write', async () => {
    const { user, storage } = await pickFile(backupFile);
    storage.isWriteFailing = true;

    await user.press(screen.getByRole('button', { name: 'Načíst zálohu' }));

    expect(screen.getByRole('heading')).toHaveTextContent('Záloha zatím není uložená');
  });

  test('reports success after a retried write', async () => {
    const { user, storage } = await pickFile(backupFile);
    storage.isWriteFailing = true;
    await user.press(screen.getByRole('button', { name: 'Načíst zálohu' }));
    storage.isWriteFailing = false;

    await user.press(screen.getByRole('button', { name: 'Zkusit znovu' }));

    expect(screen.getByRole('heading')).toHaveTextContent('Záloha je načtená');
  });
});

describe('before onboarding', () => {
  test('offers no export', async () => {
    await pickFile(undefined, { storage: createFakeStorage() });

    expect(screen.queryByRole('button', { name: 'Odeslat zálohu' })).toBeNull();
  });

  test('does not link to the Saved tab when nothing is new', async () => {
    await pickFile(backupFile, { storage: createFakeStorage({ userData: { savedItems: [savedItem] } }) });

    expect(screen.getByRole('button', { name: 'Pokračovat' })).toBeOnTheScreen();
  });

  test('ends on Home in the district of the backup', async () => {
    const file = createBackupFile({ settings: { ...PRESOV_SETTINGS, onboarded: true } });
    const { user } = await pickFile(file, { storage: createFakeStorage() });

    await user.press(screen.getByRole('button', { name: 'Načíst zálohu' }));
    await user.press(screen.getByRole('button', { name: 'Pokračovať' }));

    expect(screen.getByText('Prešov')).toBeOnTheScreen();
  });

  test('ends on the first-run screen when the backup has no district', async () => {
    const { user } = await pickFile(backupFile, { storage: createFakeStorage() });

    await user.press(screen.getByRole('button', { name: 'Načíst zálohu' }));
    await user.press(screen.getByRole('button', { name: 'Pokračovat' }));

    expect(screen.getByRole('button', { name: 'Česko, Pokračovat česky' })).toBeOnTheScreen();
  });
});
