import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { create } from 'zustand';
import { newId } from '@/common/storage/ids';
import { loanerStrings } from '@/i18n/en/loaners';
import { ticketName } from '@/modules/tickets/looks';
import { outboxTargetOf } from '@/modules/tickets/services/changes';
import type { NewItem } from '@/sync';

export const ENDINGS = { back: 'POST /tickets/:id/loaner/return', kept: 'POST /tickets/:id/loaner/keep' } as const;
export type Ending = keyof typeof ENDINGS;

export interface Loan {
  ticket: Pick<Ticket, 'id' | 'number'>;
  loanerId: string;
}

export const endingItem = ({ ticket, loanerId }: Loan, ending: Ending): NewItem => ({
  ...outboxTargetOf(ticket.id),
  key: newId(),
  endpoint: ENDINGS[ending],
  body: { assetId: loanerId },
  label: loanerStrings.t(`${ending}.unsent`, { ticket: ticketName(ticket) }),
});

export interface LoanQuestion extends Loan {
  /** Offered from the ticket's header. Without it, the question comes before resolving. */
  onOpenRecord?: () => void;
  /** Called once the user has chosen and the choice is stored. */
  onAnswered?: () => void;
}

export const useLoanQuestion = create<{ question: LoanQuestion | null }>(() => ({ question: null }));
export const askAboutLoan = (question: LoanQuestion | null) => useLoanQuestion.setState({ question });
