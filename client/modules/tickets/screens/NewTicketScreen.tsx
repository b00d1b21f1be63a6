import { useState } from 'react';
import { Banner, Button, IconButton, Inline, Screen, Stack } from '@/common/components';
import { confirmDiscard, FormError, submitWith } from '@/common/forms';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { AttachButtons, DraftFiles, uploadsOf, useAttach } from '@/modules/attachments';
import { ReportFields } from '../components/create/ReportFields';
import { StaffFields } from '../components/create/StaffFields';
import { useNewTicket } from '../hooks/useNewTicket';
import { ticketPath } from '../looks';
import { newTicketItem } from '../services/changes';
import { BLANK_VIEW } from '../services/list/listView';

export function NewTicketScreen() {
  const { t } = useTranslation(ticketStrings);
  const navigation = useAppNavigation();
  const { wide } = useLayout();
  const ticket = useNewTicket(useParams<'NewTicket'>() ?? {});
  const { draft, form, works, worksQueue, queue, asset, requester, person, earlier } = ticket;
  const attach = useAttach(draft);
  const [askedSchool, setAskedSchool] = useState(false);
  const askingSchool = askedSchool && ticket.lacksSchool;
  const { id } = draft;

  const save = submitWith(form, async (checked) => {
    // Asked once and not required: some staff belong to no school.
    if (ticket.lacksSchool && !askedSchool) return setAskedSchool(true);
    await draft.send(
      newTicketItem(
        { ...checked, id },
        {
          queueName: (works ? queue?.name : null) ?? null,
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

  const saveButton = (
    <Button
      disabled={Boolean(ticket.requesterError)}
      label={t(works ? 'create.save' : askingSchool ? 'create.sendAnyway' : 'create.send')}
      busy={attach.busy || form.formState.isSubmitting}
      onPress={save}
    />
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
          <FormError control={form.control} />
          {ticket.requesterError && <Banner message={ticket.requesterError} />}
          {!works && <DraftFiles attach={attach} />}
          {works ? (
            saveButton
          ) : (
            <Inline>
              <AttachButtons attach={attach} />
              <Stack grow>{saveButton}</Stack>
            </Inline>
          )}
        </>
      }
    >
      {draft.unsaved && <Banner tone="amber" message={t('create.unsaved')} />}
      {earlier && (
        <Banner tone="indigo" icon="link-outline" message={t('create.followUp', { number: earlier.number })} />
      )}
      {person && <Banner tone="indigo" icon="person-outline" message={t('create.about', { name: person.name })} />}
      {works ? (
        <StaffFields ticket={ticket} attach={attach} />
      ) : (
        <ReportFields ticket={ticket} attach={attach} askingSchool={askingSchool} />
      )}
    </Screen>
  );
}
