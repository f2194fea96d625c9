import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Provider } from '@/domain/provider';
import { useUserDataActions } from '@/hooks/use-user-data';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';

import { IntervalButtons } from './interval-buttons';

type NextFollowUpDialogProps = { provider: Provider; onClose: () => void };

export function NextFollowUpDialog({ provider, onClose }: NextFollowUpDialogProps): ReactNode {
  const { t } = useTranslation();
  const { setFollowUpDate } = useUserDataActions();

  function handleSelect(followUpDate: string | null): void {
    setFollowUpDate(provider, followUpDate);
    onClose();
  }

  return (
    <Dialog icon={CalendarCheckIcon} title={t('saved.followUp.next.title')} onDismiss={onClose}>
      <IntervalButtons onSelect={handleSelect} />
      <Button variant="tonal" size="small" label={t('saved.followUp.next.keep')} onPress={onClose} />
      <Button variant="text" label={t('saved.followUp.next.clear')} onPress={() => handleSelect(null)} />
    </Dialog>
  );
}
