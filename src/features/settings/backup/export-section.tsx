import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { LockSimpleOpenIcon } from 'phosphor-react-native/src/icons/LockSimpleOpen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/hooks/use-dependencies';
import { useUserData } from '@/hooks/use-user-data';
import { shareBackup } from '@/storage/backup-file';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { NumberedList } from '@/ui/numbered-list';
import { Section } from '@/ui/section';
import { useAnnouncement } from '@/ui/use-announcement';

type ExportResult = 'shared' | 'failed';

export function ExportSection(): ReactNode {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const userData = useUserData((state) => state);
  const [status, setStatus] = useState<'idle' | 'sharing' | ExportResult>('idle');

  async function handleExport(): Promise<void> {
    setStatus('sharing');
    setStatus(await shareBackup(device, userData));
  }

  return (
    <Section title={t('settings.backup.oldPhone')}>
      <NumberedList items={t('settings.backup.exportSteps', { returnObjects: true })} />
      <Notice tone="warning" icon={LockSimpleOpenIcon} message={t('settings.backup.notesWarning')} />
      {/* Above the button, because the space below it may be outside the viewport. */}
      {(status === 'shared' || status === 'failed') && <ExportResultNotice result={status} />}
      <Button
        icon={ExportIcon}
        label={t('settings.backup.export')}
        isDisabled={status === 'sharing'}
        onPress={handleExport}
      />
    </Section>
  );
}

function ExportResultNotice({ result }: { result: ExportResult }): ReactNode {
  const { t } = useTranslation();
  const title = t(`settings.backup.exportResults.${result}.title`);
  const message = t(`settings.backup.exportResults.${result}.message`);
  useAnnouncement(`${title}. ${message}`);

  return <Notice tone={result === 'failed' ? 'danger' : 'primary'} title={title} message={message} />;
}
