import type { HelpType } from '@/domain/help-type';

export function createHelpTypeCounts(getCount: (helpType: HelpType) => number): Record<HelpType, number> {
  return {
    respite: getCount('respite'),
    personal_assistance: getCount('personal_assistance'),
    home_care: getCount('home_care'),
    day_centre: getCount('day_centre'),
    carer_counselling: getCount('carer_counselling'),
    support_group: getCount('support_group'),
    home_hospice: getCount('home_hospice'),
    aid_rental: getCount('aid_rental'),
    home_health: getCount('home_health'),
    senior_home: getCount('senior_home'),
    special_regime_home: getCount('special_regime_home'),
  };
}

export function countProviders(providers: { types: string[] }[]): Record<HelpType, number> {
  return createHelpTypeCounts((helpType) => providers.filter(({ types }) => types.includes(helpType)).length);
}
