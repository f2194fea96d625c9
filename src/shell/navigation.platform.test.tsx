import { fireEvent, screen } from '@testing-library/react-native';

import { createDataset } from '@test/create-dataset';
import { createFakeStorage } from '@test/fake-storage';
import { renderApp } from '@test/render-app';

test.each([
  '/unknown',
  '/services/unknown',
  '/services/respite?districtId=CZ9999',
  '/homes?helpType=respite',
])('%s shows the not-found screen', async (initialUrl) => {
  await renderApp({ initialUrl });

  expect(screen.getByRole('heading', { name: 'Tuto stránku jsme nenašli' })).toBeOnTheScreen();
});

test.each(['unknown', 'constructor', '__proto__'])(
  'provider id "%s" shows the unknown-provider screen',
  async (providerId) => {
    await renderApp({ initialUrl: `/provider/${providerId}` });

    expect(screen.getByRole('heading', { name: 'Tuto službu v adresáři nemáme' })).toBeOnTheScreen();
  },
);

test('the not-found screen leads to Home', async () => {
  const { user } = await renderApp({ initialUrl: '/unknown' });

  await user.press(screen.getByRole('button', { name: 'Zpět na úvod' }));

  expect(screen.getByRole('heading', { name: 'Kolín' })).toBeOnTheScreen();
});

test('back from a deep link leads to Home', async () => {
  const { user } = await renderApp({ initialUrl: '/services/respite' });

  await user.press(screen.getByRole('button', { name: 'Zpět' }));

  expect(screen.getByRole('heading', { name: 'Kolín' })).toBeOnTheScreen();
});

test('a deep link before onboarding opens the first-run screen', async () => {
  await renderApp({ initialUrl: '/services/respite', storage: createFakeStorage() });

  expect(screen.getByRole('heading', { name: 'Opora' })).toBeOnTheScreen();
});

test.each(['/district', '/unknown'])(
  'back from %s before onboarding opens the first-run screen',
  async (initialUrl) => {
    const { user } = await renderApp({ initialUrl, storage: createFakeStorage() });

    await user.press(screen.getByRole('button', { name: 'Zpět' }));

    expect(screen.getByRole('heading', { name: 'Opora' })).toBeOnTheScreen();
  },
);

test('a stored district that the dataset lacks opens the first-run screen', async () => {
  await renderApp({ settings: { districtId: 'CZ9999' } });

  expect(screen.getByRole('heading', { name: 'Opora' })).toBeOnTheScreen();
});

test('a double tap opens a screen once', async () => {
  const { user } = await renderApp();
  const tile = screen.getByRole('button', { name: /^Odlehčovací služba/ });

  fireEvent.press(tile);
  fireEvent.press(tile);
  await user.press(screen.getByRole('button', { name: 'Zpět' }));

  expect(screen.getByRole('heading', { name: 'Kolín' })).toBeOnTheScreen();
});

describe('a render error', () => {
  function renderFailingList() {
    const dataset = createDataset();
    Object.defineProperty(dataset.directories.CZ, 'listingsByDistrictId', {
      get() {
        throw new Error('Module failed to load');
      },
    });
    return renderApp({ dataset, initialUrl: '/services/respite' });
  }

  let consoleError: jest.SpyInstance;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  test('shows the error screen', async () => {
    await renderFailingList();

    expect(screen.getByRole('heading', { name: 'Něco se nepovedlo' })).toBeOnTheScreen();
  });

  test('leads back to Home', async () => {
    const { user } = await renderFailingList();

    await user.press(screen.getByRole('button', { name: 'Zpět na úvod' }));

    expect(await screen.findByRole('heading', { name: 'Kolín' })).toBeOnTheScreen();
  });
});
