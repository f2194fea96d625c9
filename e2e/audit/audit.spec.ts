import { expect } from '@playwright/test';

import { findAxeViolations } from './find-axe-violations';
import { findLayoutFaults } from './find-layout-faults';
import { defineScreenStateTests } from '../catalogue/define-screen-state-tests';
import { expandViewport } from '../support/viewport';

defineScreenStateTests(async ({ page }) => {
  await expandViewport(page);

  const faults = [...(await page.evaluate(findLayoutFaults)), ...(await findAxeViolations(page))];

  expect(faults).toEqual([]);
});
