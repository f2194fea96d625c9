import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { flushPendingWork, renderApp } from '@test/render-app';
import { answerQuestions, openSelfTest } from '@test/self-test-steps';

test('preselects no answer', async () => {
  const { user } = await openSelfTest();

  await answerQuestions(user, ['Ano']);

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(3);
});

test('disables Next until the question is answered', async () => {
  await openSelfTest();

  expect(screen.getByRole('button', { name: 'Další' })).toBeDisabled();
});

test('Back keeps the answer already given', async () => {
  const { user } = await openSelfTest();
  await answerQuestions(user, ['Částečně']);

  await user.press(screen.getByRole('button', { name: 'Zpět' }));

  expect(screen.getByRole('radio', { name: 'Částečně' })).toBeChecked();
});

test('announces each question to screen readers', async () => {
  const { user } = await openSelfTest();

  await answerQuestions(user, ['Ne', 'Ne']);
  await flushPendingWork();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Otázka 3 z 8\. Potřebuje váš blízký přes den dohled/),
  );
});

test('asks in the interface language', async () => {
  await renderApp({ settings: { countryCode: 'CZ', uiLanguage: 'sk' }, initialUrl: '/self-test' });

  expect(screen.getByRole('heading', { name: /^Potrebuje váš blízky pomoc/ })).toBeOnTheScreen();
});

describe('leaving', () => {
  test('needs no confirmation before the first answer', async () => {
    const { user } = await openSelfTest();

    await user.press(screen.getByRole('button', { name: 'Zavřít' }));

    expect(screen.getByRole('heading', { name: 'S čím potřebujete pomoci?' })).toBeOnTheScreen();
  });

  test('needs confirmation for the pop action of the iOS back gesture', async () => {
    const { user } = await openSelfTest();
    await answerQuestions(user, ['Ano']);

    act(() => router.dismiss());

    expect(screen.getByRole('heading', { name: 'Ukončit test?' })).toBeOnTheScreen();
  });

  test('stays on the question when cancelled', async () => {
    const { user } = await openSelfTest();
    await answerQuestions(user, ['Ano']);

    await user.press(screen.getByRole('button', { name: 'Zavřít' }));
    await user.press(screen.getByRole('button', { name: 'Pokračovat v testu' }));

    expect(screen.getByRole('progressbar', { name: 'Otázka 2 z 8' })).toBeOnTheScreen();
  });

  test('opens Home when a deep link started the test', async () => {
    const { user } = await renderApp({ initialUrl: '/self-test' });
    await answerQuestions(user, ['Ano']);

    await user.press(screen.getByRole('button', { name: 'Zavřít' }));
    await user.press(screen.getByRole('button', { name: 'Ukončit test' }));

    expect(screen.getByRole('heading', { name: 'S čím potřebujete pomoci?' })).toBeOnTheScreen();
  });

  test('discards the answers when confirmed', async () => {
    const { user } = await openSelfTest();
    await user.press(screen.getByRole('radio', { name: 'Ano' }));

    await user.press(screen.getByRole('button', { name: 'Zavřít' }));
    await user.press(screen.getByRole('button', { name: 'Ukončit test' }));
    await user.press(screen.getByRole('button', { name: /^Jsem pečující\?/ }));

    expect(screen.getByRole('radio', { name: 'Ano' })).not.toBeChecked();
  });
});
