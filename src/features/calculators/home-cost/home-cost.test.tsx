import { screen } from '@testing-library/react-native';

import { PRESOV_SETTINGS, renderApp } from '@test/render-app';

const initialUrl = '/calculator/home-cost';

describe('in Czechia', () => {
  async function enterAmounts({ accommodation = '335', income = '20 000' } = {}) {
    const { user } = await renderApp({ initialUrl });
    await user.paste(screen.getByLabelText('Ubytování za den'), accommodation);
    await user.paste(screen.getByLabelText('Strava za den'), '290');
    await user.paste(screen.getByLabelText('Čistý příjem blízkého za měsíc'), income);
    return user;
  }

  test('shows the uncovered amount of a 30-day month', async () => {
    await enterAmounts();

    expect(
      screen.getByRole('status', { name: 'Z příjmu zaplatí asi 17 000 Kč, Chybí 1 750 Kč' }),
    ).toBeOnTheScreen();
  });

  test('shows the remaining income of a 31-day month', async () => {
    const user = await enterAmounts({ accommodation: '380', income: '26000,-' });

    await user.press(screen.getByRole('checkbox', { name: /^Počítat měsíc s 31 dny/ }));

    expect(
      screen.getByRole('status', { name: 'Z příjmu zaplatí asi 20 770 Kč, Zůstane 5 230 Kč' }),
    ).toBeOnTheScreen();
  });

  test('charts a monthly price against the income', async () => {
    const user = await enterAmounts();

    await user.press(screen.getByRole('radio', { name: 'Za měsíc' }));
    await user.paste(screen.getByLabelText('Cena za měsíc'), '18 500 Kč');

    expect(screen.getByRole('img', { name: 'Cena 18 500 Kč, Příjem 20 000 Kč' })).toBeOnTheScreen();
  });

  test('gives the home the residential care allowance', async () => {
    const user = await enterAmounts();

    await user.press(screen.getByRole('radio', { name: 'IV.' }));

    expect(screen.getByLabelText('Za péči domov dostane navíc celý příspěvek: 23 000 Kč')).toBeOnTheScreen();
  });

  test("says that the family's top-up is voluntary", async () => {
    await enterAmounts();

    expect(screen.getByText(/^Chybějící část doplácí rodina jen po dohodě/)).toBeOnTheScreen();
  });
});

describe('in Slovakia', () => {
  async function enterAmounts() {
    const { user } = await renderApp({ initialUrl, settings: PRESOV_SETTINGS });
    await user.paste(screen.getByLabelText('Cena za mesiac'), '750');
    await user.paste(screen.getByLabelText('Čistý príjem blízkeho za mesiac'), '600');
    return user;
  }

  test('shows the uncovered amount to the cent', async () => {
    await enterAmounts();

    expect(
      screen.getByRole('status', { name: 'Z príjmu zaplatí asi 526,19 €, Chýba 223,81 €' }),
    ).toBeOnTheScreen();
  });

  test('says that children owe the uncovered amount by law', async () => {
    await enterAmounts();

    expect(screen.getByText(/prechádza zo zákona na dospelé deti/)).toBeOnTheScreen();
  });

  test.each(['Z toho dieťa doplatí najviac: 162,88 €', 'Zostane ako dlh blízkeho: 60,93 €'])(
    "a child's income gives the row %s",
    async (label) => {
      const user = await enterAmounts();

      await user.paste(screen.getByLabelText('Čistý príjem dospelého dieťaťa za mesiac'), '650');

      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
  );

  test.each([/^Zariadenie je komerčné/, /^Blízky má majetok/])(
    'warns that %s ends the protection',
    async (name) => {
      const user = await enterAmounts();

      await user.press(screen.getByRole('checkbox', { name }));

      expect(screen.getByText(/zákon žiadny zostatok príjmu nezaručuje/)).toBeOnTheScreen();
    },
  );

  test('gives no amount for a married resident', async () => {
    const user = await enterAmounts();

    await user.press(screen.getByRole('checkbox', { name: /^Blízky žije v manželstve/ }));

    expect(screen.getByRole('status', { name: 'Odhad, O výpočet požiadajte zariadenie' })).toBeOnTheScreen();
  });
});
