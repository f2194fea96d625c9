import type { HelpType } from '@/domain/help-type';
import { normalizeSearchText } from '@/domain/text-match';

import { formatCzechStreet } from './czech-street';
import type { ImportContext, ImportResult } from './importer';
import type { Field, SiteRecord } from '../normalizers/site-record';
import { splitList } from '../normalizers/text';
import { readTable } from '../readers/read-table';
import type { TableRow } from '../readers/table';

const REQUIRED_COLUMNS = ['ZZ_ID', 'ZZ_nazev', 'ZZ_druh_kod', 'ZZ_okres_kod', 'ZZ_obec'] as const;
const OPTIONAL_COLUMNS = [
  'ZZ_druh_nazev',
  'ZZ_obor_pece',
  'ZZ_forma_pece',
  'ZZ_PSC',
  'ZZ_ulice',
  'ZZ_cislo_domovni_orientacni',
  'poskytovatel_nazev',
  'poskytovatel_telefon',
  'poskytovatel_email',
  'poskytovatel_web',
] as const;

type Column = (typeof REQUIRED_COLUMNS | typeof OPTIONAL_COLUMNS)[number];

const COLUMNS_BY_FIELD = new Map<Field, Column>([
  ['id', 'ZZ_ID'],
  ['registry_id', 'ZZ_ID'],
  ['official_type', 'ZZ_druh_nazev'],
  ['name', 'ZZ_nazev'],
  ['organisation', 'poskytovatel_nazev'],
  ['street', 'ZZ_ulice'],
  ['postal_code', 'ZZ_PSC'],
  ['town', 'ZZ_obec'],
  ['district', 'ZZ_okres_kod'],
  ['phones', 'poskytovatel_telefon'],
  ['emails', 'poskytovatel_email'],
  ['web', 'poskytovatel_web'],
]);

const HOME_HEALTH_CODE = '350';
const HOSPICE_CODE = '180';

export async function importNrpzsCsv(filePath: string, { dataDate }: ImportContext): Promise<ImportResult> {
  const { rows, problems } = await readTable<Column>(filePath, {
    requiredColumns: REQUIRED_COLUMNS,
    optionalColumns: OPTIONAL_COLUMNS,
    isOfficial: true,
  });

  const records: SiteRecord[] = [];
  const unmappedTypes: string[] = [];
  for (const row of rows) {
    const helpTypes = getHelpTypes(row);
    if (helpTypes.length > 0) records.push(createRecord(row, helpTypes, dataDate));
    else unmappedTypes.push(`${row.getCell('ZZ_druh_kod')} ${row.getCell('ZZ_druh_nazev')}`.trim());
  }
  return { records, problems, unmappedTypes, municipalities: [] };
}

/** The registry has no code for a home hospice, so names and specialties decide. */
function getHelpTypes({ getCell }: TableRow<Column>): HelpType[] {
  const typeCode = getCell('ZZ_druh_kod');
  const hasMatch = (column: Column, pattern: RegExp): boolean =>
    pattern.test(normalizeSearchText(getCell(column)));

  if (typeCode === HOME_HEALTH_CODE) {
    const specialties = splitList(getCell('ZZ_obor_pece')).map(normalizeSearchText);
    const isHospice = specialties.includes('paliativni medicina') || hasMatch('ZZ_nazev', /hospic|paliat/);
    return isHospice ? ['home_health', 'home_hospice'] : ['home_health'];
  }
  if (typeCode === HOSPICE_CODE) {
    const isInHome =
      hasMatch('ZZ_nazev', /domaci|mobilni/) || hasMatch('ZZ_forma_pece', /vlastnim soc|domaci/);
    return isInHome ? ['home_hospice'] : [];
  }
  return [];
}

function createRecord(
  { getCell, getLocation }: TableRow<Column>,
  helpTypes: HelpType[],
  dataDate: string | null,
): SiteRecord {
  return {
    values: {
      ...Object.fromEntries([...COLUMNS_BY_FIELD].map(([field, column]) => [field, getCell(column)])),
      id: getCell('ZZ_ID') && `cz-nrpzs-${getCell('ZZ_ID')}`,
      help_types: helpTypes.join(';'),
      street: formatCzechStreet(getCell('ZZ_ulice'), getCell('ZZ_cislo_domovni_orientacni')),
      service_forms: 'in_home',
      updated_at: dataDate ?? '',
    },
    getLocation: (field) => getLocation(COLUMNS_BY_FIELD.get(field) ?? field),
  };
}
