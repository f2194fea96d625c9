import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DistrictSummary } from '@/domain/dataset';
import type { HelpType } from '@/domain/help-type';
import { useDistrict } from '@/hooks/use-district';
import { formatProviderCount } from '@/i18n/format-provider';
import { getProviderListRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { LinkRow } from '@/ui/link-row';

import { HelpTypeBadge } from './help-type-badge';

type HelpTypeRowProps = { helpType: HelpType; title?: string; subtitle?: string };

/** Links to the list of a help type, with its count in the chosen district. */
export function HelpTypeRow({ helpType, title, subtitle }: HelpTypeRowProps): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();
  const district = useDistrict();

  return (
    <LinkRow
      leading={<HelpTypeBadge helpType={helpType} />}
      title={title ?? t(`helpTypes.${helpType}.name`)}
      subtitle={subtitle}
      footnote={district && formatLocalCount(t, district, helpType)}
      onPress={() => openRoute(getProviderListRoute(helpType))}
    />
  );
}

function formatLocalCount(t: TFunction, district: DistrictSummary, helpType: HelpType): string {
  const localCount = district.providerCounts[helpType];
  if (localCount > 0) {
    return t('common.localCount', { providers: formatProviderCount(t, helpType, localCount) });
  }

  const nearbyCount = district.nearbyCounts[helpType];
  if (nearbyCount > 0) {
    return t('common.nearbyCount', { providers: formatProviderCount(t, helpType, nearbyCount) });
  }

  return t('common.noLocalProviders');
}
