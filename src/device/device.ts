export type PickedFile = {
  name: string;
  sizeInBytes: number;
  readText: () => Promise<string>;
};

export type SharedFile = { name: string; mimeType: string; text: string };

/** The platform APIs that the app uses, except storage. An asynchronous method rejects on failure. */
export type Device = {
  getCurrentTime: () => Date;
  canOpenUrl: (url: string) => Promise<boolean>;
  openUrl: (url: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  printHtml: (html: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the copies that `shareFile`, `pickFile` and `printHtml` left in the cache directory. */
  deleteTemporaryFiles: () => Promise<void>;
  /** Resolves when `text` has been spoken, or when `stopSpeech` interrupts it. */
  speakText: (text: string, locale: string) => Promise<'finished' | 'stopped'>;
  stopSpeech: () => Promise<void>;
  /** Suspends the automatic screen lock until the returned function is called. */
  preventScreenLock: () => () => void;
  getSystemFontScale: () => number;
};
