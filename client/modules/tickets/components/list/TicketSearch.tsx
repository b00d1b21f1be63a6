import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import { useEffect, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { SearchField } from '@/common/components';
import { releaseFocus } from '@/common/keyboard';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';

const PAUSE_MS = 180;

type TicketSearchProps = {
  q: string;
  /** It has to keep its identity, or each render would restart the pause. */
  onSearch: (q: string) => void;
  autoFocus: boolean;
  ref: Ref<TextInput>;
};

/** Holds the text while it is typed, and hands it on at each pause. */
export function TicketSearch({ q, onSearch, autoFocus, ref }: TicketSearchProps) {
  const { t } = useTranslation(ticketStrings);
  const [typed, setTyped] = useState<string | null>(null);

  useEffect(() => {
    if (typed === null) return;
    const timer = setTimeout(() => {
      onSearch(typed);
      setTyped(null);
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);

  return (
    <SearchField
      ref={ref}
      label={t('search.label')}
      shortcut="/"
      autoFocus={autoFocus}
      maxLength={TICKET_LIMITS.search}
      value={typed ?? q}
      onChangeText={setTyped}
      onSubmitEditing={() => {
        onSearch(typed ?? q);
        releaseFocus();
      }}
    />
  );
}
