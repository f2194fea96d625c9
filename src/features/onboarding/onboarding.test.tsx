import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createProvider } from '@test/create-provider';
import { createFakeStorage } from '@test/fake-storage';
import { renderApp } from '@test/render-app';

describe('first run', () => {
  test('reaches the dialer in four taps', async () => {
    const provider = createProvider({ districtIds: ['CZ0100'], phones: ['+420200000001'] });
    const { user, device } = await renderApp({ providers: [provider], storage: createFakeStorage() });

    await user.press(screen.getByRole('button', { name: /^Česko/ }));
    await user.press(screen.getByRole('button', { name: 'Praha' }));
    await user.press(screen.getByRole('button', { name: /^Odlehčovací služba/ }));
    await user.press(screen.getByRole('button', { name: 'Zavolat Centrum Lípa' }));

    expect(device.openedUrls).toEqual(['tel:+420200000001']);
  });

  test('choosing Slovakia switches the interface to Slovak', async () => {
    const { user } = await renderApp({ storage: createFakeStorage() });

    await user.press(screen.getByRole('button', { name: /^Slovensko/ }));

    expect(screen.getByRole('heading', { name: 'Kde žije váš blízky?' })).toBeOnTheScreen();
  });

  test('the chosen district survives a restart', async () => {
    const { user, restartApp } = await renderApp({ storage: createFakeStorage() });
    await user.press(screen.getByRole('button', { name: /^Slovensko/ }));
    await user.press(screen.getByRole('button', { name: 'Brezno' }));

    await restartApp();

    expect(screen.getByRole('heading', { name: 'Brezno' })).toBeOnTheScreen();
  });

  test('makes Home the root of the navigation stack', async () => {
    const { user } = await renderApp({ storage: createFakeStorage() });

    await user.press(screen.getByRole('button', { name: /^Česko/ }));
    await user.press(screen.getByRole('button', { name: 'Praha' }));

    expect(router.canGoBack()).toBe(false);
  });

  test('enlarges the text', async () => {
    const { user } = await renderApp({ storage: createFakeStorage() });

    await user.press(screen.getByRole('button', { name: 'Větší písmo' }));

    expect(screen.getByText('Pokračovat česky')).toHaveStyle({ fontSize: 18.75 });
  });
});

describe('district picker', () => {
  const municipalities = [
    { name: 'Horní Lipová', districtId: 'CZ0711', population: 300, postalCodes: ['79063'] },
  ];

  test.each([
    ['lipova', 'Horní Lipová, okres Jeseník'],
    ['790 63', 'Jeseník, Olomoucký kraj'],
  ])('finds the district by "%s"', async (query, optionLabel) => {
    const { user } = await renderApp({ municipalities });
    await user.press(screen.getByRole('button', { name: 'Změnit okres' }));

    await user.type(screen.getByRole('searchbox'), query);
    await user.press(screen.getByRole('button', { name: optionLabel }));

    expect(screen.getByRole('heading', { name: 'Jeseník' })).toBeOnTheScreen();
  });

  test('offers the other country when nothing matches', async () => {
    const { user } = await renderApp({ initialUrl: '/district' });
    await user.type(screen.getByRole('searchbox'), 'presov');

    await user.press(screen.getByRole('button', { name: 'Hledat na Slovensku' }));

    expect(screen.getByRole('button', { name: 'Prešov, Prešovský kraj' })).toBeOnTheScreen();
  });

  test('changes nothing when the user backs out of the other country', async () => {
    const { user } = await renderApp();
    await user.press(screen.getByRole('button', { name: 'Změnit okres' }));
    await user.press(screen.getByRole('button', { name: 'Hledat na Slovensku' }));

    await user.press(screen.getByRole('button', { name: 'Zpět' }));

    expect(screen.getByRole('heading', { name: 'Kolín' })).toBeOnTheScreen();
  });
});
