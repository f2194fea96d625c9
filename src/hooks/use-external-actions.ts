import { createContext, use } from 'react';

import { createEmailUrl, createMapUrl, createPhoneUrl } from '@/device/urls';

import { useDependencies } from './use-dependencies';

/** An action that the phone could not hand to another app. `value` went to the clipboard instead. */
export type CopyFallback = {
  action: 'call' | 'email' | 'web' | 'map' | 'share';
  value: string;
  isCopied: boolean;
  /** A rejection does not prove that the action is unsupported: iOS also rejects a cancelled call prompt. */
  cause: 'unsupported' | 'rejected';
};

export const ShowCopyFallbackContext = createContext<((fallback: CopyFallback) => void) | null>(null);

/** Resolves to false where it fell back to copying. It never rejects. */
type ExternalAction = (value: string) => Promise<boolean>;

type ExternalActions = Record<
  'callPhone' | 'sendEmail' | 'openWeb' | 'openMap' | 'shareText',
  ExternalAction
>;

/**
 * The only way in which screens open another app. A fallback shows the app-wide dialog. A caller inside a dialog
 * passes `onFallback` instead, because iOS presents only one modal at a time.
 */
export function useExternalActions(onFallback?: (fallback: CopyFallback) => void): ExternalActions {
  const { device } = useDependencies();
  const showDialog = use(ShowCopyFallbackContext);
  if (!showDialog) throw new Error('useExternalActions requires a ShowCopyFallbackContext ancestor');
  const showFallback = onFallback ?? showDialog;

  async function fallBackToCopy(failure: Omit<CopyFallback, 'isCopied'>): Promise<false> {
    try {
      await device.copyText(failure.value);
      showFallback({ ...failure, isCopied: true });
    } catch {
      showFallback({ ...failure, isCopied: false });
    }
    return false;
  }

  async function openUrl(action: CopyFallback['action'], value: string, url: string): Promise<boolean> {
    try {
      if (!(await device.canOpenUrl(url))) return fallBackToCopy({ action, value, cause: 'unsupported' });

      await device.openUrl(url);
      return true;
    } catch {
      return fallBackToCopy({ action, value, cause: 'rejected' });
    }
  }

  async function shareText(text: string): Promise<boolean> {
    try {
      await device.shareText(text);
      return true;
    } catch {
      return fallBackToCopy({ action: 'share', value: text, cause: 'rejected' });
    }
  }

  return {
    callPhone: (phone) => openUrl('call', phone, createPhoneUrl(phone)),
    sendEmail: (email) => openUrl('email', email, createEmailUrl(email)),
    openWeb: (url) => openUrl('web', url, url),
    openMap: (address) => openUrl('map', address, createMapUrl(address)),
    shareText,
  };
}
