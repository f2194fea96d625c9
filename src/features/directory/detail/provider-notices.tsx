import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResolvedProvider } from '@/dataset/saved-providers';
import { isStale, toIsoDate } from '@/domain/date';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDate } from '@/i18n/format-date';
import { Notice } from '@/ui/notice';

export function ProviderNotices({ provider, isDelisted }: ResolvedProvider): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { endDate, updatedAt } = provider;

  if (isDelisted) {
    return (
      <Notice
        tone="warning"
        icon={WarningIcon}
        title={t('provider.delisted.title')}
        message={t('provider.delisted.message')}
      />
    );
  }

  const hasEnded = endDate !== null && endDate < toIsoDate(now);
  return (
    <>
      {endDate && (
        <Notice
          tone={hasEnded ? 'warning' : 'neutral'}
          message={t(hasEnded ? 'provider.registrationEnded' : 'provider.registrationEnds', {
            date: formatDate(endDate),
          })}
        />
      )}
      {isStale(updatedAt, now) && (
        <Notice
          tone="warning"
          icon={ClockCountdownIcon}
          message={t('provider.stale', { date: formatDate(updatedAt) })}
        />
      )}
    </>
  );
}
