import { screen } from '@testing-library/react-native';

import { createProvider } from '@test/create-provider';
import { renderApp } from '@test/render-app';

describe('a corrupt record', () => {
  async function launchWithCorruptRecord() {
    const { storage, restartApp } = await renderApp();
    storage.entries.set('opora/saved/cz-corrupt', '{"version":1,');
    return restartApp();
  }

  test('is reported', async () => {
    await launchWithCorruptRecord();

    expect(screen.getByText('Část dat byla poškozená')).toBeOnTheScreen();
  });

  test('is not reported again on the next launch', async () => {
    const { restartApp } = await launchWithCorruptRecord();

    await restartApp();

    expect(screen.queryByText('Část dat byla poškozená')).not.toBeOnTheScreen();
  });
});

describe('a failed read', () => {
  async function launchWithFailingRead() {
    const { storage, restartApp } = await renderApp();
    storage.isReadFailing = true;
    return restartApp();
  }

  test('can be retried', async () => {
    const { user, storage } = await launchWithFailingRead();
    storage.isReadFailing = false;

    await user.press(screen.getByRole('button', { name: 'Zkusit znovu' }));

    expect(await screen.findByRole('heading', { name: 'Kolín' })).toBeOnTheScreen();
  });

  test('can be explained in Slovak', async () => {
    const { user } = await launchWithFailingRead();

    await user.press(screen.getByRole('button', { name: 'Slovenčina' }));

    expect(screen.getByRole('button', { name: 'Skúsiť znova' })).toBeOnTheScreen();
  });

  test('still lets the user call an ambulance', async () => {
    const { user, device } = await launchWithFailingRead();

    await user.press(screen.getByRole('button', { name: 'Záchranná služba 155' }));

    expect(device.openedUrls).toEqual(['tel:155']);
  });
});

test('data of a newer version asks for an update', async () => {
  const { storage, restartApp } = await renderApp();
  storage.entries.set('opora/settings', '{"version":2,"data":{}}');

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Aktualizujte prosím aplikaci' })).toBeOnTheScreen();
});

describe('a failed write', () => {
  async function saveWithFailingWrite() {
    const app = await renderApp({
      providers: [createProvider({ id: 'cz-lipa' })],
      initialUrl: '/services/respite',
    });
    app.storage.isWriteFailing = true;
    await app.user.press(screen.getByRole('button', { name: 'Uložit: Centrum Lípa' }));
    return app;
  }

  test('is shown', async () => {
    await saveWithFailingWrite();

    expect(await screen.findByText(/^Změny se neuložily/)).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    const { user, storage } = await saveWithFailingWrite();
    storage.isWriteFailing = false;

    await user.press(await screen.findByRole('button', { name: 'Zkusit znovu' }));

    expect(storage.entries.has('opora/saved/cz-lipa')).toBe(true);
  });
});
