import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/render-app';
import { answerQuestions } from '@test/self-test-steps';

// Without providers, the label of each recommendation ends with this text.
const RECOMMENDATION = { name: /Poradíme, kde hledat$/ };

describe('acceptance check 7, Self-test', () => {
  test('"no" to every question recommends only carer counselling', async () => {
    const { user } = await renderApp({ initialUrl: '/self-test' });

    await answerQuestions(user, ['Ne', 'Ne', 'Ne', 'Ne', 'Ne', 'Ne', 'Ne', 'Ne']);

    expect(screen.getByRole('button', RECOMMENDATION)).toHaveAccessibleName(/^Poradenství/);
  });
});

describe('acceptance check 8, Self-test ranking', () => {
  test('respite precedes the day centre after "yes" to both questions', async () => {
    const { user } = await renderApp({ initialUrl: '/self-test' });

    await answerQuestions(user, ['Ne', 'Ne', 'Ano', 'Ano', 'Ne', 'Ne', 'Ne', 'Ne']);

    const [firstRow, secondRow] = screen.getAllByRole('button', RECOMMENDATION);
    expect(firstRow).toHaveAccessibleName(/^Odlehčovací služba/);
    expect(secondRow).toHaveAccessibleName(/^Denní stacionář/);
  });
});
