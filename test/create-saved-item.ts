import { createEmptySavedItem, type SavedItem } from '@/domain/saved-item';

import { createProvider } from './create-provider';

/** Creates a saved item without a note or history, by default for a new invented provider. */
export function createSavedItem(overrides: Partial<Omit<SavedItem, 'providerId'>> = {}): SavedItem {
  const provider = overrides.provider ?? createProvider();
  return { ...createEmptySavedItem(provider, '2027-01-04T09:00:00.000Z'), ...overrides };
}
