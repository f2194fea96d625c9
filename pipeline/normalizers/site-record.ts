export const REQUIRED_FIELDS = ['id', 'help_types', 'name', 'town', 'district', 'updated_at'] as const;

export const OPTIONAL_FIELDS = [
  'registry_id',
  'official_type',
  'organisation',
  'street',
  'postal_code',
  'served_districts',
  'phones',
  'emails',
  'web',
  'hours',
  'service_forms',
  'target_groups',
  'target_group_text',
  'age_groups',
  'capacity',
  'summary',
  'helps_with',
  'waiting_note',
  'end_date',
] as const;

export const FIELDS = [...REQUIRED_FIELDS, ...OPTIONAL_FIELDS] as const;
export type Field = (typeof FIELDS)[number];

/** One site as published, in the columns of `provider_table`. Every importer maps its format to this. */
export type SiteRecord = {
  values: Partial<Record<Field, string>>;
  /** Where the source holds the field, for the report. */
  getLocation: (field: Field) => string;
};
