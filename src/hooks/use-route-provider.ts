import { useEffect, useMemo } from 'react';
import * as v from 'valibot';

import { findProvider } from '@/dataset/providers';
import { getOtherCountryCode } from '@/domain/country';
import type { Provider } from '@/domain/provider';
import { useRouteParams } from '@/navigation/use-route-params';

import { useDependencies } from './use-dependencies';
import { useSettings, useUserData, useUserDataActions } from './use-user-data';

const ParamsSchema = v.object({ providerId: v.string(), districtId: v.optional(v.string()) });

export type ResolvedProvider = { provider: Provider; isDelisted: boolean };

/** Returns the current record of the route's provider, or its saved copy once it has left the dataset. */
export function useRouteProvider(): ResolvedProvider | null {
  const { directories } = useDependencies().dataset;
  const { refreshProviderCopy } = useUserDataActions();
  const settings = useSettings();
  const params = useRouteParams(ParamsSchema);
  const providerId = params?.providerId ?? '';
  const districtId = params?.districtId ?? settings.districtId ?? undefined;
  const savedCopy = useUserData((state) => state.savedItems.get(providerId)?.provider);
  const savedCountryCode = savedCopy?.countryCode;

  const currentRecord = useMemo(() => {
    if (savedCountryCode) return findProvider(directories[savedCountryCode], providerId, districtId);
    return (
      findProvider(directories[settings.countryCode], providerId, districtId) ??
      findProvider(directories[getOtherCountryCode(settings.countryCode)], providerId, districtId)
    );
  }, [directories, providerId, districtId, savedCountryCode, settings.countryCode]);

  // A delisted provider stays on screen while its removal can be undone.
  const removedCopy = useUserData((state) =>
    state.removedItem?.providerId === providerId ? state.removedItem.provider : undefined,
  );

  useEffect(() => {
    if (currentRecord) refreshProviderCopy(currentRecord);
  }, [currentRecord, refreshProviderCopy]);

  const provider = currentRecord ?? savedCopy ?? removedCopy;
  return provider ? { provider, isDelisted: !currentRecord } : null;
}
