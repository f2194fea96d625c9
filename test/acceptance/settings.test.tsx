import { screen } from '@testing-library/react-native';

import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import type { UserDataSeed } from '@test/create-user-data';
import { renderApp } from '@test/render-app';

const respiteService = createProvider({ name: 'Centrum Lípa' });
const seniorHome = createProvider({ name: 'Domov Jeřabina', types: ['senior_home'] });
const providers = [respiteService, seniorHome];
const userData: UserDataSeed = {
  savedItems: [
    createSavedItem({ provider: respiteService, note: 'Volno od března' }),
    createSavedItem({ provider: seniorHome, note: 'Prohlídka ve středu' }),
  ],
  keptResult: { date: '2027-01-05T09:00:00.000Z', topTypes: ['respite'] },
  checkedItemIds: ['cz/first-steps/call-doctor'],
};

describe('acceptance check 10, Country switch', () => {
  async function selectSlovakia() {
    const app = await renderApp({ ...userData, providers, initialUrl: '/settings' });
    await app.user.press(screen.getByRole('button', { name: 'Země, Česko' }));
    await app.user.press(screen.getByRole('radio', { name: 'Slovensko' }));
    return app;
  }

  async function switchToSlovakDistrict() {
    const app = await selectSlovakia();
    await app.user.press(await screen.findByRole('button', { name: 'Banská Bystrica' }));
    return app;
  }

  test('the picker shows Slovak districts', async () => {
    await selectSlovakia();

    expect(await screen.findByRole('button', { name: 'Banská Bystrica' })).toBeOnTheScreen();
  });

  test('the saved items remain, labelled CZ', async () => {
    const { user } = await switchToSlovakDistrict();

    await user.press(screen.getByRole('button', { name: 'Uložené' }));

    expect(await screen.findAllByText('CZ')).toHaveLength(2);
  });

  test('no note is lost after a restart', async () => {
    const { restartApp } = await switchToSlovakDistrict();

    await restartApp({ initialUrl: '/saved' });

    expect(screen.getByText('Volno od března')).toBeOnTheScreen();
    expect(screen.getByText('Prohlídka ve středu')).toBeOnTheScreen();
  });

  test('the country changes without the language', async () => {
    const { user } = await switchToSlovakDistrict();

    await user.press(screen.getByRole('button', { name: 'Nastavení' }));

    expect(screen.getByRole('button', { name: 'Země, Slovensko' })).toBeOnTheScreen();
  });

  test('leaving the picker changes nothing', async () => {
    const { user } = await selectSlovakia();

    await user.press(screen.getByRole('button', { name: 'Zpět' }));

    expect(screen.getByRole('button', { name: 'Země, Česko' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Okres, Kolín' })).toBeOnTheScreen();
  });
});

describe('acceptance check 11, Delete all', () => {
  async function deleteAllData() {
    const app = await renderApp({ ...userData, providers, initialUrl: '/settings' });
    await app.user.press(screen.getByRole('button', { name: 'Smazat všechna moje data' }));
    await app.user.press(screen.getByRole('button', { name: 'Smazat vše' }));
    return app;
  }

  async function onboardAfterDeletion() {
    const { user } = await deleteAllData();
    await user.press(screen.getByRole('button', { name: 'Česko, Pokračovat česky' }));
    await user.press(await screen.findByRole('button', { name: 'Praha' }));
    return user;
  }

  test('returns to the choice of country', async () => {
    await deleteAllData();

    expect(screen.getByRole('button', { name: 'Česko, Pokračovat česky' })).toBeOnTheScreen();
  });

  test('leaves nothing in storage', async () => {
    const { storage } = await deleteAllData();

    expect([...storage.entries.keys()]).toEqual([]);
  });

  test('Saved is empty', async () => {
    const user = await onboardAfterDeletion();

    await user.press(screen.getByRole('button', { name: 'Uložené' }));

    expect(screen.getByRole('heading', { name: 'Zatím tu nic není' })).toBeOnTheScreen();
  });

  test('Home has no kept result', async () => {
    await onboardAfterDeletion();

    expect(screen.getByRole('heading', { name: 'S čím potřebujete pomoci?' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Doporučení z testu' })).toBeNull();
  });

  test('a checklist item is no longer checked', async () => {
    const user = await onboardAfterDeletion();

    await user.press(screen.getByRole('button', { name: /^První kroky,/ }));

    expect(screen.getByRole('checkbox', { name: /^Zavolejte lékaři/ })).not.toBeChecked();
  });
});
