import type { Page } from '@playwright/test';

/** Lets the app answer a new size or colour scheme. */
export function nextFrames(page: Page) {
  return page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
}

function scaleText(scale: number) {
  document.adoptedStyleSheets = [];
  if (scale === 1) return;
  const rules = new Map<string, string>();
  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] *, input, textarea')) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (/ionicons/i.test(fontFamily) || element.closest('[role=img]')) continue;
    const key = `${fontSize}/${lineHeight}`;
    const height = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
    element.dataset.type = key;
    rules.set(key, `font-size: calc(${fontSize} * ${scale}) !important; line-height: ${height} !important`);
  }
  const sheet = new CSSStyleSheet();
  for (const [key, rule] of rules) sheet.insertRule(`[data-type="${key}"] { ${rule} }`);
  document.adoptedStyleSheets = [sheet];
}

/** Multiplies the size of all text, as a browser's text-only zoom does. Icons keep theirs. */
export async function setTextScale(page: Page, scale: number) {
  // The second pass reaches what the app draws in answer to the first.
  for (let pass = 0; pass < 2; pass++) {
    await page.evaluate(scaleText, scale);
    await nextFrames(page);
  }
}

/**
 * The text and controls on screen that cannot be read: past an edge that does not scroll to them, or squeezed to a
 * letter or two. An ellipsis is not a fault, nor is a strip of chips or tabs that is made to scroll sideways.
 */
export function clippedContent(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const SLACK = 1;
    const scope = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;

    function faultOf(element: HTMLElement) {
      const box = element.getBoundingClientRect();
      const fontSize = parseFloat(getComputedStyle(element).fontSize);
      const overflows = element.scrollWidth > element.clientWidth + SLACK;
      const stacked = box.height > 3 * fontSize && element.textContent.length > 2;
      if (element.dir && box.width < 1.5 * fontSize && (overflows || stacked)) return 'squeezed';

      const reached = { across: false, down: false };
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        const edge = parent.getBoundingClientRect();
        reached.across ||= overflowX === 'auto' && overflowY === 'hidden';
        reached.down ||= overflowY === 'auto';
        const outAcross = box.left < edge.left - SLACK || box.right > edge.right + SLACK;
        const outDown = box.top < edge.top - SLACK || box.bottom > edge.bottom + SLACK;
        if (!reached.across && overflowX !== 'visible' && outAcross) return 'cut off at the side';
        if (!reached.down && overflowY !== 'visible' && outDown) return 'cut off at the top or bottom';
        if (overflowY === 'auto' && edge.height < Math.min(box.height, 44)) return 'left no room';
      }
      return undefined;
    }

    return [...scope.querySelectorAll<HTMLElement>('[dir=auto], input, textarea, button')]
      .filter(
        (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]'),
      )
      .flatMap((element) => {
        const name = element.ariaLabel ?? element.textContent;
        const fault = name && faultOf(element);
        return fault ? [`"${name.slice(0, 40)}" is ${fault}`] : [];
      });
  });
}
