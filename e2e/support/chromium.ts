import type { LaunchOptions } from '@playwright/test';
import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function createLaunchOptions(): LaunchOptions {
  return {
    // Where both are missing, Playwright uses its own build, or explains how to install it.
    executablePath: process.env.CHROMIUM_PATH || findChromiumOnPath(),
    args: [
      // A request to another host fails its test, and never leaves the computer.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      '--no-first-run',
      // Hinting rounds glyph widths, so lines would wrap at other points than on a phone.
      '--font-render-hinting=none',
    ],
  };
}

function findChromiumOnPath(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(
    (executablePath) => fs.existsSync(executablePath),
  );
}
