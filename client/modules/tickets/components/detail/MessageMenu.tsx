import type { TicketMessage } from '@schooldesk/contract/tickets/schemas';
import { ActionMenu, confirm } from '@/common/components';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { useMakeMessageInternal, useRemoveMessage } from '../../services/api';

type MessageMenuProps = { message: TicketMessage; mayMakeInternal?: boolean; mayRemove?: boolean };

/** For what was posted by mistake. Both need a connection: a retraction that waits would only seem to have happened. */
export function MessageMenu({ message, mayMakeInternal, mayRemove }: MessageMenuProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const options = { onError: toastFailure };
  const mutations = {
    makeInternal: useMakeMessageInternal(options),
    remove: useRemoveMessage(options),
  };
  const retract = async (how: keyof typeof mutations) => {
    const reach = message.sharedId ? ` ${duplicateStrings.t('audience.everywhere')}` : '';
    const question = { title: t(`thread.${how}Title`), message: t(`thread.${how}Message`) + reach };
    if (!(await confirm({ ...question, confirmLabel: t(`thread.${how}`), danger: how === 'remove' }))) return;
    mutations[how].mutate({ params: { id: message.ticketId, messageId: message.id } });
  };
  return (
    <ActionMenu
      label={t('thread.actions', { name: message.authorName })}
      actions={[
        mayMakeInternal && {
          label: t('thread.makeInternal'),
          icon: 'lock-closed-outline',
          onPress: () => retract('makeInternal'),
        },
        mayRemove && {
          label: t('thread.remove'),
          icon: 'trash-outline',
          danger: true,
          onPress: () => retract('remove'),
        },
      ]}
    />
  );
}
