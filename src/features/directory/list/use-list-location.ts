import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { findDistrict } from '@/dataset/districts';
import type { Directory, DistrictSummary } from '@/domain/dataset';
import type { HelpType } from '@/domain/help-type';
import { useDependencies } from '@/hooks/use-dependencies';
import { useDistrict } from '@/hooks/use-district';
import { useRouteParams } from '@/navigation/use-route-params';

const ParamsSchema = v.object({ districtId: v.optional(v.string()), scope: v.optional(v.literal('nearby')) });

export type ListLocation = {
  directory: Directory;
  district: DistrictSummary;
  /** True where the list shows the districts around `district` instead of it. */
  isNearby: boolean;
  label: string;
  providerCounts: Record<HelpType, number>;
};

/** Returns the area that the route names, or null for an unknown district. */
export function useListLocation(): ListLocation | null {
  const { t } = useTranslation();
  const { dataset } = useDependencies();
  const chosenDistrict = useDistrict();
  const params = useRouteParams(ParamsSchema);
  const district = params?.districtId ? findDistrict(dataset, params.districtId) : chosenDistrict;
  if (!params || !district) return null;

  const isNearby = params.scope === 'nearby';
  return {
    directory: dataset.directories[district.countryCode],
    district,
    isNearby,
    label: t(isNearby ? 'directory.nearby.subtitle' : 'common.district', { name: district.name }),
    providerCounts: isNearby ? district.nearbyCounts : district.providerCounts,
  };
}
