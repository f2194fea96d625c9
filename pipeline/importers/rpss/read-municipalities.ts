import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { InputError } from '../../input-error';
import type { Municipality } from '../../municipality';
import { readJsonFile } from '../../readers/read-json-file';

const CodeListSchema = v.object({
  polozky: v.pipe(
    v.array(
      v.object({ id: v.string(), nazev: v.object({ cs: v.string() }), okres: v.nullish(v.string(), '') }),
    ),
    v.nonEmpty(),
  ),
});

/** Reads the `obce.json` beside `rpssPath`, keyed by ids such as `Obec/554782`. */
export function readMunicipalitiesById(
  rpssPath: string,
  districtIdsByMpsvId: Map<string, string>,
): Map<string, Municipality> {
  const filePath = path.join(path.dirname(rpssPath), 'obce.json');
  if (!fs.existsSync(filePath)) {
    throw new InputError(`${filePath} does not exist. ${rpssPath} needs it for the names of municipalities.`);
  }

  return new Map(
    readJsonFile(filePath, CodeListSchema).polozky.flatMap(({ id, nazev, okres }) => {
      const districtId = districtIdsByMpsvId.get(okres);
      return districtId ? [[id, { name: nazev.cs, districtId, population: 0, postalCodes: [] }]] : [];
    }),
  );
}
