import type { District } from '@/domain/district';
import { HELP_TYPES, type HelpType, isResidentialHelpType } from '@/domain/help-type';
import type { Random } from 'random-js';

import type { ProviderTemplate } from './create-sample-provider';
import { HELP_TYPE_PROFILES } from './help-type-profiles';
import { INCOMPLETE_HELP_TYPES } from './sources';
import { VOCABULARIES } from './vocabulary';
import type { Municipality } from '../../pipeline/municipality';

const COVERAGE_GAP = Object.fromEntries(INCOMPLETE_HELP_TYPES.map((helpType) => [helpType, 0]));

/** The counts that the screen states depend on, by district id. */
const FIXED_COUNTS: Record<string, Partial<Record<HelpType, number>>> = {
  // Praha, Brno and Bratislava II have long lists.
  CZ0100: { home_care: 50, respite: 20, senior_home: 30 },
  CZ0642: { home_care: 15, respite: 10 },
  SK0102: { home_care: 15, senior_home: 10 },
  // Kolín and Prešov have no hospice, but these neighbours do.
  CZ0208: { home_hospice: 2 },
  SK0418: { home_hospice: 2 },
  // Jeseník, Snina and their neighbours have no hospice, so their lists fall back to the region.
  CZ0711: { home_hospice: 0, ...COVERAGE_GAP },
  CZ0715: { home_hospice: 0 },
  CZ0801: { home_hospice: 0 },
  CZ0712: { home_hospice: 2 },
  SK0419: { home_hospice: 0, ...COVERAGE_GAP },
  SK0412: { home_hospice: 0 },
  SK0429: { home_hospice: 0 },
};

export function generateProviderTemplates(
  district: District,
  municipalities: Municipality[],
  random: Random,
): ProviderTemplate[] {
  const vocabulary = VOCABULARIES[district.countryCode];
  const localMunicipalities = municipalities.filter(({ districtId }) => districtId === district.id);

  return HELP_TYPES.flatMap((helpType) => {
    const { countRange, audiences, serviceForms } = HELP_TYPE_PROFILES[helpType];
    const count = FIXED_COUNTS[district.id]?.[helpType] ?? random.integer(...countRange);
    const isHome = isResidentialHelpType(helpType);
    const names = vocabulary.namePrefixes[helpType].flatMap((prefix) =>
      vocabulary.nameSuffixes.map((suffix) => ({ prefix, suffix })),
    );
    // Assigned in turn, so that a long list has every audience.
    const shuffledAudiences = random.shuffle([...audiences]);

    return random.sample(names, count).map(({ prefix, suffix }, index): ProviderTemplate => {
      const street = `${random.pick(vocabulary.streets)} ${random.integer(1, 99)}`;
      const municipality = random.pick(random.bool() ? localMunicipalities.slice(0, 1) : localMunicipalities);
      return {
        key: `${district.id}-${helpType}-${index + 1}`,
        types: [helpType],
        name: `${prefix} ${suffix}`,
        organisation: `${suffix}, ${random.pick(vocabulary.legalForms)}`,
        addresses: [{ street, municipality }],
        hours: !isHome && random.bool(0.7) ? random.pick(vocabulary.hours) : null,
        serviceForms: [random.pick(serviceForms)],
        capacity: isHome ? random.integer(12, 160) : null,
        ...shuffledAudiences[index % shuffledAudiences.length],
        ...(random.bool(0.2) && { web: null }),
      };
    });
  });
}
