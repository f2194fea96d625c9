import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/hooks/use-dependencies';

export type ReadAloud = {
  status: 'idle' | 'speaking' | 'paused' | 'failed';
  /** Starts at the utterance that was paused or that failed, else at the first. */
  startReading: () => Promise<void>;
  pauseReading: () => void;
  resetReading: () => void;
};

/** Speaks `utterances` in order. It pauses when the screen loses focus or the app leaves the foreground. */
export function useReadAloud(utterances: string[], locale: string): ReadAloud {
  const { device } = useDependencies();
  const [status, setStatus] = useState<ReadAloud['status']>('idle');
  const utteranceIndexRef = useRef(0);
  // Identifies the running loop, so that a paused loop ignores the late result of its last utterance.
  const activeRunRef = useRef<symbol | null>(null);

  const pauseReading = useCallback(() => {
    if (activeRunRef.current === null) return;

    activeRunRef.current = null;
    setStatus('paused');
    device.stopSpeech().catch(() => setStatus('failed'));
  }, [device]);

  function resetReading(): void {
    pauseReading();
    utteranceIndexRef.current = 0;
    setStatus('idle');
  }

  async function startReading(): Promise<void> {
    if (activeRunRef.current !== null) return;

    const run = Symbol();
    activeRunRef.current = run;
    setStatus('speaking');
    for (const utterance of utterances.slice(utteranceIndexRef.current)) {
      const result = await device.speakText(utterance, locale).catch(() => 'failed');
      if (activeRunRef.current !== run) return;
      if (result !== 'finished') {
        activeRunRef.current = null;
        setStatus(result === 'stopped' ? 'paused' : 'failed');
        return;
      }
      utteranceIndexRef.current += 1;
    }
    activeRunRef.current = null;
    resetReading();
  }

  // The automatic screen lock would send the app to the background in the middle of an article.
  useEffect(() => (status === 'speaking' ? device.preventScreenLock() : undefined), [device, status]);

  useFocusEffect(useCallback(() => pauseReading, [pauseReading]));

  useEffect(() => {
    // iOS reports a call that takes over the screen as `inactive`, not as `background`.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') pauseReading();
    });
    return () => subscription.remove();
  }, [pauseReading]);

  return { status, startReading, pauseReading, resetReading };
}
