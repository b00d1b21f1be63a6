import { EDITS_ASSETS, READS_ASSETS } from '@schooldesk/contract/assets/rules';
import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { useState } from 'react';
import { useOnline } from '@/common/api/connection';
import { toast } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { loanerStrings } from '@/i18n/en/loaners';
import type { TicketFacts } from '@/modules/tickets/hooks/detail/useTicket';
import { useIsUnsent } from '@/modules/tickets/hooks/useShownTickets';
import { SparePicker } from '../components/SparePicker';
import { useLendSpare } from '../services/api';
import { askAboutLoan } from '../services/endings';
import { useLoan, useLoanerName } from './useLoan';

const icon = 'swap-horizontal' as const;

/** For the ticket's header: its loaner, or else the offer to lend one with the picker that this opens. */
export function useLoanerLink(ticket: TicketFacts) {
  const { t } = useTranslation(loanerStrings);
  const navigation = useAppNavigation();
  const [picking, setPicking] = useState(false);
  const mayRead = useAllows(READS_ASSETS);
  const mayLend = useAllows(EDITS_ASSETS) && ticket.canWork;
  const online = useOnline();
  const unsent = useIsUnsent(ticket.id);
  const loan = useLoan(ticket);
  const name = useLoanerName(loan?.loanerId);
  const lending = useLendSpare({ onError: toastFailure });

  if (loan) {
    const onOpenRecord = () => navigation.navigate('Asset', { id: loan.loanerId });
    const onPress = mayLend ? () => askAboutLoan({ ...loan, onOpenRecord }) : mayRead ? onOpenRecord : undefined;
    return { item: { icon, text: name, onPress } };
  }
  const { asset, status } = ticket;
  const hasBorrower = Boolean(ticket.personId ?? ticket.requesterId);
  if (!mayLend || !asset || !hasBorrower || unsent || !ACTIVE_STATUSES.some((active) => active === status)) return {};
  if (lending.isPending) return { item: { icon, text: t('lending') } };

  const lend = ({ id, tag }: { id: string; tag: string }) =>
    lending.mutate(
      { params: { id: ticket.id }, body: { assetId: id } },
      { onSuccess: () => toast.success(t('lent', { tag, broken: asset.tag })) },
    );
  return {
    item: { icon, text: t('lend'), onPress: () => (online ? setPicking(true) : toast.info(t('needsConnection'))) },
    picker: picking && <SparePicker ticket={ticket} onPick={lend} onClose={() => setPicking(false)} />,
  };
}
