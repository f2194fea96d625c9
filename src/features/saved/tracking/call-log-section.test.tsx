import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createCallLogEntry } from '@/domain/call-log';
import type { SavedItem } from '@/domain/saved-item';
import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import type { FakeStorage } from '@test/fake-storage';
import { readStoredItem } from '@test/load-store';
import { renderApp } from '@test/render-app';

const provider = createProvider();
const createdAt = new Date(2026, 11, 5, 10).toISOString();
const earlierCall = createCallLogEntry({ kind: 'call', createdAt, text: 'Jsme osmí' });

function renderCallLog(overrides: Partial<SavedItem> = {}) {
  return renderApp({
    providers: [provider],
    savedItems: [createSavedItem({ provider, ...overrides })],
    initialUrl: `/provider/${provider.id}/tracking`,
  });
}

async function startEntry(overrides?: Partial<SavedItem>) {
  const app = await renderCallLog(overrides);
  await app.user.press(screen.getByRole('button', { name: 'Zapsat hovor' }));
  return { ...app, input: screen.getByLabelText('Zápis z hovoru') };
}

async function readStoredTexts(storage: FakeStorage) {
  return (await readStoredItem(storage, provider.id))?.callLog.map((entry) => entry.text);
}

test('a call without text is logged with its date', async () => {
  const { user } = await startEntry();

  await user.press(screen.getByRole('button', { name: 'Hotovo' }));

  expect(screen.getByText('Hovor 8. 1. 2027')).toBeOnTheScreen();
});

test('leaving the screen mid-edit keeps the text as one entry', async () => {
  const { user, storage, input } = await startEntry({ callLog: [earlierCall] });

  await user.type(input, 'Jsme pátí ', { skipBlur: true });
  await user.press(screen.getByRole('button', { name: 'Zpět' }));

  expect(await readStoredTexts(storage)).toEqual(['Jsme pátí', 'Jsme osmí']);
});

test('backgrounding mid-edit keeps the text, although no timer or blur follows', async () => {
  const { storage, input } = await startEntry();

  await act(async () => fireEvent.changeText(input, 'Jsme pátí'));

  expect(await readStoredTexts(storage)).toEqual(['Jsme pátí']);
});

test('two edits before one render store one entry', async () => {
  const { storage, input } = await startEntry();

  await act(async () => {
    fireEvent.changeText(input, 'J');
    fireEvent.changeText(input, 'Js');
  });

  expect(await readStoredTexts(storage)).toEqual(['Js']);
});

test('a second call leaves the first unchanged', async () => {
  const { user, storage, input } = await startEntry();
  await user.type(input, 'Volno');
  await user.press(screen.getByRole('button', { name: 'Hotovo' }));

  await user.press(screen.getByRole('button', { name: 'Zapsat hovor' }));
  await user.type(screen.getByLabelText('Zápis z hovoru'), 'Volno není');

  expect(await readStoredTexts(storage)).toEqual(['Volno není', 'Volno']);
});

test('a note entry has its own label', async () => {
  await renderCallLog({ callLog: [createCallLogEntry({ kind: 'note', createdAt, text: 'Zahrada' })] });

  expect(screen.getByText('Dřívější poznámka 5. 12. 2026')).toBeOnTheScreen();
});

test.each([
  ['Smazat', []],
  ['Ponechat', ['Jsme osmí']],
])('answering "%s" to removing an entry leaves %j', async (answer, expectedTexts) => {
  const { user, storage } = await renderCallLog({ callLog: [earlierCall] });

  await user.press(screen.getByRole('button', { name: 'Smazat záznam: Hovor 5. 12. 2026' }));
  await user.press(screen.getByRole('button', { name: answer }));

  expect(await readStoredTexts(storage)).toEqual(expectedTexts);
});

describe('next follow-up', () => {
  test.each([
    ['Za měsíc', '2027-02-08'],
    ['Zkusím to ještě dnes', '2027-01-05'],
    ['Už nepřipomínat', null],
  ])('answering "%s" after a due call stores %s', async (answer, expectedDate) => {
    const { user, storage } = await startEntry({ followUpDate: '2027-01-05' });

    await user.press(screen.getByRole('button', { name: 'Hotovo' }));
    await user.press(
      within(screen.getByLabelText('Kdy se ozvete příště?')).getByRole('button', { name: answer }),
    );

    expect(await readStoredItem(storage, provider.id)).toMatchObject({ followUpDate: expectedDate });
  });

  test('a call before the follow-up date asks nothing', async () => {
    const { user } = await startEntry({ followUpDate: '2027-01-09' });

    await user.press(screen.getByRole('button', { name: 'Hotovo' }));

    expect(screen.queryByText('Kdy se ozvete příště?')).not.toBeOnTheScreen();
  });
});
