import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { waitForStableLayout } from './viewport';
import type { ScenarioName } from '../../dev/scenarios/scenario-names';

type Role = Parameters<Page['getByRole']>[0];

declare global {
  interface Window {
    openedUrls: string[];
  }
}

/** Operates the app as a user does. A string matches the start of a label. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** Returns the URLs that the app handed to the dialer, the mail app or a browser since its launch. */
  getOpenedUrls(): Promise<string[]> {
    return this.page.evaluate(() => window.openedUrls);
  }

  /** Without `scenarios`, the app uses the browser's storage, which survives a reload. */
  async openPath(path: string, scenarios: ScenarioName[] = []): Promise<void> {
    const separator = path.includes('?') ? '&' : '?';
    await this.page.goto(
      scenarios.length === 0 ? path : `${path}${separator}scenario=${scenarios.join(',')}`,
    );
    // Polls on every frame, whereas a locator backs off to half a second.
    await this.page.waitForFunction(() => document.querySelector('[role="button"]') !== null);
  }

  getElement(role: Role, label: string | RegExp): Locator {
    return this.page.getByRole(role, {
      name: typeof label === 'string' ? createPrefixPattern(label) : label,
    });
  }

  getButton(label: string | RegExp): Locator {
    return this.getElement('button', label);
  }

  getHeading(label: string | RegExp): Locator {
    return this.getElement('heading', label).first();
  }

  /** The screens below the current one stay in the document, so hidden text is skipped. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async tapElement(role: Role, label: string | RegExp): Promise<void> {
    await this.getElement(role, label).first().tap();
  }

  async tapButton(label: string | RegExp): Promise<void> {
    await this.tapElement('button', label);
  }

  async typeQuery(query: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(query);
    // A recycled row could move under the next tap.
    await waitForStableLayout(this.page);
  }

  async tapTab(label: string): Promise<void> {
    await this.tapElement('tab', label);
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getElement('textbox', label).fill(text);
  }

  /** Returns the text of the file that the button shares. */
  async downloadFile(buttonLabel: string): Promise<string> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tapButton(buttonLabel)]);
    return readFile(await download.path(), 'utf8');
  }

  async pickFile(buttonLabel: string, text: string): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton(buttonLabel),
    ]);
    await fileChooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  }
}

/** Runs in the page. react-native-web navigates to a tel: URL, and opens any other URL in a new window. */
export function interceptExternalUrls(): void {
  window.openedUrls = [];
  window.open = (url) => {
    window.openedUrls.push(String(url));
    return null;
  };
  window.navigation.addEventListener('navigate', (event) => {
    if (!event.destination.url.startsWith('tel:')) return;
    event.preventDefault();
    window.openedUrls.push(event.destination.url);
  });
}

function createPrefixPattern(text: string): RegExp {
  const escapedText = text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedText.replace(/\s/g, '\\s')}`);
}
