import { userInput } from '@schooldesk/contract/users/inputs';
import type { ManagedUser } from '@schooldesk/contract/users/schemas';
import { isEqual, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { Stack } from '@/common/components';
import { FormSheet, SelectControl, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { userStrings } from '@/i18n/en/users';
import { useGroupOptions } from '../hooks/useGroupOptions';
import { roleOptions } from '../looks';
import { useInviteUser, useUpdateUser } from '../services/api';

type UserSheetProps = {
  /** Without one, it invites. */ user?: ManagedUser;
  onSaved: (user: ManagedUser) => void;
  onClose: () => void;
};

export function UserSheet({ user, onSaved, onClose }: UserSheetProps) {
  const { t } = useTranslation(userStrings);
  const { t: common } = useTranslation(commonStrings);
  const [opened] = useState(user);
  const { teams, queues } = useGroupOptions();
  const invite = useInviteUser();
  const edit = useUpdateUser();
  const form = useSchemaForm(
    userInput,
    opened ?? { name: '', email: '', roles: ['requester'], teamIds: [], queueIds: [] },
  );
  const { control } = form;

  const submit = submitWith(form, async (values) => {
    if (!opened) return onSaved(await invite.mutateAsync({ body: values }));
    // Only what was changed is sent, so that another admin's edit of the rest stands.
    const body = pickBy(values, (value, field) => !isEqual(value, opened[field]));
    onSaved(await edit.mutateAsync({ params: { id: opened.id }, body }));
  });

  return (
    <FormSheet
      title={opened ? t('editTitle', { name: opened.name }) : t('inviteTitle')}
      form={form}
      onSubmit={submit}
      submitLabel={opened ? common('save') : t('invite')}
      onClose={onClose}
    >
      <Stack gap="sm">
        <TextControl
          control={control}
          name="name"
          label={t('name')}
          autoFocus={!opened}
          autoComplete="off"
          autoCapitalize="words"
        />
        <TextControl
          control={control}
          name="email"
          label={t('email')}
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
        <SelectControl multiple control={control} name="roles" label={t('roleList')} options={roleOptions} />
        {queues.length > 0 && (
          <SelectControl
            multiple
            control={control}
            name="queueIds"
            label={t('queues')}
            hint={t('queuesHint')}
            placeholder={common('none')}
            options={queues}
          />
        )}
        {teams.length > 0 && (
          <SelectControl
            multiple
            control={control}
            name="teamIds"
            label={t('teams.title')}
            hint={t('teamsHint')}
            placeholder={common('none')}
            options={teams}
          />
        )}
      </Stack>
    </FormSheet>
  );
}
