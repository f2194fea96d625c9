import type { CountryCode } from '@/domain/country';
import type { DataSource } from '@/domain/data-source';
import { HELP_TYPES, type HelpType } from '@/domain/help-type';

export const SAMPLE_DATA_DATE = '2027-01-04';

export const INCOMPLETE_HELP_TYPES: HelpType[] = [
  'personal_assistance',
  'carer_counselling',
  'support_group',
  'aid_rental',
  'home_health',
];

const SHARED_FIELDS = {
  id: 'sample',
  publisher: 'Opora',
  url: null,
  licence: null,
  dataDate: SAMPLE_DATA_DATE,
  completeHelpTypes: HELP_TYPES.filter((helpType) => !INCOMPLETE_HELP_TYPES.includes(helpType)),
};

export const SAMPLE_SOURCES: Record<CountryCode, DataSource> = {
  CZ: { ...SHARED_FIELDS, title: 'Smyšlená ukázková data' },
  SK: { ...SHARED_FIELDS, title: 'Vymyslené ukážkové údaje' },
};
