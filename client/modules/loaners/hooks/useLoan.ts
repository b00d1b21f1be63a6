import { EDITS_ASSETS } from '@schooldesk/contract/assets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { loanerStrings } from '@/i18n/en/loaners';
import { useAsset } from '@/modules/assets/hooks/useAsset';
import { usePending } from '@/sync';
import { askAboutLoan, ENDINGS, type Loan } from '../services/endings';
import { askAboutRepair, REPAIRED } from '../services/repairs';

type Lender = Pick<Ticket, 'id' | 'number' | 'loanerId'>;

/** The ticket's loan, unless its end is in the outbox. */
export function useLoan(ticket: Lender): Loan | undefined {
  const { id, loanerId } = ticket;
  const ended = usePending(Object.values(ENDINGS), id).some(({ body }) => body.assetId === loanerId);
  return loanerId && !ended ? { ticket, loanerId } : undefined;
}

export function useLoanerName(loanerId: string | undefined): string {
  const { t } = useTranslation(loanerStrings);
  const tag = useAsset(loanerId).summary?.tag;
  return tag ? t('tagged', { tag }) : t('loaner');
}

/** Runs `resolve` at once, or with a loaner still out after asking about it. Dismissing the question resolves nothing. */
export function useAfterLoanQuestion(ticket: Lender) {
  const loan = useLoan(ticket);
  const mayEnd = useAllows(EDITS_ASSETS);
  return <Result>(resolve: () => Result) =>
    loan && mayEnd ? askAboutLoan({ ...loan, onAnswered: resolve }) : resolve();
}

/** The same, and without a loaner it asks about an asset that is still in repair. */
export function useAfterDeviceQuestion(ticket: Lender & Pick<Ticket, 'assetId' | 'canWork'>) {
  const loan = useLoan(ticket);
  const afterLoanQuestion = useAfterLoanQuestion(ticket);
  const mayEnd = useAllows(EDITS_ASSETS) && ticket.canWork;
  const asset = useAsset(mayEnd ? ticket.assetId : null).summary;
  const isAnswered = usePending([REPAIRED, ENDINGS.back], ticket.id).length > 0;
  return <Result>(resolve: () => Result) =>
    !loan && !isAnswered && asset?.status === 'repair'
      ? askAboutRepair({ ticket, asset, onAnswered: resolve })
      : afterLoanQuestion(resolve);
}
