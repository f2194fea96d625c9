import { screen } from '@testing-library/react-native';

import { createProvider } from '@test/create-provider';
import { PRESOV_SETTINGS, renderApp } from '@test/render-app';

const initialUrl = '/data-sources';

test('credits a source', async () => {
  await renderApp({ initialUrl, source: { publisher: 'Úřad', dataDate: '2026-08-31', licence: 'CC0' } });

  expect(screen.getByText('Vydává: Úřad Údaje k 31. 8. 2026 Licence: CC0')).toBeOnTheScreen();
});

test('says that a source states no licence', async () => {
  await renderApp({ initialUrl, source: { licence: null } });

  expect(screen.getByText(/Licence není uvedena$/)).toBeOnTheScreen();
});

test('opens the URL of a source', async () => {
  const { user, device } = await renderApp({ initialUrl, source: { url: 'https://example.org/data' } });

  await user.press(screen.getByRole('button', { name: /^Testovací registr/ }));

  expect(device.openedUrls).toEqual(['https://example.org/data']);
});

test('a source without a URL is not a button', async () => {
  await renderApp({ initialUrl, source: { url: null } });

  expect(screen.getByText('Testovací registr')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Testovací registr/ })).toBeNull();
});

test.each([
  'Odlehčovací služba, 1 služba, Úplný seznam',
  'Domov pro seniory, 1 domov, Může jich být víc',
  'Domácí hospic, 0 služeb, Zatím nemáme',
])('shows the coverage "%s"', async (label) => {
  await renderApp({
    initialUrl,
    providers: [createProvider({ types: ['respite'] }), createProvider({ types: ['senior_home'] })],
    source: { completeHelpTypes: ['respite'] },
  });

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('counts only the providers of the chosen country', async () => {
  await renderApp({
    initialUrl,
    settings: PRESOV_SETTINGS,
    providers: [createProvider(), createProvider(), createProvider({ countryCode: 'SK' })],
  });

  expect(screen.getByLabelText('Odľahčovacia služba, 1 služba, Úplný zoznam')).toBeOnTheScreen();
});

test.each([
  'ČSÚ, ČÚZK, ŠÚ SR, ÚGKK, Slovenská pošta, GeoNames (CC BY 4.0)',
  'Figtree, Fraunces (SIL Open Font License 1.1)',
  'Phosphor Icons (MIT)',
  'Bez právní a lékařské kontroly',
])('states "%s"', async (text) => {
  await renderApp({ initialUrl });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('labels the sample dataset', async () => {
  await renderApp({ initialUrl, isSample: true });

  expect(screen.getByText('Ukázková data: poskytovatelé jsou smyšlení.')).toBeOnTheScreen();
});
