import type { CountryCode } from '@/domain/country';
import { type Provider, ProviderSchema, type Site } from '@/domain/provider';
import { parseSearchTerms } from '@/domain/text-match';
import * as v from 'valibot';

import { formatSampleId } from './sample-ids';
import { SAMPLE_DATA_DATE, SAMPLE_SOURCES } from './sources';
import { getUniqueValues } from '../../pipeline/collections';
import type { Municipality } from '../../pipeline/municipality';

export type Address = { street: string; municipality: Municipality };

/** The fields that differ from the defaults of `createSampleProvider`. */
export type ProviderTemplate = Partial<Provider> &
  Pick<Provider, 'name' | 'types'> & {
    key: string;
    addresses: Address[];
    servedDistrictIds?: string[];
  };

const CALLING_CODES: Record<CountryCode, string> = { CZ: '+420', SK: '+421' };

/** No Czech or Slovak number starts with 000 after the calling code. */
export function createSamplePhone(countryCode: CountryCode, serialNumber: number): string {
  return `${CALLING_CODES[countryCode]}000${100_000 + serialNumber}`;
}

export function createSampleProvider(
  countryCode: CountryCode,
  serialNumber: number,
  { key, addresses, servedDistrictIds = [], ...fields }: ProviderTemplate,
): Provider {
  const sites = addresses.map((address) => createSite(fields.name, address));
  // The top-level domain .example is reserved, and never resolves.
  const domain = `${parseSearchTerms(fields.name).at(-1)}.example`;

  return v.parse(ProviderSchema, {
    id: formatSampleId(countryCode, key),
    registryId: String(serialNumber).padStart(7, '0'),
    countryCode,
    sourceId: SAMPLE_SOURCES[countryCode].id,
    districtIds: getUniqueValues([...sites.map((site) => site.districtId), ...servedDistrictIds]),
    officialType: null,
    organisation: null,
    summary: null,
    helpsWith: null,
    addressText: sites[0]?.addressText,
    town: sites[0]?.town,
    sites,
    phones: [createSamplePhone(countryCode, serialNumber)],
    phoneExtensions: {},
    email: `info@${domain}`,
    otherEmails: [],
    web: `https://${domain}`,
    hours: null,
    serviceForms: [],
    targetGroups: [],
    ageGroups: [],
    targetGroup: null,
    capacity: null,
    waitingNote: null,
    endDate: null,
    updatedAt: SAMPLE_DATA_DATE,
    ...fields,
  } satisfies Record<keyof Provider, unknown>);
}

function createSite(name: string, { street, municipality }: Address): Site {
  const {
    name: town,
    districtId,
    postalCodes: [postalCode = ''],
  } = municipality;
  const addressText = `${street}, ${postalCode.slice(0, 3)} ${postalCode.slice(3)} ${town}`;
  return { name, street, postalCode, town, addressText, districtId };
}
