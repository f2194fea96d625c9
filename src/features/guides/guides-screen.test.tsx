import { screen } from '@testing-library/react-native';

import { PRESOV_SETTINGS, renderApp } from '@test/render-app';

const initialUrl = '/guides';

test('groups the articles under five topics', async () => {
  await renderApp({ initialUrl });

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children.replace(/\s/g, ' '));

  expect(headings).toEqual([
    'Průvodce',
    'Dávky a práva',
    'První kroky',
    'Výběr domova',
    'Podání žádosti',
    'Kolik to stojí',
  ]);
});

test.each([
  [/^Příspěvek na péči, Odhad/, 'Co váš blízký nezvládne bez pomoci?'],
  [/^Ošetřovné, Kolik/, 'Kolik dostanete, když zůstanete doma?'],
  [/^Cena domova/, 'Bude důchod na domov stačit?'],
  [/^Linky pomoci/, 'Pomoc hned teď'],
  [/^Návrat z nemocnice/, 'Návrat z nemocnice'],
])('the link %s opens "%s"', async (name, expectedTitle) => {
  const { user } = await renderApp({ initialUrl });

  await user.press(screen.getByRole('button', { name }));

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('opens the self-test', async () => {
  const { user } = await renderApp({ initialUrl });

  await user.press(screen.getByRole('button', { name: /^Jsem pečující/ }));

  expect(screen.getByRole('radio', { name: 'Ano' })).toBeOnTheScreen();
});

test('lists Slovak articles for a Czech speaker in a Slovak district', async () => {
  await renderApp({ initialUrl, settings: { ...PRESOV_SETTINGS, uiLanguage: 'cs' } });

  expect(screen.getByRole('button', { name: /^Keď už nevládzete/ })).toBeOnTheScreen();
});
