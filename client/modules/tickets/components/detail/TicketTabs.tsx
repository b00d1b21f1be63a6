import { MODERATES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Tabs, useGutter } from '@/common/components';
import { formatMinutes } from '@/common/dates';
import { useAllows } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { FileList, useRecordFiles } from '@/modules/attachments';
import { LinkedRequestPanel } from '@/modules/requests/components/LinkedRequestPanel';
import { TimeLog } from '@/modules/time/components/TimeLog';
import type { TicketFacts } from '../../hooks/detail/useTicket';
import { ticketPath } from '../../looks';
import type { ShownDetail } from '../../services/overlay';
import { StepsCard } from '../steps/StepsCard';
import { History } from './History';
import { Thread } from './Thread';

export type Tab = 'conversation' | 'files' | 'time' | 'history';

type TabBarProps = { ticket: TicketFacts; tab: Tab; onChange: (tab: Tab) => void };

export const TabBar = memo(function TabBar({ ticket, tab, onChange }: TabBarProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const files = useRecordFiles(ticket.id, ticket.attachments).length;
  const named = (value: Tab, figure?: string | number) => ({
    value,
    label: compact([t(`tab.${value}`), figure]).join(' '),
  });
  const tabs = [named('conversation'), named('files', files)];
  if (ticket.canWork)
    tabs.push(named('time', ticket.totalMinutes && formatMinutes(ticket.totalMinutes)), named('history'));
  return <Tabs label={t('sections')} tabs={tabs} value={tab} onChange={onChange} />;
});

interface TabContentProps {
  ticket: ShownDetail;
  tab: Tab;
  /** The header, when there is no room to pin it. */
  lead?: ReactNode;
  /** Says why the ticket's records are not there, while only its row is known. */
  missing?: ReactNode;
  onLogTime?: () => void;
}

export const TabContent = memo(function TabContent({ ticket, tab, lead, missing, onLogTime }: TabContentProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const styles = useStyles();
  const gutter = useGutter();
  const moderates = useAllows(MODERATES_TICKETS);
  if (tab === 'conversation') {
    const above = (
      <>
        {lead}
        <LinkedRequestPanel ticket={ticket} />
        <StepsCard ticket={ticket} />
      </>
    );
    // The key remounts the thread when its messages load, so that it opens at the newest.
    return <Thread key={missing ? 'row' : 'whole'} ticket={ticket} lead={above} missing={missing} />;
  }
  return (
    <ScrollView
      key={tab}
      role="region"
      aria-label={t(`tab.${tab}`)}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[gutter, styles.content]}
    >
      {lead}
      {tab === 'time' && <TimeLog ticket={ticket} onLog={onLogTime} />}
      {tab === 'files' && (
        <FileList
          parentType="ticket"
          parentId={ticket.id}
          attachments={ticket.attachments}
          link={ticketPath(ticket.id)}
          readOnly={ticket.status === 'closed'}
          moderates={moderates}
          addsInternal={ticket.canWork}
          compact={Boolean(missing)}
        />
      )}
      {tab === 'history' && !missing && <History ticket={ticket} />}
      {missing}
    </ScrollView>
  );
});

const useStyles = makeStyles(({ space }) => ({
  scroller: { outlineOffset: -2 },
  content: { gap: space.md, paddingTop: space.md, paddingBottom: space.xl },
}));
