import { useState } from 'react';
import { Button, Card, IconButton, Inline, Pill, Stack, Text } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { copyText } from '@/common/device/clipboard';
import { makeStyles, type Tone } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { offlineStrings } from '@/i18n/en/offline';
import { useWorkedQueues } from '@/modules/queues/services/api';
import { useTicketRecord } from '@/modules/tickets/services/api';
import { useSaveKeptFile, useUploadProgress, type OutboxItem } from '@/sync';
import { editableOf } from '@/sync/outbox/renewal';
import type { UnreadableItem } from '@/sync/outbox/types';
import { useUnsentActions } from '../hooks/useUnsentActions';
import { isChoice, isConflict, isHopeless, isOnClosedTicket, isOnLostTicket } from '../services/items';
import { holdText } from '../services/wording';
import { ConflictSheet } from './ConflictSheet';
import { EditSheet } from './EditSheet';
import { FieldValue } from './FieldValue';

const TONES = { waiting: 'blue', held: 'grey', refused: 'red', conflict: 'amber', unreadable: 'red' } satisfies Record<
  string,
  Tone
>;

function Heading({ title, detail, state }: { title: string; detail: string; state: keyof typeof TONES }) {
  const { t } = useTranslation(offlineStrings);
  return (
    <Inline>
      <Stack grow gap="xxs">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </Stack>
      <Pill label={t(`state.${state}`)} tone={TONES[state]} />
    </Inline>
  );
}

type ToolsProps = { text?: string; onOpen?: () => void; onSave?: () => unknown; onDiscard: () => unknown };

function Tools({ text, onOpen, onSave, onDiscard }: ToolsProps) {
  const { t } = useTranslation(offlineStrings);
  const styles = useStyles();
  return (
    <Inline gap="xxs" style={styles.tools}>
      {onOpen && <IconButton icon="open-outline" color="action" label={t('action.open')} onPress={onOpen} />}
      {text ? (
        <IconButton icon="copy-outline" color="action" label={t('action.copy')} onPress={() => copyText(text)} />
      ) : null}
      {onSave && <IconButton icon="download-outline" color="action" label={t('action.save')} onPress={onSave} />}
      <IconButton icon="trash-outline" color="danger" label={t('action.discard')} onPress={onDiscard} />
    </Inline>
  );
}

function FollowUpButton({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation(offlineStrings);
  const actions = useUnsentActions();
  const closed = useTicketRecord(ticketId);
  return (
    <Button
      compact
      label={t('action.followUp')}
      onPress={() => actions.moveToFollowUp(ticketId, { subject: closed.data?.subject })}
    />
  );
}

function NewTicketButton({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation(offlineStrings);
  const actions = useUnsentActions();
  const queue = useWorkedQueues().data?.items[0];
  if (!queue) return null;
  return (
    <Button
      compact
      variant="tinted"
      label={t('action.newTicket')}
      onPress={() => actions.moveToFollowUp(ticketId, { queue })}
    />
  );
}

export function UnsentCard({ item }: { item: OutboxItem }) {
  const { t } = useTranslation(offlineStrings);
  const { t: common } = useTranslation(commonStrings);
  const actions = useUnsentActions();
  const saveFile = useSaveKeptFile();
  const progress = useUploadProgress(item.id);
  const [sheet, setSheet] = useState<'edit' | 'conflict'>();
  const { text, link, file, refusal, hold } = item;
  const state = isConflict(item) ? 'conflict' : refusal ? 'refused' : hold ? 'held' : 'waiting';
  const canRetry = state === 'refused' && !isHopeless(item);
  const details = [
    formatDateTime(item.createdAt),
    progress !== undefined && t('uploading', { percent: Math.round(progress * 100) }),
  ];
  const closeSheet = () => setSheet(undefined);

  return (
    <Card testID="unsent-item" edge={TONES[state]}>
      <Heading title={item.label} detail={details.filter(Boolean).join(' · ')} state={state} />
      {isChoice(item) && (
        <Inline>
          <Text color="secondary">{t('setTo')}</Text>
          <FieldValue field={item.body.field} value={item.body.to} name={item.shown?.toName} />
        </Inline>
      )}
      {text ? (
        <Text selectable numberOfLines={8}>
          {text}
        </Text>
      ) : null}
      {refusal && (
        <Text variant="label" tone={TONES[state]}>
          {refusal.detail}
        </Text>
      )}
      {hold && (
        <Text variant="bodySmall" color="secondary">
          {holdText(hold)}
        </Text>
      )}
      <Inline wrap>
        {state === 'conflict' && <Button compact label={t('action.compare')} onPress={() => setSheet('conflict')} />}
        {isOnClosedTicket(item) && <FollowUpButton ticketId={item.lane} />}
        {canRetry && <Button compact label={t('action.retry')} onPress={() => actions.retry(item)} />}
        {isOnLostTicket(item) && <NewTicketButton ticketId={item.lane} />}
        {canRetry && editableOf(item) && (
          <Button compact variant="tinted" label={common('edit')} onPress={() => setSheet('edit')} />
        )}
        <Tools
          text={text}
          onOpen={link ? () => actions.open(link) : undefined}
          onSave={file && (() => saveFile(file))}
          onDiscard={() => actions.discard(item)}
        />
      </Inline>
      {sheet === 'edit' && <EditSheet item={item} onClose={closeSheet} />}
      {sheet === 'conflict' && isConflict(item) && <ConflictSheet conflict={item} onClose={closeSheet} />}
    </Card>
  );
}

export function UnreadableCard({ item }: { item: UnreadableItem }) {
  const { t } = useTranslation(offlineStrings);
  const actions = useUnsentActions();
  return (
    <Card testID="unsent-item" edge={TONES.unreadable}>
      <Heading title={t('unreadableTitle')} detail={t('unreadable')} state="unreadable" />
      <Text selectable variant="code" numberOfLines={6}>
        {item.raw}
      </Text>
      <Tools text={item.raw} onDiscard={() => actions.discardUnreadable(item.id)} />
    </Card>
  );
}

const useStyles = makeStyles(() => ({ tools: { marginLeft: 'auto' } }));
