import path from 'node:path';

import { defineScreenStateTests } from './catalogue/define-screen-state-tests';
import { expandViewport } from './support/viewport';
import { PROJECT_DIRECTORY } from '../pipeline/project-directory';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'screenshots');

defineScreenStateTests(async ({ page, profileName, stateName }) => {
  const basePath = path.join(OUTPUT_DIRECTORY, profileName, stateName);

  await page.screenshot({ path: `${basePath}.png` });
  if (await expandViewport(page)) await page.screenshot({ path: `${basePath}.full.png`, scale: 'css' });
});
