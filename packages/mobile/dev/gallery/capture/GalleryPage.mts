// Operates the gallery from Playwright, for screenshots and the gallery test.

import type { Page } from '@playwright/test';

import type { StateSummary } from '../types.ts';
import type { Variant } from './variants.mts';

/** Messages about the browser that do not apply to a phone. */
const IGNORED_MESSAGES = [
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
  '`useNativeDriver` is not supported',
  'Reduced motion setting is enabled',
];

export class GalleryPage {
  private problems: string[] = [];

  constructor(private readonly page: Page) {
    page.on('pageerror', error =>
      this.problems.push(error.stack ?? error.message)
    );
    page.on('console', message => {
      const text = message.text();
      if (
        ['error', 'warning'].includes(message.type()) &&
        !IGNORED_MESSAGES.some(ignored => text.includes(ignored))
      ) {
        this.problems.push(text);
      }
    });
  }

  /** @returns Every state of the gallery. */
  async openVariant(
    baseUrl: string,
    variant: Variant
  ): Promise<StateSummary[]> {
    const { viewport, theme, language, fontScale } = variant;
    await this.page.setViewportSize(viewport);
    await this.page.emulateMedia({
      colorScheme: theme,
      reducedMotion: 'reduce',
    });
    await this.page.goto(
      `${baseUrl}/gallery.html?state=&theme=${theme}&language=${language}&fontScale=${fontScale}`
    );
    await this.page
      .waitForFunction(() => window.gallery)
      .catch(() => {
        throw new Error(
          `The gallery did not start.\n${this.problems.join('\n')}`
        );
      });
    return this.page.evaluate(() => window.gallery?.states ?? []);
  }

  /** @returns The errors and warnings since the previous state. */
  async showState({ id, isErrorExpected }: StateSummary): Promise<string[]> {
    const failures = await this.page
      .evaluate(stateId => window.gallery?.showState(stateId), id)
      .then(
        () => [],
        (error: Error) => [error.message]
      );
    const loggedProblems = this.problems.splice(0);
    return [...failures, ...(isErrorExpected ? [] : loggedProblems)].map(
      problem => `${id}: ${problem}`
    );
  }
}
