import { useEffect, useState } from 'react';
import { isSheetOpen } from '@/common/components';
import { useOutbox, useParked } from '@/sync';
import { isConflict } from '../services/items';
import { ConflictSheet } from './ConflictSheet';

const LOOK_AGAIN_MS = 300;

/** Shows each new conflict once. One that is put off waits on the Unsent screen. */
export function ConflictPrompt() {
  const outbox = useOutbox();
  const [putOff, setPutOff] = useState(() =>
    outbox.state.getState().items.flatMap(({ state, key }) => (state === 'parked' ? key : [])),
  );
  const [shownKey, setShownKey] = useState<string>();
  // A change to several tickets reports on each of them itself.
  const fresh = useParked()
    .filter(isConflict)
    .filter(({ key, body }) => !body.bulk && !putOff.includes(key));
  const shown = fresh.find(({ key }) => key === shownKey);
  const nextKey = shown ? undefined : fresh[0]?.key;

  // It waits its turn behind another sheet: a phone shows only one at a time.
  useEffect(() => {
    if (!nextKey) return;
    const timer = setInterval(() => !isSheetOpen() && setShownKey(nextKey), LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [nextKey]);

  if (!shown) return null;
  return <ConflictSheet conflict={shown} onClose={() => setPutOff([...putOff, ...fresh.map(({ key }) => key)])} />;
}
