import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '@test/fake-device';
import { renderApp } from '@test/render-app';

async function exportBackup(device = createFakeDevice()) {
  const { user } = await renderApp({ device, initialUrl: '/backup' });
  await user.press(screen.getByRole('button', { name: 'Odeslat zálohu' }));
  return device;
}

test('warns that the file holds the notes', async () => {
  await renderApp({ initialUrl: '/backup' });

  expect(screen.getByText(/^Soubor obsahuje i vaše poznámky/)).toBeOnTheScreen();
});

test('passes a dated file to the share sheet', async () => {
  const device = await exportBackup();

  expect(device.sharedFiles).toMatchObject([{ name: 'opora-zaloha-2027-01-08.json' }]);
});

test('asks the user to verify the delivery', async () => {
  await exportBackup();

  expect(screen.getByText('Zkontrolujte, že soubor dorazil')).toBeOnTheScreen();
});

test('disables the button while the share sheet is open', async () => {
  await exportBackup(createFakeDevice({ shareFile: () => new Promise(() => {}) }));

  expect(screen.getByRole('button', { name: 'Odeslat zálohu' })).toBeDisabled();
});

test('reports a failed export', async () => {
  await exportBackup(createFakeDevice({ shareFile: () => Promise.reject(new Error('ENOSPC')) }));

  expect(screen.getByText('Zálohu se nepodařilo odeslat')).toBeOnTheScreen();
});
