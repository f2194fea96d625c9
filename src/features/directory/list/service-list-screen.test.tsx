import { screen } from '@testing-library/react-native';

import { createProvider, createSite } from '@test/create-provider';
import { renderApp } from '@test/render-app';

const initialUrl = '/services/respite';
const NYMBURK = 'CZ0208';
const KUTNA_HORA = 'CZ0205';
const BEROUN = 'CZ0202';

function listProviderNames() {
  return screen
    .queryAllByLabelText(/^Uložit: /)
    .map((button) => button.props.accessibilityLabel.replace('Uložit: ', ''));
}

test('sorts providers by the Czech alphabet', async () => {
  const providers = ['Jasan', 'Chaloupka', 'Hloh'].map((name) => createProvider({ name }));

  await renderApp({ providers, initialUrl });

  expect(listProviderNames()).toEqual(['Hloh', 'Chaloupka', 'Jasan']);
});

test('shows the site in the listed district', async () => {
  const sites = [
    createSite({ name: 'Lípa Nymburk', districtId: NYMBURK }),
    createSite({ name: 'Lípa Kolín' }),
  ];

  await renderApp({ providers: [createProvider({ sites })], initialUrl });

  expect(listProviderNames()).toEqual(['Lípa Kolín']);
});

test('omits the call button of a provider without a phone', async () => {
  await renderApp({ providers: [createProvider({ phones: [] })], initialUrl });

  expect(screen.queryByRole('button', { name: /^Zavolat/ })).not.toBeOnTheScreen();
});

test('states that a provider has no phone', async () => {
  await renderApp({ providers: [createProvider({ phones: [] })], initialUrl });

  expect(screen.getByText('Telefon neuveden')).toBeOnTheScreen();
});

describe('filters', () => {
  const providers = [
    createProvider({ name: 'Akát', ageGroups: ['seniors'] }),
    createProvider({ name: 'Bříza', town: 'Český Brod' }),
    createProvider({ name: 'Cedr', ageGroups: ['children'] }),
  ];

  test('text matches a town in any word order without diacritics', async () => {
    const { user } = await renderApp({ providers, initialUrl });

    await user.type(screen.getByRole('searchbox'), 'BROD cesky');

    expect(listProviderNames()).toEqual(['Bříza']);
  });

  test('a chip removes only the providers that are ruled out', async () => {
    const { user } = await renderApp({ providers, initialUrl });

    await user.press(screen.getByRole('checkbox', { name: 'Děti' }));

    expect(listProviderNames().sort()).toEqual(['Bříza', 'Cedr']);
  });

  test('a chip adds the heading for providers that cannot be ruled out', async () => {
    const { user } = await renderApp({ providers, initialUrl });

    await user.press(screen.getByRole('checkbox', { name: 'Děti' }));

    expect(screen.getByRole('heading', { name: 'Možná pomohou i tyto' })).toBeOnTheScreen();
  });

  test('can be cleared when nothing matches', async () => {
    const { user } = await renderApp({ providers, initialUrl });
    await user.type(screen.getByRole('searchbox'), 'xyz');

    await user.press(screen.getByRole('button', { name: 'Zrušit filtry' }));

    expect(listProviderNames()).toHaveLength(3);
  });
});

describe('incomplete coverage', () => {
  const source = { completeHelpTypes: [] };

  test('an empty list says that the directory has nobody yet', async () => {
    await renderApp({ source, initialUrl });

    expect(screen.getByRole('heading', { name: 'Tady zatím v adresáři nikoho nemáme' })).toBeOnTheScreen();
  });

  test('an empty list links to the official registry', async () => {
    const { user, device } = await renderApp({ source, initialUrl: '/services/home_hospice' });

    await user.press(screen.getByRole('button', { name: /^Oficiální registr/ }));

    expect(device.openedUrls).toEqual(['https://nrpzs.uzis.cz']);
  });

  test('an empty hospice list links to the guide on dying at home', async () => {
    const { user } = await renderApp({ source, initialUrl: '/services/home_hospice' });

    await user.press(screen.getByRole('button', { name: /^Závěr života doma/ }));

    expect(screen.getByRole('heading', { name: 'Závěr života doma' })).toBeOnTheScreen();
  });

  test('a list with providers says that there may be more', async () => {
    await renderApp({ source, providers: [createProvider()], initialUrl });

    expect(screen.getByText(/^Seznam nemusí být úplný/)).toBeOnTheScreen();
  });
});

describe('nearby districts', () => {
  test('lists a provider of two neighbours once', async () => {
    const { user } = await renderApp({
      providers: [createProvider({ districtIds: [NYMBURK, KUTNA_HORA] })],
      initialUrl,
    });

    await user.press(screen.getByRole('button', { name: 'Zobrazit vše v okolí (1)' }));

    expect(listProviderNames()).toEqual(['Centrum Lípa']);
  });

  test('offers the region when no neighbour has a provider', async () => {
    await renderApp({ providers: [createProvider({ districtIds: [BEROUN] })], initialUrl });

    expect(screen.getByRole('button', { name: 'Beroun, 1 služba' })).toBeOnTheScreen();
  });

  test('opening a neighbour keeps the chosen district', async () => {
    const { user, restartApp } = await renderApp({
      providers: [createProvider({ districtIds: [NYMBURK] })],
      initialUrl,
    });

    await user.press(screen.getByRole('button', { name: 'Nymburk, 1 služba' }));
    await restartApp();

    expect(screen.getByRole('heading', { name: 'Kolín' })).toBeOnTheScreen();
  });
});
