import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CopyFallback } from '@/hooks/use-external-actions';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Dialog } from '@/ui/dialog';
import { Notice } from '@/ui/notice';
import { useAnnouncement } from '@/ui/use-announcement';

import type { ResolvedItem } from '../resolved-item';
import { hasPersonalData } from './shared-document';
import { useShareActions } from './use-share-actions';

type ShareDialogProps = { scope: 'provider' | 'list'; items: ResolvedItem[]; onClose: () => void };

/** Stays open until its action settles, because iOS closes a system sheet with the modal that presented it. */
export function ShareDialog({ scope, items, onClose }: ShareDialogProps): ReactNode {
  const { t } = useTranslation();
  const [isPersonalDataIncluded, setIsPersonalDataIncluded] = useState(false);
  const [isPrinting, setIsPrinting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { shareItems, printItems } = useShareActions({ isPersonalDataIncluded, onFallback: handleFallback });
  useAnnouncement(errorMessage);

  function handleFallback({ isCopied }: CopyFallback): void {
    const failureText = `${t('shell.unavailable.share')}.`;
    setErrorMessage(isCopied ? `${failureText} ${t('shell.copied.share')}` : failureText);
  }

  // The button stays enabled, because iOS never settles a share that is cancelled inside the chosen app.
  async function handleShare(): Promise<void> {
    if (await shareItems(items)) onClose();
  }

  async function handlePrint(): Promise<void> {
    setIsPrinting(true);
    try {
      await printItems(items);
      onClose();
    } catch {
      setIsPrinting(false);
      setErrorMessage(t('saved.share.printFailed'));
    }
  }

  return (
    <Dialog
      title={t(`saved.share.${scope}`)}
      message={t(`saved.share.messages.${scope}`)}
      onDismiss={onClose}
    >
      {items.some(hasPersonalData) && (
        <Card>
          <CheckboxRow
            title={t('saved.share.includeNotes.title')}
            subtitle={t('saved.share.includeNotes.subtitle')}
            isChecked={isPersonalDataIncluded}
            onPress={() => setIsPersonalDataIncluded(!isPersonalDataIncluded)}
          />
        </Card>
      )}
      <Button
        icon={ShareNetworkIcon}
        label={t('saved.share.send')}

        onPress={handleShare}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {scope === 'list' && (
        <Button
          variant="tonal"
          icon={PrinterIcon}
          label={t('saved.share.print')}
          isDisabled={isPrinting}
          onPress={handlePrint}
        />
      )}
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
