import { expect } from '@playwright/test';

import { findAxeViolations } from './find-axe-violations';
import { findLayoutFaults } from './find-layout-faults';
import { defineScreenStateTests } from '../catalogue/define-screen-state-tests';
import { expandViewport } from '../support/viewport';

// axe is slow. These two cover both languages and colour schemes, at the text size that needs most contrast.
const AXE_PROFILE_NAMES = ['czech-light', 'slovak-dark'];

defineScreenStateTests(async ({ page, profileName }) => {
  await expandViewport(page);

  const faults = await page.evaluate(findLayoutFaults);
  if (AXE_PROFILE_NAMES.includes(profileName)) faults.push(...(await findAxeViolations(page)));

  expect(faults).toEqual([]);
});
