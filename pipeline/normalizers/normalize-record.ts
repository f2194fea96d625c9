import { HELP_TYPES, type HelpType } from '@/domain/help-type';
import { AGE_GROUPS, type Provider, SERVICE_FORMS, type Site, TARGET_GROUPS } from '@/domain/provider';

import type { Problem } from '../problem';
import { createFieldReader, type FieldReader } from './field-reader';
import {
  COUNT_RULE,
  type CountryRules,
  createKeyRule,
  DATE_RULE,
  EMAIL_RULE,
  HOURS_RULE,
  ID_RULE,
  NAME_RULE,
  TEXT_RULE,
  WEB_RULE,
} from './field-rules';
import type { Phone } from './phone';
import type { SiteRecord } from './site-record';

/** The fields of which a provider has one value, however many sites it has. */
export type SingleValues = {
  registry_id: string | null;
  official_type: string | null;
  organisation: string | null;
  web: string | null;
  hours: string | null;
  target_group_text: string | null;
  capacity: number | null;
  summary: string | null;
  helps_with: string | null;
  waiting_note: string | null;
  end_date: string | null;
};

export type NormalizedRecord = Pick<
  Provider,
  'id' | 'serviceForms' | 'targetGroups' | 'ageGroups' | 'updatedAt'
> & {
  types: HelpType[];
  site: Site;
  servedDistrictIds: string[];
  phones: Phone[];
  emails: string[];
  singleValues: SingleValues;
  getLocation: SiteRecord['getLocation'];
};

/** Returns null where a required field is unusable. Appends whatever it leaves out to `problems`. */
export function normalizeRecord(
  record: SiteRecord,
  rules: CountryRules,
  problems: Problem[],
): NormalizedRecord | null {
  const reader = createFieldReader(record, problems);
  const { readValue, readList } = reader;

  const id = readValue('id', ID_RULE);
  if (!id) return null;
  const types = readList('help_types', createKeyRule(HELP_TYPES));
  const updatedAt = readValue('updated_at', DATE_RULE);
  const site = readSite(reader, rules);
  if (types.length === 0 || !updatedAt || !site) return null;

  return {
    id,
    types,
    updatedAt,
    site,
    servedDistrictIds: readList('served_districts', rules.district),
    phones: readList('phones', rules.phones).flat(),
    emails: readList('emails', EMAIL_RULE),
    serviceForms: readList('service_forms', createKeyRule(SERVICE_FORMS)),
    targetGroups: readList('target_groups', createKeyRule(TARGET_GROUPS)),
    ageGroups: readList('age_groups', createKeyRule(AGE_GROUPS)),
    singleValues: readSingleValues(reader),
    getLocation: record.getLocation,
  };
}

function readSite({ readValue }: FieldReader, rules: CountryRules): Site | null {
  const districtId = readValue('district', rules.district);
  if (!districtId) return null;
  const name = readValue('name', NAME_RULE);
  const town = readValue('town', TEXT_RULE);
  if (!name || !town) return null;

  const street = readValue('street', TEXT_RULE);
  const postalCode = readValue('postal_code', rules.postalCode);
  const townLine = postalCode ? `${postalCode.slice(0, 3)} ${postalCode.slice(3)} ${town}` : town;
  return {
    name,
    street,
    postalCode,
    town,
    addressText: street ? `${street}, ${townLine}` : townLine,
    districtId,
  };
}

function readSingleValues({ readValue, readList }: FieldReader): SingleValues {
  return {
    registry_id: readValue('registry_id', TEXT_RULE),
    official_type: readValue('official_type', TEXT_RULE),
    organisation: readValue('organisation', NAME_RULE),
    web: readList('web', WEB_RULE)[0] ?? null,
    hours: readList('hours', HOURS_RULE)[0] ?? null,
    target_group_text: readValue('target_group_text', TEXT_RULE),
    // The registries give a service without beds a capacity of 0.
    capacity: readValue('capacity', COUNT_RULE) || null,
    summary: readValue('summary', TEXT_RULE),
    helps_with: readValue('helps_with', TEXT_RULE),
    waiting_note: readValue('waiting_note', TEXT_RULE),
    end_date: readValue('end_date', DATE_RULE),
  };
}
