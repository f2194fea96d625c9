import type { HelpType } from '@/domain/help-type';
import type { AgeGroup, ServiceForm, TargetGroup } from '@/domain/provider';
import { normalizeSearchText } from '@/domain/text-match';

import { splitList } from '../../normalizers/text';

// The keys and patterns of this module match search keys: lower case, without diacritics or punctuation.
const HELP_TYPES_BY_SERVICE_TYPE = new Map<string, HelpType>([
  ['odlahcovacia sluzba', 'respite'],
  ['zariadenie opatrovatelskej sluzby', 'respite'],
  ['sprostredkovanie osobnej asistencie', 'personal_assistance'],
  ['opatrovatelska sluzba', 'home_care'],
  ['domaca opatrovatelska sluzba', 'home_care'],
  ['denny stacionar', 'day_centre'],
  ['sluzba vcasnej intervencie', 'carer_counselling'],
  ['poziciavanie pomocok', 'aid_rental'],
  ['zariadenie pre seniorov', 'senior_home'],
]);
const SPECIALIZED_FACILITY_SERVICE_TYPE = 'specializovane zariadenie';
const SPECIALIZED_HELP_TYPES_BY_FORM = new Map<ServiceForm, HelpType>([
  ['outpatient', 'day_centre'],
  ['residential', 'special_regime_home'],
]);
const COUNSELLING_SERVICE_TYPE = /\bsocialne poradenstvo\b/;

const FORM_PATTERNS = new Map<ServiceForm, RegExp>([
  ['in_home', /terenn/],
  ['outpatient', /ambulantn/],
  ['residential', /pobytov/],
]);

const TARGET_GROUP_PATTERNS = new Map<TargetGroup, RegExp>([
  ['seniors', /senior|dochodkov\w* vek|dochodc/],
  ['dementia', /demenci|alzheimer/],
  ['disability', /postihnut|\btzp\b|nepriazniv\w* zdravotn/],
  ['autism', /autis|autiz|pervazivn/],
  ['mental_illness', /schizofren|dusevn/],
]);

const AGE_GROUPS_BY_CATEGORY = new Map<string, AgeGroup[]>([
  ['deti', ['children']],
  ['dospeli', ['adults']],
  ['seniori', ['seniors']],
  ['bez obmedzenia', ['children', 'adults', 'seniors']],
]);

export function parseServiceForms(text: string): ServiceForm[] {
  return findMatchingKeys(FORM_PATTERNS, text);
}

export function parseTargetGroups(text: string): TargetGroup[] {
  return findMatchingKeys(TARGET_GROUP_PATTERNS, text);
}

/** A known age group rules a provider out of the other age filters, so a partly understood text gives none. */
export function parseAgeGroups(text: string): AgeGroup[] {
  const ageGroups = splitList(text).map((category) =>
    AGE_GROUPS_BY_CATEGORY.get(normalizeSearchText(category)),
  );
  return ageGroups.every((groups) => groups !== undefined) ? ageGroups.flat() : [];
}

export function getHelpTypes(
  serviceType: string,
  serviceForms: ServiceForm[],
  targetGroups: TargetGroup[],
): HelpType[] {
  const serviceTypeKey = normalizeSearchText(serviceType);
  if (serviceTypeKey === SPECIALIZED_FACILITY_SERVICE_TYPE) {
    return serviceForms.flatMap((form) => SPECIALIZED_HELP_TYPES_BY_FORM.get(form) ?? []);
  }
  if (COUNSELLING_SERVICE_TYPE.test(serviceTypeKey)) {
    return targetGroups.includes('seniors') || targetGroups.includes('disability')
      ? ['carer_counselling']
      : [];
  }
  const helpType = HELP_TYPES_BY_SERVICE_TYPE.get(serviceTypeKey);
  return helpType ? [helpType] : [];
}

function findMatchingKeys<Key>(patterns: Map<Key, RegExp>, text: string): Key[] {
  const searchKey = normalizeSearchText(text);
  return [...patterns].filter(([, pattern]) => pattern.test(searchKey)).map(([key]) => key);
}
