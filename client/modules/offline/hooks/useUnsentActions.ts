import { useLinkTo } from '@react-navigation/native';
import { confirm, toast } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { newId } from '@/common/storage/ids';
import { useTranslation } from '@/i18n';
import { offlineStrings } from '@/i18n/en/offline';
import type { Named } from '@/modules/tickets/services/changes';
import { timerEndsFor } from '@/modules/time/services/timers';
import { type OutboxItem, useOutbox } from '@/sync';
import { followUpItems } from '../services/followUp';
import { dependentsOf } from '../services/items';

/** Storage can refuse any of these. The item then stays as it was. */
async function reported(action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    toast.error(errorMessage(error));
    return false;
  }
}

function confirmDiscard(...sentences: (string | false)[]): Promise<boolean> {
  const message = [offlineStrings.t('discard.message'), ...sentences].filter(Boolean).join(' ');
  return confirm({
    title: offlineStrings.t('discard.title'),
    message,
    confirmLabel: offlineStrings.t('action.discard'),
    danger: true,
  });
}

export function useUnsentActions() {
  const { t } = useTranslation(offlineStrings);
  const outbox = useOutbox();
  const linkTo = useLinkTo();
  const unsent = () => outbox.state.getState().items.filter(({ state }) => state !== 'sent');

  return {
    open: linkTo,
    retry: (item: OutboxItem, text?: string) => reported(() => outbox.retry(item.id, text)),
    keepServerVersion: (item: OutboxItem) =>
      reported(() => outbox.discard(item.id, ...dependentsOf(item, unsent()).map(({ id }) => id))),

    async discard(item: OutboxItem) {
      const dependents = dependentsOf(item, unsent());
      const confirmed = await confirmDiscard(
        dependents.length > 0 && t('discard.dependents', { count: dependents.length }),
        item.state === 'waiting' && t('discard.inDoubt'),
      );
      // The item may have been sent while the user was confirming. Its dependent items can then still be sent, so they
      // are kept.
      if (!confirmed || !unsent().some(({ id }) => id === item.id)) return;
      await reported(async () => {
        await outbox.enqueue(...timerEndsFor(item, t('discard.timer')));
        await outbox.discard(item.id, ...dependents.map(({ id }) => id));
      });
    },

    async discardUnreadable(id: string) {
      if (await confirmDiscard()) await reported(() => outbox.discard(id));
    },

    /** With `queue`, the new ticket goes there and has no link, for when the user no longer works the old one. */
    async moveToFollowUp(
      oldId: string,
      { subject = t('followUp.subject'), queue }: { subject?: string; queue?: Named },
    ) {
      const message = queue ? t('followUp.unlinked', { queue: queue.name }) : t('followUp.message');
      const question = { title: t('followUp.title'), message };
      if (!(await confirm({ ...question, confirmLabel: t('followUp.confirm') }))) return;
      const stranded = unsent().filter(({ lane }) => lane === oldId);
      if (stranded.length === 0) return;
      const origin = queue ? { queueId: queue.id } : { followUpOfId: oldId };
      const followUp = { id: newId(), origin, subject, label: t('followUp.label', { subject }) };
      await reported(async () => {
        await outbox.enqueue(...followUpItems(followUp, stranded, newId));
        await outbox.discard(...stranded.map(({ id }) => id));
        linkTo(`/tickets/${followUp.id}`);
      });
    },
  };
}
