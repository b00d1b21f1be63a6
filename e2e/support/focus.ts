import { expect, type Locator, type Page } from '@playwright/test';

const MOST_STOPS = 80;

/** What keeps the user from seeing where the focus is, if anything. */
function hiddenFocus(page: Page) {
  return page.evaluate(() => {
    const focused = document.activeElement;
    if (!focused || focused === document.body) return undefined;
    const name = focused.outerHTML.slice(0, 160);
    const { outlineStyle, outlineWidth } = getComputedStyle(focused);
    const outlined = outlineStyle !== 'none' && parseFloat(outlineWidth) > 0;
    // A text field's ring is drawn by the box round it.
    const box = focused.matches('input, textarea') && focused.parentElement;
    if (!outlined && !(box && getComputedStyle(box).boxShadow !== 'none')) return `No ring on ${name}`;

    const { left, top, width, height } = focused.getBoundingClientRect();
    const shows = (down: number) => focused.contains(document.elementFromPoint(left + width / 2, top + height * down));
    return [0.1, 0.5, 0.9].some(shows) ? undefined : `Something covers ${name}`;
  });
}

/** Presses Tab until `target` has the focus, and fails at any stop on the way whose focus cannot be seen. */
export async function tabTo(target: Locator, key: 'Tab' | 'Shift+Tab' = 'Tab') {
  const page = target.page();
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press(key);
    await expect.poll(() => hiddenFocus(page), { timeout: 3000 }).toBeUndefined();
  }
  throw new Error(`${MOST_STOPS} presses of ${key} did not reach ${target}`);
}

/** Goes round the open dialog in both directions, and fails if the focus ever leaves it. */
export async function expectFocusTrapped(dialog: Locator) {
  const stops = await dialog.locator('button, input, textarea, [tabindex="0"]').count();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let stop = 0; stop <= stops; stop++) {
      await dialog.page().keyboard.press(key);
      expect(await dialog.evaluate((element) => element.contains(document.activeElement))).toBe(true);
      await expect.poll(() => hiddenFocus(dialog.page()), { timeout: 3000 }).toBeUndefined();
    }
  }
}
