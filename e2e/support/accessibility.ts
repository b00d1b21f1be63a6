import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const wcag22AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Each element on the page that axe finds in breach of WCAG 2.2 AA. */
export async function breachesOn(page: Page) {
  // Colours measured in the middle of a fade are not the ones that people read.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((animation) => animation.playState !== 'running' || animation.effect?.getTiming().iterations === Infinity),
  );
  // The app has no frames, so axe needs no second tab in which to merge their results.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(wcag22AA).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
}

export async function expectAccessible(page: Page) {
  expect(await breachesOn(page), 'WCAG 2.2 AA breaches').toEqual([]);
}
