import { screen } from '@testing-library/react-native';

import { pressHardwareBack } from '@test/hardware-back';
import { renderApp } from '@test/render-app';
import { answerQuestions, openSelfTest } from '@test/self-test-steps';

describe('hardware back', () => {
  async function answerYes(questionCount: number) {
    const { user } = await openSelfTest();
    await answerQuestions(user, Array(questionCount).fill('Ano'));
    return user;
  }

  test('goes to the previous question with its answer', async () => {
    await answerYes(2);

    await pressHardwareBack();

    expect(screen.getByRole('progressbar', { name: 'Otázka 2 z 8' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Ano' })).toBeChecked();
  });

  test('leaves a test without answers', async () => {
    await answerYes(0);

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'S čím potřebujete pomoci?' })).toBeOnTheScreen();
  });

  test('asks before discarding answers', async () => {
    await answerYes(1);

    await pressHardwareBack();
    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Ukončit test?' })).toBeOnTheScreen();
  });

  test('asks before discarding answers after a deep link', async () => {
    const { user } = await renderApp({ initialUrl: '/self-test' });
    await user.press(screen.getByRole('radio', { name: 'Ano' }));

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Ukončit test?' })).toBeOnTheScreen();
  });

  test('goes from the result to the last question', async () => {
    await answerYes(8);

    await pressHardwareBack();

    expect(screen.getByRole('progressbar', { name: 'Otázka 8 z 8' })).toBeOnTheScreen();
  });

  test('returns from a link to the result', async () => {
    const user = await answerYes(8);
    await user.press(screen.getByRole('button', { name: /^Linky pomoci/ }));

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Tohle by vám mohlo ulevit' })).toBeOnTheScreen();
  });

  test('leaves a kept result', async () => {
    const user = await answerYes(8);
    await user.press(screen.getByRole('button', { name: 'Ponechat výsledek' }));

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Doporučení z testu' })).toBeOnTheScreen();
  });
});
