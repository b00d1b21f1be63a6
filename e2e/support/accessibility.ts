import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const axeFile = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const wcag22AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Each element on the page that axe finds in breach of WCAG 2.2 AA. */
export async function breachesOn(page: Page) {
  // Colours measured in the middle of a fade are not the ones that people read.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((animation) => animation.playState !== 'running' || animation.effect?.getTiming().iterations === Infinity),
  );
  // Loading axe costs more than a scan, so a page loads it once.
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(readFileSync(axeFile, 'utf8'));
  return page.evaluate(async (tags) => {
    const { violations } = await axe.run({ runOnly: tags, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
    );
  }, wcag22AA);
}

export async function expectAccessible(page: Page) {
  expect(await breachesOn(page), 'WCAG 2.2 AA breaches').toEqual([]);
}
