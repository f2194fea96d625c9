import { screen } from '@testing-library/react-native';

import { createCallLogEntry } from '@/domain/call-log';
import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import { createFakeDevice } from '@test/fake-device';
import { renderApp, type RenderAppOptions } from '@test/render-app';

const provider = createProvider({
  phones: ['+420200000001'],
  phoneExtensions: { '+420200000001': '12' },
  web: 'https://example.org',
});
const item = createSavedItem({
  provider,
  note: '<img src=x> & cena',
  application: { status: 'applied', date: '2026-11-12' },
  followUpDate: '2027-02-01',
  callLog: [
    createCallLogEntry({ kind: 'call', createdAt: new Date(2026, 11, 5).toISOString(), text: 'Plno' }),
  ],
});

const CONTACT_TEXT = `ODLEHČOVACÍ SLUŽBA

Centrum Lípa
Telefon: +420 200 000 001, linka 12
Adresa: Lipová 12, Kolín
Web: https://example.org`;
const PERSONAL_TEXT = `
Poznámka: <img src=x> & cena
Stav žádosti: Žádost podána 12. 11. 2026
Kdy se znovu ozvat: 1. 2. 2027
Hovor 5. 12. 2026: Plno`;
const FOOTER_TEXT = '\n\nZ aplikace Opora, 8. 1. 2027';

async function pressShare(options: RenderAppOptions = {}) {
  const app = await renderApp({
    providers: [provider],
    savedItems: [item],
    initialUrl: '/saved',
    ...options,
  });
  await app.user.press(screen.getByRole('button', { name: /^Sdílet/ }));
  return app;
}

test('a provider without notes is shared in one tap', async () => {
  const { device } = await pressShare({ savedItems: [], initialUrl: `/provider/${provider.id}` });

  expect(device.sharedTexts).toEqual([CONTACT_TEXT + FOOTER_TEXT]);
});

describe.each(['/saved', `/provider/${provider.id}`])('sharing from %s', (initialUrl) => {
  test('omits personal data by default', async () => {
    const { user, device } = await pressShare({ initialUrl });

    await user.press(screen.getByRole('button', { name: 'Poslat jako text' }));

    expect(device.sharedTexts).toEqual([CONTACT_TEXT + FOOTER_TEXT]);
  });

  test('includes personal data after opting in', async () => {
    const { user, device } = await pressShare({ initialUrl });

    await user.press(screen.getByRole('checkbox', { name: /^Přidat moje poznámky/ }));
    await user.press(screen.getByRole('button', { name: 'Poslat jako text' }));

    expect(device.sharedTexts).toEqual([CONTACT_TEXT + PERSONAL_TEXT + FOOTER_TEXT]);
  });
});

test('the opt-in is off again on the next share', async () => {
  const { user } = await pressShare();
  await user.press(screen.getByRole('checkbox'));
  await user.press(screen.getByRole('button', { name: 'Poslat jako text' }));

  await user.press(screen.getByRole('button', { name: /^Sdílet/ }));

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test.each([
  [{ providers: [] }, 'Už není v aktuálním adresáři'],
  [{ isSample: true }, 'Ukázková data: poskytovatelé jsou smyšlení.'],
])('with the dataset %j, the text says "%s"', async (options, expectedText) => {
  const { user, device } = await pressShare(options);

  await user.press(screen.getByRole('button', { name: 'Poslat jako text' }));

  expect(device.sharedTexts[0]).toContain(expectedText);
});

test('a failed share copies the text', async () => {
  const device = createFakeDevice({ shareText: () => Promise.reject(new Error('shareText failed')) });
  const { user } = await pressShare({ device });

  await user.press(screen.getByRole('button', { name: 'Poslat jako text' }));

  expect(device.clipboardText).toBe(CONTACT_TEXT + FOOTER_TEXT);
});

describe('printing', () => {
  test('omits personal data by default', async () => {
    const { user, device } = await pressShare();

    await user.press(screen.getByRole('button', { name: /^Vytisknout/ }));

    expect(device.printedDocuments[0]).not.toMatch(/cena|Žádost|ozvat|Plno/);
  });

  test('escapes markup in a note', async () => {
    const { user, device } = await pressShare();

    await user.press(screen.getByRole('checkbox'));
    await user.press(screen.getByRole('button', { name: /^Vytisknout/ }));

    expect(device.printedDocuments[0]).toContain('<p>Poznámka: &lt;img src=x&gt; &amp; cena</p>');
  });

  test('escapes markup in the name of an imported provider', async () => {
    const savedItems = [createSavedItem({ provider: createProvider({ name: '<script>' }) })];
    const { user, device } = await pressShare({ savedItems });

    await user.press(screen.getByRole('button', { name: /^Vytisknout/ }));

    expect(device.printedDocuments[0]).toContain('<h3>&lt;script&gt;</h3>');
  });

  test('shows a failure', async () => {
    const device = createFakeDevice({ printHtml: () => Promise.reject(new Error('printHtml failed')) });
    const { user } = await pressShare({ device });

    await user.press(screen.getByRole('button', { name: /^Vytisknout/ }));

    expect(screen.getByText(/^Tisk se nezdařil/)).toBeOnTheScreen();
  });
});
