import { HELP_TYPES, type HelpType } from '@/domain/help-type';
import { AGE_GROUPS, type Provider, SERVICE_FORMS, type Site, TARGET_GROUPS } from '@/domain/provider';

import type { Problem } from '../problem';
import { FieldReader } from './field-reader';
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

const HELP_TYPE_RULE = createKeyRule(HELP_TYPES);
const SERVICE_FORM_RULE = createKeyRule(SERVICE_FORMS);
const TARGET_GROUP_RULE = createKeyRule(TARGET_GROUPS);
const AGE_GROUP_RULE = createKeyRule(AGE_GROUPS);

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
  const reader = new FieldReader(record, problems);

  const id = reader.readValue('id', ID_RULE);
  if (!id) return null;
  const types = reader.readList('help_types', HELP_TYPE_RULE);
  const updatedAt = reader.readValue('updated_at', DATE_RULE);
  const site = readSite(reader, rules);
  if (types.length === 0 || !updatedAt || !site) return null;

  return {
    id,
    types,
    updatedAt,
    site,
    servedDistrictIds: reader.readList('served_districts', rules.district),
    phones: reader.readList('phones', rules.phones).flat(),
    emails: reader.readList('emails', EMAIL_RULE),
    serviceForms: reader.readList('service_forms', SERVICE_FORM_RULE),
    targetGroups: reader.readList('target_groups', TARGET_GROUP_RULE),
    ageGroups: reader.readList('age_groups', AGE_GROUP_RULE),
    singleValues: readSingleValues(reader),
    getLocation: record.getLocation,
  };
}

function readSite(reader: FieldReader, rules: CountryRules): Site | null {
  const districtId = reader.readValue('district', rules.district);
  if (!districtId) return null;
  const name = reader.readValue('name', NAME_RULE);
  const town = reader.readValue('town', TEXT_RULE);
  if (!name || !town) return null;

  const street = reader.readValue('street', TEXT_RULE);
  const postalCode = reader.readValue('postal_code', rules.postalCode);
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

function readSingleValues(reader: FieldReader): SingleValues {
  return {
    registry_id: reader.readValue('registry_id', TEXT_RULE),
    official_type: reader.readValue('official_type', TEXT_RULE),
    organisation: reader.readValue('organisation', NAME_RULE),
    web: reader.readList('web', WEB_RULE)[0] ?? null,
    hours: reader.readList('hours', HOURS_RULE)[0] ?? null,
    target_group_text: reader.readValue('target_group_text', TEXT_RULE),
    // The registries give a service without beds a capacity of 0.
    capacity: reader.readValue('capacity', COUNT_RULE) || null,
    summary: reader.readValue('summary', TEXT_RULE),
    helps_with: reader.readValue('helps_with', TEXT_RULE),
    waiting_note: reader.readValue('waiting_note', TEXT_RULE),
    end_date: reader.readValue('end_date', DATE_RULE),
  };
}
