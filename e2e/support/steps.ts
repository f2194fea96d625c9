import { expect } from '@playwright/test';

import type { AppPage } from './app-page';
import { waitForStableLayout } from './viewport';

const SCROLL_STEP_HEIGHT = 400;
const SCROLL_STEP_TIMEOUT_MS = 1000;

/** Scrolls until the row is in the viewport. During a fast scroll, FlashList also mounts distant rows briefly. */
export async function scrollToRow(app: AppPage, label: string): Promise<void> {
  await app.page.mouse.move(0, SCROLL_STEP_HEIGHT);
  await expect(async () => {
    await app.page.mouse.wheel(0, SCROLL_STEP_HEIGHT);
    await waitForStableLayout(app.page);
    await expect(app.getButton(label)).toBeInViewport({ ratio: 1, timeout: SCROLL_STEP_TIMEOUT_MS });
  }).toPass({ intervals: [0] });
}

/** Expects the district picker to be open. */
export async function selectLocation(app: AppPage, locationName: string): Promise<void> {
  await app.typeQuery(locationName);
  await app.tapButton(locationName);
}

export async function completeFirstRun(app: AppPage, locationName = 'Kolín'): Promise<void> {
  await app.openPath('/');
  await app.tapButton('Česko');
  await selectLocation(app, locationName);
}

export async function searchFromHome(app: AppPage, query: string): Promise<void> {
  await app.tapButton('Hledat');
  await app.typeQuery(query);
}

/** Stands in for a new phone. */
export async function reinstallApp(app: AppPage): Promise<void> {
  await app.page.evaluate(() => localStorage.clear());
  await app.openPath('/');
}
