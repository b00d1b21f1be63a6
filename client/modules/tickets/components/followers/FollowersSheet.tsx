import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import { useState } from 'react';
import { Avatar, Button, Card, confirm, IconButton, ListItem, Sheet, Stack, Text } from '@/common/components';
import { useAccount } from '@/common/session/access';
import { newId } from '@/common/storage/ids';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { ticketPeopleStrings } from '@/i18n/en/tickets.people';
import { announceOutcome } from '@/modules/offline/services/wording';
import { useOutbox } from '@/sync';
import { useFollowers } from '../../hooks/detail/useFollowers';
import type { TicketFacts } from '../../hooks/detail/useTicket';
import { ticketName } from '../../looks';
import type { Named } from '../../services/changes';
import { followerItem } from '../../services/followers';
import { ColleaguePicker } from './ColleaguePicker';

interface FollowersSheetProps {
  ticket: TicketFacts;
  onClose: () => void;
  /** The user has stopped following a ticket that they saw for no other reason. */
  onLost?: () => void;
}

export function FollowersSheet({ ticket, onClose, onLost }: FollowersSheetProps) {
  const { t } = useTranslation(ticketPeopleStrings);
  const { t: detail } = useTranslation(ticketDetailStrings);
  const { user } = useAccount();
  const outbox = useOutbox();
  const followers = useFollowers(ticket);
  const [adding, setAdding] = useState(false);
  const ids = followers.map(({ id }) => id);
  const asked = ticket.requesterId === user.id;
  const chooses = ticket.canWork || asked;
  const full = ids.length >= TICKET_LIMITS.followers;
  const mayAdd = chooses && !full && ticket.status !== 'closed';

  async function store(who: Named, follows: boolean, afterwards?: () => void) {
    const { outcomes } = await outbox.enqueue(followerItem(ticket, who, follows, newId()));
    afterwards?.();
    const done = t(`followers.${follows ? 'added' : 'removed'}${who.id === user.id ? 'Self' : ''}`, {
      name: who.name,
      ticket: ticketName(ticket),
    });
    announceOutcome((await outcomes)[0], done);
  }
  const set = (...change: Parameters<typeof store>) => void store(...change).catch(toastFailure);

  async function stop() {
    if (chooses) return set(user, false);
    const title = t('followers.stopTitle', { ticket: ticketName(ticket) });
    if (!(await confirm({ title, message: t('followers.stopMessage'), confirmLabel: t('followers.stop') }))) return;
    set(user, false, () => {
      onClose();
      onLost?.();
    });
  }

  if (adding) {
    return (
      <ColleaguePicker
        exceptIds={[ticket.requesterId, ...ids]}
        onPick={(colleague) => set(colleague, true)}
        onClose={() => setAdding(false)}
      />
    );
  }
  const ownAction = ids.includes(user.id) ? (
    <Button variant="tinted" label={t('followers.stop')} onPress={stop} />
  ) : (
    mayAdd && !asked && <Button variant="tinted" label={t('followers.follow')} onPress={() => set(user, true)} />
  );
  const footer = (mayAdd || ownAction) && (
    <>
      {mayAdd && <Button icon="person-add-outline" label={t('followers.add')} onPress={() => setAdding(true)} />}
      {ownAction}
    </>
  );
  return (
    <Sheet testID="followers" title={t('followers.title')} onClose={onClose} footer={footer}>
      <Stack gap="sm">
        <Text variant="bodySmall" color="secondary">
          {t('followers.about')}
          {mayAdd && ticket.ofRequest && ` ${t('followers.ofRequest')}`}
          {chooses && full && ` ${t('followers.full', { count: TICKET_LIMITS.followers })}`}
        </Text>
        {followers.length > 0 && (
          <Card flush>
            {followers.map(({ id, name, active, waiting }) => (
              <ListItem
                key={id}
                title={id === user.id ? detail('me', { name }) : name}
                subtitle={waiting ? t('followers.waiting') : active ? undefined : t('followers.deactivated')}
                leading={<Avatar name={name} size={28} />}
                trailing={
                  chooses &&
                  id !== user.id && (
                    <IconButton
                      icon="close"
                      label={t('followers.remove', { name })}
                      onPress={() => set({ id, name }, false)}
                    />
                  )
                }
              />
            ))}
          </Card>
        )}
      </Stack>
    </Sheet>
  );
}
