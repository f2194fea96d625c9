import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createProvider } from '@test/create-provider';
import { flushPendingWork, PRESOV_SETTINGS, renderApp, type RenderAppOptions } from '@test/render-app';

async function renderSearch(query: string, options: RenderAppOptions = {}) {
  const app = await renderApp({ initialUrl: '/search', ...options });
  await app.user.paste(screen.getByRole('searchbox'), query);
  await flushPendingWork();
  return app;
}

test('opens from Home', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('button', { name: 'Hledat službu, domov nebo radu' }));

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});

test('searches for an example', async () => {
  const { user } = await renderApp({ initialUrl: '/search' });

  await user.press(screen.getByRole('button', { name: 'polohovací postel' }));

  expect(await screen.findByRole('button', { name: /^Půjčovna pomůcek/ })).toBeOnTheScreen();
});

test.each([
  ['dovolená', /^Odlehčovací služba,/, 'Odlehčovací služba'],
  ['alzheimer', /^Život s\sdemencí/, 'Život s demencí'],
  ['lípa', /^Centrum Lípa/, 'Centrum Lípa'],
])('a result of "%s" opens its screen', async (query, name, expectedTitle) => {
  const { user } = await renderSearch(query, { providers: [createProvider()] });

  await user.press(screen.getByRole('button', { name }));
  await flushPendingWork();

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('opens a calculator', async () => {
  const { user } = await renderSearch('kalkulačka');

  await user.press(screen.getByRole('button', { name: /^Ošetřovné/ }));

  expect(await screen.findByText(/^Ošetřovné · sazby/)).toBeOnTheScreen();
});

test('highlights the match', async () => {
  await renderSearch('lipa', { providers: [createProvider()] });

  expect(screen.getByText('Lípa')).toHaveStyle({ backgroundColor: '#FCEFCF' });
});

test("shows the sentence of an article's body that matches", async () => {
  await renderSearch('pleny');

  expect(screen.getByRole('button', { name: /^Příprava domácnosti, Pleny/ })).toBeOnTheScreen();
});

test('shows the organisation that matches', async () => {
  await renderSearch('diakonie', { providers: [createProvider({ organisation: 'Diakonie Dub' })] });

  expect(screen.getByText('Kolín · Diakonie Dub')).toBeOnTheScreen();
});

test('calls a helpline', async () => {
  const { user, device } = await renderSearch('záchranka');

  await user.press(screen.getByRole('button', { name: /^Zavolat Záchranná služba/ }));

  expect(device.openedUrls).toEqual(['tel:155']);
});

test('calls a provider', async () => {
  const { user, device } = await renderSearch('lípa', {
    providers: [createProvider({ phones: ['+420200000001'] })],
  });

  await user.press(screen.getByRole('button', { name: 'Zavolat Centrum Lípa' }));

  expect(device.openedUrls).toEqual(['tel:+420200000001']);
});

test('saves a provider', async () => {
  const { user, storage } = await renderSearch('lípa', { providers: [createProvider({ id: 'cz-lipa' })] });

  await user.press(screen.getByRole('button', { name: /^Uložit/ }));

  expect(storage.entries.has('opora/saved/cz-lipa')).toBe(true);
});

describe('a long group', () => {
  const providers = Array.from({ length: 6 }, () => createProvider());

  test('shows three rows', async () => {
    await renderSearch('lípa', { providers });

    expect(screen.getAllByRole('button', { name: /^Centrum Lípa/ })).toHaveLength(3);
  });

  test('shows every row on request', async () => {
    const { user } = await renderSearch('lípa', { providers });

    await user.press(screen.getByRole('button', { name: /^Zobrazit vše \(6\)/ }));

    expect(screen.getAllByRole('button', { name: /^Centrum Lípa/ })).toHaveLength(6);
  });

  test('is announced with its full count', async () => {
    await renderSearch('lípa', { providers });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('6 výsledků');
  });
});

test('suggests the nearest known word', async () => {
  await renderSearch('hospyc');

  expect(screen.getByText('Myslíte „hospic“?')).toBeOnTheScreen();
});

test('says that the results match only a part of the query', async () => {
  await renderSearch('hospic Tachov');

  expect(screen.getByText(/^Všem slovům najednou nic neodpovídá/)).toBeOnTheScreen();
});

test('offers the helplines when nothing matches', async () => {
  await renderSearch('xyzzy');

  expect(screen.getByRole('button', { name: /^Linky pomoci/ })).toBeOnTheScreen();
});

test('finds Slovak articles by a Czech word', async () => {
  await renderSearch('peníze', { settings: { ...PRESOV_SETTINGS, uiLanguage: 'cs' } });

  expect(screen.getByRole('button', { name: /^Prehľad príspevkov/ })).toBeOnTheScreen();
});

test('does not store the query', async () => {
  const { storage } = await renderSearch('alzheimer');

  expect(JSON.stringify([...storage.entries])).not.toContain('alzheimer');
});
