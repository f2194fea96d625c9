import { expect } from '@playwright/test';

import { findLayoutFaults } from './find-layout-faults';
import { test } from '../support/fixtures';

const NARROW_BOX = 'width: 40px; overflow-wrap: break-word';

const CASES = [
  {
    title: 'reports a small touch target',
    html: '<button aria-label="Zavřít" style="width: 48px; height: 44px"></button>',
    expectedFaults: ['Touch target "Zavřít" is 48 x 44'],
  },
  {
    title: 'reports a broken word',
    html: `<div style="${NARROW_BOX}">ošetrovateľská</div>`,
    expectedFaults: ['Word "ošetrovateľská" in "ošetrovateľská" is broken across lines'],
  },
  {
    title: 'reports a clipped word',
    html: '<div style="width: 40px; overflow: hidden">ošetrovateľská</div>',
    expectedFaults: [expect.stringMatching(/^Word "ošetrovateľská" .* overflows/)],
  },
  {
    title: 'reports a control that is wider than its container',
    html: '<div style="width: 50px"><button aria-label="Další" style="width: 60px; height: 48px"></button></div>',
    expectedFaults: ['Control "Další" overflows by 10 px'],
  },
  {
    title: 'reports a page that is wider than the viewport',
    html: '<body style="margin: 0"><div style="width: 400px; height: 10px"></div></body>',
    expectedFaults: ['The page overflows by 10 px'],
  },
  {
    title: 'accepts a broken e-mail or web address',
    html: `<div style="${NARROW_BOX}">info@sedmikraska.example sedmikraska.example</div>`,
    expectedFaults: [],
  },
  {
    title: 'accepts the content of a horizontal scroll view',
    html: '<div style="width: 40px; overflow-x: auto">ošetrovateľská</div>',
    expectedFaults: [],
  },
];

for (const { title, html, expectedFaults } of CASES) {
  test(title, async ({ page }) => {
    await page.setContent(html);

    expect(await page.evaluate(findLayoutFaults)).toEqual(expectedFaults);
  });
}
