import type { CountryCode, Language } from './country';

export const TEXT_SCALES = [1, 1.25, 1.5] as const;
export type TextScale = (typeof TEXT_SCALES)[number];

export type Settings = {
  countryCode: CountryCode;
  districtId: string | null;
  uiLanguage: Language;
  textScale: TextScale;
  onboarded: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  countryCode: 'CZ',
  districtId: null,
  uiLanguage: 'cs',
  textScale: 1,
  onboarded: false,
};

/** A change of country resets the district, unless `changes` names one. */
export function applySettingsChanges(settings: Settings, changes: Partial<Settings>): Settings {
  const {
    countryCode = settings.countryCode,
    districtId = countryCode === settings.countryCode ? settings.districtId : null,
    uiLanguage = settings.uiLanguage,
    textScale = settings.textScale,
    onboarded = settings.onboarded,
  } = changes;
  return { countryCode, districtId, uiLanguage, textScale, onboarded };
}
