import { create } from 'zustand';

export type TimedTicket = { id: string; number: number };

/** Why the user is asked about a timer. With `next`, that ticket's timer starts once this one has ended. */
export type Prompt = { timerId: string; reason: 'stop' | 'resolved' | 'switch' | 'unlogged'; next?: TimedTicket };

export const usePrompts = create<{ prompt: Prompt | null; running: { id: string; ticketId: string } | null }>(() => ({
  prompt: null,
  running: null,
}));

export const showTimerPrompt = (prompt: Prompt | null) => usePrompts.setState({ prompt });

/** For when a ticket is resolved. It does nothing unless the user's timer runs on that ticket. */
export function offerToStopTimer(ticketId: string): void {
  const { running } = usePrompts.getState();
  if (running?.ticketId === ticketId) showTimerPrompt({ timerId: running.id, reason: 'resolved' });
}
