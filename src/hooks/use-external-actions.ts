import { createContext, use } from 'react';

import { createEmailUrl, createMapUrl, createPhoneUrl } from '@/device/urls';

import { useDependencies } from './use-dependencies';

/** An action that the phone could not hand to another app. `value` went to the clipboard instead. */
export type CopyFallback = {
  action: 'call' | 'email' | 'web' | 'map' | 'share';
  value: string;
  isCopied: boolean;
};

export const ShowCopyFallbackContext = createContext<((fallback: CopyFallback) => void) | null>(null);

type ExternalActions = Record<
  'callPhone' | 'sendEmail' | 'openWeb' | 'openMap' | 'shareText',
  (value: string) => Promise<void>
>;

/** The only way in which screens open another app. No action rejects: each falls back to copying. */
export function useExternalActions(): ExternalActions {
  const { device } = useDependencies();
  const showCopyFallback = use(ShowCopyFallbackContext);
  if (!showCopyFallback) throw new Error('useExternalActions requires a ShowCopyFallbackContext ancestor');

  const copyValue = async (action: CopyFallback['action'], value: string): Promise<void> => {
    try {
      await device.copyText(value);
      showCopyFallback({ action, value, isCopied: true });
    } catch {
      showCopyFallback({ action, value, isCopied: false });
    }
  };

  const openUrl = async (action: CopyFallback['action'], value: string, url: string): Promise<void> => {
    try {
      if (await device.canOpenUrl(url)) await device.openUrl(url);
      else await copyValue(action, value);
    } catch {
      await copyValue(action, value);
    }
  };

  return {
    callPhone: (phone) => openUrl('call', phone, createPhoneUrl(phone)),
    sendEmail: (email) => openUrl('email', email, createEmailUrl(email)),
    openWeb: (url) => openUrl('web', url, url),
    openMap: (address) => openUrl('map', address, createMapUrl(address)),
    shareText: (text) => device.shareText(text).catch(() => copyValue('share', text)),
  };
}
