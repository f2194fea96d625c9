import { screen } from '@testing-library/react-native';

import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import { renderApp } from '@test/render-app';

const providers = ['Buk', 'Dub', 'Javor', 'Lípa'].map((name, index) =>
  createProvider({ id: `home-${index}`, name, types: ['senior_home'], capacity: 10 * index || null }),
);
const savedItems = providers.map((provider) => createSavedItem({ provider }));

function renderComparison(savedCount: number, initialUrl = '/compare?helpType=senior_home') {
  return renderApp({ providers, savedItems: savedItems.slice(0, savedCount), initialUrl });
}

async function openSelection() {
  const { user } = await renderComparison(4);
  await user.press(screen.getByRole('button', { name: 'Změnit výběr (3/4)' }));
  return user;
}

test('a group with two items opens their comparison', async () => {
  const { user } = await renderComparison(2, '/saved');

  await user.press(screen.getByRole('button', { name: 'Porovnat: Domovy pro seniory' }));

  expect(screen.getByLabelText('Dub: 10 lůžek')).toBeOnTheScreen();
});

test('a group with one item offers no comparison', async () => {
  await renderComparison(1, '/saved');

  expect(screen.queryByRole('button', { name: /^Porovnat/ })).not.toBeOnTheScreen();
});

test('a missing value is stated', async () => {
  await renderComparison(2);

  expect(screen.getByLabelText('Buk: Neuvedeno')).toBeOnTheScreen();
});

test('an attribute that no provider has is omitted', async () => {
  await renderComparison(2);

  expect(screen.queryByText('Provozní doba')).not.toBeOnTheScreen();
});

test('the selection replaces a provider', async () => {
  const user = await openSelection();

  await user.press(screen.getByRole('checkbox', { name: /^Buk/ }));
  await user.press(screen.getByRole('checkbox', { name: /^Lípa/ }));
  await user.press(screen.getByRole('button', { name: 'Porovnat' }));

  expect(screen.getByLabelText('Lípa: 30 lůžek')).toBeOnTheScreen();
});

test('a fourth provider cannot be selected', async () => {
  await openSelection();

  expect(screen.getByRole('checkbox', { name: /^Lípa/ })).toBeDisabled();
});

test('a selection of one cannot be confirmed', async () => {
  const user = await openSelection();

  await user.press(screen.getByRole('checkbox', { name: /^Buk/ }));
  await user.press(screen.getByRole('checkbox', { name: /^Dub/ }));

  expect(screen.getByRole('button', { name: 'Porovnat' })).toBeDisabled();
});

test.each([
  ['/compare?helpType=respite', 'Zatím není co porovnat'],
  ['/compare?helpType=unknown', 'Tuto stránku jsme nenašli'],
])('%s shows "%s"', async (url, expectedText) => {
  await renderComparison(2, url);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
