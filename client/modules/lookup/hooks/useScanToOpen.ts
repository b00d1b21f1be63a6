import { assetFields, certainMatch, personFields } from '@schooldesk/contract/lookup/matching';
import type { Person } from '@schooldesk/contract/people/schemas';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AssetSummary } from '../services/savedRecords';
import { useLookup } from './useLookup';

export type Match = AssetSummary | Person;
export const isAsset = (match: Match): match is AssetSummary => 'tag' in match;
const fieldsOf = (match: Match) => (isAsset(match) ? assetFields(match) : personFields(match));

/**
 * A search whose `submit` opens the match when only one can be meant. A scanner presses Enter before the results
 * arrive, so `submit` waits for them.
 */
export function useScanToOpen(open: (match: Match) => void, only?: 'assets' | 'people') {
  const [text, setText] = useState('');
  const [submitted, setSubmitted] = useState<{ text: string } | null>(null);
  const settled = useRef<typeof submitted>(null);
  const lookup = useLookup(text, only);

  const openCertain = useEffectEvent(() => {
    if (settled.current === submitted || !lookup.data) return;
    settled.current = submitted;
    const match = certainMatch(text, [...lookup.data.assets, ...lookup.data.people], fieldsOf);
    if (match) open(match);
  });
  const answered = !lookup.loading && submitted?.text === text;
  useEffect(() => {
    if (answered) openCertain();
  }, [answered, submitted]);

  return {
    lookup,
    text,
    type: (typed: string) => {
      setText(typed);
      setSubmitted(null);
    },
    submit: (code: string) => {
      setText(code);
      setSubmitted({ text: code });
    },
  };
}
