import fs from 'node:fs';
import path from 'node:path';

import { COUNTRY_CODES, type CountryCode } from '@/domain/country';

import { PROJECT_DIRECTORY } from './project-directory';

export const PROJECT_REGISTRY_DIRECTORY = path.join(PROJECT_DIRECTORY, 'registries');

/** Returns `$REGISTRY_DIRECTORY`, else `registries/` once downloaded, else `../shared/registries` if present. */
export function findRegistryDirectory(projectDirectory = PROJECT_DIRECTORY): string | null {
  if (process.env.REGISTRY_DIRECTORY) return path.resolve(process.env.REGISTRY_DIRECTORY);

  const ownDirectory = path.join(projectDirectory, 'registries');
  if (COUNTRY_CODES.every((code) => hasDownloads(getCountryDirectory(ownDirectory, code)))) {
    return ownDirectory;
  }

  const sharedDirectory = path.join(projectDirectory, '..', 'shared', 'registries');
  return fs.existsSync(sharedDirectory) ? sharedDirectory : null;
}

export function getCountryDirectory(registryDirectory: string, countryCode: CountryCode): string {
  return path.join(registryDirectory, countryCode.toLowerCase());
}

export function getDownloadDirectory(countryDirectory: string): string {
  return path.join(countryDirectory, 'downloads');
}

/** Files that were saved with a browser count too. Hidden ones, such as an interrupted download, do not. */
function hasDownloads(countryDirectory: string): boolean {
  const downloadDirectory = getDownloadDirectory(countryDirectory);
  return (
    fs.existsSync(downloadDirectory) &&
    fs.readdirSync(downloadDirectory).some((name) => !name.startsWith('.'))
  );
}
