import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Inline, Pill, Stack, Text, Touchable } from '@/common/components';
import { makeStyles, type Tone } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import type { TicketFacts } from '../../hooks/detail/useTicket';
import { useIsUnsent } from '../../hooks/useShownTickets';
import { PRIORITY_LOOKS, priorityLabel, statusLabel } from '../../looks';
import { AlreadyReported } from '../duplicates/AlreadyReported';
import { StatusPill } from '../marks';
import { RelatedLinks } from './RelatedLinks';

export type PickedField = 'status' | 'priority' | 'assignee';

type WellProps = { field: PickedField; value: string; tone?: Tone; onPick?: (field: PickedField) => void };

const Well = memo(function Well({ field, value, tone, onPick }: WellProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  const label = t(`field.${field}`);
  const look = { testID: `ticket-${field}`, style: [styles.well, field === 'assignee' && styles.wider] };
  const content = (
    <>
      <Inline spread gap="xxs">
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.shrinks}>
          {label}
        </Text>
        {onPick && <Icon name="chevron-down" size={14} color="secondary" />}
      </Inline>
      <Text variant="label" weight="semibold" tone={tone} numberOfLines={1}>
        {value}
      </Text>
    </>
  );
  if (!onPick) return <View {...look}>{content}</View>;
  return (
    <Touchable aria-label={common('labelled', { label, value })} onPress={() => onPick(field)} {...look}>
      {content}
    </Touchable>
  );
});

/** A requester sees the status as a sentence. */
function Standing({ ticket: { id, status, assigneeName } }: { ticket: TicketFacts }) {
  const { t } = useTranslation(ticketDetailStrings);
  const styles = useStyles();
  const unsent = useIsUnsent(id);
  const sentence =
    status === 'open' && assigneeName
      ? t('standing.taken', { name: assigneeName })
      : t(`standing.${unsent ? 'unsent' : status}`);
  return (
    <Inline style={styles.standing}>
      {unsent ? (
        <Pill label={t('notSent')} tone="grey" testID="ticket-status" />
      ) : (
        <StatusPill status={status} testID="ticket-status" />
      )}
      <Text variant="bodySmall" color="secondary" style={styles.shrinks}>
        {sentence}
      </Text>
    </Inline>
  );
}

interface SummaryProps {
  ticket: TicketFacts;
  /** Left out when the ticket cannot be changed. */
  onPick?: (field: PickedField) => void;
  onFollowers: () => void;
}

export const Summary = memo(function Summary({ ticket, onPick, onFollowers }: SummaryProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const styles = useStyles();
  const { subject, status, priority, assigneeName, canWork } = ticket;
  const pressing = priority === 'urgent' || priority === 'high';
  return (
    <Stack gap="sm" style={styles.summary}>
      <Text selectable variant={subject.length > 70 ? 'rowTitle' : 'heading'} role="heading" testID="ticket-subject">
        {subject}
      </Text>
      <View>
        {canWork ? (
          <Inline style={styles.wells}>
            <Well
              field="status"
              value={ticket.originalStatus ? duplicateStrings.t('duplicate') : statusLabel(status)}
              onPick={onPick}
            />
            <Well
              field="priority"
              value={priorityLabel(priority)}
              tone={pressing ? PRIORITY_LOOKS[priority].tone : undefined}
              onPick={onPick}
            />
            <Well field="assignee" value={assigneeName ?? t('unassigned')} onPick={onPick} />
          </Inline>
        ) : ticket.originalStatus ? (
          <AlreadyReported ticket={ticket} />
        ) : (
          <Standing ticket={ticket} />
        )}
        <RelatedLinks ticket={ticket} onFollowers={onFollowers} />
      </View>
    </Stack>
  );
});

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  summary: { paddingTop: space.xs },
  wells: { alignItems: 'stretch' },
  well: {
    flex: 3,
    minHeight: size.touch,
    padding: space.sm,
    borderRadius: radius.well,
    backgroundColor: colors.well,
  },
  wider: { flex: 4 },
  standing: { paddingVertical: space.xs },
  shrinks: { flexShrink: 1 },
}));
