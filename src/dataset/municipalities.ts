import type { Directory } from '@/domain/dataset';
import { findRows, type KeyRow, readValue } from '@/domain/key-table';

type Municipality = { name: string; districtId: string };

export function readMunicipality(directory: Directory, row: KeyRow): Municipality {
  const value = readValue(directory.municipalities, row);
  const separatorIndex = value.indexOf(' ');
  return { districtId: value.slice(0, separatorIndex), name: value.slice(separatorIndex + 1) };
}

/** Returns the municipalities whose whole normalised name is `searchKey`. */
export function findMunicipalities(directory: Directory, searchKey: string): Municipality[] {
  const rows = findRows(directory.municipalities, ` ${searchKey} `, (row) => row.key === searchKey);
  return rows.map((row) => readMunicipality(directory, row));
}
