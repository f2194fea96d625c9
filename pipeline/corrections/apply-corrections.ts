import { getUniqueValues, groupItems } from '../collections';
import { splitPhones } from '../normalizers/phone';
import type { Field, SiteRecord } from '../normalizers/site-record';
import { getComparisonKey } from '../normalizers/text';
import type { Problem } from '../problem';
import type { Correction } from './read-corrections';

const ADDRESS_FIELDS: Field[] = ['street', 'postal_code', 'town', 'district'];
const PHONE_PREFIX = /^0*(42[01])?(?=\d{9}$)/;

/**
 * Corrects the published values before they are normalised, so that a correction passes the same checks
 * and can complete a row that would be left out. Corrections of ids that `records` lacks are skipped.
 */
export function applyCorrections(
  records: SiteRecord[],
  corrections: Correction[],
): { records: SiteRecord[]; problems: Problem[] } {
  const problems: Problem[] = [];
  const recordsById = new Map<string, SiteRecord[]>(groupItems(records, ({ values }) => [values.id ?? '']));

  for (const correction of corrections) {
    const providerRecords = recordsById.get(correction.providerId) ?? [];
    if (providerRecords.length === 0) continue;
    recordsById.set(correction.providerId, applyCorrection(providerRecords, correction, problems));
  }
  return { records: [...recordsById.values()].flat(), problems };
}

function applyCorrection(records: SiteRecord[], correction: Correction, problems: Problem[]): SiteRecord[] {
  if (correction.action === 'hide') return [];
  if (correction.action === 'add_districts') {
    return records.map((record) =>
      replaceValue(
        record,
        'served_districts',
        `${record.values.served_districts ?? ''};${correction.value}`,
        correction,
      ),
    );
  }

  const { field, value, oldValue, providerId, getLocation } = correction;
  const getValue = (record: SiteRecord): string => record.values[field] ?? '';
  const publishedValues = getUniqueValues(records.map(getValue));
  const publishedText = publishedValues.map((text) => JSON.stringify(text)).join(', ');
  const hasOldValue = (record: SiteRecord): boolean =>
    oldValue === '' || getValueKey(field, getValue(record)) === getValueKey(field, oldValue);

  if (!records.some(hasOldValue)) {
    const reason = `no longer matches: ${providerId} now has ${field} ${publishedText}`;
    problems.push({ location: getLocation('old_value'), value: oldValue, reason });
    return records;
  }
  if (oldValue === '' && publishedValues.length > 1 && ADDRESS_FIELDS.includes(field)) {
    const reason = `${providerId} has several sites; choose one with old_value ${publishedText}`;
    problems.push({ location: getLocation('old_value'), value: oldValue, reason });
    return records;
  }
  if (publishedValues.every((text) => text === value)) {
    problems.push({
      location: getLocation('value'),
      value,
      reason: `no longer needed: ${providerId} has this ${field}`,
    });
    return records;
  }
  return records.map((record) =>
    hasOldValue(record) ? replaceValue(record, field, value, correction) : record,
  );
}

/** Editors copy a phone from the app or the report, where it has a calling code that the registry may omit. */
function getValueKey(field: Field, text: string): string {
  if (field !== 'phones') return getComparisonKey(text);
  return splitPhones(text)
    .map((phone) => getComparisonKey(phone).replace(PHONE_PREFIX, ''))
    .join('');
}

function replaceValue(record: SiteRecord, field: Field, value: string, correction: Correction): SiteRecord {
  return {
    values: { ...record.values, [field]: value },
    getLocation: (requestedField) =>
      requestedField === field ? correction.getLocation('value') : record.getLocation(requestedField),
  };
}
