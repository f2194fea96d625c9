import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './app-page';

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

  app: async ({ page }, provide) => {
    await page.clock.setFixedTime(CURRENT_TIME);
    const app = new AppPage(page);
    await app.interceptExternalUrls();
    await provide(app);
  },

  consoleGuard: [
    async ({ context, expectedErrorText }, provide) => {
      const errorTexts: string[] = [];
      context.on('console', (message) => {
        if (message.type() === 'error') errorTexts.push(message.text());
      });
      context.on('weberror', (webError) => errorTexts.push(String(webError.error())));

      await provide();

      // The next test may reuse the context.
      context.removeAllListeners('console');
      context.removeAllListeners('weberror');
      const unexpectedTexts = errorTexts.filter(
        (text) => !expectedErrorText || !text.includes(expectedErrorText),
      );
      expect(unexpectedTexts, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  networkGuard: [
    async ({ context, baseURL }, provide) => {
      const blockedUrls: string[] = [];
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          blockedUrls.push(route.request().url());
          return route.abort();
        },
      );
      await context.routeWebSocket(/./, (socket) => {
        blockedUrls.push(socket.url());
        return socket.close();
      });

      await provide();

      expect(blockedUrls, 'requests to another origin').toEqual([]);
    },
    { auto: true },
  ],
});
