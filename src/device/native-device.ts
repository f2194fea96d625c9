import * as Clipboard from 'expo-clipboard';
import { Linking, PixelRatio, Share } from 'react-native';

import type { Device } from './device';
import { deleteTemporaryFiles, pickFile, shareFile } from './files';
import { printHtml } from './print';
import { preventScreenLock } from './screen-lock';
import { speakText, stopSpeech } from './speech';

export const nativeDevice: Device = {
  getCurrentTime: () => new Date(),
  getSystemFontScale: () => PixelRatio.getFontScale(),
  canOpenUrl: async (url) => Linking.canOpenURL(url),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async copyText(text) {
    const isCopied = await Clipboard.setStringAsync(text);
    if (!isCopied) throw new Error('Clipboard.setStringAsync returned false');
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  printHtml,
  shareFile,
  pickFile,
  deleteTemporaryFiles,
  speakText,
  stopSpeech,
  preventScreenLock,
};
