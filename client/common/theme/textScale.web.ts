const LINE_HEIGHT = 20;

let scale = 1;

export const textScale = () => scale;

/** A browser does not say when it zooms text alone, so an unseen line of text is measured. */
export function onTextScaleChange(listener: () => void): void {
  const line = Object.assign(document.createElement('div'), { dir: 'auto', ariaHidden: 'true', textContent: '\u00a0' });
  Object.assign(line.style, { position: 'fixed', top: '0', visibility: 'hidden', lineHeight: `${LINE_HEIGHT}px` });
  document.body.append(line);
  new ResizeObserver(() => {
    scale = Math.max(1, line.offsetHeight / LINE_HEIGHT);
    listener();
  }).observe(line);
}
