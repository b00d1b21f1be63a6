import { Activity, useCallback, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

const NO_BOX = { display: 'contents' };

function createContainer() {
  const container = document.createElement('div');
  Object.assign(container.style, NO_BOX);
  return container;
}

/**
 * Renders its content in idle time, without effects, until it is `shown`. Until then the content is outside the
 * document, so the page never holds a second composer or heading.
 */
export function Prerender({ shown, children }: { shown: boolean; children: ReactNode }) {
  const [container] = useState(createContainer);
  const attach = useCallback((place: HTMLElement | null) => place?.append(container), [container]);
  return (
    <Activity mode={shown ? 'visible' : 'hidden'}>
      {/* It comes first, so that the content is in the document when its own effects run. */}
      <div ref={attach} style={NO_BOX} />
      {createPortal(children, container)}
    </Activity>
  );
}
