import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { speakText, stopSpeech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 12 }));

const speak = jest.mocked(Speech.speak);

beforeEach(() => jest.resetAllMocks());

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

  await stopSpeech();

  expect(await result).toBe('stopped');
});

test('stops an utterance that starts after stopSpeech', async () => {
  void speakText('Dobrý den', 'cs-CZ');
  await stopSpeech();

  speak.mock.calls[0]?.[1]?.onStart?.();

  expect(Speech.stop).toHaveBeenCalledTimes(2);
});

test('rejects when the engine reports an error', async () => {
  speak.mockImplementation((_text, options) => options?.onError?.(new Error('No engine')));

  await expect(speakText('Dobrý den', 'cs-CZ')).rejects.toThrow('No engine');
});
