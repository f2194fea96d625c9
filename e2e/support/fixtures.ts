import { test as baseTest, expect, type Page } from '@playwright/test';

import { AppPage, interceptExternalUrls } from './app-page';

const CURRENT_TIME = '2027-01-08T10:00:00+01:00';

type Fixtures = {
  app: AppPage;
  /** The text of an error that the test provokes. Any other console error fails the test. */
  expectedErrorText: string | null;
  consoleGuard: void;
  networkGuard: void;
};

export const test = baseTest.extend<Fixtures>({
  expectedErrorText: [null, { option: true }],

  page: async ({ page }, provide) => {
    await preparePage(page);
    await provide(page);
  },

  app: ({ page }, provide) => provide(new AppPage(page)),

  consoleGuard: [
    async ({ page, expectedErrorText }, provide) => {
      const errorTexts: string[] = [];
      page.on('console', (message) => {
        if (message.type() === 'error') errorTexts.push(`${message.text()} (${message.location().url})`);
      });
      page.on('pageerror', (error) => errorTexts.push(error.stack || error.message));

      await provide();

      page.removeAllListeners('console').removeAllListeners('pageerror');
      const unexpectedTexts = errorTexts.filter(
        (text) => !expectedErrorText || !text.includes(expectedErrorText),
      );
      expect(unexpectedTexts, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  networkGuard: [
    async ({ page, baseURL }, provide) => {
      const urls: string[] = [];
      page.on('request', (request) => urls.push(request.url()));
      page.on('websocket', (socket) => urls.push(socket.url()));

      await provide();

      page.removeAllListeners('request').removeAllListeners('websocket');
      const foreignUrls = urls.filter((url) => new URL(url).origin !== baseURL);
      expect(foreignUrls, 'requests to another origin').toEqual([]);
    },
    { auto: true },
  ],
});

/** Reuses one page in each worker, which is much faster. Its tests must open the app with a scenario. */
export const sharedPageTest = test.extend<object, { sharedPage: Page }>({
  sharedPage: [
    async ({ browser }, provide, { project }) => {
      const page = await browser.newPage({ ...project.use, reducedMotion: 'reduce' });
      await preparePage(page);
      await provide(page);
      await page.close();
    },
    { scope: 'worker' },
  ],

  page: async ({ sharedPage, viewport, colorScheme }, provide) => {
    if (viewport) await sharedPage.setViewportSize(viewport);
    await sharedPage.emulateMedia({ colorScheme });
    await provide(sharedPage);
  },
});

async function preparePage(page: Page): Promise<void> {
  await page.clock.setFixedTime(CURRENT_TIME);
  await page.addInitScript(interceptExternalUrls);
}
