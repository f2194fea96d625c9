import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { Device } from '@/device/device';
import { createFakeDevice } from '@test/fake-device';
import { PRESOV_SETTINGS, renderApp, type RenderAppOptions } from '@test/render-app';

const initialUrl = '/article/when-you-cannot-go-on';
const FIRST_PARAGRAPH = 'Zavolejte hned teď. Tady vás vyslechnou ve dne i v noci a zdarma.';

/** Starts reading on a device where an utterance lasts until `finishUtterance` is called. */
async function startReading(options: RenderAppOptions = {}) {
  let resolveUtterance: (result: 'finished') => void;
  const speakText = jest.fn<ReturnType<Device['speakText']>, [string, string]>(
    () => new Promise((resolve) => (resolveUtterance = resolve)),
  );
  const stopSpeech = jest.fn(async () => {});
  const { user, device } = await renderApp({
    initialUrl,
    device: createFakeDevice({ speakText, stopSpeech }),
    ...options,
  });
  await user.press(screen.getByRole('button', { name: 'Přečíst nahlas' }));
  return {
    user,
    device,
    speakText,
    stopSpeech,
    finishUtterance: () => act(async () => resolveUtterance('finished')),
  };
}

async function emitAppState(appState: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test("starts with the title, in the article's language", async () => {
  const { speakText } = await startReading({ settings: { ...PRESOV_SETTINGS, uiLanguage: 'cs' } });

  expect(speakText.mock.calls).toEqual([['Keď už nevládzete', 'sk-SK']]);
});

test('speaks the next block once the previous one has finished', async () => {
  const { speakText, finishUtterance } = await startReading();

  await finishUtterance();

  expect(speakText).toHaveBeenLastCalledWith(FIRST_PARAGRAPH, 'cs-CZ');
});

test.each([
  /^Zastavit čtení/,
  /^Vypnout čtení/,
  /^Zpět/,
  /^Jak vybrat domov/,
  /^Zavolat Záchranná/,
  /^Zákon č/,
  /^Sdílet/,
])('the button %s stops the speech', async (name) => {
  const { user, stopSpeech } = await startReading();

  await user.press(screen.getByRole('button', { name }));

  expect(stopSpeech).toHaveBeenCalledTimes(1);
});

test.each(['background', 'inactive'] as const)('the app state "%s" stops the speech', async (appState) => {
  const { stopSpeech } = await startReading();

  await emitAppState(appState);

  expect(stopSpeech).toHaveBeenCalledTimes(1);
});

test('does not continue when a block finishes just after the stop', async () => {
  const { user, speakText, finishUtterance } = await startReading();
  await user.press(screen.getByRole('button', { name: 'Zastavit čtení' }));

  await finishUtterance();

  expect(speakText).toHaveBeenCalledTimes(1);
});

test('prevents the screen lock while speaking', async () => {
  const { device } = await startReading();

  expect(device.isScreenLockPrevented).toBe(true);
});

test('allows the screen lock again after a stop', async () => {
  const { user, device } = await startReading();

  await user.press(screen.getByRole('button', { name: /^Zastavit čtení/ }));

  expect(device.isScreenLockPrevented).toBe(false);
});

test('resumes at the interrupted block', async () => {
  const { user, speakText, finishUtterance } = await startReading();
  await finishUtterance();
  await user.press(screen.getByRole('button', { name: 'Zastavit čtení' }));

  await user.press(screen.getByRole('button', { name: 'Číst dál' }));

  expect(speakText).toHaveBeenNthCalledWith(3, FIRST_PARAGRAPH, 'cs-CZ');
});

test('offers to read again after the last block', async () => {
  const { user, device } = await renderApp({ initialUrl });

  await user.press(screen.getByRole('button', { name: 'Přečíst nahlas' }));

  expect(await screen.findByRole('button', { name: 'Přečíst nahlas' })).toBeOnTheScreen();
  // The button has the same label before reading starts.
  expect(device.spokenTexts).toContain(FIRST_PARAGRAPH);
});

test('shows a failure of the speech engine', async () => {
  const { speakText, finishUtterance } = await startReading();
  speakText.mockRejectedValue(new Error('No voice is installed'));

  await finishUtterance();

  expect(screen.getByRole('heading', { name: 'Čtení nahlas se nezdařilo' })).toBeOnTheScreen();
});
