import { FolderOpenIcon } from 'phosphor-react-native/src/icons/FolderOpen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { NumberedList } from '@/ui/numbered-list';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';
import { Section } from '@/ui/section';

import { ExportSection } from './export-section';

type BackupInstructionsProps = { isFirstRun: boolean; isPicking: boolean; onPickFile: () => void };

export function BackupInstructions({
  isFirstRun,
  isPicking,
  onPickFile,
}: BackupInstructionsProps): ReactNode {
  const { t } = useTranslation();
  const title = t(isFirstRun ? 'settings.backup.firstRunTitle' : 'settings.backup.title');
  const importSteps = t('settings.backup.importSteps', {
    returnObjects: true,
    linkLabel: t('onboarding.importBackup'),
  });
  const importHint = <Notice tone="neutral" message={t('settings.backup.importHint')} />;
  const pickButton = (
    <Button
      variant={isFirstRun ? 'primary' : 'tonal'}
      icon={FolderOpenIcon}
      label={t('settings.backup.pickFile')}
      isDisabled={isPicking}
      onPress={onPickFile}
    />
  );

  return (
    <Screen topBar={{ title }} footer={isFirstRun && pickButton}>
      <ScreenTitle title={title} subtitle={t('settings.backup.subtitle')} />
      {isFirstRun ? (
        <>
          <NumberedList items={t('settings.backup.firstRunSteps', { returnObjects: true })} />
          {importHint}
        </>
      ) : (
        <>
          <ExportSection />
          <Section title={t('settings.backup.newPhone')}>
            <NumberedList items={importSteps} />
            {importHint}
            {pickButton}
          </Section>
        </>
      )}
    </Screen>
  );
}
