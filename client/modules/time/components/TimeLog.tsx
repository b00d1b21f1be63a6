import type { TimeEntry } from '@schooldesk/contract/time/schemas';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar, Button, EmptyState, IconButton, Inline, ListItem, Stack, Text } from '@/common/components';
import { formatDateTime, formatMinutes } from '@/common/dates';
import { useAccount } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { timeStrings } from '@/i18n/en/time';
import { PendingMark } from '@/modules/tickets/components/marks';
import type { Shown, ShownDetail } from '@/modules/tickets/services/overlay';
import { useTimers } from '../hooks/useTimers';
import { showTimerPrompt } from '../services/prompts';
import { Clock } from './Clock';
import { CorrectTimeSheet } from './EntrySheets';

function EntryLine({ entry, onCorrect }: { entry: Shown<TimeEntry>; onCorrect?: () => void }) {
  const { t } = useTranslation(timeStrings);
  const styles = useStyles();
  const time = formatMinutes(entry.minutes);
  return (
    <Inline gap="md" testID="time-entry" style={styles.entry}>
      <Avatar name={entry.userName} size={32} />
      <Stack gap="xxs" grow>
        <Text variant="label">{entry.userName}</Text>
        {entry.note ? <Text variant="bodySmall">{entry.note}</Text> : null}
        {entry.waiting ? (
          <PendingMark id={entry.id} />
        ) : (
          <Text variant="caption" color="secondary">
            {formatDateTime(entry.startedAt ?? entry.createdAt)}
          </Text>
        )}
      </Stack>
      {onCorrect && (
        <IconButton icon="create-outline" color="secondary" label={t('correctEntry', { time })} onPress={onCorrect} />
      )}
      <Text variant="rowTitle">{time}</Text>
    </Inline>
  );
}

/** A ticket's total and its entries, newest first. Without `onLog` it is read-only. */
export function TimeLog({ ticket, onLog }: { ticket: ShownDetail; onLog?: () => void }) {
  const { t } = useTranslation(timeStrings);
  const styles = useStyles();
  const { user } = useAccount();
  const { running } = useTimers();
  const [correcting, setCorrecting] = useState<TimeEntry | null>(null);
  const timer = running?.ticketId === ticket.id ? running : null;
  const mayCorrect = (entry: Shown<TimeEntry>) => onLog && entry.userId === user.id && !entry.waiting;

  return (
    <Stack gap="sm">
      <Inline spread wrap style={styles.total}>
        <View>
          <Text variant="overline" color="secondary">
            {t('total')}
          </Text>
          <Text variant="title" testID="total-time">
            {formatMinutes(ticket.totalMinutes)}
          </Text>
        </View>
        {onLog && <Button compact icon="add" label={t('log')} onPress={onLog} />}
      </Inline>
      {timer && (
        <ListItem
          icon="stopwatch-outline"
          title={t('running')}
          subtitle={t('runningSince', { time: formatDateTime(timer.startedAt) })}
          trailing={<Clock timer={timer} />}
          style={styles.running}
          onPress={() => showTimerPrompt({ timerId: timer.id, reason: 'stop' })}
        />
      )}
      {ticket.totalMinutes === 0 && !timer && (
        <EmptyState icon="stopwatch-outline" title={t('emptyTitle')} message={onLog && t('empty')} />
      )}
      <View>
        {[...ticket.timeEntries].reverse().map((entry) => (
          <EntryLine
            key={entry.id}
            entry={entry}
            onCorrect={mayCorrect(entry) ? () => setCorrecting(entry) : undefined}
          />
        ))}
      </View>
      {correcting && <CorrectTimeSheet entry={correcting} onClose={() => setCorrecting(null)} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  total: { padding: space.lg, borderRadius: radius.row, backgroundColor: colors.well },
  running: { paddingHorizontal: space.xs },
  entry: { padding: space.xs, paddingVertical: space.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
