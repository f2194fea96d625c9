import { FileXIcon } from 'phosphor-react-native/src/icons/FileX';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupError } from '@/storage/backup';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen/screen';
import { useAnnouncement } from '@/ui/use-announcement';

type ImportErrorProps = {
  cause: BackupError | 'read_failed';
  isPicking: boolean;
  onPickFile: () => void;
  onCancel: () => void;
};

export function ImportError({ cause, isPicking, onPickFile, onCancel }: ImportErrorProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`settings.backup.errors.${cause}.title`);
  const advice = t(`settings.backup.errors.${cause}.message`);
  const message = `${advice} ${t('settings.backup.unchanged')}`;
  useAnnouncement(isPicking ? null : `${title}. ${message}`);

  return (
    <Screen topBar={{ title, exitKind: 'close' }}>
      <EmptyState titleLevel={1} icon={FileXIcon} tone="warning" title={title} message={message}>
        <Button label={t('settings.backup.pickFileAgain')} isDisabled={isPicking} onPress={onPickFile} />
        <Button variant="text" label={t('settings.backup.showInstructions')} onPress={onCancel} />
      </EmptyState>
    </Screen>
  );
}
