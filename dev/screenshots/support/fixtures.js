const { signIn } = require('../../../e2e/support/app');
const fixtures = require('../../../e2e/support/fixtures');
const { listener: seededListener } = require('../../testLogins.json');
const { findControlViolations } = require('./controlAudit');

const OUTPUT_DIRECTORY = 'screenshots/app';
const TEST_TIMEOUT_MS = 300_000;
const STABLE_LAYOUT_MS = 120;
const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_VIEWPORT = { width: 390, height: 844 };
// Each step changes one setting, and the last one restores the viewport that the steps in between expect.
const VARIANTS = [
  { viewport: SMALL_VIEWPORT, colorScheme: 'light' },
  { viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
  { viewport: LARGE_VIEWPORT, colorScheme: 'dark' },
  { viewport: LARGE_VIEWPORT, colorScheme: 'light' },
];

/** Resolves once every image has loaded and no element with a role has moved for STABLE_LAYOUT_MS. */
function waitForStableLayout(page) {
  return page.evaluate(async intervalMs => {
    const readLayout = () =>
      JSON.stringify(
        [...document.querySelectorAll('[role]')].map(element =>
          element.getBoundingClientRect(),
        ),
      );
    const isLoading = image =>
      !image.complete && image.checkVisibility() && image.loading !== 'lazy';
    let previousLayout;
    do {
      previousLayout = readLayout();
      await new Promise(resolve => setTimeout(resolve, intervalMs));
      await new Promise(requestAnimationFrame);
    } while (
      readLayout() !== previousLayout ||
      [...document.images].some(isLoading)
    );
  }, STABLE_LAYOUT_MS);
}

const test = fixtures.test.extend({
  contextOptions: { reducedMotion: 'reduce' },

  /** The preview on Home, signed in as the seeded listener. Captures must leave her library unchanged. */
  seededApp: async ({ page }, provide) => {
    await signIn(page, seededListener);
    await provide(page);
  },

  /**
   * `capture(name)` saves the current state in every variant and audits its controls. `prepare` runs before
   * each image, for a state that a change of viewport or the passing of time would end.
   */
  capture: async ({ page }, provide, testInfo) => {
    testInfo.setTimeout(TEST_TIMEOUT_MS);
    await provide(async (name, prepare) => {
      const violations = new Set();
      for (const { viewport, colorScheme } of VARIANTS) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await waitForStableLayout(page);
        if (prepare) {
          await prepare();
          await waitForStableLayout(page);
        }
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${viewport.width}-${colorScheme}/${name}.png`,
          animations: 'disabled',
        });
        (await findControlViolations(page)).forEach(violation =>
          violations.add(violation),
        );
      }
      fixtures.expect.soft([...violations], `controls of ${name}`).toEqual([]);
    });
  },
});

module.exports = { expect: fixtures.expect, seededListener, test };
