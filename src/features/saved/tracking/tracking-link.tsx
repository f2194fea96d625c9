import type { TFunction } from 'i18next';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Provider } from '@/domain/provider';
import type { SavedItem } from '@/domain/saved-item';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useUserData } from '@/hooks/use-user-data';
import { getTrackingRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Card } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { LinkRow } from '@/ui/link-row';

import { formatApplication, formatFollowUp, formatLastCallDate } from '../format-saved-item';

export function TrackingLink({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();
  const now = useCurrentTime();
  const summary = useUserData((state) => formatTrackingSummary(t, state.savedItems.get(provider.id), now));

  return (
    <Card>
      <LinkRow
        leading={<IconBadge icon={ClipboardTextIcon} tone="primary" />}
        title={t('saved.tracking.title')}
        subtitle={summary || t('saved.tracking.hint')}
        onPress={() => openRoute(getTrackingRoute(provider))}
      />
    </Card>
  );
}

function formatTrackingSummary(t: TFunction, item: SavedItem | undefined, now: Date): string {
  if (!item) return '';

  const lastCallDate = formatLastCallDate(item.callLog);
  const lines = [
    item.application && formatApplication(t, item.application),
    item.followUpDate && formatFollowUp(t, item.followUpDate, now),
    lastCallDate && `${t('saved.callLog.lastCall')} ${lastCallDate}`,
  ];
  return lines.filter(Boolean).join('\n');
}
