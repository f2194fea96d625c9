import type { ParseKeys, TFunction } from 'i18next';

import type { CountryCode } from '@/domain/country';

import { type FixedProviderKey, getFixedProviderId } from '../../dev/sample/sample-ids';
import type { ScenarioName } from '../../dev/scenarios/scenario-names';
import type { AppPage } from '../support/app-page';

export type StateContext = { app: AppPage; t: TFunction; countryCode: CountryCode };

export type ScreenState = {
  name: string;
  path: string | Record<CountryCode, string>;
  scenarios?: ScenarioName[];
  /** The steps that lead from `path` to the state. */
  performSteps?: (context: StateContext) => Promise<void>;
  /** Proves that the state was reached: the key of a message without placeholders, or a function. */
  expectedText: ParseKeys | ((context: StateContext) => string | RegExp);
  expectedErrorText?: string;
};

export function getProviderPaths(key: FixedProviderKey, suffix = ''): Record<CountryCode, string> {
  return {
    CZ: `/provider/${getFixedProviderId('CZ', key)}${suffix}`,
    SK: `/provider/${getFixedProviderId('SK', key)}${suffix}`,
  };
}
