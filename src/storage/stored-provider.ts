import * as v from 'valibot';

import { COUNTRY_CODES } from '@/domain/country';
import { HELP_TYPES } from '@/domain/help-type';
import {
  AGE_GROUPS,
  EmailSchema,
  PhoneSchema,
  type Provider,
  SERVICE_FORMS,
  TARGET_GROUPS,
  WebUrlSchema,
} from '@/domain/provider';

/** Reads a missing or invalid value as null, so that it cannot invalidate the note stored with it. */
function createOptionalSchema<T>(schema: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, T | null> {
  return v.fallback(v.nullable(schema), null);
}

/** Omits invalid elements. */
function createListSchema<T>(elementSchema: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, T[]> {
  return v.pipe(
    v.array(createOptionalSchema(elementSchema)),
    v.transform((elements) => elements.filter((element) => element !== null)),
  );
}

/** Reads a missing or invalid array as empty. */
function createOptionalListSchema<T>(
  elementSchema: v.GenericSchema<unknown, T>,
): v.GenericSchema<unknown, T[]> {
  return v.fallback(createListSchema(elementSchema), () => []);
}

const TextSchema = v.pipe(v.string(), v.nonEmpty());
const OptionalTextSchema = createOptionalSchema(TextSchema);
const DateSchema = v.pipe(v.string(), v.isoDate());
const HelpTypeSchema = v.picklist(HELP_TYPES);
// The id is part of a storage key, and native strings do not preserve control characters or lone surrogates.
const IdSchema = v.pipe(v.string(), v.regex(/^[\u0020-\ud7ff]+$/));

const StoredSiteSchema = v.object({
  name: TextSchema,
  street: OptionalTextSchema,
  postalCode: createOptionalSchema(v.pipe(v.string(), v.regex(/^\d{5}$/))),
  town: TextSchema,
  addressText: TextSchema,
  districtId: TextSchema,
});

/** Version 1 of the provider copy. It does not derive from `ProviderSchema`, which may change freely. */
export const StoredProviderSchema = v.object({
  id: IdSchema,
  countryCode: v.picklist(COUNTRY_CODES),
  sourceId: TextSchema,
  name: TextSchema,
  addressText: TextSchema,
  town: TextSchema,
  updatedAt: DateSchema,
  types: v.pipe(createListSchema(HelpTypeSchema), v.tupleWithRest([HelpTypeSchema], HelpTypeSchema)),
  sites: v.pipe(createListSchema(StoredSiteSchema), v.nonEmpty()),
  districtIds: v.pipe(createListSchema(TextSchema), v.nonEmpty()),
  registryId: OptionalTextSchema,
  officialType: OptionalTextSchema,
  organisation: OptionalTextSchema,
  summary: OptionalTextSchema,
  helpsWith: OptionalTextSchema,
  phones: createOptionalListSchema(v.object({ number: PhoneSchema, extension: OptionalTextSchema })),
  email: createOptionalSchema(EmailSchema),
  otherEmails: createOptionalListSchema(EmailSchema),
  web: createOptionalSchema(WebUrlSchema),
  hours: OptionalTextSchema,
  serviceForms: createOptionalListSchema(v.picklist(SERVICE_FORMS)),
  targetGroups: createOptionalListSchema(v.picklist(TARGET_GROUPS)),
  ageGroups: createOptionalListSchema(v.picklist(AGE_GROUPS)),
  targetGroup: OptionalTextSchema,
  capacity: createOptionalSchema(v.pipe(v.number(), v.integer(), v.minValue(1))),
  waitingNote: OptionalTextSchema,
  endDate: createOptionalSchema(DateSchema),
});
type StoredProvider = v.InferOutput<typeof StoredProviderSchema>;

/** Names every field, so that a field added to `Provider` does not enter the stored format unnoticed. */
export function toStoredProvider(provider: Provider): StoredProvider {
  return {
    id: provider.id,
    countryCode: provider.countryCode,
    sourceId: provider.sourceId,
    name: provider.name,
    addressText: provider.addressText,
    town: provider.town,
    updatedAt: provider.updatedAt,
    types: provider.types,
    sites: provider.sites.map((site) => ({
      name: site.name,
      street: site.street,
      postalCode: site.postalCode,
      town: site.town,
      addressText: site.addressText,
      districtId: site.districtId,
    })),
    districtIds: provider.districtIds,
    registryId: provider.registryId,
    officialType: provider.officialType,
    organisation: provider.organisation,
    summary: provider.summary,
    helpsWith: provider.helpsWith,
    phones: provider.phones.map((number) => ({
      number,
      extension: provider.phoneExtensions[number] ?? null,
    })),
    email: provider.email,
    otherEmails: provider.otherEmails,
    web: provider.web,
    hours: provider.hours,
    serviceForms: provider.serviceForms,
    targetGroups: provider.targetGroups,
    ageGroups: provider.ageGroups,
    targetGroup: provider.targetGroup,
    capacity: provider.capacity,
    waitingNote: provider.waitingNote,
    endDate: provider.endDate,
  };
}

export function fromStoredProvider(storedProvider: StoredProvider): Provider {
  const phoneExtensions: Provider['phoneExtensions'] = {};
  for (const { number, extension } of storedProvider.phones) {
    if (extension !== null) phoneExtensions[number] = extension;
  }
  return { ...storedProvider, phones: storedProvider.phones.map((phone) => phone.number), phoneExtensions };
}
