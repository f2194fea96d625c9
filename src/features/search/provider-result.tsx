import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderCard } from '@/components/provider-card';
import { findHiddenMatch } from '@/dataset/search/find-excerpt';
import { loadIndexedListing } from '@/dataset/search/search-providers';
import { useDependencies } from '@/hooks/use-dependencies';
import { useSettings } from '@/hooks/use-user-data';
import { SearchTermsContext } from '@/ui/highlighted-text';

/** A provider's card with its help types and district, and with its organisation or address where they match. */
export function ProviderResult({ entryIndex }: { entryIndex: number }): ReactNode {
  const { t } = useTranslation();
  const terms = use(SearchTermsContext);
  const { countryCode } = useSettings();
  const { directories } = useDependencies().dataset;
  const { listing, district } = loadIndexedListing(directories[countryCode], entryIndex);
  const { name, organisation, officialType, sites, town, types } = listing.provider;

  const typesText = types.map((helpType) => t(`helpTypes.${helpType}.name`)).join(', ');
  const districtText = town === district.name ? undefined : t('common.district', { name: district.name });
  const detailTexts = [organisation, officialType, ...sites.flatMap((site) => [site.addressText, site.name])];
  const matchText = findHiddenMatch(
    [name, typesText, listing.locationText, district.name].join(' '),
    detailTexts.filter((text) => text !== null),
    terms,
  );

  return (
    <ProviderCard
      listing={listing}
      districtId={district.id}
      subtitle={typesText}
      locationText={[listing.locationText, districtText, matchText].filter(Boolean).join(' · ')}
    />
  );
}
