import { findDistrict } from '@/dataset/districts';
import type { DistrictSummary } from '@/domain/dataset';

import { useDependencies } from './use-dependencies';
import { useUserData } from './use-user-data';

/** Returns the chosen district. There is none before onboarding and after "Delete all my data". */
export function useDistrict(): DistrictSummary | undefined {
  const { dataset } = useDependencies();
  const districtId = useUserData((state) => state.settings.districtId);
  return districtId === null ? undefined : findDistrict(dataset, districtId);
}
