import * as v from 'valibot';

import { AGE_GROUPS, type Provider, ProviderSchema, SERVICE_FORMS, TARGET_GROUPS } from '@/domain/provider';

import { getUniqueItems, getUniqueValues } from '../collections';
import type { Problem } from '../problem';
import { selectSiteName } from './name';
import type { NormalizedRecord, SingleValues } from './normalize-record';

/** Merges the sites of one provider: lists are unioned, and of differing single values the first is kept. */
export function mergeRecords(
  records: [NormalizedRecord, ...NormalizedRecord[]],
  origin: Pick<Provider, 'countryCode' | 'sourceId'>,
  problems: Problem[],
): Provider {
  const mergeValue = <F extends keyof SingleValues>(field: F): SingleValues[F] | null =>
    selectFirstValue(records, field, problems);
  const mergeKeys = <Key>(keys: readonly Key[], getKeys: (record: NormalizedRecord) => Key[]): Key[] =>
    keys.filter((key) => records.some((record) => getKeys(record).includes(key)));

  const organisation = mergeValue('organisation');
  const sites = getUniqueItems(
    records.map(({ site }) => ({ ...site, name: selectSiteName(site.name, organisation, site.addressText) })),
    (site) => [site.name, site.addressText, site.districtId].join('\n'),
  );
  const phones = records.flatMap((record) => record.phones);
  const [email = null, ...otherEmails] = getUniqueValues(records.flatMap((record) => record.emails));

  return v.parse(ProviderSchema, {
    ...origin,
    id: records[0].id,
    registryId: mergeValue('registry_id'),
    districtIds: getUniqueValues([
      ...sites.map((site) => site.districtId),
      ...records.flatMap((record) => record.servedDistrictIds),
    ]),
    types: getUniqueValues(records.flatMap((record) => record.types)),
    officialType: mergeValue('official_type'),
    name: sites[0]?.name,
    organisation,
    summary: mergeValue('summary'),
    helpsWith: mergeValue('helps_with'),
    addressText: sites[0]?.addressText,
    town: sites[0]?.town,
    sites,
    phones: getUniqueValues(phones.map((phone) => phone.number)),
    phoneExtensions: Object.fromEntries(
      phones.flatMap(({ number, extension }) => (extension ? [[number, extension]] : [])),
    ),
    email,
    otherEmails,
    web: mergeValue('web'),
    hours: mergeValue('hours'),
    serviceForms: mergeKeys(SERVICE_FORMS, (record) => record.serviceForms),
    targetGroups: mergeKeys(TARGET_GROUPS, (record) => record.targetGroups),
    ageGroups: mergeKeys(AGE_GROUPS, (record) => record.ageGroups),
    targetGroup: mergeValue('target_group_text'),
    capacity: mergeValue('capacity'),
    waitingNote: mergeValue('waiting_note'),
    endDate: mergeValue('end_date'),
    updatedAt: records.map((record) => record.updatedAt).sort()[0],
  } satisfies Record<keyof Provider, unknown>);
}

function selectFirstValue<F extends keyof SingleValues>(
  records: NormalizedRecord[],
  field: F,
  problems: Problem[],
): SingleValues[F] | null {
  const [firstRecord, ...otherRecords] = records.filter((record) => record.singleValues[field] !== null);
  if (!firstRecord) return null;

  const firstValue = firstRecord.singleValues[field];
  for (const record of otherRecords.filter(({ singleValues }) => singleValues[field] !== firstValue)) {
    problems.push({
      location: record.getLocation(field),
      value: String(record.singleValues[field]),
      reason: `conflicts with ${JSON.stringify(firstValue)} in an earlier row of ${record.id}, which is kept`,
    });
  }
  return firstValue;
}
