import path from 'node:path';

import { InputError } from '../input-error';
import { findRegistryDirectory } from '../registry-directory';

/** Returns the default registry directory as a relative path, which keeps the report's lines short. */
export function resolveRegistryDirectory(): string {
  const registryDirectory = findRegistryDirectory();
  if (!registryDirectory) {
    throw new InputError(
      'There is no registry data. Run "npm run data:download", or set REGISTRY_DIRECTORY.',
    );
  }
  return path.relative(process.cwd(), registryDirectory) || '.';
}
