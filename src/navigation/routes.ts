import type { Href } from 'expo-router';

import type { CalculatorId } from '@/domain/article';
import type { CountryCode } from '@/domain/country';
import { isResidentialHelpType, type HelpType } from '@/domain/help-type';
import type { Provider } from '@/domain/provider';

export const ROUTES = {
  home: '/',
  guides: '/guides',
  saved: '/saved',
  search: '/search',
  helplines: '/helplines',
  selfTest: '/self-test',
  backup: '/backup',
  privacy: '/privacy',
  dataSources: '/data-sources',
} satisfies Record<string, Href>;

export function getDistrictPickerRoute(countryCode: CountryCode): Href {
  return { pathname: '/district', params: { countryCode } };
}

/** Without `districtId`, a list shows the chosen district. `nearby` shows the districts around it. */
type ListArea = { districtId?: string; scope?: 'nearby' };

export function getProviderListRoute(helpType: HelpType, area: ListArea = {}): Href {
  const pathname = isResidentialHelpType(helpType) ? '/homes' : '/services/[helpType]';
  return { pathname, params: { helpType, ...area } };
}

/** `districtId` selects the site that is shown first. */
type ProviderParams = { providerId: string; districtId?: string };

export function getProviderRoute(params: ProviderParams): Href {
  return { pathname: '/provider/[providerId]', params };
}

export function getCallQuestionsRoute(provider: Provider): Href {
  return { pathname: '/provider/[providerId]/questions', params: getProviderParams(provider) };
}

export function getTrackingRoute(provider: Provider): Href {
  return { pathname: '/provider/[providerId]/tracking', params: getProviderParams(provider) };
}

/** `districtId` makes the next screen lead with the same site. */
export function getProviderParams({ id, sites }: Provider): ProviderParams {
  return { providerId: id, districtId: sites[0]?.districtId };
}

export function getComparisonRoute(helpType: HelpType): Href {
  return { pathname: '/compare', params: { helpType } };
}

export function getArticleRoute(articleId: string): Href {
  return { pathname: '/article/[articleId]', params: { articleId } };
}

export function getCalculatorRoute(calculatorId: CalculatorId): Href {
  return `/calculator/${calculatorId}`;
}
