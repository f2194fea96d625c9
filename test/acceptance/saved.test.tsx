import { screen } from '@testing-library/react-native';

import { createProvider } from '@test/create-provider';
import { renderApp } from '@test/render-app';

const provider = createProvider({ name: 'Centrum Lípa' });

function renderDetail() {
  return renderApp({ providers: [provider], initialUrl: `/provider/${provider.id}` });
}

describe('acceptance check 5, Save offline', () => {
  async function saveNoteThenRestartOffline() {
    const { user, restartApp } = await renderDetail();
    await user.press(screen.getByRole('button', { name: 'Uložit: Centrum Lípa' }));
    await user.type(screen.getByLabelText('Poznámka'), 'Volno mají od března.');
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
    await restartApp({ initialUrl: '/saved' });
  }

  test('Saved shows the provider', async () => {
    await saveNoteThenRestartOffline();

    expect(screen.getByRole('button', { name: 'Centrum Lípa, Kolín, Česko' })).toBeOnTheScreen();
  });

  test('Saved shows the note without a line limit', async () => {
    await saveNoteThenRestartOffline();

    expect(screen.getByText('Volno mají od března.')).not.toHaveProp('numberOfLines');
  });
});

describe('acceptance check 6, Note limit', () => {
  test('input stops at 500 of 520 typed characters', async () => {
    const { user } = await renderDetail();

    await user.type(screen.getByLabelText('Poznámka'), 'a'.repeat(500) + 'b'.repeat(20));

    expect(screen.getByLabelText('Poznámka')).toHaveDisplayValue('a'.repeat(500));
  });

  test('the counter shows 500/500', async () => {
    const { user } = await renderDetail();

    await user.paste(screen.getByLabelText('Poznámka'), 'a'.repeat(520));

    expect(screen.getByText('500/500')).toBeOnTheScreen();
  });
});
