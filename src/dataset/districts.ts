import { COUNTRY_CODES } from '@/domain/country';
import type { Dataset, DistrictSummary } from '@/domain/dataset';

export function findDistrict(dataset: Dataset, districtId: string): DistrictSummary | undefined {
  // A LAU code starts with its country code, so the other country's module stays unloaded.
  const countryCode = COUNTRY_CODES.find((code) => districtId.startsWith(code));
  return (
    countryCode && dataset.directories[countryCode].districts.find((district) => district.id === districtId)
  );
}
