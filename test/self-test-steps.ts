import { screen, type userEvent } from '@testing-library/react-native';

import { renderApp, type RenderAppOptions, type RenderedApp } from './render-app';

export type AnswerLabel = 'Ano' | 'Částečně' | 'Ne';

/** Launches the app, and opens the self-test from Home. */
export async function openSelfTest(options?: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('button', { name: /^Jsem pečující\?/ }));
  return app;
}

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
