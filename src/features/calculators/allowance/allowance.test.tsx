import { screen, userEvent } from '@testing-library/react-native';

import { PRESOV_SETTINGS, renderApp } from '@test/render-app';

const initialUrl = '/calculator/allowance';

describe('in Czechia', () => {
  /** Selects the last `needCount` of the ten needs, so the household is always among them. */
  async function selectNeeds(needCount: number): Promise<void> {
    for (const checkbox of screen.getAllByRole('checkbox').slice(10 - needCount, 10)) {
      await userEvent.press(checkbox);
    }
  }

  test.each([
    [2, 'Označeno: 2 z 10 potřeb, Odhad až od 3 potřeb'],
    [5, 'Odhad: II. stupeň (5 z 10 potřeb), 5 400 Kč měsíčně'],
    [9, 'Odhad: IV. stupeň (9 z 10 potřeb), 27 000 Kč měsíčně'],
  ])('%i needs give "%s"', async (needCount, name) => {
    await renderApp({ initialUrl });

    await selectNeeds(needCount);

    expect(screen.getByRole('status', { name })).toBeOnTheScreen();
  });

  test('encourages an application below the first degree', async () => {
    await renderApp({ initialUrl });

    await selectNeeds(2);

    expect(screen.getByText(/Požádat můžete i tak/)).toBeOnTheScreen();
  });

  test('lowers degree IV in a residential service', async () => {
    const { user } = await renderApp({ initialUrl });
    await selectNeeds(9);

    await user.press(screen.getByRole('checkbox', { name: /^Žije v pobytové službě/ }));

    expect(screen.getByRole('status', { name: /23 000 Kč/ })).toBeOnTheScreen();
  });

  test('drops the household need for a child', async () => {
    const { user } = await renderApp({ initialUrl });
    await selectNeeds(6);

    await user.press(screen.getByRole('radio', { name: 'Dítě do 18 let' }));

    expect(
      screen.getByRole('status', { name: 'Odhad: II. stupeň (5 z 9 potřeb), 8 200 Kč měsíčně' }),
    ).toBeOnTheScreen();
  });

  test('gives degree III for a terminal state', async () => {
    const { user } = await renderApp({ initialUrl });

    await user.press(screen.getByRole('checkbox', { name: /^Je v terminálním stavu/ }));

    expect(
      screen.getByRole('status', { name: 'Odhad: III. stupeň (terminální stav), 14 800 Kč měsíčně' }),
    ).toBeOnTheScreen();
  });
});

describe('in Slovakia', () => {
  const options = { initialUrl, settings: PRESOV_SETTINGS };

  test.each([
    [/^I\. stupeň$/, 'Odhad, Opýtajte sa na úrade práce'],
    [/^IV\. stupeň,/, 'Odhad: nový III. stupeň, Na služby až 600 €'],
    [/^V\. stupeň,/, 'Odhad: nový IV. stupeň, 740 € mesačne'],
  ])('the old degree %s gives "%s"', async (degreeName, name) => {
    const { user } = await renderApp(options);

    await user.press(screen.getByRole('radio', { name: 'Stará stupnica' }));
    await user.press(screen.getByRole('radio', { name: degreeName }));

    expect(screen.getByRole('status', { name })).toBeOnTheScreen();
  });

  test('asks for a degree again when the new scale lacks the selected one', async () => {
    const { user } = await renderApp(options);
    await user.press(screen.getByRole('radio', { name: 'Stará stupnica' }));
    await user.press(screen.getByRole('radio', { name: /^VI\./ }));

    await user.press(screen.getByRole('radio', { name: 'Nová stupnica' }));

    expect(screen.getByRole('status', { name: 'Odhad, Vyberte stupeň' })).toBeOnTheScreen();
  });

  test('shows the cost of services above the cap', async () => {
    const { user } = await renderApp(options);

    await user.press(screen.getByRole('radio', { name: 'IV. stupeň' }));
    await user.type(screen.getByLabelText('Platby za služby mesačne'), '200');

    expect(screen.getByLabelText('Za služby zostáva doplatiť: 110 €')).toBeOnTheScreen();
  });

  test.each([
    [/^Blízky je nezaopatrené dieťa/, /1 210 € mesačne/],
    [/^Opatruje rodina/, /, 300 € mesačne/],
  ])('toggling %s in degree V gives %s', async (checkboxName, name) => {
    const { user } = await renderApp(options);
    await user.press(screen.getByRole('radio', { name: 'V. stupeň' }));
    await user.type(screen.getByLabelText('Platby za služby mesačne'), '300');

    await user.press(screen.getByRole('checkbox', { name: checkboxName }));

    expect(screen.getByRole('status', { name })).toBeOnTheScreen();
  });

  test('warns about registering a second carer', async () => {
    const { user } = await renderApp(options);

    await user.press(screen.getByRole('radio', { name: 'IV. stupeň' }));

    expect(screen.getByText('Skôr než nahlásite druhého opatrovateľa')).toBeOnTheScreen();
  });
});
