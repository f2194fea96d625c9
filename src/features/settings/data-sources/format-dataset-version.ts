import type { TFunction } from 'i18next';

import type { Country } from '@/domain/dataset';
import { formatDate } from '@/i18n/format-date';

export function formatDatasetVersion(t: TFunction, { datasetVersion, dataDate }: Country): string {
  return t('settings.dataSources.version', { version: datasetVersion, date: formatDate(dataDate) });
}
