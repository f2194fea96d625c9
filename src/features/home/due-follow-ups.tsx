import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { listDueFollowUps } from '@/domain/follow-up';
import { getSavedDistrictId } from '@/domain/saved-item';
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
  const { openRoute } = useScreenNavigation();
  const now = useCurrentTime();
  const dueItems = useUserData(useShallow((state) => listDueFollowUps(state.savedItems.values(), now)));
  if (dueItems.length === 0) return null;

  return (
    <Section title={t('home.followUps.title')}>
      <ExpandableRowGroup
        rows={dueItems.map((item) => (
          <LinkRow
            key={item.providerId}
            leading={<IconBadge icon={CalendarCheckIcon} tone="warning" />}
            title={item.provider.name}
            subtitle={t('home.followUps.date', { date: formatDate(item.followUpDate) })}
            onPress={() =>
              openRoute(
                getTrackingRoute({ providerId: item.providerId, districtId: getSavedDistrictId(item) }),
              )
            }
          />
        ))}
      />
    </Section>
  );
}
