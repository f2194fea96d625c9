import { expect, type Locator } from '@playwright/test';

import { test } from '../support/fixtures';
import { completeFirstRun, reinstallApp } from '../support/steps';
import { waitForStableLayout } from '../support/viewport';

const SWIPE_STEP_COUNT = 15;
const SWIPE_STEP_WIDTH = 10;
const RELEASE_DELAY_MS = 200;

async function swipeLeft(element: Locator): Promise<void> {
  const page = element.page();
  await waitForStableLayout(page);
  const bounds = (await element.boundingBox())!;
  const start = { x: bounds.x + bounds.width - SWIPE_STEP_WIDTH, y: bounds.y + bounds.height / 2 };

  // Playwright's own touchscreen can only tap.
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const point = { x: start.x - step * SWIPE_STEP_WIDTH, y: start.y };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  // A release in motion is a fling, and Chromium discards the tap that follows one.
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await waitForStableLayout(page);
}

test('keeps a note when the app restarts in the middle of typing', async ({ app }) => {
  await completeFirstRun(app);
  await app.tapButton('Odlehčovací služba');
  await app.tapButton('Centrum Lípa');
  await app.getElement('textbox', 'Poznámka').pressSequentially('Volno od března');

  await app.openPath('/saved');

  await expect(app.getButton('Poznámka: Volno od března')).toBeVisible();
});

test.describe('swipe to remove', () => {
  test.beforeEach(async ({ app }) => {
    await app.openPath('/saved', ['shortlist']);
    await swipeLeft(app.getButton('Centrum Lípa'));
    await app.getText(/^Odebrat$/).tap();
  });

  test('removes only the swiped item', async ({ app }) => {
    await expect(app.getButton('Centrum Lípa')).toBeHidden();
    await expect(app.getButton('Stacionář Starý mlýn')).toBeInViewport({ ratio: 1 });
  });

  test('can be undone with the note', async ({ app }) => {
    await app.tapButton('Vrátit');

    await expect(app.getButton('Poznámka: Volno mají od března')).toBeVisible();
  });
});

test('prints the shortlist without notes by default', async ({ app, page }) => {
  await app.openPath('/saved', ['shortlist']);
  await app.tapButton('Sdílet nebo vytisknout');

  await app.tapButton('Vytisknout');

  const printedBody = page.frameLocator('#print-frame').locator('body');
  await expect(printedBody).toContainText('Centrum Lípa');
  await expect(printedBody).not.toContainText('Volno mají od března');
});

test('an imported backup exports as the same data', async ({ app }) => {
  await app.openPath('/backup', ['shortlist']);
  const originalText = await app.downloadFile('Odeslat zálohu');
  await reinstallApp(app);
  await app.tapButton('Mám zálohu');
  await app.pickFile('Vybrat soubor', originalText);
  await app.tapButton('Načíst zálohu');
  await expect(app.getText('Záloha je načtená')).toBeVisible();

  await app.openPath('/backup');
  const exportedBackup = JSON.parse(await app.downloadFile('Odeslat zálohu'));

  const originalBackup = JSON.parse(originalText);
  expect(exportedBackup.savedItems).toHaveLength(6);
  expect(exportedBackup).toEqual({
    ...originalBackup,
    savedItems: expect.arrayContaining(originalBackup.savedItems),
  });
});

test('deleting all data empties the storage', async ({ app, page }) => {
  await completeFirstRun(app);
  await app.tapButton('Odlehčovací služba');
  await app.tapButton('Uložit: Centrum Lípa');
  await app.tapButton('Zpět');
  await app.tapTab('Nastavení');

  await app.tapButton('Smazat všechna moje data');
  await app.tapButton(/^Smazat vše$/);

  await expect(app.getButton('Česko')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
