import { teamInput } from '@schooldesk/contract/users/inputs';
import type { Team } from '@schooldesk/contract/users/schemas';
import { Controller } from 'react-hook-form';
import { FormSheet, submitWith, TextControl, useEditForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { userStrings } from '@/i18n/en/users';
import { useCreateTeam, useDeleteTeam, useUpdateTeam } from '../services/api';
import { groupOf } from '../services/members';
import { MemberList } from './MemberList';

export function TeamSheet({ team, onClose }: { team?: Team; onClose: () => void }) {
  const { t } = useTranslation(userStrings);
  const create = useCreateTeam();
  const patch = useUpdateTeam();
  const remove = useDeleteTeam();
  const members = team?.members ?? [];
  const { form, save } = useEditForm(teamInput, { name: team?.name ?? '', memberIds: members.map(({ id }) => id) });

  const submit = submitWith(form, async (body) => {
    await save(body, { id: team?.id, create, patch });
    onClose();
  });

  return (
    <FormSheet
      title={t(team ? 'teams.edit' : 'teams.add')}
      form={form}
      onSubmit={submit}
      removal={
        team && {
          label: t('teams.delete'),
          title: t('teams.deleteTitle', { name: team.name }),
          message: t('teams.deleteMessage'),
          remove: () => remove.mutateAsync({ params: { id: team.id } }),
        }
      }
      onClose={onClose}
    >
      <TextControl
        control={form.control}
        name="name"
        label={t('name')}
        autoFocus={!team}
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <Controller
        control={form.control}
        name="memberIds"
        render={({ field }) => (
          <MemberList group={groupOf(team)} known={members} ids={field.value ?? []} onChange={field.onChange} />
        )}
      />
    </FormSheet>
  );
}
