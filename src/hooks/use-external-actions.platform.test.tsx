import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createProvider } from '@test/create-provider';
import { createFakeDevice } from '@test/fake-device';
import { renderApp } from '@test/render-app';

const provider = createProvider({
  phones: ['+420200000001'],
  email: 'info+lipa@example.org',
  web: 'https://example.org/',
});

const rejectCall = () => Promise.reject(new Error('No handler'));

async function pressAction(label: string | RegExp, device = createFakeDevice()) {
  const app = await renderApp({ providers: [provider], device, initialUrl: `/provider/${provider.id}` });
  await app.user.press(screen.getByLabelText(label));
  return app;
}

test.each([
  ['E-mail', 'mailto:info%2Blipa@example.org'],
  ['Web', 'https://example.org/'],
  [
    'Mapa',
    Platform.select({
      ios: 'maps://?q=Lipov%C3%A1%2012%2C%20Kol%C3%ADn',
      android: 'geo:0,0?q=Lipov%C3%A1%2012%2C%20Kol%C3%ADn',
    }),
  ],
])('"%s" opens %s', async (label, expectedUrl) => {
  const { device } = await pressAction(label);

  expect(device.openedUrls).toEqual([expectedUrl]);
});

test.each([
  ['E-mail', 'info+lipa@example.org'],
  ['Web', 'https://example.org/'],
  ['Mapa', 'Lipová 12, Kolín'],
])('"%s" copies %s when no app handles it', async (label, expectedText) => {
  const { device } = await pressAction(label, createFakeDevice({ canOpenUrl: async () => false }));

  expect(device.clipboardText).toBe(expectedText);
});

test.each(['canOpenUrl', 'openUrl'])('shows the number when %s rejects', async (methodName) => {
  await pressAction(/^Zavolat/, createFakeDevice({ [methodName]: rejectCall }));

  expect(screen.getByText('+420 200 000 001')).toBeOnTheScreen();
});

test('a rejected call is not reported as missing telephony', async () => {
  await pressAction(/^Zavolat/, createFakeDevice({ openUrl: rejectCall }));

  expect(screen.getByRole('heading', { name: 'Hovor se neuskutečnil' })).toBeOnTheScreen();
});

test('reports a failure of the clipboard fallback', async () => {
  await pressAction(/^Zavolat/, createFakeDevice({ hasTelephony: false, copyText: rejectCall }));

  expect(screen.getByText(/^Kopírování se nezdařilo/)).toBeOnTheScreen();
});

test('closes the notice when the user dismisses it', async () => {
  const { user } = await pressAction(/^Zavolat/, createFakeDevice({ hasTelephony: false }));

  await user.press(screen.getByRole('button', { name: 'Rozumím' }));

  expect(screen.queryByText('+420 200 000 001')).not.toBeOnTheScreen();
});
