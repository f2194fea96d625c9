import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { speakText, stopSpeech } from './speech';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
  maxSpeechInputLength: 12,
  VoiceQuality: { Default: 'Default' },
}));

const speak = jest.mocked(Speech.speak);

function installVoices(...languages: string[]) {
  const voices = languages.map((language) => ({
    language,
    identifier: language,
    name: language,
    quality: Speech.VoiceQuality.Default,
  }));
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue(voices);
}

function waitForUtterance() {
  return new Promise((resolve) => speak.mockImplementation(resolve));
}

beforeEach(() => {
  jest.resetAllMocks();
  installVoices('cs-CZ', 'sk-SK');
});

test('rejects when no installed voice speaks the language', async () => {
  installVoices('en-US');

  await expect(speakText('Dobrý deň', 'sk-SK')).rejects.toThrow('No voice is installed for locale "sk-SK"');
});

test('passes the language in the form that the platform parses', async () => {
  speak.mockImplementation((_text, options) => options?.onDone?.());

  await speakText('Dobrý deň', 'sk-SK');

  expect(speak.mock.calls[0]?.[1]?.language).toBe(Platform.select({ android: 'sk', ios: 'sk-SK' }));
});

test("speaks a text above the engine's limit in parts", async () => {
  speak.mockImplementation((_text, options) => options?.onDone?.());

  expect(await speakText('Jak se žádá o příspěvek na péči', 'cs-CZ')).toBe('finished');

  expect(speak.mock.calls.map(([text]) => text)).toEqual(['Jak se žádá', 'o příspěvek', 'na péči']);
});

test('resolves as stopped without an event from the engine', async () => {
  const result = speakText('Jak se žádá o příspěvek na péči', 'cs-CZ');
  await waitForUtterance();

  await stopSpeech();

  expect(await result).toBe('stopped');
});

test('speaks nothing after a stop during the voice check', async () => {
  const result = speakText('Dobrý den', 'cs-CZ');

  await stopSpeech();
  await result;

  expect(speak).not.toHaveBeenCalled();
});

test('stops an utterance that starts after stopSpeech', async () => {
  void speakText('Dobrý den', 'cs-CZ');
  await waitForUtterance();
  await stopSpeech();

  speak.mock.calls[0]?.[1]?.onStart?.();

  expect(Speech.stop).toHaveBeenCalledTimes(2);
});

test('rejects when the engine reports an error', async () => {
  speak.mockImplementation((_text, options) => options?.onError?.(new Error('No engine')));

  await expect(speakText('Dobrý den', 'cs-CZ')).rejects.toThrow('No engine');
});
