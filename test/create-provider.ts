import type { Provider, Site } from '@/domain/provider';

const DEFAULT_SITES = {
  CZ: { name: 'Centrum Lípa', street: 'Lipová 12', postalCode: '28002', town: 'Kolín', districtId: 'CZ0204' },
  SK: {
    name: 'Dom Pod Gaštanom',
    street: 'Gaštanová 3',
    postalCode: '08001',
    town: 'Prešov',
    districtId: 'SK0417',
  },
};

let providerCount = 0;

/** Creates an invented site, by default in Kolín. */
export function createSite(overrides: Partial<Site> = {}): Site {
  const site = { ...DEFAULT_SITES.CZ, ...overrides };
  return { addressText: [site.street, site.town].filter(Boolean).join(', '), ...site };
}

/** Creates an invented respite service with a unique id: in Kolín or, for `countryCode: 'SK'`, in Prešov. */
export function createProvider(overrides: Partial<Provider> = {}): Provider {
  providerCount += 1;
  const countryCode = overrides.countryCode ?? 'CZ';
  const defaultSite = DEFAULT_SITES[countryCode];
  const firstSite =
    overrides.sites?.[0] ??
    createSite({
      ...defaultSite,
      name: overrides.name ?? defaultSite.name,
      town: overrides.town ?? defaultSite.town,
      districtId: overrides.districtIds?.[0] ?? defaultSite.districtId,
    });
  const sites = overrides.sites ?? [firstSite];

  return {
    id: `${countryCode.toLowerCase()}-test-${providerCount}`,
    registryId: null,
    countryCode,
    sourceId: 'test',
    districtIds: [...new Set(sites.map((site) => site.districtId))],
    types: ['respite'],
    officialType: null,
    name: firstSite.name,
    organisation: null,
    summary: null,
    helpsWith: null,
    addressText: firstSite.addressText,
    town: firstSite.town,
    sites,
    phones: [],
    phoneExtensions: {},
    email: null,
    otherEmails: [],
    web: null,
    hours: null,
    serviceForms: [],
    targetGroups: [],
    ageGroups: [],
    targetGroup: null,
    capacity: null,
    waitingNote: null,
    endDate: null,
    updatedAt: '2026-12-01',
    ...overrides,
  };
}
