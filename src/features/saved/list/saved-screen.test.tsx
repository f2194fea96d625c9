import { fireEvent, screen } from '@testing-library/react-native';

import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import { readStoredItem } from '@test/load-store';
import { flushPendingWork, renderApp } from '@test/render-app';

const provider = createProvider({ name: 'Centrum Lípa', phones: ['+420200000001'] });
const changedProvider = createProvider({ id: provider.id, name: 'Centrum Javor', phones: ['+420200000002'] });
const item = createSavedItem({
  provider,
  note: 'Volno od března',
  application: { status: 'waiting_list', date: '2026-11-12' },
  followUpDate: '2027-02-01',
});

function renderSaved(savedItems = [item], providers = savedItems.map((savedItem) => savedItem.provider)) {
  return renderApp({ providers, savedItems, initialUrl: '/saved' });
}

test('the empty state leads to Home', async () => {
  const { user } = await renderSaved([]);

  await user.press(screen.getByRole('button', { name: 'Najít pomoc' }));

  expect(screen.getByText('S čím potřebujete pomoci?')).toBeOnTheScreen();
});

test('items are grouped by their first type, newest first', async () => {
  await renderSaved([
    createSavedItem({ provider: createProvider({ name: 'Centrum Buk', types: ['senior_home'] }) }),
    item,
    createSavedItem({
      provider: createProvider({ name: 'Centrum Dub', types: ['respite', 'senior_home'] }),
      savedAt: '2027-01-07T09:00:00.000Z',
    }),
  ]);

  expect(screen.getAllByText(/^(Centrum|Odlehčovací|Domovy)/).map((text) => text.props.children)).toEqual([
    'Odlehčovací služba',
    'Centrum Dub',
    'Centrum Lípa',
    'Domovy pro seniory',
    'Centrum Buk',
  ]);
});

test('an item of the other country has its country label', async () => {
  await renderSaved([createSavedItem({ provider: createProvider({ countryCode: 'SK' }) })]);

  expect(screen.getByText('SK')).toBeOnTheScreen();
});

test('the tags open tracking', async () => {
  const { user } = await renderSaved();

  await user.press(screen.getByRole('button', { name: 'V pořadníku od 12. 11. 2026, Ozvat se 1. 2. 2027' }));

  expect(screen.getByRole('checkbox', { name: 'V pořadníku' })).toBeChecked();
});

test('a note edited on the detail shows after going back', async () => {
  const { user } = await renderSaved();
  await user.press(screen.getByRole('button', { name: 'Poznámka: Volno od března' }));

  await user.paste(screen.getByLabelText('Poznámka'), 'Volno od dubna');
  await user.press(screen.getByRole('button', { name: 'Zpět' }));

  expect(screen.getByText('Volno od dubna')).toBeOnTheScreen();
});

describe('removal', () => {
  test.each(['Odebrat z uložených: Centrum Lípa', 'Odebrat'])('"%s" removes the item', async (label) => {
    await renderSaved();

    fireEvent.press(screen.getByLabelText(label, { includeHiddenElements: true }));

    expect(await screen.findByText('Zatím tu nic není')).toBeOnTheScreen();
  });

  async function undoItemRemoval() {
    const { user, storage } = await renderSaved();
    await user.press(screen.getByRole('button', { name: /^Odebrat z uložených/ }));
    await screen.findByText('Zatím tu nic není');
    await user.press(screen.getByRole('button', { name: 'Vrátit' }));
    await flushPendingWork();
    return storage;
  }

  test('undo shows the note again', async () => {
    await undoItemRemoval();

    expect(screen.getByText('Volno od března')).toBeOnTheScreen();
  });

  test('undo stores the whole item again', async () => {
    const storage = await undoItemRemoval();

    expect(await readStoredItem(storage, provider.id)).toEqual(item);
  });
});

describe('a new dataset', () => {
  test('the call button dials the current number', async () => {
    const { user, device } = await renderSaved([item], [changedProvider]);

    await user.press(screen.getByRole('button', { name: 'Zavolat Centrum Javor' }));

    expect(device.openedUrls).toEqual(['tel:+420200000002']);
  });

  test.each(['Centrum Javor', 'Volno od března', 'Už není v aktuálním adresáři'])(
    'a provider that changed, then left the dataset, shows "%s"',
    async (expectedText) => {
      const { restartApp } = await renderSaved([item], [changedProvider]);

      await restartApp({ providers: [], initialUrl: '/saved' });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('a delisted provider opens with its note', async () => {
    const { user } = await renderSaved([item], []);

    await user.press(screen.getByRole('button', { name: 'Centrum Lípa, Kolín, Česko' }));

    expect(screen.getByLabelText('Poznámka')).toHaveDisplayValue('Volno od března');
  });
});
