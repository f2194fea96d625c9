import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createFakeDevice } from '@test/fake-device';
import { flushPendingWork, renderApp } from '@test/render-app';

const initialUrl = '/calculator/leave-income';
const PAY_LABEL = 'Vaše hrubá mzda za měsíc';

test('shows the date of the rates', async () => {
  await renderApp({ initialUrl });

  expect(screen.getByText('Ošetřovné · sazby k 8. 1. 2027')).toBeOnTheScreen();
});

test.each([
  ['40,000', /^Tisíce neoddělujte čárkou/],
  ['-500', /^Částka nemůže být záporná/],
  ['400000000', /^Částka je příliš vysoká/],
  ['1500 €', /^Zadejte částku v Kč/],
  ['hodně', /^Napište částku číslicemi/],
  ['40', /^Částka 40 Kč je tu neobvyklá/],
])('the amount "%s" gets the message %s', async (text, expectedMessage) => {
  const { user } = await renderApp({ initialUrl });

  await user.paste(screen.getByLabelText(PAY_LABEL), text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('clears the result when the amount becomes invalid', async () => {
  const { user } = await renderApp({ initialUrl });

  await user.type(screen.getByLabelText(PAY_LABEL), '40000x');

  expect(screen.getByRole('status', { name: 'Odhad, Opravte údaj' })).toBeOnTheScreen();
});

test('warns beside the result once a used rate has expired', async () => {
  const device = createFakeDevice({ getCurrentTime: () => new Date(2028, 0, 1) });
  const { user } = await renderApp({ initialUrl, device });

  await user.paste(screen.getByLabelText(PAY_LABEL), '40000');

  expect(screen.getByRole('status', { name: /Sazby už nemusí platit/ })).toBeOnTheScreen();
});

test('the next step opens the guide', async () => {
  const { user } = await renderApp({ initialUrl });

  await user.press(screen.getByRole('button', { name: 'Co dál' }));

  expect(screen.getByRole('heading', { name: 'Ošetřovné' })).toBeOnTheScreen();
});

test('stores nothing', async () => {
  const { user, storage } = await renderApp({ initialUrl });
  const multiSet = jest.spyOn(storage, 'multiSet');

  await user.paste(screen.getByLabelText(PAY_LABEL), '40000');
  await flushPendingWork();

  expect(multiSet).not.toHaveBeenCalled();
});

test('an unknown calculator id shows the not-found screen', async () => {
  await renderApp({ initialUrl: '/calculator/unknown' });

  expect(screen.getByRole('heading', { name: 'Tuto stránku jsme nenašli' })).toBeOnTheScreen();
});

describe('screen reader announcements', () => {
  const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility);

  beforeEach(() => announceMessage.mockClear());

  test('omit the summary when the screen opens', async () => {
    await renderApp({ initialUrl });
    await flushPendingWork();

    expect(announceMessage).not.toHaveBeenCalled();
  });

  test('include a summary that returns to its initial value', async () => {
    const { user } = await renderApp({ initialUrl: '/calculator/allowance' });

    await user.press(screen.getByRole('checkbox', { name: /^Je v terminálním stavu/ }));
    await user.press(screen.getByRole('checkbox', { name: /^Je v terminálním stavu/ }));
    await flushPendingWork();

    expect(announceMessage).toHaveBeenLastCalledWith('Označeno: 0 z 10 potřeb, Odhad až od 3 potřeb');
  });
});

describe('with the keyboard open', () => {
  beforeEach(() => jest.mocked(useKeyboardState).mockReturnValue(true));
  afterEach(() => jest.mocked(useKeyboardState).mockReturnValue(false));

  test('shows a third copy of the result, above the keyboard', async () => {
    const { user } = await renderApp({ initialUrl });

    await user.paste(screen.getByLabelText(PAY_LABEL), '40000');

    expect(screen.getAllByText('6 399 Kč')).toHaveLength(3);
  });

  test('a button closes the keyboard', async () => {
    const { user } = await renderApp({ initialUrl });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await user.press(screen.getByRole('button', { name: 'Hotovo' }));

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});
