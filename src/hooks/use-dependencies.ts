import { createContext, use } from 'react';

import type { Device } from '@/device/device';
import type { KeyValueStorage } from '@/device/key-value-storage';
import type { Dataset } from '@/domain/dataset';

/** What an entry point or a test hands to the app. */
export type Dependencies = { dataset: Dataset; storage: KeyValueStorage; device: Device };

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext ancestor');
  return dependencies;
}
