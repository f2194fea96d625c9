import { screen } from '@testing-library/react-native';

import { PRESOV_SETTINGS, renderApp } from '@test/render-app';

const initialUrl = '/calculator/leave-income';

test('estimates short-term leave from a monthly pay', async () => {
  const { user } = await renderApp({ initialUrl });

  await user.type(screen.getByLabelText('Vaše hrubá mzda za měsíc'), '40 000');

  expect(screen.getByRole('status', { name: 'Odhad za 9 dní, 6 399 Kč' })).toBeOnTheScreen();
});

test('estimates long-term leave from a yearly pay', async () => {
  const { user } = await renderApp({ initialUrl });

  await user.press(screen.getByRole('radio', { name: 'Za rok' }));
  await user.type(screen.getByLabelText('Vaše hrubá mzda za rok'), '840.000');
  await user.press(screen.getByRole('radio', { name: /^Dlouhodobé/ }));

  expect(screen.getByRole('status', { name: 'Odhad za 90 dní, 102 510 Kč' })).toBeOnTheScreen();
});

test.each([
  ['14', 'Odhad za 14 dní, 303,80 €'],
  ['30', 'Odhad za 30 dní, 651 €'],
])('estimates %s days of Slovak leave', async (dayText, name) => {
  const { user } = await renderApp({ initialUrl, settings: PRESOV_SETTINGS });

  await user.type(screen.getByLabelText('Vaša hrubá mzda za mesiac'), '1200');
  await user.press(screen.getByRole('radio', { name: /^Dlhodobé/ }));
  await user.paste(screen.getByLabelText('Počet dní'), dayText);

  expect(screen.getByRole('status', { name })).toBeOnTheScreen();
});

test('rejects more days than the leave type allows', async () => {
  const { user } = await renderApp({ initialUrl });

  await user.paste(screen.getByLabelText('Počet dní'), '10');

  expect(screen.getByText('Zadejte celé číslo od 1 do 9.')).toBeOnTheScreen();
});

test('says when the pay reaches the cap', async () => {
  const { user } = await renderApp({ initialUrl });

  await user.type(screen.getByLabelText('Vaše hrubá mzda za měsíc'), '180000');

  expect(screen.getByText(/^Mzda dosáhla zákonného stropu/)).toBeOnTheScreen();
});
