import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

type SpeechResult = 'finished' | 'stopped';

// The speech engines send no stop event for an utterance that has not started, so stopSpeech calls these.
const stopListeners = new Set<() => void>();
let stopCount = 0;

export async function speakText(text: string, locale: string): Promise<SpeechResult> {
  const initialStopCount = stopCount;
  await assertVoiceInstalled(locale);
  if (stopCount !== initialStopCount) return 'stopped';

  // On Android, expo-speech passes this to `Locale(language)`, which does not parse a region.
  const language = Platform.OS === 'android' ? getLanguageCode(locale) : locale;

  for (const chunk of splitText(text, Speech.maxSpeechInputLength)) {
    if ((await speakUtterance(chunk, language)) === 'stopped') return 'stopped';
  }
  return 'finished';
}

export async function stopSpeech(): Promise<void> {
  stopCount += 1;
  for (const listener of stopListeners) listener();
  await Speech.stop();
}

/** Without a matching voice, both platforms would silently read the text in another language. */
async function assertVoiceInstalled(locale: string): Promise<void> {
  const voices = await Speech.getAvailableVoicesAsync();
  const hasVoice = voices.some((voice) => getLanguageCode(voice.language) === getLanguageCode(locale));
  // Some Android engines speak without listing any voice.
  if (voices.length > 0 && !hasVoice) throw new Error(`No voice is installed for locale "${locale}"`);
}

function getLanguageCode(locale: string): string {
  return locale.replace(/[-_].*/, '');
}

function speakUtterance(text: string, language: string): Promise<SpeechResult> {
  return new Promise((resolve, reject) => {
    function handleStop(): void {
      stopListeners.delete(handleStop);
      resolve('stopped');
    }

    stopListeners.add(handleStop);
    Speech.speak(text, {
      language,
      // The app's own audio session is muted by the iPhone's silent switch.
      useApplicationAudioSession: false,
      onStart() {
        // Android starts an utterance that was stopped while its engine was initialising.
        if (!stopListeners.has(handleStop)) void Speech.stop();
      },
      onStopped: handleStop,
      onDone() {
        stopListeners.delete(handleStop);
        resolve('finished');
      },
      onError(error) {
        stopListeners.delete(handleStop);
        reject(error);
      },
    });
  });
}

/** Splits at spaces where possible. Android reports no event for a text above its `maxLength`. */
function splitText(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainder = text.trim();
  while (remainder.length > maxLength) {
    const spaceIndex = remainder.lastIndexOf(' ', maxLength);
    const endIndex = spaceIndex > 0 ? spaceIndex : maxLength;
    chunks.push(remainder.slice(0, endIndex));
    remainder = remainder.slice(endIndex).trimStart();
  }
  return remainder === '' ? chunks : [...chunks, remainder];
}
