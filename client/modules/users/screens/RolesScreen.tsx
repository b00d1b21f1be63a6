import { mergeList } from '@schooldesk/contract/edits';
import { DEFAULT_ROLE_PERMISSIONS, type Permission, type RoleName } from '@schooldesk/contract/permissions';
import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { Banner, Button, Chip, ChipRow, Inline, QueryState, Screen, Text, toast } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { confirmDiscard, useDiscardGuard } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { userStrings } from '@/i18n/en/users';
import { roleOptions } from '../looks';
import { PermissionGroups } from '../components/PermissionGroups';
import { useRoles, useSaveRole } from '../services/api';

export function RolesScreen() {
  const { t } = useTranslation(userStrings);
  const { t: common } = useTranslation(commonStrings);
  const roles = useRoles();
  const [name, setName] = useState<RoleName>('requester');
  const [edit, setEdit] = useState<Record<'seen' | 'wanted', readonly Permission[]>>();
  const save = useSaveRole({
    onSuccess() {
      setEdit(undefined);
      toast.success(t('roles.saved'));
    },
  });
  const role = roles.data?.items.find((candidate) => candidate.name === name);
  const stored = role?.permissions ?? [];
  const granted = edit ? mergeList(edit.seen, edit.wanted, stored) : stored;
  const dirty = xor(stored, granted).length > 0;
  useDiscardGuard(dirty);

  const grant = (permissions: readonly Permission[]) => {
    save.reset();
    setEdit({ seen: stored, wanted: permissions });
  };
  const choose = async (next: RoleName) => {
    if (next === name || (dirty && !(await confirmDiscard()))) return;
    save.reset();
    setEdit(undefined);
    setName(next);
  };

  return (
    <Screen
      title={t('roles.title')}
      toolbar={
        <ChipRow>
          {roleOptions.map(({ value, label }) => (
            <Chip key={value} label={label} selected={value === name} onPress={() => choose(value)} />
          ))}
        </ChipRow>
      }
      footer={
        dirty && (
          <>
            {save.error && <Banner tone="red" message={errorMessage(save.error)} />}
            <Button
              label={common('save')}
              busy={save.isPending}
              onPress={() =>
                save.mutate({ params: { id: name }, body: { permissions: granted, seen: { permissions: stored } } })
              }
            />
          </>
        )
      }
    >
      <QueryState query={roles}>
        {() => (
          <>
            <Inline wrap spread>
              <Text variant="bodySmall" color="secondary">
                {t('roles.holders', { count: role?.userCount ?? 0 })}
              </Text>
              {xor(granted, DEFAULT_ROLE_PERMISSIONS[name]).length > 0 && (
                <Button
                  compact
                  variant="text"
                  label={t('roles.restore')}
                  onPress={() => grant(DEFAULT_ROLE_PERMISSIONS[name])}
                />
              )}
            </Inline>
            <PermissionGroups granted={granted} onChange={grant} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
