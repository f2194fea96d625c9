import * as v from 'valibot';

import { COUNTRY_CODES } from './country';
import { HELP_TYPES } from './help-type';

export const SERVICE_FORMS = ['in_home', 'outpatient', 'residential'] as const;
export type ServiceForm = (typeof SERVICE_FORMS)[number];

export const AGE_GROUPS = ['children', 'adults', 'seniors'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

export const TARGET_GROUPS = [
  'seniors',
  'dementia',
  'disability',
  'autism',
  'chronic_illness',
  'mental_illness',
  'addiction',
  'palliative',
  'carers',
] as const;
export type TargetGroup = (typeof TARGET_GROUPS)[number];

const TextSchema = v.pipe(v.string(), v.nonEmpty());
const DateSchema = v.pipe(v.string(), v.isoDate());

/** An E.164 number, or a short code as published. */
export const PhoneSchema = v.pipe(v.string(), v.regex(/^(\+[1-9]\d{7,14}|1\d{2,5})$/));
export const EmailSchema = v.pipe(v.string(), v.email());
// A pattern, because the URL class differs between Node and React Native.
export const WebUrlSchema = v.pipe(v.string(), v.regex(/^https?:\/\/[^\s/?#@\\]+([/?#]\S*)?$/));

const SiteSchema = v.object({
  /** The organisation's name where the published site name only repeats the service type. */
  name: TextSchema,
  street: v.nullable(TextSchema),
  /** Five digits without a space. */
  postalCode: v.nullable(v.pipe(v.string(), v.regex(/^\d{5}$/))),
  town: TextSchema,
  addressText: TextSchema,
  districtId: TextSchema,
});
export type Site = v.InferOutput<typeof SiteSchema>;

/** One registered service. `name`, `addressText` and `town` repeat the first of its `sites`. */
export const ProviderSchema = v.object({
  id: TextSchema,
  registryId: v.nullable(TextSchema),
  countryCode: v.picklist(COUNTRY_CODES),
  sourceId: TextSchema,
  /** The districts of its sites, then the further districts that it serves. */
  districtIds: v.pipe(v.array(TextSchema), v.nonEmpty()),
  types: v.tupleWithRest([v.picklist(HELP_TYPES)], v.picklist(HELP_TYPES)),
  officialType: v.nullable(TextSchema),
  name: TextSchema,
  organisation: v.nullable(TextSchema),
  /** Editor's text. Where it is null, the app composes a summary from the provider's facts. */
  summary: v.nullable(TextSchema),
  /** Editor's text. Where it is null, the app describes the official type. */
  helpsWith: v.nullable(TextSchema),
  addressText: TextSchema,
  town: TextSchema,
  sites: v.pipe(v.array(SiteSchema), v.nonEmpty()),
  phones: v.array(PhoneSchema),
  /** Extension by phone number. It is displayed, never dialled. */
  phoneExtensions: v.record(PhoneSchema, TextSchema),
  email: v.nullable(EmailSchema),
  otherEmails: v.array(EmailSchema),
  web: v.nullable(WebUrlSchema),
  hours: v.nullable(TextSchema),
  serviceForms: v.array(v.picklist(SERVICE_FORMS)),
  targetGroups: v.array(v.picklist(TARGET_GROUPS)),
  ageGroups: v.array(v.picklist(AGE_GROUPS)),
  /** The registry's free-text description of the target group. */
  targetGroup: v.nullable(TextSchema),
  /** Registered beds, never vacancies. */
  capacity: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(1))),
  waitingNote: v.nullable(TextSchema),
  /** Last day of the registration. */
  endDate: v.nullable(DateSchema),
  updatedAt: DateSchema,
});
export type Provider = v.InferOutput<typeof ProviderSchema>;
