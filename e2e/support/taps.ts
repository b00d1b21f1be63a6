import type { BrowserContext, Locator } from '@playwright/test';

/** A test presses what has just appeared faster than a person could, so each tap is dated a second after the last. */
export const spaceOutTaps = (context: BrowserContext) =>
  context.addInitScript(() => {
    let taps = 0;
    addEventListener('pointerdown', () => (taps += 1), true);
    for (const type of ['mouseup', 'touchend', 'click']) {
      const postdate = (event: Event) =>
        Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + taps * 1000 });
      addEventListener(type, postdate, true);
    }
  });

/** The second tap lands once `changed` holds, and is dated 300 ms after the first however slow the machine is. */
export async function tapTwice(target: Locator, changed: () => Promise<void>) {
  const page = target.page();
  const browser = await page.context().newCDPSession(page);
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const tap = async (timestamp: number) => {
    const click = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1, timestamp } as const;
    await browser.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...click });
    await browser.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...click });
  };
  const now = Date.now() / 1000;
  await tap(now);
  await changed();
  await tap(now + 0.3);
}
