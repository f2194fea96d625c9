import { screen } from '@testing-library/react-native';

import { createPickedFile } from '@test/create-picked-file';
import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import type { UserDataSeed } from '@test/create-user-data';
import { createFakeDevice } from '@test/fake-device';
import { createFakeStorage } from '@test/fake-storage';
import { renderApp } from '@test/render-app';

const provider = createProvider({ name: 'Centrum Lípa' });
const userData: UserDataSeed = {
  savedItems: [createSavedItem({ provider, note: 'Volno od března' })],
  keptResult: { date: '2027-01-05T09:00:00.000Z', topTypes: ['respite'] },
  checkedItemIds: ['cz/first-steps/call-doctor'],
};

async function transferBackup() {
  const oldApp = await renderApp({ ...userData, providers: [provider], initialUrl: '/settings' });
  await oldApp.user.press(screen.getByRole('button', { name: 'Přenést do nového telefonu' }));
  await oldApp.user.press(screen.getByRole('button', { name: 'Odeslat zálohu' }));

  const device = createFakeDevice({ pickedFile: createPickedFile(oldApp.device.sharedFiles[0]!.text) });
  const newApp = await oldApp.restartApp({ storage: createFakeStorage(), device });
  await newApp.user.press(screen.getByRole('button', { name: 'Mám zálohu ze starého telefonu' }));
  await newApp.user.press(screen.getByRole('button', { name: 'Vybrat soubor se zálohou' }));
  await newApp.user.press(screen.getByRole('button', { name: 'Načíst zálohu' }));
  return newApp;
}

test('transfers the notes', async () => {
  const { restartApp } = await transferBackup();

  await restartApp({ initialUrl: '/saved' });

  expect(screen.getByText('Volno od března')).toBeOnTheScreen();
});

test('transfers the kept result', async () => {
  const { user } = await transferBackup();

  await user.press(screen.getByRole('button', { name: 'Pokračovat' }));

  expect(screen.getByRole('heading', { name: 'Doporučení z testu' })).toBeOnTheScreen();
});

test('transfers a checked checklist item', async () => {
  const { restartApp } = await transferBackup();

  await restartApp({ initialUrl: '/article/first-steps' });

  expect(screen.getByRole('checkbox', { name: /^Zavolejte lékaři/ })).toBeChecked();
});
