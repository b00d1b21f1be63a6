import { useEffect } from 'react';

/** Says whether the keyboard covers part of the page. Zooming shrinks the viewport too, and must leave it alone. */
function fitPageTo({ height, pageTop, scale }: VisualViewport): boolean {
  const covered = Math.abs(scale - 1) < 0.01 && document.documentElement.clientHeight - height > 1;
  // With a transform, the body also holds the sheets, which are otherwise fixed to the window.
  document.body.style.transform = covered ? `translateY(${pageTop}px)` : '';
  document.body.style.height = covered ? `${height}px` : '';
  return covered;
}

/** Safari ignores `interactive-widget` and lays its keyboard over the page, so the page follows what stays visible. */
export function useVisibleViewport(): void {
  useEffect(() => {
    const viewport = window.visualViewport;
    if (!viewport) return;
    const follow = ({ type }: Event) => {
      if (fitPageTo(viewport) && type === 'resize') document.activeElement?.scrollIntoView({ block: 'nearest' });
    };
    const leaving = new AbortController();
    for (const type of ['resize', 'scroll']) viewport.addEventListener(type, follow, leaving);
    window.addEventListener('scroll', follow, leaving);
    return () => {
      leaving.abort();
      Object.assign(document.body.style, { transform: '', height: '' });
    };
  }, []);
}
