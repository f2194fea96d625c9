import type { Dataset } from '@/domain/dataset';
import type { Provider } from '@/domain/provider';

import { findProvider } from './providers';

export type ResolvedProvider = { provider: Provider; isDelisted: boolean };

/**
 * Returns the current record, or `savedCopy` once its id has left its own country's dataset.
 * `districtId` selects the site that comes first, by default the saved one.
 */
export function resolveSavedProvider(
  dataset: Dataset,
  savedCopy: Provider,
  districtId = savedCopy.sites[0]?.districtId,
): ResolvedProvider {
  const currentRecord = findProvider(dataset.directories[savedCopy.countryCode], savedCopy.id, districtId);
  return { provider: currentRecord ?? savedCopy, isDelisted: !currentRecord };
}
