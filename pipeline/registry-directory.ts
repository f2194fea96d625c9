import fs from 'node:fs';
import path from 'node:path';

import { COUNTRY_CODES, type CountryCode } from '@/domain/country';

import { hasDownloads } from './download/download-dates';
import { PROJECT_DIRECTORY } from './project-directory';

export const PROJECT_REGISTRY_DIRECTORY = path.join(PROJECT_DIRECTORY, 'registries');

/** Returns `$REGISTRY_DIRECTORY`, else `registries/` once downloaded, else `../shared/registries` if present. */
export function findRegistryDirectory(projectDirectory = PROJECT_DIRECTORY): string | null {
  if (process.env.REGISTRY_DIRECTORY) return path.resolve(process.env.REGISTRY_DIRECTORY);

  const ownDirectory = path.join(projectDirectory, 'registries');
  if (COUNTRY_CODES.every((code) => hasDownloads(getCountryDirectory(ownDirectory, code))))
    return ownDirectory;

  const sharedDirectory = path.join(projectDirectory, '..', 'shared', 'registries');
  return fs.existsSync(sharedDirectory) ? sharedDirectory : null;
}

export function getCountryDirectory(registryDirectory: string, countryCode: CountryCode): string {
  return path.join(registryDirectory, countryCode.toLowerCase());
}
