import { expect, type Page } from '@playwright/test';

import { COUNTRY_LANGUAGES } from '@/domain/country';
import { I18N_INSTANCES } from '@/i18n/i18n';

import { PROFILES } from './profiles';
import { CALCULATOR_STATES } from './states/calculators';
import { DIRECTORY_STATES } from './states/directory';
import { GUIDE_STATES } from './states/guides';
import { SAVED_STATES } from './states/saved';
import { SEARCH_STATES } from './states/search';
import { SELF_TEST_STATES } from './states/self-test';
import { SETTINGS_STATES } from './states/settings';
import { SHELL_STATES } from './states/shell';
import { START_STATES } from './states/start';
import { sharedPageTest as test } from '../support/fixtures';
import { waitForStableLayout } from '../support/viewport';

const SCREEN_STATES = [
  ...START_STATES,
  ...DIRECTORY_STATES,
  ...SEARCH_STATES,
  ...SAVED_STATES,
  ...GUIDE_STATES,
  ...SELF_TEST_STATES,
  ...CALCULATOR_STATES,
  ...SETTINGS_STATES,
  ...SHELL_STATES,
];

type InspectState = (options: { page: Page; profileName: string; stateName: string }) => Promise<void>;

/** Defines a test for each state in each profile, which opens the state and then calls `inspectState`. */
export function defineScreenStateTests(inspectState: InspectState): void {
  for (const { name: profileName, countryCode, scenarios, viewport, colorScheme } of PROFILES) {
    for (const { name: stateName, path, expectedText, expectedErrorText, ...state } of SCREEN_STATES) {
      test.describe(profileName, () => {
        test.use({ viewport, colorScheme, expectedErrorText });

        test(stateName, async ({ app, page }) => {
          const { t } = I18N_INSTANCES[COUNTRY_LANGUAGES[countryCode]];
          const context = { app, t, countryCode };

          await app.openPath(typeof path === 'string' ? path : path[countryCode], [
            ...scenarios,
            ...(state.scenarios ?? []),
          ]);
          if (state.performSteps) {
            await waitForStableLayout(page);
            await state.performSteps(context);
          }
          await expect(
            app.getText(typeof expectedText === 'string' ? t(expectedText) : expectedText(context)),
          ).toBeVisible();
          await waitForStableLayout(page);

          await inspectState({ page, profileName, stateName });
        });
      });
    }
  }
}
