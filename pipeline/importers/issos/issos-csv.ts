import dayjs from 'dayjs';

import { parseDate } from '../../normalizers/date';
import { COUNT_RULE } from '../../normalizers/field-rules';
import type { Field, SiteRecord } from '../../normalizers/site-record';
import { isBlank } from '../../normalizers/text';
import type { Problem } from '../../problem';
import { readTable } from '../../readers/read-table';
import type { TableRow } from '../../readers/table';
import type { ImportContext, ImportResult } from '../importer';
import { getHelpTypes, parseAgeGroups, parseServiceForms, parseTargetGroups } from './classify-service';
import { createServiceLocator, type PublishedLocation } from './locate-service';

const REQUIRED_COLUMNS = [
  'Názov',
  'ID',
  'Druh',
  'Forma',
  'Okres poskytovania',
  'Obec poskytovania',
  'Poskytovaná do',
] as const;
const CONTACT_COLUMNS = ['Telefón', 'e-mail'] as const;
const OPTIONAL_COLUMNS = [
  ...CONTACT_COLUMNS,
  ...CONTACT_COLUMNS,
  'Webové sídlo',
  'Kraj poskytovania',
  'Adresa poskytovania',
  'Cieľová skupina',
  'Veková kategória',
  'Kapacita',
  'Čakatelia',
] as const;
const ORGANISATION_CONTACT_INDEX = 0;
const SERVICE_CONTACT_INDEX = 1;

type Column = (typeof REQUIRED_COLUMNS | typeof OPTIONAL_COLUMNS)[number];
type Row = TableRow<Column>;

const COLUMNS_BY_FIELD = new Map<Field, Column>([
  ['id', 'ID'],
  ['name', 'Názov'],
  ['postal_code', 'Adresa poskytovania'],
  ['town', 'Obec poskytovania'],
  ['district', 'Okres poskytovania'],
  ['served_districts', 'Adresa poskytovania'],
  ['phones', 'Telefón'],
  ['emails', 'e-mail'],
  ['web', 'Webové sídlo'],
  ['service_forms', 'Forma'],
  ['capacity', 'Kapacita'],
  ['end_date', 'Poskytovaná do'],
]);

export async function importIssosCsv(
  filePath: string,
  { districts, dataDate, today }: ImportContext,
): Promise<ImportResult> {
  const { rows: publishedRows, problems } = await readTable<Column>(filePath, {
    requiredColumns: REQUIRED_COLUMNS,
    optionalColumns: OPTIONAL_COLUMNS,
    isOfficial: true,
  });
  const rows = publishedRows.map(removePlaceholders);
  const locateService = createServiceLocator(rows.map(readLocation), districts);

  const records: SiteRecord[] = [];
  const unmappedTypes: string[] = [];
  for (const row of rows) {
    const endDate = parseDate(row.getCell('Poskytovaná do'));
    if (endDate !== null && endDate < today) continue;

    const serviceForms = parseServiceForms(row.getCell('Forma'));
    const targetGroups = parseTargetGroups(row.getCell('Cieľová skupina'));
    const helpTypes = getHelpTypes(row.getCell('Druh'), serviceForms, targetGroups);
    if (helpTypes.length === 0) {
      unmappedTypes.push(row.getCell('Druh'));
      continue;
    }

    records.push({
      values: {
        ...readPublishedValues(row),
        ...locateService(readLocation(row), serviceForms.includes('in_home')),
        help_types: helpTypes.join(';'),
        // An unknown form is passed on, so that the report shows it.
        service_forms: serviceForms.join(';') || row.getCell('Forma'),
        target_groups: targetGroups.join(';'),
        // Only a residential service's capacity counts beds.
        capacity: serviceForms.includes('residential') ? row.getCell('Kapacita') : '',
        waiting_note: readWaitingNote(row, dataDate, problems),
        updated_at: dataDate ?? '',
      },
      getLocation: (field) => row.getLocation(COLUMNS_BY_FIELD.get(field) ?? field),
    });
  }
  return { records, problems, unmappedTypes, municipalities: [] };
}

function removePlaceholders({ getCell, getLocation }: Row): Row {
  return {
    getCell: (column, occurrenceIndex) => {
      const text = getCell(column, occurrenceIndex);
      return isBlank(text) ? '' : text;
    },
    getLocation,
  };
}

function readLocation({ getCell }: Row): PublishedLocation {
  return {
    region: getCell('Kraj poskytovania'),
    district: getCell('Okres poskytovania'),
    town: getCell('Obec poskytovania'),
    address: getCell('Adresa poskytovania'),
  };
}

function readPublishedValues({ getCell }: Row): SiteRecord['values'] {
  const readContact = (column: Column): string =>
    getCell(column, SERVICE_CONTACT_INDEX) || getCell(column, ORGANISATION_CONTACT_INDEX);
  return {
    id: getCell('ID') && `sk-issos-${getCell('ID')}`,
    registry_id: getCell('ID'),
    official_type: getCell('Druh'),
    name: getCell('Názov'),
    phones: readContact('Telefón'),
    emails: readContact('e-mail'),
    web: getCell('Webové sídlo'),
    target_group_text: getCell('Cieľová skupina'),
    age_groups: parseAgeGroups(getCell('Veková kategória')).join(';'),
    end_date: getCell('Poskytovaná do'),
  };
}

function readWaitingNote(
  { getCell, getLocation }: Row,
  dataDate: string | null,
  problems: Problem[],
): string {
  const text = getCell('Čakatelia');
  if (text === '') return '';

  const waitingCount = COUNT_RULE.parse(text);
  if (waitingCount === null) {
    problems.push({ location: getLocation('Čakatelia'), value: text, reason: COUNT_RULE.reason });
    return '';
  }
  return `Počet čakateľov k ${dayjs(dataDate).format('D. M. YYYY')}: ${waitingCount}`;
}
