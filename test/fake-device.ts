import type { Device, PickedFile, SharedFile } from '@/device/device';

type FakeDeviceOptions = Partial<Device> & { hasTelephony?: boolean; pickedFile?: PickedFile };

/** A device that records the calls that it receives. */
export type FakeDevice = Device & {
  openedUrls: string[];
  clipboardText: string | null;
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  printedDocuments: string[];
  spokenTexts: string[];
  hasTemporaryFiles: boolean;
  isScreenLockPrevented: boolean;
};

export function createFakeDevice({
  hasTelephony = true,
  pickedFile,
  ...overrides
}: FakeDeviceOptions = {}): FakeDevice {
  const device: FakeDevice = {
    openedUrls: [],
    clipboardText: null,
    sharedTexts: [],
    sharedFiles: [],
    printedDocuments: [],
    spokenTexts: [],
    hasTemporaryFiles: false,
    isScreenLockPrevented: false,
    getCurrentTime: () => new Date(2027, 0, 8, 10),
    getSystemFontScale: () => 1,
    canOpenUrl: async (url) => hasTelephony || !url.startsWith('tel:'),
    openUrl: async (url) => {
      device.openedUrls.push(url);
    },
    copyText: async (text) => {
      device.clipboardText = text;
    },
    shareText: async (text) => {
      device.sharedTexts.push(text);
    },
    printHtml: async (html) => {
      device.printedDocuments.push(html);
    },
    shareFile: async (file) => {
      device.sharedFiles.push(file);
      device.hasTemporaryFiles = true;
    },
    pickFile: async () => pickedFile ?? null,
    deleteTemporaryFiles: async () => {
      device.hasTemporaryFiles = false;
    },
    speakText: async (text) => {
      device.spokenTexts.push(text);
      return 'finished';
    },
    stopSpeech: async () => {},
    preventScreenLock: () => {
      device.isScreenLockPrevented = true;
      return () => {
        device.isScreenLockPrevented = false;
      };
    },
    ...overrides,
  };
  return device;
}
