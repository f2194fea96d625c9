import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { listDueFollowUps } from '@/domain/follow-up';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useUserData } from '@/hooks/use-user-data';
import { formatDate } from '@/i18n/format-date';
import { getTrackingRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { ExpandableRowGroup } from '@/ui/expandable-row-group';
import { IconBadge } from '@/ui/icon-badge';
import { LinkRow } from '@/ui/link-row';
import { Section } from '@/ui/section';

export function DueFollowUps(): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const providerIds = useUserData(
    useShallow((state) => listDueFollowUps(state.savedItems.values(), now).map((item) => item.providerId)),
  );
  if (providerIds.length === 0) return null;

  return (
    <Section title={t('home.followUps.title')}>
      <ExpandableRowGroup
        rows={providerIds.map((providerId) => (
          <FollowUpRow key={providerId} providerId={providerId} />
        ))}
      />
    </Section>
  );
}

/** Shows the saved copy's name, so that Home loads no district. */
function FollowUpRow({ providerId }: { providerId: string }): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();
  const provider = useUserData((state) => state.savedItems.get(providerId)?.provider);
  const followUpDate = useUserData((state) => state.savedItems.get(providerId)?.followUpDate);
  if (!provider || !followUpDate) return null;

  return (
    <LinkRow
      leading={<IconBadge icon={CalendarCheckIcon} tone="warning" />}
      title={provider.name}
      subtitle={t('home.followUps.date', { date: formatDate(followUpDate) })}
      onPress={() => openRoute(getTrackingRoute(provider))}
    />
  );
}
