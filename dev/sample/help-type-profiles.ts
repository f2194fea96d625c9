import type { HelpType } from '@/domain/help-type';
import type { Provider, ServiceForm } from '@/domain/provider';

type Audience = Pick<Provider, 'targetGroups' | 'ageGroups'>;

export const AUDIENCES = {
  seniors: { targetGroups: ['seniors'], ageGroups: ['seniors'] },
  dementia: { targetGroups: ['seniors', 'dementia'], ageGroups: ['adults', 'seniors'] },
  disability: { targetGroups: ['disability', 'chronic_illness'], ageGroups: ['adults', 'seniors'] },
  children: { targetGroups: ['disability', 'autism'], ageGroups: ['children'] },
  mentalIllness: { targetGroups: ['mental_illness', 'addiction'], ageGroups: ['adults'] },
  palliative: { targetGroups: ['palliative'], ageGroups: [] },
  carers: { targetGroups: ['carers'], ageGroups: [] },
  unknown: { targetGroups: [], ageGroups: [] },
} satisfies Record<string, Audience>;

type HelpTypeProfile = {
  /** Inclusive bounds of the number of providers in one district. */
  countRange: [number, number];
  audiences: Audience[];
  serviceForms: ServiceForm[];
};

const { seniors, dementia, disability, children, mentalIllness, palliative, carers, unknown } = AUDIENCES;

export const HELP_TYPE_PROFILES: Record<HelpType, HelpTypeProfile> = {
  respite: {
    countRange: [1, 3],
    audiences: [seniors, dementia, disability, children, unknown],
    serviceForms: ['in_home', 'outpatient', 'residential'],
  },
  personal_assistance: { countRange: [0, 3], audiences: [disability, children], serviceForms: ['in_home'] },
  home_care: { countRange: [2, 5], audiences: [seniors, disability, unknown], serviceForms: ['in_home'] },
  day_centre: { countRange: [0, 3], audiences: [seniors, dementia, children], serviceForms: ['outpatient'] },
  carer_counselling: { countRange: [1, 2], audiences: [carers, disability], serviceForms: ['outpatient'] },
  support_group: { countRange: [0, 1], audiences: [carers], serviceForms: ['outpatient'] },
  home_hospice: { countRange: [0, 1], audiences: [palliative], serviceForms: ['in_home'] },
  aid_rental: { countRange: [0, 2], audiences: [unknown], serviceForms: ['outpatient'] },
  home_health: { countRange: [1, 3], audiences: [unknown], serviceForms: ['in_home'] },
  senior_home: { countRange: [2, 4], audiences: [seniors], serviceForms: ['residential'] },
  special_regime_home: {
    countRange: [1, 2],
    audiences: [dementia, mentalIllness],
    serviceForms: ['residential'],
  },
};
