import type { TFunction } from 'i18next';

import { isResidentialHelpType, type HelpType } from '@/domain/help-type';
import { findOfficialTypeKey } from '@/domain/official-type';
import { AGE_GROUPS, SERVICE_FORMS, TARGET_GROUPS, type Provider } from '@/domain/provider';

/** The target groups that describe a state of health, most specific first. */
const CONDITIONS = [
  'dementia',
  'autism',
  'palliative',
  'disability',
  'mental_illness',
  'chronic_illness',
  'addiction',
] as const;
const MAX_SUMMARY_CONDITION_COUNT = 2;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatProviderCount(t: TFunction, helpType: HelpType, count: number): string {
  return t(isResidentialHelpType(helpType) ? 'common.homeCount' : 'common.serviceCount', { count });
}

/** Returns the editor's summary, else whom the provider serves, else the kind of service. */
export function formatSummary(t: TFunction, provider: Provider): string {
  if (provider.summary) return provider.summary;

  const groups = listServedGroups(t, provider);
  const lastGroup = groups.pop();
  if (!lastGroup) return capitalizeText(provider.officialType ?? t(`helpTypes.${provider.types[0]}.name`));

  const enumeration =
    groups.length === 0 ? lastGroup : groups.join(', ') + t('provider.summary.conjunction') + lastGroup;
  return t('provider.summary.sentence', { groups: enumeration });
}

function listServedGroups(t: TFunction, { targetGroups, ageGroups }: Provider): string[] {
  const conditions = CONDITIONS.filter((condition) => targetGroups.includes(condition));
  const conditionText = conditions
    .slice(0, MAX_SUMMARY_CONDITION_COUNT)
    .map((condition) => t(`provider.summary.conditions.${condition}`))
    .join(t('provider.summary.alternative'));
  const ageKey = getAgeKey(ageGroups);
  const ageText = t(`provider.summary.${ageKey}`);

  const groups: string[] = [];
  if (targetGroups.includes('seniors')) groups.push(t('provider.summary.seniors'));
  if (conditions.length > 0) groups.push(`${ageText} ${conditionText}`);
  if (targetGroups.includes('carers')) groups.push(t('provider.summary.carers'));
  if (conditions.length > MAX_SUMMARY_CONDITION_COUNT) groups.push(t('provider.summary.others'));
  if (groups.length === 0 && ageKey !== 'people') groups.push(ageText);
  return groups;
}

function getAgeKey(ageGroups: Provider['ageGroups']): 'children' | 'allAges' | 'people' {
  if (!ageGroups.includes('children')) return 'people';
  return ageGroups.length === 1 ? 'children' : 'allAges';
}

/** Returns the editor's text, else a description of the official type. */
export function formatHelpsWith(t: TFunction, provider: Provider): string {
  if (provider.helpsWith) return provider.helpsWith;

  const officialTypeKey = findOfficialTypeKey(provider.officialType);
  if (officialTypeKey) return t(`provider.officialTypes.${officialTypeKey}`);

  return provider.types.map((helpType) => t(`helpTypes.${helpType}.description`)).join('\n');
}

export function formatCapacity(t: TFunction, { capacity }: Provider): string | null {
  return capacity === null ? null : t('provider.bedCount', { count: capacity });
}

export function formatTargetGroups(t: TFunction, provider: Provider): string | null {
  const groups = TARGET_GROUPS.filter((group) => provider.targetGroups.includes(group));
  return provider.targetGroup ?? formatList(groups.map((group) => t(`provider.targetGroups.${group}`)));
}

export function formatAgeGroups(t: TFunction, provider: Provider): string | null {
  const groups = AGE_GROUPS.filter((group) => provider.ageGroups.includes(group));
  return formatList(groups.map((group) => t(`provider.ageGroups.${group}`)));
}

export function formatServiceForms(t: TFunction, provider: Provider): string | null {
  const forms = SERVICE_FORMS.filter((form) => provider.serviceForms.includes(form));
  return formatList(forms.map((form) => t(`provider.serviceForms.${form}`)));
}

function formatList(labels: string[]): string | null {
  return labels.length === 0 ? null : capitalizeText(labels.join(', '));
}

/** Returns the host of a validated web address. */
export function formatWebHost(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '').replace(/[/?#].*$/, '');
}
