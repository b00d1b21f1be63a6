import type { TicketStatus } from '@schooldesk/contract/tickets/rules';
import { useState } from 'react';
import { toast } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { useAfterDeviceQuestion, useAfterLoanQuestion } from '@/modules/loaners/hooks/useLoan';
import { announceOutcome } from '@/modules/offline/services/wording';
import { useWorkedQueues } from '@/modules/queues/services/api';
import { OutcomeSheet } from '@/modules/requests/components/OutcomeSheet';
import { LogTimeSheet } from '@/modules/time/components/EntrySheets';
import { useTicketActions } from '../../hooks/useTicketActions';
import { ticketName } from '../../looks';
import type { Named } from '../../services/changes';
import { asDuplicateOf } from '../../services/duplicates';
import type { ShownDetail } from '../../services/overlay';
import { BoardSheet } from '../duplicates/BoardSheet';
import { OriginalPicker } from '../duplicates/OriginalPicker';
import { AssigneePicker, MovePicker, PriorityPicker } from '../pickers';
import { StepsSheet } from '../steps/StepsSheet';
import { DetailsSheet } from './DetailsSheet';
import { StatusPicker } from './StatusPicker';

export type SheetName =
  'status' | 'priority' | 'assignee' | 'outcome' | 'details' | 'move' | 'duplicate' | 'board' | 'time' | 'steps';

interface TicketSheetsProps {
  ticket: ShownDetail;
  sheet: SheetName;
  onOpen: (sheet: SheetName) => void;
  onClose: () => void;
  /** The ticket has gone to a queue where the user cannot see it. */
  onMovedAway?: () => void;
}

const reported = (action: Promise<unknown>) => void action.catch((error) => toast.error(errorMessage(error)));

/** Whichever sheet is open over a ticket that the user may change. */
export function TicketSheets({ ticket: latest, sheet, onOpen, onClose, onMovedAway }: TicketSheetsProps) {
  const { t } = useTranslation(ticketDetailStrings);
  // The ticket as it was before the first sheet covered it. A colleague's change since then becomes a conflict, rather than
  // being overwritten unseen or moving the options under a finger.
  const [ticket] = useState(latest);
  const { user } = useAccount();
  const actions = useTicketActions();
  const worked = useWorkedQueues().data?.items;

  const afterLoanQuestion = useAfterLoanQuestion(latest);
  const afterDeviceQuestion = useAfterDeviceQuestion(latest);

  const setStatus = (to: TicketStatus) =>
    to === 'resolved' && ticket.requestId ? onOpen('outcome') : reported(actions.setStatus(ticket, { to }));
  const move = async (queue: Named) => {
    if (queue.id === ticket.queueId) return;
    const { outcome } = await actions.move(ticket, queue);
    const keepsSight = ticket.requesterId === user.id || ticket.followers?.some(({ id }) => id === user.id);
    if (!keepsSight && !worked?.some(({ id }) => id === queue.id)) onMovedAway?.();
    const names = { ticket: ticketName(ticket), queue: queue.name };
    announceOutcome(await outcome, t('menu.moved', names), t('menu.willMove', names));
  };

  switch (sheet) {
    case 'status':
      return (
        <StatusPicker
          ticket={ticket}
          onPick={(to) => (to === 'resolved' ? afterDeviceQuestion(() => setStatus(to)) : setStatus(to))}
          onClose={onClose}
        />
      );
    case 'priority':
      return (
        <PriorityPicker
          value={ticket.priority}
          onPick={(to) => to !== ticket.priority && reported(actions.setPriority(ticket, to))}
          onClose={onClose}
        />
      );
    case 'assignee':
      return (
        <AssigneePicker
          tickets={[ticket]}
          value={ticket.assigneeId}
          onPick={(to) => (to?.id ?? null) !== ticket.assigneeId && reported(actions.assign(ticket, to))}
          onClose={onClose}
        />
      );
    case 'outcome':
      return (
        <OutcomeSheet
          ticket={ticket}
          visible
          onAnswer={(outcome) => actions.setStatus(ticket, { to: 'resolved', outcome })}
          onClose={onClose}
        />
      );
    case 'details':
      return <DetailsSheet ticket={ticket} onClose={onClose} />;
    case 'move':
      return <MovePicker value={ticket.queueId} onPick={(queue) => reported(move(queue))} onClose={onClose} />;
    case 'duplicate':
      return (
        <OriginalPicker
          tickets={[ticket]}
          onPick={(original) => afterLoanQuestion(() => reported(actions.setStatus(ticket, asDuplicateOf(original))))}
          onClose={onClose}
        />
      );
    case 'board':
      return <BoardSheet ticket={ticket} onClose={onClose} />;
    case 'steps':
      return <StepsSheet ticket={latest} onClose={onClose} />;
    case 'time':
      return <LogTimeSheet ticket={ticket} onClose={onClose} />;
  }
}
