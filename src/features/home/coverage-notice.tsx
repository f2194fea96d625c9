import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isCoverageComplete } from '@/dataset/coverage';
import type { Country, DistrictSummary } from '@/domain/dataset';
import { SERVICE_HELP_TYPES } from '@/domain/help-type';
import { Notice } from '@/ui/notice';

/** Explains a grid of mostly zeros that come from gaps in the data, so that nobody concludes there is no help. */
export function CoverageNotice({
  country,
  district,
}: {
  country: Country;
  district: DistrictSummary;
}): ReactNode {
  const { t } = useTranslation();
  const uncoveredTypes = SERVICE_HELP_TYPES.filter(
    (helpType) => district.providerCounts[helpType] === 0 && !isCoverageComplete(country, helpType),
  );
  if (uncoveredTypes.length <= SERVICE_HELP_TYPES.length / 2) return null;

  return <Notice tone="neutral" message={t('home.coverageGap')} />;
}
