import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createProvider } from '@test/create-provider';
import type { RenderAppOptions } from '@test/render-app';
import { answerQuestions, type AnswerLabel, openSelfTest } from '@test/self-test-steps';

const NEGATIVE_ANSWERS: AnswerLabel[] = ['Ne', 'Ne', 'Ne', 'Ne', 'Ne', 'Ne', 'Ne', 'Ne'];
const RESPITE_ANSWERS: AnswerLabel[] = ['Ne', 'Ne', 'Ne', 'Ano', 'Ne', 'Ne', 'Ne', 'Ne'];

async function completeSelfTest(answers: AnswerLabel[], options?: RenderAppOptions) {
  const app = await openSelfTest(options);
  await answerQuestions(app.user, answers);
  return app;
}

test('a recommendation gives its reason with the local count', async () => {
  await completeSelfTest(RESPITE_ANSWERS, { providers: [createProvider({ types: ['respite'] })] });

  expect(screen.getByRole('button', { name: /^Odlehčovací služba/ })).toHaveAccessibleName(
    'Odlehčovací služba, Chybí vám čas na odpočinek., 1 služba ve vašem okrese',
  );
});

test('counts occasional help as care after "no" to every question', async () => {
  await completeSelfTest(NEGATIVE_ANSWERS);

  expect(screen.getByRole('heading', { name: 'I občasná pomoc je péče' })).toBeOnTheScreen();
});

test.each([/^Když už nemůžete/, /^Linky pomoci/, /^Příspěvek na péči/])(
  'a need for rest links to %s',
  async (name) => {
    await completeSelfTest(RESPITE_ANSWERS);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);

test('omits the rest links without a need for rest', async () => {
  await completeSelfTest(NEGATIVE_ANSWERS);

  expect(screen.queryByRole('heading', { name: 'Myslete i na sebe' })).toBeNull();
});

test('is still shown after returning from a link', async () => {
  const { user } = await completeSelfTest(RESPITE_ANSWERS);

  await user.press(screen.getByRole('button', { name: /^Odlehčovací služba/ }));
  await user.press(screen.getByRole('button', { name: 'Zpět' }));

  expect(screen.getByText('Chybí vám čas na odpočinek.')).toBeOnTheScreen();
});

test('does not block a return to Home from a linked screen', async () => {
  const { user } = await completeSelfTest(RESPITE_ANSWERS);
  await user.press(screen.getByRole('button', { name: /^Odlehčovací služba/ }));

  act(() => router.dismissTo('/'));

  expect(screen.getByRole('heading', { name: 'S čím potřebujete pomoci?' })).toBeOnTheScreen();
});

test('follows a changed answer', async () => {
  const { user } = await completeSelfTest(NEGATIVE_ANSWERS);

  await user.press(screen.getByRole('button', { name: 'Upravit odpovědi' }));
  await answerQuestions(user, ['Ano']);

  expect(screen.getByRole('button', { name: /^Domácí hospic, Blízký/ })).toBeOnTheScreen();
});

describe('keeping', () => {
  test('stores the help types without the answers', async () => {
    const { user, storage } = await completeSelfTest(RESPITE_ANSWERS);

    await user.press(screen.getByRole('button', { name: 'Ponechat výsledek' }));

    expect(JSON.parse(storage.entries.get('opora/kept-result')!).data).toEqual({
      date: expect.any(String),
      topTypes: ['respite'],
    });
  });

  test('is confirmed after the write', async () => {
    const { user } = await completeSelfTest(RESPITE_ANSWERS);

    await user.press(screen.getByRole('button', { name: 'Ponechat výsledek' }));

    expect(screen.getByText('Výsledek najdete na obrazovce Domů.')).toBeOnTheScreen();
  });

  test('is not confirmed after a failed write', async () => {
    const { user, storage } = await completeSelfTest(RESPITE_ANSWERS);
    storage.isWriteFailing = true;

    await user.press(screen.getByRole('button', { name: 'Ponechat výsledek' }));

    expect(screen.queryByText('Výsledek najdete na obrazovce Domů.')).toBeNull();
  });

  test('warns that it replaces an earlier result', async () => {
    await completeSelfTest(RESPITE_ANSWERS, {
      keptResult: { date: '2026-11-12T11:00:00.000Z', topTypes: ['home_care'] },
    });

    expect(screen.getByText(/nahradí ten z 12\. 11\. 2026/)).toBeOnTheScreen();
  });

  test('is possible while closing', async () => {
    const { user } = await completeSelfTest(RESPITE_ANSWERS);

    await user.press(screen.getByRole('button', { name: 'Zavřít' }));
    await user.press(screen.getByRole('button', { name: 'Ponechat a zavřít' }));

    expect(screen.getByRole('heading', { name: 'Doporučení z testu' })).toBeOnTheScreen();
  });

  test('stores nothing when declined', async () => {
    const { user, storage } = await completeSelfTest(RESPITE_ANSWERS);

    await user.press(screen.getByRole('button', { name: 'Zavřít' }));
    await user.press(screen.getByRole('button', { name: 'Zavřít bez uložení' }));

    expect([...storage.entries.keys()]).toEqual(['opora/settings']);
  });
});
