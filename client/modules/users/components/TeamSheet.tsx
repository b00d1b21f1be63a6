import { teamInput } from '@schooldesk/contract/users/inputs';
import type { Team } from '@schooldesk/contract/users/schemas';
import { useState } from 'react';
import { FormSheet, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { userStrings } from '@/i18n/en/users';
import { useCreateTeam, useDeleteTeam, useUpdateTeam } from '../services/api';
import { MemberList } from './MemberList';

export function TeamSheet({ team, onClose }: { team?: Team; onClose: () => void }) {
  const { t } = useTranslation(userStrings);
  const create = useCreateTeam();
  const edit = useUpdateTeam();
  const remove = useDeleteTeam();
  const [newMembers, setNewMembers] = useState<Team['members']>();
  const form = useSchemaForm(teamInput, { name: team?.name ?? '' });

  const submit = submitWith(form, async ({ name }) => {
    const body = { name, memberIds: newMembers?.map(({ id }) => id) };
    await (team ? edit.mutateAsync({ params: { id: team.id }, body }) : create.mutateAsync({ body }));
    onClose();
  });

  return (
    <FormSheet
      title={t(team ? 'teams.edit' : 'teams.add')}
      form={form}
      onSubmit={submit}
      alsoChanged={newMembers !== undefined}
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
      <MemberList members={newMembers ?? team?.members ?? []} onChange={setNewMembers} />
    </FormSheet>
  );
}
