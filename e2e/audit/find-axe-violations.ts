import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** These rules demand the landmarks of a web document, which a phone app does not have. */
const LANDMARK_RULES = ['landmark-one-main', 'region'];

/** Returns one line for each element that violates a rule. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode saves opening a second page. It only skips cross-origin frames, of which there are none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(LANDMARK_RULES)
    .analyze();

  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any, all, none }) => {
      const [firstCheck] = [...any, ...all, ...none];
      return `axe ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}: ${firstCheck?.message}`;
    }),
  );
}
