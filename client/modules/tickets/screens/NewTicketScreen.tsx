import { newTicketInput } from '@schooldesk/contract/tickets/inputs';
import { Banner, Button, IconButton, Screen, Stack } from '@/common/components';
import { confirmDiscard, FormError, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { AttachField, uploadsOf, useAttach } from '@/modules/attachments';
import { KindField, StaffFields } from '../components/create/fields';
import { OpenOnAsset } from '../components/create/OpenOnAsset';
import { useNewTicket } from '../hooks/useNewTicket';
import { ticketPath } from '../looks';
import { newTicketItem } from '../services/changes';
import { BLANK_VIEW } from '../services/list/listView';

export function NewTicketScreen() {
  const { t } = useTranslation(ticketStrings);
  const navigation = useAppNavigation();
  const { wide } = useLayout();
  const ticket = useNewTicket(useParams<'NewTicket'>() ?? {});
  const { draft, body, works, worksQueue, queue, asset, requester, person, earlier } = ticket;
  const attach = useAttach(draft);
  // The draft holds the values, and the form only checks them.
  const form = useSchemaForm(newTicketInput, body, { values: body });
  const { control } = form;
  const { id } = draft;

  const save = submitWith(form, async (checked) => {
    await draft.send(
      newTicketItem(
        { ...checked, id },
        {
          queueName: queue?.name ?? null,
          requesterName: requester?.name ?? null,
          assetTag: asset?.tag ?? null,
          assetName: asset?.name ?? null,
        },
      ),
      ...uploadsOf(draft, { parentType: 'ticket', link: ticketPath(id) }),
    );
    if (!wide) return navigation.replace('Ticket', { id });
    const source = worksQueue ? { queueId: queue?.id } : { view: 'asked' };
    navigation.popTo('Tickets', { ...BLANK_VIEW, ...source, selected: id }, { merge: true });
  });
  const discard = async () => {
    if (await confirmDiscard()) await draft.clear();
  };

  const typedInto = (name: 'subject' | 'description' | 'location') => ({
    control,
    name,
    value: body[name],
    onChangeText: (text: string) => draft.set({ [name]: text }),
  });
  const description = (
    <TextControl
      multiline
      optional
      lines={3}
      label={t(works ? 'create.description' : 'create.more')}
      {...typedInto('description')}
    />
  );
  const location = (
    <TextControl optional label={t(works ? 'create.location' : 'create.where')} {...typedInto('location')} />
  );

  return (
    <Screen
      readable
      title={t(works ? 'create.title' : 'create.report')}
      actions={
        draft.dirty && (
          <IconButton icon="trash-outline" color="secondary" label={t('create.discard')} onPress={discard} />
        )
      }
      footer={
        <>
          <FormError control={control} />
          {ticket.requesterError && <Banner message={ticket.requesterError} />}
          <Button
            disabled={Boolean(ticket.requesterError)}
            label={t(works ? 'create.save' : 'create.send')}
            busy={attach.busy || form.formState.isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      {draft.unsaved && <Banner tone="amber" message={t('create.unsaved')} />}
      {earlier && (
        <Banner tone="indigo" icon="link-outline" message={t('create.followUp', { number: earlier.number })} />
      )}
      {person && <Banner tone="indigo" icon="person-outline" message={t('create.about', { name: person.name })} />}
      <Stack gap={works ? 'xs' : 'md'}>
        <TextControl
          autoFocus={wide}
          label={t(works ? 'create.subject' : 'create.what')}
          hint={works ? undefined : t('create.whatExample')}
          {...typedInto('subject')}
        />
        {works ? (
          <>
            {description}
            <StaffFields ticket={ticket} />
            {location}
          </>
        ) : (
          <>
            {body.assetId ? <OpenOnAsset assetId={body.assetId} /> : null}
            {location}
            <KindField ticket={ticket} />
            {description}
          </>
        )}
        <AttachField attach={attach} label={t('create.photos')} />
      </Stack>
    </Screen>
  );
}
