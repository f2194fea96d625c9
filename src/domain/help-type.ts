export const SERVICE_HELP_TYPES = [
  'respite',
  'personal_assistance',
  'home_care',
  'day_centre',
  'carer_counselling',
  'support_group',
  'home_hospice',
  'aid_rental',
  'home_health',
] as const;

export const RESIDENTIAL_HELP_TYPES = ['senior_home', 'special_regime_home'] as const;

/** The order is the display order, and breaks ties in the self-test. */
export const HELP_TYPES = [...SERVICE_HELP_TYPES, ...RESIDENTIAL_HELP_TYPES] as const;

export type HelpType = (typeof HELP_TYPES)[number];
type ResidentialHelpType = (typeof RESIDENTIAL_HELP_TYPES)[number];

export function isResidentialHelpType(helpType: HelpType): helpType is ResidentialHelpType {
  return RESIDENTIAL_HELP_TYPES.some((residentialType) => residentialType === helpType);
}
