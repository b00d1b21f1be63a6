import { useShortcuts } from '@/common/keyboard';
import { bindKeys, TICKET_KEYS } from '../services/keyMap';

/** The ticket's keys, for a ticket on a screen of its own. */
export function useTicketKeys(ticket: { readonly current: Record<keyof typeof TICKET_KEYS, () => unknown> | null }) {
  useShortcuts(bindKeys(TICKET_KEYS, (name) => () => ticket.current?.[name]()));
}
