import { useEffect, useMemo } from 'react';
import * as v from 'valibot';

import { findProvider } from '@/dataset/providers';
import { resolveSavedProvider, type ResolvedProvider } from '@/dataset/saved-providers';
import { getOtherCountryCode } from '@/domain/country';
import { useRouteParams } from '@/navigation/use-route-params';

import { useDependencies } from './use-dependencies';
import { useSettings, useUserData, useUserDataActions } from './use-user-data';

const ParamsSchema = v.object({ providerId: v.string(), districtId: v.optional(v.string()) });

/** Returns the current record of the route's provider, or its saved copy once it has left the dataset. */
export function useRouteProvider(): ResolvedProvider | null {
  const { dataset } = useDependencies();
  const { refreshProviderCopy } = useUserDataActions();
  const { countryCode, districtId: chosenDistrictId } = useSettings();
  const params = useRouteParams(ParamsSchema);
  const providerId = params?.providerId ?? '';
  const routeDistrictId = params?.districtId;
  // A delisted provider stays on screen while its removal can be undone.
  const savedCopy = useUserData(({ savedItems, removedItem }) =>
    removedItem?.providerId === providerId ? removedItem.provider : savedItems.get(providerId)?.provider,
  );

  const resolvedProvider = useMemo(() => {
    if (savedCopy) return resolveSavedProvider(dataset, savedCopy, routeDistrictId);

    const districtId = routeDistrictId ?? chosenDistrictId ?? undefined;
    const provider =
      findProvider(dataset.directories[countryCode], providerId, districtId) ??
      findProvider(dataset.directories[getOtherCountryCode(countryCode)], providerId, districtId);
    return provider ? { provider, isDelisted: false } : null;
  }, [dataset, savedCopy, providerId, routeDistrictId, chosenDistrictId, countryCode]);

  // The effect must not depend on the copy, or two screens of one provider would overwrite it in a loop.
  const currentRecord = resolvedProvider?.isDelisted ? undefined : resolvedProvider?.provider;
  useEffect(() => {
    if (currentRecord) refreshProviderCopy(currentRecord);
  }, [currentRecord, refreshProviderCopy]);

  return resolvedProvider;
}
