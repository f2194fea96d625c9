import * as v from 'valibot';

import type { Municipality } from '../../municipality';
import type { JsonNode } from '../../readers/json-node';
import { formatCzechStreet } from '../czech-street';
import { EndDateSchema, TextSchema } from './schemas';

type SiteContext = {
  municipalitiesById: Map<string, Municipality>;
  districtIdsByMpsvId: Map<string, string>;
  today: string;
};

type Address = { street: string; postal_code: string; town: string; district: string };

export type PublishedSite = { name: string | null; address: Address; location: string };

const ConfidentialFlagSchema = v.nullish(v.boolean());

/**
 * Returns the current facilities whose address is public. A service that has none is placed at its contact
 * addresses, unless it is a home: that address may be an office in another district.
 */
export function readSites(service: JsonNode, isHome: boolean, context: SiteContext): PublishedSite[] {
  const facilities = service.getMember('zarizeni').getItems();
  const facilitySites = facilities
    .filter(
      (facility) => !isConfidential(facility) && !hasEnded(facility.getMember('poskytujeDo'), context.today),
    )
    .map((facility) => readSite(facility, context));
  if (isHome || facilitySites.some((site) => site.address.district !== '')) return facilitySites;

  // The contact address may be that of a facility that is confidential or has closed.
  const hasExcludedFacility = facilitySites.length < facilities.length;
  const contactAddresses = hasExcludedFacility ? [] : service.getMember('kontaktniAdresy').getItems();
  if (contactAddresses.length === 0) return facilitySites;
  return contactAddresses.map((node) => ({
    ...readSite(node, context),
    name: facilitySites[0]?.name ?? null,
  }));
}

export function hasEnded(endDateNode: JsonNode, today: string): boolean {
  const endDate = endDateNode.parseRequired(EndDateSchema);
  return endDate !== null && endDate < today;
}

function isConfidential(facility: JsonNode): boolean {
  return facility.getMember('utajenaAdresa').parseRequired(ConfidentialFlagSchema) === true;
}

function readSite(node: JsonNode, { municipalitiesById, districtIdsByMpsvId }: SiteContext): PublishedSite {
  const addressNode = node.getMember('adresa');
  const readText = (...keys: string[]): string =>
    keys.reduce((parent, key) => parent.getMember(key), addressNode).parseOptional(TextSchema) ?? '';

  const municipalityId = readText('obec', 'id');
  const municipality = municipalitiesById.get(municipalityId);
  if (municipalityId && !municipality) {
    addressNode.reportValue(municipalityId, 'not a municipality of obce.json');
  }
  const houseNumber = [readText('cisloDomovni'), readText('cisloOrientacni')].filter(Boolean).join('/');
  return {
    name: node.getMember('nazev').parseOptional(TextSchema),
    address: {
      street: formatCzechStreet(readText('ulice', 'nazev'), houseNumber),
      postal_code: readText('psc'),
      town: municipality?.name ?? '',
      district: municipality?.districtId ?? districtIdsByMpsvId.get(readText('okres', 'id')) ?? '',
    },
    location: addressNode.location,
  };
}
