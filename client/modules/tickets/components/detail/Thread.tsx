import { MODERATES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { groupBy } from 'es-toolkit';
import { Fragment, type ReactNode, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Chip, Icon, Inline, Text, useGutter } from '@/common/components';
import { formatWritten } from '@/common/dates';
import { useAccount, useAllows } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { MailOutcome } from '@/modules/mail/components/MailOutcome';
import { RefusedNotice } from '@/modules/offline/components/RefusedNotice';
import { useFolding } from '../../hooks/detail/useFolding';
import { useFollowEnd } from '../../hooks/detail/useFollowEnd';
import { type ThreadEntry, threadEntries } from '../../services/detail/entries';
import { describeChanges } from '../../services/detail/history';
import type { ShownDetail } from '../../services/overlay';
import { PendingWords } from '../marks';
import { Message } from './Message';

function HistoryLine({ entry: { id, changes, at } }: { entry: ThreadEntry }) {
  const styles = useStyles();
  const { waiting, writtenAt } = changes[0] ?? {};
  return (
    <Inline testID="history-line" style={styles.line}>
      <Icon name={waiting ? 'time-outline' : 'swap-horizontal'} size={14} color="secondary" />
      <Text variant="caption" color="secondary" style={styles.shrinks}>
        {`${describeChanges(changes)} · `}
        {waiting ? <PendingWords id={id} /> : formatWritten({ createdAt: at, writtenAt })}
      </Text>
    </Inline>
  );
}

interface ThreadProps {
  ticket: ShownDetail;
  /** Scrolls with the thread, above the description. */
  lead?: ReactNode;
  /** Stands where the messages would, while they are not there. */
  missing?: ReactNode;
}

export function Thread({ ticket, lead, missing }: ThreadProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const styles = useStyles();
  const gutter = useGutter();
  const { user } = useAccount();
  const moderates = useAllows(MODERATES_TICKETS);
  const { id, messages, statusChanges, attachments, description, createdAt, writtenAt, number, byEmail } = ticket;
  const opener = ticket.openedByName ?? ticket.requesterName ?? t('someone');
  const entries = useMemo(() => threadEntries({ messages, statusChanges }), [messages, statusChanges]);
  const { folded, unfold } = useFolding(entries.length);
  const newest = messages.at(-1);
  const { scroller, scrolling, away, missed, jump, keepPosition } = useFollowEnd(
    newest && { id: newest.id, own: newest.authorId === user.id },
  );
  const opening = useMemo(() => {
    const author = { authorId: '', authorName: opener };
    return {
      ...author,
      id,
      ticketId: id,
      body: description,
      internal: false,
      byEmail,
      createdAt,
      writtenAt,
      waiting: number === 0,
    };
  }, [id, description, opener, createdAt, writtenAt, number, byEmail]);

  const isChangeable = ({ waiting }: { waiting?: boolean }) => ticket.status !== 'closed' && !waiting;
  // A follower's reply counts as the requester's, and an earlier requester's stays one.
  const isFromAsker = ({ authorId, replyVersion, waiting }: ShownDetail['messages'][number]) =>
    authorId === ticket.requesterId || Boolean(replyVersion) || (waiting && !ticket.canWork);
  const mailsOf = groupBy(ticket.mails ?? [], ({ messageId }) => messageId ?? 'other');
  const showEarlier = () => {
    keepPosition();
    unfold();
  };
  const draw = (entry: ThreadEntry) => {
    const { message } = entry;
    if (!message) return <HistoryLine key={entry.id} entry={entry} />;
    return (
      <Fragment key={entry.id}>
        <Message
          message={message}
          attachments={attachments}
          fromStaff={!isFromAsker(message)}
          mayMakeInternal={isChangeable(message) && ticket.canWork && message.authorId === user.id && !message.internal}
          mayRemove={isChangeable(message) && moderates}
          mayReadOriginal={ticket.canWork}
        />
        {mailsOf[message.id] && <MailOutcome mails={mailsOf[message.id]} />}
      </Fragment>
    );
  };

  return (
    <View style={styles.fill}>
      <ScrollView
        ref={scroller}
        testID="thread"
        role="region"
        aria-label={t('tab.conversation')}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[gutter, styles.content]}
        {...scrolling}
      >
        {lead}
        <Message
          testID="description"
          message={opening}
          mayReadOriginal={ticket.canWork}
          attachments={attachments}
          mayRemove={isChangeable(opening) && moderates && description !== ''}
        />
        {missing}
        {folded > 0 && (
          <Button
            compact
            variant="tinted"
            icon="chevron-up"
            label={t('thread.earlier', { count: folded })}
            onPress={showEarlier}
          />
        )}
        {entries.slice(folded).map(draw)}
        <MailOutcome mails={mailsOf.other} />
        <RefusedNotice recordId={id} />
      </ScrollView>
      {away && (
        <View style={styles.floating}>
          <View style={[gutter, styles.jump]}>
            <Chip
              icon="arrow-down"
              selected={missed}
              label={t(missed ? 'thread.newer' : 'thread.newest')}
              onPress={jump}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fill: { flex: 1 },
  scroller: { outlineOffset: -2 },
  content: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
  line: { justifyContent: 'center', paddingHorizontal: space.sm, paddingVertical: space.xxs },
  shrinks: { flexShrink: 1 },
  floating: { position: 'absolute', bottom: space.xs, left: 0, right: 0, pointerEvents: 'box-none' },
  jump: { flexDirection: 'row', justifyContent: 'flex-end', pointerEvents: 'box-none' },
}));
