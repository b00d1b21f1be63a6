import type { Attachment } from '@schooldesk/contract/attachments/schemas';
import type { TicketMessage } from '@schooldesk/contract/tickets/schemas';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar, Inline, Pill, Text } from '@/common/components';
import { formatWritten } from '@/common/dates';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { Gallery } from '@/modules/attachments';
import { CameByEmail } from '@/modules/heldMail/components/CameByEmail';
import type { Shown } from '../../services/overlay';
import { PendingMark } from '../marks';
import { LinkedText } from './LinkedText';
import { MessageMenu } from './MessageMenu';

interface MessageProps {
  message: Shown<TicketMessage>;
  attachments: readonly Attachment[];
  /** Written by someone other than the requester. */
  fromStaff?: boolean;
  mayMakeInternal?: boolean;
  mayRemove?: boolean;
  mayReadOriginal?: boolean;
  testID?: string;
}

/** A note differs from a reply in colour, edge and words, so that it is never told apart by colour alone. */
export const Message = memo(function Message({
  message,
  attachments,
  fromStaff,
  mayMakeInternal,
  mayRemove,
  mayReadOriginal,
  testID,
}: MessageProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const styles = useStyles();
  const { id, ticketId, authorName, body, internal, waiting } = message;
  return (
    <View
      role="article"
      testID={testID ?? (internal ? 'note' : 'reply')}
      style={[styles.bubble, fromStaff && styles.staff, internal && styles.note]}
    >
      <Inline style={styles.head}>
        <Inline wrap grow style={styles.byline}>
          <Inline style={styles.shrinks}>
            <View aria-hidden>
              <Avatar name={authorName} />
            </View>
            <Text variant="label" weight="semibold" numberOfLines={1} style={styles.shrinks}>
              {authorName}
            </Text>
          </Inline>
          {internal && <Pill tone="amber" icon="lock-closed" label={t('thread.note')} style={styles.pill} />}
          {!internal && message.sharedId ? (
            <Pill tone="violet" icon="people" label={duplicateStrings.t('audience.shared')} style={styles.pill} />
          ) : null}
          <View style={styles.time}>
            {waiting ? (
              <PendingMark id={id} />
            ) : (
              <Text variant="caption" color="secondary">
                {formatWritten(message)}
              </Text>
            )}
          </View>
        </Inline>
        {(mayMakeInternal || mayRemove) && (
          <View style={styles.menu}>
            <MessageMenu message={message} mayMakeInternal={mayMakeInternal} mayRemove={mayRemove} />
          </View>
        )}
      </Inline>
      {body ? (
        <LinkedText text={body} />
      ) : (
        <Text variant="bodySmall" color="secondary">
          {t('thread.noDescription')}
        </Text>
      )}
      <Gallery parentId={ticketId} messageId={id} attachments={attachments} />
      {message.byEmail && <CameByEmail ticketId={ticketId} messageId={id} offersOriginal={mayReadOriginal} />}
    </View>
  );
});

const useStyles = makeStyles(({ colors, tones, space, radius }) => ({
  bubble: {
    gap: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.well,
    borderRadius: radius.row,
    backgroundColor: colors.well,
  },
  staff: { borderColor: colors.divider, backgroundColor: colors.card },
  note: { borderStyle: 'dashed', borderColor: tones.amber.solid, backgroundColor: tones.amber.tint },
  head: { alignItems: 'flex-start', gap: 0 },
  byline: { rowGap: space.xs },
  shrinks: { flexShrink: 1, maxWidth: '100%' },
  pill: { marginHorizontal: -space.xs },
  time: { marginLeft: 'auto', flexShrink: 1 },
  menu: { marginVertical: -space.sm - space.xxs, marginRight: -space.sm },
}));
