import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 4;
/** A virtualised list only estimates its height, so one enlargement may not be enough. */
const MAX_RESIZE_COUNT = 5;

/** Resolves once the fonts have loaded, and the document has not changed for `STABLE_FRAME_COUNT` frames. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async (stableFrameCount) => {
    await document.fonts.ready;
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (frameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      const isAnimating = document.getAnimations().some((animation) => animation.playState === 'running');
      frameCount = isAnimating ? 0 : frameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/**
 * Makes the viewport as tall as the screen's content. Screens scroll inside the page, so Playwright's
 * `fullPage` would miss it. Returns false where the content already fits.
 */
export async function expandViewport(page: Page): Promise<boolean> {
  let resizeCount = 0;
  for (; resizeCount < MAX_RESIZE_COUNT; resizeCount += 1) {
    const { width, height, hiddenHeight } = await page.evaluate(measureViewport);
    if (hiddenHeight === 0) break;

    await page.setViewportSize({ width, height: height + hiddenHeight });
    await waitForStableLayout(page);
  }
  return resizeCount > 0;
}

function measureViewport(): { width: number; height: number; hiddenHeight: number } {
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const hiddenHeights = Array.from(root.querySelectorAll('div'))
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .map((element) => element.scrollHeight - element.clientHeight);
  return { width: innerWidth, height: innerHeight, hiddenHeight: Math.max(0, ...hiddenHeights) };
}
