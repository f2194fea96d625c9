import type { HelpType } from '@/domain/help-type';
import type { AgeGroup, ServiceForm, TargetGroup } from '@/domain/provider';

export type ServiceType = { helpType: HelpType; officialType: string };

export const GENERAL_COUNSELLING_CODE = '1';

export const SERVICE_TYPES_BY_CODE = new Map<string, ServiceType>([
  [GENERAL_COUNSELLING_CODE, { helpType: 'carer_counselling', officialType: 'odborné sociální poradenství' }],
  ['3', { helpType: 'personal_assistance', officialType: 'osobní asistence' }],
  ['4', { helpType: 'home_care', officialType: 'pečovatelská služba' }],
  ['8', { helpType: 'respite', officialType: 'odlehčovací služby' }],
  ['9', { helpType: 'day_centre', officialType: 'centra denních služeb' }],
  ['10', { helpType: 'day_centre', officialType: 'denní stacionáře' }],
  ['13', { helpType: 'senior_home', officialType: 'domovy pro seniory' }],
  ['14', { helpType: 'special_regime_home', officialType: 'domovy se zvláštním režimem' }],
  ['17', { helpType: 'carer_counselling', officialType: 'raná péče' }],
]);

const DISABILITY_CODES = ['12', '13', '14', '15', '16', '17', '18'];

export const TARGET_GROUPS_BY_CODE = new Map<string, TargetGroup>([
  ['9', 'addiction'],
  ['10', 'mental_illness'],
  ['11', 'chronic_illness'],
  ...DISABILITY_CODES.map((code): [string, TargetGroup] => [code, 'disability']),
  ['24', 'seniors'],
  ['26', 'carers'],
  ['27', 'palliative'],
  ['30', 'dementia'],
  ['31', 'autism'],
]);

/** General counselling is listed only if it serves one of these. */
export const CARER_TARGET_GROUPS: TargetGroup[] = [
  'chronic_illness',
  'disability',
  'seniors',
  'carers',
  'palliative',
  'dementia',
  'autism',
];

export const AGE_GROUPS_BY_CODE = new Map<string, AgeGroup[]>([
  ['1', ['children']],
  ['2', ['children']],
  ['3', ['children']],
  ['4', ['children']],
  ['5', ['adults']],
  ['6', ['adults']],
  ['7', ['seniors']],
  ['8', ['seniors']],
  ['9', ['children', 'adults', 'seniors']],
  ['10', ['children']],
]);

export const FORMS_BY_CODE = new Map<string, { serviceForm: ServiceForm; label: string }>([
  ['ter', { serviceForm: 'in_home', label: 'Terénní služba' }],
  ['amb', { serviceForm: 'outpatient', label: 'Ambulantní služba' }],
  ['pob', { serviceForm: 'residential', label: 'Pobytová služba' }],
]);

export const DAY_NAMES_BY_CODE = new Map([
  ['pon', 'Po'],
  ['ut', 'Út'],
  ['st', 'St'],
  ['ctv', 'Čt'],
  ['pa', 'Pá'],
  ['so', 'So'],
  ['ne', 'Ne'],
]);

export const BED_CAPACITY_CODE = 'luzka';
