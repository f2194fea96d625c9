import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserData, useUserDataActions } from '@/hooks/use-user-data';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Snackbar } from '@/ui/snackbar';

export function WriteFailureNotice(): ReactNode {
  const { t } = useTranslation();
  const { retryWrite } = useUserDataActions();
  const hasWriteFailed = useUserData((state) => state.writeStatus === 'failed');
  if (!hasWriteFailed) return null;

  return (
    <Snackbar
      variant="error"
      message={t('shell.writeFailed')}
      action={{ label: t('common.retry'), onPress: retryWrite }}
    />
  );
}

export function RemovalNotice(): ReactNode {
  const { t } = useTranslation();
  const { undoRemoval, dismissRemoval } = useUserDataActions();
  const removedItem = useUserData((state) => state.removedItem);
  if (!removedItem) return null;

  return (
    <Snackbar
      message={t('shell.removed')}
      detail={removedItem.provider.name}
      action={{ label: t('shell.undo'), onPress: undoRemoval }}
      onDismiss={dismissRemoval}
    />
  );
}

export function CorruptionDialog(): ReactNode {
  const { t } = useTranslation();
  const { dismissCorruptionNotice } = useUserDataActions();
  const hasCorruptionNotice = useUserData((state) => state.hasCorruptionNotice);
  if (!hasCorruptionNotice) return null;

  return (
    <Dialog
      icon={WarningIcon}
      tone="warning"
      title={t('shell.corruption.title')}
      message={t('shell.corruption.message')}
      onDismiss={dismissCorruptionNotice}
    >
      <Button label={t('common.acknowledge')} onPress={dismissCorruptionNotice} />
    </Dialog>
  );
}
