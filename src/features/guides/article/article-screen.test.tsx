import { screen } from '@testing-library/react-native';

import { createProvider } from '@test/create-provider';
import { createFakeDevice } from '@test/fake-device';
import { renderApp } from '@test/render-app';

const initialUrl = '/article/hospital-discharge';

test('shows the reading time with the date', async () => {
  await renderApp({ initialUrl });

  expect(screen.getByText('4 min čtení · stav k 8. 1. 2027')).toBeOnTheScreen();
});

test('says that the article is general information', async () => {
  await renderApp({ initialUrl });

  expect(screen.getByText(/^Jde o obecné informace/)).toBeOnTheScreen();
});

test.each([
  [8, 0],
  [9, 1],
])('on %i January 2028 shows %i stale notices', async (day, expectedCount) => {
  await renderApp({ initialUrl, device: createFakeDevice({ getCurrentTime: () => new Date(2028, 0, day) }) });

  expect(screen.queryAllByText('Článek je starší než rok')).toHaveLength(expectedCount);
});

test('checking an item advances the progress of its checklist', async () => {
  const { user } = await renderApp({ initialUrl });

  await user.press(screen.getByRole('checkbox', { name: /^Zkontrolujte léky/ }));

  expect(screen.getByRole('progressbar', { name: 'Hotovo 1 ze 3' })).toBeOnTheScreen();
});

test('a checked item survives a restart', async () => {
  const { user, restartApp } = await renderApp({ initialUrl });
  await user.press(screen.getByRole('checkbox', { name: /^Zkontrolujte léky/ }));

  await restartApp({ initialUrl });

  expect(screen.getByRole('checkbox', { name: /^Zkontrolujte léky/ })).toBeChecked();
});

test('a help type link with the local count opens its list', async () => {
  const providers = [createProvider({ name: 'Půjčovna Lípa', types: ['aid_rental'] })];
  const { user } = await renderApp({ initialUrl, providers });

  await user.press(screen.getByRole('button', { name: 'Půjčovny pomůcek, 1 služba ve vašem okrese' }));

  expect(await screen.findByText('Půjčovna Lípa')).toBeOnTheScreen();
});

test.each([
  [/^Příprava domácnosti/, 'Příprava domácnosti'],
  [/^Odhad příspěvku na péči/, 'Co váš blízký nezvládne bez pomoci?'],
])('the link %s opens "%s"', async (name, expectedTitle) => {
  const { user } = await renderApp({ initialUrl });

  await user.press(screen.getByRole('button', { name }));

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test.each([
  [/^Zavolat Linka první psychické pomoci/, 'tel:116123'],
  [/^Zákon č. 108\/2006/, 'https://e-sbirka.gov.cz/eli/cz/sb/2006/108'],
])('the link %s opens %s', async (name, expectedUrl) => {
  const { user, device } = await renderApp({ initialUrl: '/article/when-you-cannot-go-on' });

  await user.press(screen.getByRole('button', { name }));

  expect(device.openedUrls).toEqual([expectedUrl]);
});

test('shares the article as text', async () => {
  const { user, device } = await renderApp({ initialUrl });

  await user.press(screen.getByRole('button', { name: 'Sdílet článek' }));

  expect(device.sharedTexts).toEqual([expect.stringMatching(/^Návrat z nemocnice\n\nNejvíc toho zařídíte/)]);
});

test("does not find the other country's article", async () => {
  await renderApp({ initialUrl: '/article/benefit-transition' });

  expect(screen.getByRole('heading', { name: 'Tuto stránku jsme nenašli' })).toBeOnTheScreen();
});
