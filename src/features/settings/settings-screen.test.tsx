import { screen } from '@testing-library/react-native';

import { createSavedItem } from '@test/create-saved-item';
import { createFakeDevice } from '@test/fake-device';
import { renderApp } from '@test/render-app';

test('changes the district', async () => {
  const { user } = await renderApp({ initialUrl: '/settings' });

  await user.press(screen.getByRole('button', { name: 'Okres, Kolín' }));
  await user.press(await screen.findByRole('button', { name: 'Praha' }));
  await user.press(screen.getByRole('button', { name: 'Nastavení' }));

  expect(screen.getByRole('button', { name: 'Okres, Praha' })).toBeOnTheScreen();
});

test('choosing the current country opens no picker', async () => {
  const { user } = await renderApp({ initialUrl: '/settings' });

  await user.press(screen.getByRole('button', { name: 'Země, Česko' }));
  await user.press(screen.getByRole('radio', { name: 'Česko' }));

  expect(screen.getByRole('button', { name: 'Okres, Kolín' })).toBeOnTheScreen();
});

test('changes the language without changing the country', async () => {
  const { user } = await renderApp({ initialUrl: '/settings' });

  await user.press(screen.getByRole('button', { name: 'Jazyk, Čeština' }));
  await user.press(screen.getByRole('radio', { name: 'Slovenčina' }));

  expect(screen.getByRole('button', { name: 'Krajina, Česko' })).toBeOnTheScreen();
});

test.each([
  ['Větší', 21.25],
  ['Největší', 25.5],
])('the text size "%s" sets body text to %d points', async (name, fontSize) => {
  const { user } = await renderApp({ initialUrl: '/settings' });

  await user.press(screen.getByRole('radio', { name }));

  expect(screen.getByText('Kolín')).toHaveStyle({ fontSize });
});

test('the privacy card opens the full statement', async () => {
  const { user } = await renderApp({ initialUrl: '/settings' });

  await user.press(screen.getByRole('button', { name: /^Nic neopouští váš telefon/ }));

  expect(screen.getByRole('heading', { name: 'Nic o vás nesbíráme' })).toBeOnTheScreen();
});

test('the dataset version opens the data sources', async () => {
  const { user } = await renderApp({ source: { dataDate: '2026-08-31' }, initialUrl: '/settings' });

  await user.press(screen.getByRole('button', { name: 'Zdroje dat, Verze 2026.08 · údaje k 31. 8. 2026' }));

  expect(screen.getByRole('heading', { name: 'Co adresář pokrývá' })).toBeOnTheScreen();
});

describe('deleting all data', () => {
  async function openConfirmation(device = createFakeDevice()) {
    const app = await renderApp({ savedItems: [createSavedItem()], device, initialUrl: '/settings' });
    await app.user.press(screen.getByRole('button', { name: 'Smazat všechna moje data' }));
    return app;
  }

  test('deletes nothing when cancelled', async () => {
    const { user, storage } = await openConfirmation();

    await user.press(screen.getByRole('button', { name: 'Zrušit' }));

    expect(storage.entries.size).toBe(2);
  });

  test('reports a storage failure', async () => {
    const { user, storage } = await openConfirmation();
    storage.isWriteFailing = true;

    await user.press(screen.getByRole('button', { name: 'Smazat vše' }));

    expect(screen.getByRole('heading', { name: 'Nepodařilo se smazat všechno' })).toBeOnTheScreen();
  });

  test('reports a temporary file that could not be deleted', async () => {
    const device = createFakeDevice({ deleteTemporaryFiles: () => Promise.reject(new Error('EBUSY')) });
    const { user } = await openConfirmation(device);

    await user.press(screen.getByRole('button', { name: 'Smazat vše' }));

    expect(screen.getByRole('heading', { name: 'Nepodařilo se smazat všechno' })).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const { user, storage } = await openConfirmation();
    storage.isWriteFailing = true;
    await user.press(screen.getByRole('button', { name: 'Smazat vše' }));
    storage.isWriteFailing = false;

    await user.press(screen.getByRole('button', { name: 'Zkusit znovu' }));

    expect(storage.entries.size).toBe(0);
  });
});
