import { screen, type userEvent } from '@testing-library/react-native';

export type AnswerLabel = 'Ano' | 'Částečně' | 'Ne';

/** Answers consecutive self-test questions, starting with the visible one, and advances after each. */
export async function answerQuestions(
  user: ReturnType<typeof userEvent.setup>,
  answerLabels: AnswerLabel[],
): Promise<void> {
  for (const name of answerLabels) {
    await user.press(screen.getByRole('radio', { name }));
    await user.press(screen.getByRole('button', { name: /^(Další|Zobrazit výsledek)$/ }));
  }
}
