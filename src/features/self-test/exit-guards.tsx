import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';

import { useExitGuard } from './use-exit-guard';

export function QuestionExitGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isExitPending, confirmExit, cancelExit } = useExitGuard(isEnabled);
  if (!isExitPending) return null;

  return (
    <Dialog
      title={t('selfTest.exitQuestions.title')}
      message={t('selfTest.exitQuestions.message')}
      onDismiss={cancelExit}
    >
      <Button label={t('selfTest.exitQuestions.cancel')} onPress={cancelExit} />
      <Button variant="tonal" label={t('selfTest.exitQuestions.confirm')} onPress={confirmExit} />
    </Dialog>
  );
}

export function ResultExitGuard({
  isEnabled,
  onKeep,
}: {
  isEnabled: boolean;
  onKeep: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { isExitPending, confirmExit, cancelExit } = useExitGuard(isEnabled);
  if (!isExitPending) return null;

  function handleKeep(): void {
    onKeep();
    confirmExit();
  }

  return (
    <Dialog
      title={t('selfTest.exitResult.title')}
      message={t('selfTest.exitResult.message')}
      onDismiss={cancelExit}
    >
      <Button label={t('selfTest.exitResult.keep')} onPress={handleKeep} />
      <Button variant="tonal" label={t('selfTest.exitResult.discard')} onPress={confirmExit} />
      <Button variant="text" label={t('common.cancel')} onPress={cancelExit} />
    </Dialog>
  );
}
