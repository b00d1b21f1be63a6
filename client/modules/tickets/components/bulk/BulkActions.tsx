import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { useState } from 'react';
import { confirm, Icon, Inline, Text, Touchable, type IconName } from '@/common/components';
import { useShortcuts } from '@/common/keyboard';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { useAsSelected } from '../../hooks/list/useAsSelected';
import { useTicketActions } from '../../hooks/useTicketActions';
import { needsOwnAnswer, obstacleToResolving } from '../../services/bulk/obstacles';
import { runBulk, type BulkAction } from '../../services/bulk/run';
import { asDuplicateOf } from '../../services/duplicates';
import { bindKeys, BULK_KEYS, namesOf } from '../../services/keyMap';
import { OriginalPicker } from '../duplicates/OriginalPicker';
import { AssigneePicker, MovePicker, PriorityPicker } from '../pickers';
import { BulkReply } from './BulkReply';

type ActionName = keyof typeof BULK_KEYS;

const ICONS: Record<ActionName, IconName> = {
  assign: 'person-add-outline',
  priority: 'flag-outline',
  move: 'arrow-redo-outline',
  duplicate: 'copy-outline',
  reply: 'chatbubble-outline',
  resolve: 'checkmark-done-outline',
};

const bulk = true;

/** The bar under the list while several tickets are selected. */
export function BulkActions({ tickets: rows, onDone }: { tickets: Ticket[]; onDone: () => void }) {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const actions = useTicketActions();
  const selected = useAsSelected(rows);
  // A sheet acts on the tickets that were selected when it opened, even if one leaves the list meanwhile.
  const [sheet, setSheet] = useState<{ open: ActionName; tickets: Ticket[] } | null>(null);
  const { open, tickets = selected } = sheet ?? {};
  const close = () => setSheet(null);
  const none = tickets.length === 0;

  const run = (action: BulkAction, on = tickets) => {
    onDone();
    return runBulk(on, action);
  };
  const resolve = async () => {
    const question = { title: t('bulk.resolveTitle', { count: tickets.length }), message: t('bulk.resolveHint') };
    if (!(await confirm({ ...question, confirmLabel: t('bulk.resolve'), byEnter: true }))) return;
    await run({
      apply: (ticket) => actions.setStatus(ticket, { to: 'resolved', bulk }),
      obstacle: obstacleToResolving,
    });
  };
  const start = (name: ActionName) => (name === 'resolve' ? resolve() : setSheet({ open: name, tickets }));
  useShortcuts(bindKeys(BULK_KEYS, (name) => !none && (() => start(name))));

  return (
    <Inline gap="xxs" role="toolbar" aria-label={t('bulk.count', { count: tickets.length })}>
      {namesOf(BULK_KEYS).map((name) => (
        <Touchable key={name} disabled={none} style={styles.action} onPress={() => start(name)}>
          <Icon name={ICONS[name]} size={22} color="action" />
          <Text variant="labelSmall" color="action" maxFontSizeMultiplier={1.2}>
            {t(`bulk.${name}`)}
          </Text>
        </Touchable>
      ))}
      {open === 'assign' && (
        <AssigneePicker
          tickets={tickets.filter(({ canWork }) => canWork)}
          onPick={(assignee) => run({ apply: (ticket) => actions.assign(ticket, assignee, { bulk }) })}
          onClose={close}
        />
      )}
      {open === 'priority' && (
        <PriorityPicker
          onPick={(to) => run({ apply: (ticket) => actions.setPriority(ticket, to, { bulk }) })}
          onClose={close}
        />
      )}
      {open === 'move' && (
        <MovePicker
          onPick={(queue) => run({ apply: (ticket) => actions.move(ticket, queue, { bulk }) })}
          onClose={close}
        />
      )}
      {open === 'duplicate' && (
        <OriginalPicker
          tickets={tickets}
          onPick={(original, duplicates) => {
            const wish = { ...asDuplicateOf(original), bulk };
            return run({ apply: (ticket) => actions.setStatus(ticket, wish), obstacle: needsOwnAnswer }, duplicates);
          }}
          onClose={close}
        />
      )}
      {open === 'reply' && <BulkReply tickets={tickets} onClose={close} />}
    </Inline>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    minHeight: size.input,
    borderRadius: radius.well,
  },
}));
