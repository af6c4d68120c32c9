import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=link]';

async function findSeriousViolations(page: Page) {
  // The default mode opens a second page for each analysis, to merge the results of iframes.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function findSmallControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.offsetWidth > 0 && !control.closest('[aria-hidden=true]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    MIN_TARGET_SIZE,
  );
}

/** Checks the current screen in light and dark mode, retrying while it still animates. */
export async function expectAccessibleScreen(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => findSeriousViolations(page)).toEqual([]);
  }
  expect(await findSmallControls(page)).toEqual([]);
}
