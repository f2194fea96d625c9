import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import type { FakeStorage } from '@test/fake-storage';
import { readStoredItem } from '@test/load-store';
import { flushPendingWork, renderApp } from '@test/render-app';

const provider = createProvider();
const detailUrl = `/provider/${provider.id}`;

function renderDetail(note?: string) {
  const savedItems = note === undefined ? [] : [createSavedItem({ provider, note })];
  return renderApp({ providers: [provider], savedItems, initialUrl: detailUrl });
}

function getInput() {
  return screen.getByLabelText('Poznámka');
}

async function readStoredNote(storage: FakeStorage) {
  return (await readStoredItem(storage, provider.id))?.note;
}

describe('typing', () => {
  test('a first note saves the provider', async () => {
    const { user } = await renderDetail();

    await user.type(getInput(), 'V');

    expect(screen.getByRole('button', { name: /^Odebrat z uložených/ })).toBeOnTheScreen();
  });

  test('the input keeps a trailing space', async () => {
    const { user } = await renderDetail();

    await user.type(getInput(), 'Volno ');

    expect(getInput()).toHaveProp('value', 'Volno ');
  });

  test('the counter counts code points', async () => {
    await renderDetail('😀😀');

    expect(screen.getByText('2/500')).toBeOnTheScreen();
  });

  test('an insertion into a full note keeps its end', async () => {
    const { user, storage } = await renderDetail(`${'a'.repeat(495)}konec`);

    await user.paste(getInput(), `${'a'.repeat(495)}XYZkonec`);

    expect(await readStoredNote(storage)).toBe(`${'a'.repeat(495)}konec`);
  });

  test('a full note says that no more fits', async () => {
    await renderDetail('a'.repeat(500));

    expect(screen.getByText('Delší text se sem už nevejde.')).toBeOnTheScreen();
  });
});

describe('persistence', () => {
  test('the last of rapid edits is stored', async () => {
    const { storage } = await renderDetail();

    fireEvent.changeText(getInput(), 'V');
    fireEvent.changeText(getInput(), 'Vol');
    fireEvent.changeText(getInput(), 'Volno');
    await flushPendingWork();

    expect(await readStoredNote(storage)).toBe('Volno');
  });

  test('leaving the screen mid-edit keeps the note', async () => {
    const { user, storage } = await renderDetail();

    await user.type(getInput(), 'Volno', { skipBlur: true });
    await user.press(screen.getByRole('button', { name: 'Zpět' }));

    expect(await readStoredNote(storage)).toBe('Volno');
  });

  test('backgrounding mid-edit keeps the note, although no timer or blur follows', async () => {
    const { storage } = await renderDetail();

    await act(async () => fireEvent.changeText(getInput(), 'Volno'));

    expect(await readStoredNote(storage)).toBe('Volno');
  });

  test('a failed write shows in the editor', async () => {
    const { user, storage } = await renderDetail();
    storage.isWriteFailing = true;

    await user.type(getInput(), 'Volno');

    expect(screen.getByText('Neuloženo')).toBeOnTheScreen();
  });

  test('a retry stores the note after a failed write', async () => {
    const { user, storage } = await renderDetail();
    storage.isWriteFailing = true;
    await user.type(getInput(), 'Volno');
    storage.isWriteFailing = false;

    await user.press(screen.getByRole('button', { name: 'Zkusit znovu' }));

    expect(await readStoredNote(storage)).toBe('Volno');
  });
});

describe('outside changes', () => {
  test('removing the provider empties the input', async () => {
    const { user } = await renderDetail('Volno');

    await user.press(screen.getByRole('button', { name: /^Odebrat z uložených/ }));

    expect(getInput()).toHaveDisplayValue('');
  });

  test('undoing the removal restores the input', async () => {
    const { user } = await renderDetail('Volno');
    await user.press(screen.getByRole('button', { name: /^Odebrat z uložených/ }));

    await user.press(screen.getByRole('button', { name: 'Vrátit' }));

    expect(getInput()).toHaveDisplayValue('Volno');
  });

  test('an edit on a second screen of the same provider reaches the first', async () => {
    const { user } = await renderDetail('Volno');
    act(() => router.push(detailUrl));

    await user.type(getInput(), ' od března');
    await user.press(screen.getByRole('button', { name: 'Zpět' }));

    expect(getInput()).toHaveDisplayValue('Volno od března');
  });
});
