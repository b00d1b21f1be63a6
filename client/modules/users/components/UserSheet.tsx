import type { ManagedUser } from '@schooldesk/contract/users/schemas';
import { useState } from 'react';
import { Stack } from '@/common/components';
import { FormSheet, SelectControl, TextControl } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { schoolStrings } from '@/i18n/en/schools';
import { userStrings } from '@/i18n/en/users';
import { SchoolControl } from '@/modules/schools/components/SchoolControl';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import { useGroupOptions } from '../hooks/useGroupOptions';
import { EMAIL_OWNERS, useUserForm } from '../hooks/useUserForm';
import { roleOptions } from '../looks';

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
  const { form, submit, asksOwner } = useUserForm(opened, onSaved);
  const { control } = form;
  const { t: schools } = useTranslation(schoolStrings);
  const named = useSchools().nameOf(opened?.schoolId ? null : opened?.namedSchoolId);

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
        {asksOwner && (
          <SelectControl
            control={control}
            name="emailOwner"
            label={t('emailOwner.label')}
            hint={t('emailOwner.hint')}
            options={EMAIL_OWNERS.map((value) => ({ value, label: t(`emailOwner.${value}`) }))}
          />
        )}
        <SelectControl multiple control={control} name="roles" label={t('roleList')} options={roleOptions} />
        <SchoolControl
          optional
          control={control}
          name="schoolId"
          hint={named && schools('own.namedHint', { school: named })}
        />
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
