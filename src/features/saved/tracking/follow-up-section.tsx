import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isFollowUpDue } from '@/domain/follow-up';
import type { Provider } from '@/domain/provider';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useUserData, useUserDataActions } from '@/hooks/use-user-data';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { formatFollowUp } from '../format-saved-item';
import { IntervalButtons } from './interval-buttons';

export function FollowUpSection({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { setFollowUpDate } = useUserDataActions();
  const now = useCurrentTime();
  const followUpDate = useUserData((state) => state.savedItems.get(provider.id)?.followUpDate ?? null);
  const isDue = isFollowUpDue(followUpDate, now);

  return (
    <Section title={t('saved.followUp.title')}>
      <IntervalButtons onSelect={(date) => setFollowUpDate(provider, date)} />
      {followUpDate ? (
        <Notice
          tone={isDue ? 'warning' : 'neutral'}
          icon={CalendarCheckIcon}
          title={formatFollowUp(t, followUpDate, now)}
          message={t(isDue ? 'saved.followUp.dueHint' : 'saved.followUp.hint')}
          action={{ label: t('saved.followUp.clear'), onPress: () => setFollowUpDate(provider, null) }}
        />
      ) : (
        <Text variant="secondary" color="textMuted">
          {t('saved.followUp.hint')}
        </Text>
      )}
    </Section>
  );
}
