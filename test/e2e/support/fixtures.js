import { expect, test as baseTest } from '@playwright/test';
import { createAppDriver } from './app-driver';

export { expect };

/** Adds the `app` fixture, and fails a test whose page logged or threw an error. */
export const test = baseTest.extend({
  /** When false, controls that have just appeared take a click at once, which saves 400 ms at each step. */
  blocksChangedAreas: [false, { option: true }],

  async app({ page, blocksChangedAreas }, runTest) {
    if (!blocksChangedAreas) {
      await page.addInitScript(() => {
        const styleSheet = new CSSStyleSheet();
        styleSheet.replaceSync('[data-testid="changed-area"] { display: none !important }');
        document.adoptedStyleSheets.push(styleSheet);
      });
    }
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    // LiteRT.js writes its INFO lines to console.error.
    page.on(
      'console',
      message => message.type() === 'error' && !/^(INFO|WARNING):/.test(message.text()) && errors.push(message.text())
    );
    await runTest(createAppDriver(page));
    expect(errors).toEqual([]);
  }
});
