import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectNearbyArea } from '@/domain/district';
import type { HelpType } from '@/domain/help-type';
import { formatProviderCount } from '@/i18n/format-provider';
import { getProviderListRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Button } from '@/ui/button';
import { LinkRow } from '@/ui/link-row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';

import type { ListLocation } from './use-list-location';

export function NearbyDistricts({
  helpType,
  location,
}: {
  helpType: HelpType;
  location: ListLocation;
}): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();
  const origin = location.district;
  const { scope, districts } = selectNearbyArea(origin, location.directory.districts, helpType);
  if (districts.length === 0) return null;

  return (
    <Section variant="label" title={t(`directory.nearby.${scope}`)}>
      <RowGroup>
        {districts.map((district) => (
          <LinkRow
            key={district.id}
            title={district.name}
            subtitle={formatProviderCount(t, helpType, district.providerCounts[helpType])}
            onPress={() => openRoute(getProviderListRoute(helpType, { districtId: district.id }))}
          />
        ))}
      </RowGroup>
      {districts.length > 1 && (
        <Button
          variant="tonal"
          label={t('directory.nearby.showAll', { total: origin.nearbyCounts[helpType] })}
          onPress={() =>
            openRoute(getProviderListRoute(helpType, { districtId: origin.id, scope: 'nearby' }))
          }
        />
      )}
    </Section>
  );
}
