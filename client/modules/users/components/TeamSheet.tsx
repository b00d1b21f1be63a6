import { teamInput } from '@schooldesk/contract/users/inputs';
import type { Team } from '@schooldesk/contract/users/schemas';
import { useState } from 'react';
import { Button, confirm, Sheet } from '@/common/components';
import { confirmDiscard, FormError, showFormError, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { t as common } from '@/i18n/en/common';
import { t } from '@/i18n/en/users';
import { useApiMutation } from '@/sync';
import { MemberList } from './MemberList';

export function TeamSheet({ team, onClose }: { team?: Team; onClose: () => void }) {
  const create = useApiMutation('POST /teams', { topic: 'access' });
  const edit = useApiMutation('PATCH /teams/:id', { topic: 'access' });
  const remove = useApiMutation('DELETE /teams/:id', { topic: 'access' });
  const [newMembers, setNewMembers] = useState<Team['members']>();
  const form = useSchemaForm(teamInput, { name: team?.name ?? '' });
  const { isDirty, isSubmitting } = form.formState;

  const submit = submitWith(form, async ({ name }) => {
    const body = { name, memberIds: newMembers?.map(({ id }) => id) };
    await (team ? edit.mutateAsync({ params: { id: team.id }, body }) : create.mutateAsync({ body }));
    onClose();
  });
  const deleteTeam = async ({ id, name }: Team) => {
    const question = { title: t('teams.deleteTitle', { name }), message: t('teams.deleteMessage'), confirmLabel: common('delete'), danger: true };
    if (await confirm(question)) await remove.mutateAsync({ params: { id } }).then(onClose, (error: unknown) => showFormError(form, error));
  };
  const leave = async () => {
    if (!(isDirty || newMembers) || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      title={t(team ? 'teams.edit' : 'teams.add')}
      onClose={() => void leave()}
      footer={
        <>
          <FormError control={form.control} />
          <Button label={common('save')} busy={isSubmitting} onPress={submit} />
          {team && <Button variant="danger" label={t('teams.delete')} busy={remove.isPending} onPress={() => deleteTeam(team)} />}
        </>
      }
    >
      <TextControl control={form.control} name="name" label={t('name')} autoFocus={!team} autoComplete="off" onSubmitEditing={submit} />
      <MemberList members={newMembers ?? team?.members ?? []} onChange={setNewMembers} />
    </Sheet>
  );
}
