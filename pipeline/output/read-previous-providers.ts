import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import type { CountryCode } from '@/domain/country';

import { collectProviders } from './collect-providers';
import { getErrorMessage, InputError } from '../input-error';
import { readJsonFile } from '../readers/read-json-file';

// Loose, so that a dataset of an earlier version of the model can still be compared.
const ComparableProviderSchema = v.looseObject({
  id: v.string(),
  name: v.string(),
  types: v.array(v.string()),
  districtIds: v.array(v.string()),
});
export type ComparableProvider = v.InferOutput<typeof ComparableProviderSchema>;

const ListingsSchema = v.array(v.object({ provider: ComparableProviderSchema }));

/** Returns null where `outputDirectory` holds no dataset. */
export function readPreviousProviders(
  outputDirectory: string,
  countryCode: CountryCode,
): ComparableProvider[] | null {
  const listingsDirectory = path.join(outputDirectory, 'directories', countryCode, 'listingsByDistrictId');
  if (!fs.existsSync(listingsDirectory)) return null;

  try {
    const entries = fs
      .readdirSync(listingsDirectory)
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => [
        path.basename(fileName, '.json'),
        readJsonFile(path.join(listingsDirectory, fileName), ListingsSchema),
      ]);
    return collectProviders(Object.fromEntries(entries));
  } catch (error) {
    throw new InputError(
      `The previous dataset is damaged; delete ${outputDirectory}. ${getErrorMessage(error)}`,
    );
  }
}
