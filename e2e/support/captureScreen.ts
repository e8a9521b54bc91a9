import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const TOUCH_TARGET_SIZE = 44;
const ANIMATION_END_MS = 350;
const CONTROL_SELECTOR = 'button, input, textarea, [role=button], [role=tab], [role=radio], [role=link], [role=switch]';

/** Saves screenshots/<variant>/<name>.png, then checks the screen with axe and for the size of touch targets. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const variant = test.info().project.name.replace('screens-', '');
  await page.waitForTimeout(ANIMATION_END_MS);
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  expect.soft(await findSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
  expect.soft(await findSmallTargets(page), `touch targets under ${TOUCH_TARGET_SIZE} pt on ${name}`).toEqual([]);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // The disabled rules concern keyboard focus in a browser, and caption tracks, for which the transcript stands.
  const { violations } = await new AxeBuilder({ page })
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus', 'video-caption'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter(
            (control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < minimumSize,
          )
          .map(
            (control) => `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
          ),
      TOUCH_TARGET_SIZE,
    );
}
