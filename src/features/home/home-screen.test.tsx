import { screen } from '@testing-library/react-native';

import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import { PRESOV_SETTINGS, renderApp } from '@test/render-app';

describe('counts', () => {
  test.each([
    [1, '1 služba'],
    [3, '3 služby'],
    [5, '5 služeb'],
    [22, '22 služeb'],
  ])('announces %i providers in Czech as "%s"', async (length, expected) => {
    await renderApp({ providers: Array.from({ length }, () => createProvider()) });

    expect(screen.getByLabelText(`Odlehčovací služba, Čas na váš oddech, ${expected}`)).toBeOnTheScreen();
  });

  test('uses the Slovak plural', async () => {
    const providers = Array.from({ length: 5 }, () => createProvider({ countryCode: 'SK' }));

    await renderApp({ providers, settings: PRESOV_SETTINGS });

    expect(screen.getByRole('button', { name: /^Odľahčovacia služba.*5 služieb$/ })).toBeOnTheScreen();
  });

  test('gives the nearby count for a help type that the district lacks', async () => {
    await renderApp({ providers: [createProvider({ districtIds: ['CZ0208', 'CZ0205'] })] });

    expect(
      screen.getByRole('button', { name: /^Odlehčovací služba.*0 služeb, 1 v okolí$/ }),
    ).toBeOnTheScreen();
  });
});

test('the homes card opens the segment that has homes', async () => {
  const { user } = await renderApp({ providers: [createProvider({ types: ['special_regime_home'] })] });

  await user.press(screen.getByRole('button', { name: /^Když péče doma nestačí/ }));

  expect(screen.getByRole('radio', { name: 'Zvláštní režim · 1' })).toBeChecked();
});

test('warns when the dataset is older than twelve months', async () => {
  await renderApp({ source: { dataDate: '2026-01-07' } });

  expect(screen.getByText('Adresář je starší než rok')).toBeOnTheScreen();
});

test('does not warn when the dataset is exactly twelve months old', async () => {
  await renderApp({ source: { dataDate: '2026-01-08' } });

  expect(screen.queryByText('Adresář je starší než rok')).not.toBeOnTheScreen();
});

test('explains zeros that come from gaps in the data', async () => {
  await renderApp({ source: { completeHelpTypes: [] } });

  expect(screen.getByText(/^Většinu zdejších služeb/)).toBeOnTheScreen();
});

test('labels the sample dataset', async () => {
  await renderApp({ isSample: true });

  expect(screen.getByText(/^Ukázková data/)).toBeOnTheScreen();
});

describe('follow-ups', () => {
  test('shows one that is due today', async () => {
    await renderApp({ savedItems: [createSavedItem({ followUpDate: '2027-01-08' })] });

    expect(screen.getByRole('button', { name: 'Centrum Lípa, Naplánováno na 8. 1. 2027' })).toBeOnTheScreen();
  });

  test('omits one that is due tomorrow', async () => {
    await renderApp({ savedItems: [createSavedItem({ followUpDate: '2027-01-09' })] });

    expect(screen.queryByText('Je čas se znovu ozvat')).not.toBeOnTheScreen();
  });
});

describe('the kept result', () => {
  const keptResult = { date: '2027-01-04T09:00:00.000Z', topTypes: ['day_centre' as const] };

  test('lists its help types with their local counts', async () => {
    await renderApp({ keptResult, providers: [createProvider({ types: ['day_centre'] })] });

    expect(
      screen.getByRole('button', { name: 'Denní stacionář, 1 služba ve vašem okrese' }),
    ).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    const { user } = await renderApp({ keptResult });

    await user.press(screen.getByRole('button', { name: 'Smazat výsledek' }));
    await user.press(screen.getByRole('button', { name: 'Smazat' }));

    expect(screen.queryByText('Doporučení z testu')).not.toBeOnTheScreen();
  });
});
