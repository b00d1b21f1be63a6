import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { IconButton, Screen, Stack } from '@/common/components';
import { useAllows } from '@/common/session/access';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { RefusedNotice } from '@/modules/offline/components/RefusedNotice';
import { TimedTicketContext } from '@/modules/time/components/TimerStatus';
import { useTimeActions } from '@/modules/time/hooks/useTimeActions';
import { useCramped } from '../../hooks/detail/useCramped';
import { useTicket } from '../../hooks/detail/useTicket';
import { ticketName } from '../../looks';
import { FollowersSheet } from '../followers/FollowersSheet';
import type { ComposerHandle, FocusRequest } from './Composer';
import { ComposingScreen } from './ComposingScreen';
import { Heading } from './Heading';
import { MissingRecords, MissingTicket } from './MissingTicket';
import { StrandedDraft } from './StrandedDraft';
import { Summary } from './Summary';
import { TicketActions } from './TicketActions';
import { type SheetName, TicketSheets } from './TicketSheets';
import { type Tab, TabBar, TabContent } from './TicketTabs';

/** What keys can do to a ticket. Each does nothing where the user could not do it by hand. */
export interface TicketHandle extends ComposerHandle {
  reply: () => void;
  note: () => void;
  pickStatus: () => void;
  pickPriority: () => void;
  pickAssignee: () => void;
  toggleTimer: () => void;
}

export interface TicketPaneProps {
  ticketId: string;
  /** Its row from a list, which is drawn until the rest arrives. */
  preview?: Ticket;
  pinned?: boolean;
  /** Keys act on this pane. */
  focused?: boolean;
  onPin?: () => void;
  onClose?: () => void;
  onBack?: () => void;
  /** The user has moved it out of their sight, or stopped following it. It defaults to going back or closing. */
  onMovedAway?: () => void;
  ref?: Ref<TicketHandle>;
}

/** One ticket, whole: a screen on a phone and a pane on a wide one. */
export function TicketPane(props: TicketPaneProps) {
  return <OneTicket key={props.ticketId} {...props} />;
}

function OneTicket({ ticketId, preview, pinned, focused, onPin, onClose, onBack, onMovedAway, ref }: TicketPaneProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const { ticket, facts, query, refusal, complete } = useTicket(ticketId, preview);
  const timer = useTimeActions();
  const { cramped, measureHeader, measureThread } = useCramped();
  const composer = useRef<ComposerHandle>(null);
  const [tab, setTab] = useState<Tab>('conversation');
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [listsFollowers, setListsFollowers] = useState(false);
  const showFollowers = useLatestCallback(() => setListsFollowers(true));
  const [focusRequest, setFocusRequest] = useState<FocusRequest | null>(null);
  const changeable = Boolean(ticket?.canWork) && ticket?.status !== 'closed';
  // A delegate may work only this ticket, and cannot use the app-wide timer.
  const timeable = useAllows(WORKS_TICKETS) && changeable;

  const write = (internal: boolean) => {
    setTab('conversation');
    setFocusRequest({ internal });
  };
  const showTab = useLatestCallback((next: Tab) => {
    setFocusRequest(null);
    setTab(next);
  });
  const logTime = useLatestCallback(() => setSheet('time'));
  const open = (name: SheetName) => (changeable || !ticket) && setSheet(name);
  useImperativeHandle(ref, () => ({
    reply: () => write(false),
    note: () => ticket?.canWork !== false && write(true),
    send: () => composer.current?.send(),
    pickSavedReply: () => composer.current?.pickSavedReply(),
    pickStatus: () => open('status'),
    pickPriority: () => open('priority'),
    pickAssignee: () => open('assignee'),
    toggleTimer: () => void (ticket && timeable && timer.toggle(ticket)),
  }));

  const close = onClose && !onBack && (
    <IconButton icon="close" label={t(pinned ? 'unpin' : 'putAway')} onPress={onClose} />
  );
  if (!ticket || !facts) {
    return (
      <Screen readable title={t('title')} onBack={onBack} actions={close}>
        <MissingTicket query={query} refused={refusal?.detail} />
        {!refusal && <RefusedNotice recordId={ticketId} />}
        <StrandedDraft ticketId={ticketId} />
      </Screen>
    );
  }

  const openSheet = changeable ? setSheet : undefined;
  const header = (
    <Stack gap="xs" onLayout={measureHeader}>
      <Summary ticket={facts} onFollowers={showFollowers} onPick={openSheet} />
      <TabBar ticket={facts} tab={tab} onChange={showTab} />
    </Stack>
  );
  const actions = (
    <>
      <TicketActions
        ticket={facts}
        timeable={timeable}
        onPin={pinned ? undefined : onPin}
        onOpen={openSheet}
        onFollowers={showFollowers}
      />
      {close}
    </>
  );

  return (
    <TimedTicketContext value={ticketId}>
      <ComposingScreen
        readable
        scroll={false}
        testID={pinned ? 'pinned-ticket' : 'ticket'}
        title={`${ticketName(ticket)} ${ticket.subject}`}
        titleContent={<Heading ticket={facts} pinned={pinned} withSubject={cramped} />}
        onBack={onBack}
        actions={actions}
        toolbar={!cramped && header}
        composing={tab === 'conversation'}
        composer={{ ticket, focusRequest, hintsKeys: focused, ref: composer }}
      >
        <Stack grow onLayout={(event) => tab === 'conversation' && measureThread(event)}>
          <TabContent
            ticket={ticket}
            tab={tab}
            lead={cramped && header}
            missing={!complete && <MissingRecords query={query} />}
            onLogTime={changeable ? logTime : undefined}
          />
        </Stack>
      </ComposingScreen>
      {listsFollowers && (
        <FollowersSheet
          ticket={facts}
          onClose={() => setListsFollowers(false)}
          onLost={onMovedAway ?? onBack ?? onClose}
        />
      )}
      {sheet && ticket.canWork && (
        <TicketSheets
          ticket={ticket}
          sheet={sheet}
          onOpen={setSheet}
          // Picking an option can open another sheet before this one closes, and that sheet must stay open.
          onClose={() => setSheet((current) => (current === sheet ? null : current))}
          onMovedAway={onMovedAway ?? onBack ?? onClose}
        />
      )}
    </TimedTicketContext>
  );
}
