import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { memo } from 'react';
import { ActionMenu, IconButton } from '@/common/components';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { ticketPeopleStrings } from '@/i18n/en/tickets.people';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { TimerButton } from '@/modules/time/components/TimerButton';
import type { TicketFacts } from '../../hooks/detail/useTicket';
import type { SheetName } from './TicketSheets';

interface TicketActionsProps {
  ticket: TicketFacts;
  timeable: boolean;
  onPin?: () => void;
  onFollowers: () => void;
  /** Left out when the ticket cannot be changed. */
  onOpen?: (sheet: SheetName) => void;
}

export const TicketActions = memo(function TicketActions({
  ticket,
  timeable,
  onPin,
  onFollowers,
  onOpen,
}: TicketActionsProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const { t: people } = useTranslation(ticketPeopleStrings);
  const { user } = useAccount();
  const onlyAsked = !ticket.canWork && ticket.requesterId === user.id && ticket.status !== 'closed';
  const { t: ofDuplicates } = useTranslation(duplicateStrings);
  return (
    <>
      <TimerButton ticket={ticket} mayStart={timeable} />
      {onPin && <IconButton icon="pin-outline" label={t('pin')} onPress={onPin} />}
      {onlyAsked && <IconButton icon="person-add-outline" label={people('followers.title')} onPress={onFollowers} />}
      {onOpen && (
        <ActionMenu
          testID="ticket-menu"
          actions={[
            { label: t('menu.edit'), icon: 'create-outline', onPress: () => onOpen('details') },
            { label: t('menu.move'), icon: 'file-tray-outline', onPress: () => onOpen('move') },
            { label: t('menu.steps'), icon: 'checkbox-outline', onPress: () => onOpen('steps') },
            { label: people('followers.title'), icon: 'eye-outline', onPress: onFollowers },
            { label: t('menu.logTime'), icon: 'time-outline', onPress: () => onOpen('time') },
            !ticket.requestId && {
              label: t('menu.duplicate'),
              icon: 'copy-outline',
              onPress: () => onOpen('duplicate'),
            },
            !ticket.requestId &&
              !ticket.ofRequest &&
              ACTIVE_STATUSES.includes(ticket.status) && {
                label: ofDuplicates(ticket.boardTitle ? 'board.edit' : 'board.show'),
                icon: 'megaphone-outline',
                onPress: () => onOpen('board'),
              },
          ]}
        />
      )}
    </>
  );
});
