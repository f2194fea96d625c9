import path from 'node:path';

import { COUNTRY_CODES } from '@/domain/country';
import type { District } from '@/domain/district';

import { InputError } from './input-error';
import { parseKey } from './normalizers/scalars';
import { normalizeText, splitList } from './normalizers/text';
import { formatProblem } from './problem';
import { PROJECT_DIRECTORY } from './project-directory';
import { readCsvTable } from './readers/read-csv-table';
import type { TableRow } from './readers/table';

const DISTRICTS_PATH = path.join(PROJECT_DIRECTORY, 'content', 'districts.csv');
const COLUMNS = ['id', 'country_code', 'name', 'region_name', 'neighbour_ids', 'mpsv_ids'] as const;
const LAU_CODE = /^(CZ|SK)0[0-9A-Z]{3}$/;

type DistrictRow = TableRow<(typeof COLUMNS)[number]>;

/** Reads the districts of both countries. */
export function readDistricts(filePath = DISTRICTS_PATH): District[] {
  const districts = readDistrictRows(filePath).map(parseDistrict);
  const districtsById = new Map(districts.map((district) => [district.id, district]));

  for (const district of districts) {
    if (districtsById.get(district.id) !== district) {
      throw new InputError(`${filePath}: duplicate district id ${district.id}.`);
    }
    const asymmetricId = district.neighbourIds.find(
      (id) => !districtsById.get(id)?.neighbourIds.includes(district.id),
    );
    if (asymmetricId) {
      throw new InputError(
        `${filePath}: ${district.id} lists ${asymmetricId} as a neighbour, but ${asymmetricId} does not list ${district.id}.`,
      );
    }
  }
  return districts;
}

/** Maps the Czech ministry's district ids, such as `Okres/3201`, to LAU codes. */
export function readDistrictIdsByMpsvId(): Map<string, string> {
  return new Map(
    readDistrictRows(DISTRICTS_PATH).flatMap((row) =>
      splitList(row.getCell('mpsv_ids')).map((mpsvId) => [mpsvId, row.getCell('id')]),
    ),
  );
}

function readDistrictRows(filePath: string): DistrictRow[] {
  const { rows, problems } = readCsvTable(filePath, { requiredColumns: COLUMNS, optionalColumns: [] });
  if (problems.length > 0) throw new InputError(problems.map(formatProblem).join('\n'));
  return rows;
}

function parseDistrict(row: DistrictRow): District {
  const id = row.getCell('id');
  const countryCode = parseKey(row.getCell('country_code'), COUNTRY_CODES);
  if (!countryCode || !LAU_CODE.test(id) || !id.startsWith(countryCode)) {
    throw new InputError(
      `${row.getLocation('id')}: "${id}" is not a LAU code of "${row.getCell('country_code')}".`,
    );
  }
  const name = normalizeText(row.getCell('name'));
  const regionName = normalizeText(row.getCell('region_name'));
  if (!name || !regionName) {
    throw new InputError(`${row.getLocation(name ? 'region_name' : 'name')} is empty.`);
  }

  return { id, countryCode, name, regionName, neighbourIds: splitList(row.getCell('neighbour_ids')) };
}
