import { screen, userEvent } from '@testing-library/react-native';

import * as providerQueries from '@/dataset/providers';
import * as textModule from '@/ui/text';
import * as touchableModule from '@/ui/touchable';
import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import { loadStore } from '@test/load-store';
import { flushPendingWork, renderApp } from '@test/render-app';

const findProviderSpy = jest.spyOn(providerQueries, 'findProvider');
// Every text and every control renders through one of these components.
const textSpy = jest.spyOn(textModule, 'Text');
const touchableSpy = jest.spyOn(touchableModule, 'Touchable');

const FULL_NOTE = 'ř'.repeat(500);
const providers = Array.from({ length: 500 }, (_, index) =>
  createProvider({ id: `provider-${100 + index}`, name: `Centrum ${100 + index}` }),
);
const savedItems = providers.map((provider) => createSavedItem({ provider, note: FULL_NOTE }));

function renderSaved() {
  return renderApp({ providers, savedItems, initialUrl: '/saved' });
}

async function editFirstNote() {
  const { user, storage } = await renderSaved();
  await user.press(screen.getByRole('button', { name: /^Centrum 100/ }));
  await flushPendingWork();
  jest.clearAllMocks();
  await user.paste(screen.getByLabelText('Poznámka'), 'Volno');
  return storage;
}

describe('500 saved items with full notes', () => {
  test('the tab mounts only the rows near the viewport', async () => {
    await renderSaved();

    expect(screen.getAllByText(/^Centrum/).length).toBeLessThan(30);
  });

  test('editing a note looks up no provider', async () => {
    await editFirstNote();

    expect(findProviderSpy).toHaveBeenCalledTimes(0);
  });

  test('editing a note renders only the editor', async () => {
    await editFirstNote();

    expect(new Set(textSpy.mock.calls.map(([props]) => props.children))).toEqual(
      new Set(['Uloženo', '5/500']),
    );
  });

  test('editing a note keeps the other 499', async () => {
    const { getState } = await loadStore(await editFirstNote());

    expect(Array.from(getState().savedItems.values()).filter(({ note }) => note === FULL_NOTE)).toHaveLength(
      499,
    );
  });

  test('returning to the tab looks up only the edited provider', async () => {
    await editFirstNote();

    await userEvent.press(screen.getByRole('button', { name: 'Zpět' }));

    expect(findProviderSpy.mock.calls.map(([, providerId]) => providerId)).toEqual(['provider-100']);
  });
});

test('starring a row renders only its star', async () => {
  const { user } = await renderApp({ providers, initialUrl: '/services/respite' });
  await flushPendingWork();
  touchableSpy.mockClear();

  await user.press(screen.getByRole('button', { name: 'Uložit: Centrum 101' }));

  expect(touchableSpy.mock.calls.map(([props]) => props.label)).toEqual(['Odebrat z uložených: Centrum 101']);
});
