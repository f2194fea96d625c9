import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { completeFirstRun, scrollToRow, selectLocation } from '../support/steps';

test('reaches a call in four taps from the first launch', async ({ app }) => {
  await app.openPath('/');

  await app.tapButton('Česko');
  await scrollToRow(app, 'Kolín');
  await app.tapButton('Kolín');
  await app.tapButton('Odlehčovací služba');
  await app.tapButton('Zavolat Centrum Lípa');

  await expect.poll(() => app.getOpenedUrls()).toEqual(['tel:+420000100001']);
});

test('copies the number on a tablet without telephony', async ({ app, page }) => {
  await app.openPath('/services/respite', ['no-telephony']);

  await app.tapButton('Zavolat Centrum Lípa');

  await expect(app.getText('Volání není na tomto zařízení dostupné')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('+420000100001');
});

test("opens a provider's website in the browser", async ({ app }) => {
  await app.openPath('/provider/cz-sample-complete', ['czech']);

  await app.tapButton('Otevřít web');

  await expect.poll(() => app.getOpenedUrls()).toEqual(['https://lipa.example/']);
});

test('keeps the scroll position of a list on return from a detail', async ({ app }) => {
  await app.openPath('/services/home_care', ['czech']);
  await app.tapButton('Středisko sociálních');

  await app.tapButton('Zpět');

  await expect(app.getButton('Středisko sociálních')).toBeInViewport();
});

test('keeps the district after a restart', async ({ app, page }) => {
  await completeFirstRun(app, 'Jeseník');
  await expect(app.getButton('Změnit okres')).toBeVisible();

  await page.reload();

  await expect(app.getHeading('Jeseník')).toBeVisible();
});

test.describe('offline after the first load', () => {
  // Chromium itself requests the favicon again on navigation.
  test.use({ expectedErrorText: '/favicon.ico' });

  test.beforeEach(async ({ app, context }) => {
    await app.openPath('/');
    await context.setOffline(true);
    await app.tapButton('Slovensko');
    await selectLocation(app, 'Prešov');
  });

  test('shows a saved provider with its note', async ({ app }) => {
    await app.tapButton('Odľahčovacia služba');
    await app.tapButton('Centrum Gaštan');
    await app.fillField('Poznámka', 'Zavolať v pondelok');
    await app.tapButton('Späť');
    await app.tapButton('Späť');

    await app.tapTab('Uložené');

    await expect(app.getButton('Poznámka: Zavolať v pondelok')).toBeVisible();
  });

  test('opens an article', async ({ app }) => {
    await app.tapButton('Prvé kroky');

    await expect(app.getHeading('Oficiálne zdroje')).toBeVisible();
  });
});

test.describe('after a render error', () => {
  test.use({ expectedErrorText: 'Scenario "render-error"' });

  test('returns to Home', async ({ app }) => {
    await app.openPath('/', ['render-error']);
    await app.tapButton('Odlehčovací služba');

    await app.tapButton('Zpět na úvod');

    await expect(app.getHeading('Kolín')).toBeVisible();
  });
});
