import { router } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserData } from '@/hooks/use-user-data';
import { ROUTES } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen/screen';
import { useAnnouncement } from '@/ui/use-announcement';

const OUTCOME_APPEARANCE = {
  saving: { icon: HourglassIcon, tone: 'neutral' },
  saved: { icon: CheckCircleIcon, tone: 'primary' },
  failed: { icon: WarningIcon, tone: 'danger' },
  unchanged: { icon: CheckCircleIcon, tone: 'neutral' },
} as const;

type ImportOutcomeProps = { hasChanges: boolean; isFirstRun: boolean };

/** Follows `writeStatus`, because after a failed write the data is only in memory. The shell offers the retry. */
export function ImportOutcome({ hasChanges, isFirstRun }: ImportOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const writeStatus = useUserData((state) => state.writeStatus);
  const outcome = writeStatus === 'saved' && !hasChanges ? 'unchanged' : writeStatus;
  const title = t(`settings.backup.outcomes.${outcome}.title`);
  const message = t(`settings.backup.outcomes.${outcome}.message`);
  useAnnouncement(`${title}. ${message}`);

  return (
    <Screen topBar={{ title, exitKind: 'close' }}>
      <EmptyState titleLevel={1} {...OUTCOME_APPEARANCE[outcome]} title={title} message={message}>
        {writeStatus === 'saved' && <NextStepButton isFirstRun={isFirstRun} />}
      </EmptyState>
    </Screen>
  );
}

function NextStepButton({ isFirstRun }: { isFirstRun: boolean }): ReactNode {
  const { t } = useTranslation();
  const hasSavedItems = useUserData((state) => state.savedItems.size > 0);
  const { resetToStart } = useScreenNavigation();

  if (hasSavedItems && !isFirstRun) {
    return <Button label={t('settings.backup.showSaved')} onPress={() => router.dismissTo(ROUTES.saved)} />;
  }
  return <Button label={t('settings.backup.continue')} onPress={resetToStart} />;
}
