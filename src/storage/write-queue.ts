type WriteQueueOptions = {
  writeKeys: (keys: string[]) => Promise<void>;
  onSettled: (result: 'saved' | 'failed') => void;
};

type WriteQueue = {
  /** Writes `keys` together with any whose write failed. Never rejects. */
  enqueueKeys: (keys: string[]) => Promise<void>;
  waitUntilIdle: () => Promise<void>;
  discardPendingKeys: () => void;
};

/**
 * Runs one write at a time. A write starts synchronously when the queue is idle, and keys enqueued during a
 * write share the next one. There is no timer, because timers stop when the app is in the background.
 */
export function createWriteQueue({ writeKeys, onSettled }: WriteQueueOptions): WriteQueue {
  const queuedKeys = new Set<string>();
  let failedKeys: string[] = [];
  let activeRun: Promise<void> | null = null;

  async function drainQueue(): Promise<void> {
    do {
      const keys = Array.from(new Set([...failedKeys, ...queuedKeys]));
      queuedKeys.clear();
      try {
        await writeKeys(keys);
        failedKeys = [];
      } catch {
        failedKeys = keys;
      }
    } while (queuedKeys.size > 0);

    activeRun = null;
    onSettled(failedKeys.length > 0 ? 'failed' : 'saved');
  }

  return {
    enqueueKeys(keys) {
      for (const key of keys) queuedKeys.add(key);
      activeRun ??= drainQueue();
      return activeRun;
    },
    async waitUntilIdle() {
      await activeRun;
    },
    discardPendingKeys() {
      queuedKeys.clear();
      failedKeys = [];
    },
  };
}
