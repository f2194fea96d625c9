import type { TFunction } from 'i18next';

import type { LocationMatches } from '@/dataset/location-search';
import type { DistrictSummary } from '@/domain/dataset';

type Option = { districtId: string; title: string; subtitle?: string };

export type PickerItem =
  | { kind: 'heading'; key: string; title: string }
  | ({ kind: 'option'; key: string; isFirst: boolean; isLast: boolean } & Option);

export function buildRegionItems(districts: DistrictSummary[]): PickerItem[] {
  const regionNames = Array.from(new Set(districts.map((district) => district.regionName)));

  return regionNames.flatMap((regionName) => {
    const regionDistricts = districts.filter((district) => district.regionName === regionName);
    return buildGroupItems(
      regionName,
      regionDistricts.map(({ id, name }) => ({ districtId: id, title: name })),
    );
  });
}

export function buildMatchItems(t: TFunction, matches: LocationMatches): PickerItem[] {
  const districtOptions = matches.districts.map(({ id, name, regionName }) => ({
    districtId: id,
    title: name,
    subtitle: regionName,
  }));
  // The town that names a district would only repeat that district's row.
  const municipalityOptions = matches.municipalities
    .filter(({ name, district }) => name !== district.name)
    .map(({ name, district }) => ({
      districtId: district.id,
      title: name,
      subtitle: t('common.district', { name: district.name }),
    }));
  const districtsTitle = t(
    matches.isPostalCodeQuery ? 'onboarding.picker.postalCodeDistricts' : 'onboarding.picker.districts',
  );

  return [
    ...buildGroupItems(districtsTitle, districtOptions),
    ...buildGroupItems(t('onboarding.picker.municipalities'), municipalityOptions),
  ];
}

function buildGroupItems(title: string, options: Option[]): PickerItem[] {
  if (options.length === 0) return [];

  const optionItems = options.map((option, index): PickerItem => ({
    kind: 'option',
    key: `${title}/${index}`,
    isFirst: index === 0,
    isLast: index === options.length - 1,
    ...option,
  }));
  return [{ kind: 'heading', key: title, title }, ...optionItems];
}
