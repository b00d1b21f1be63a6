import { PERMISSIONS, type Permission } from '@schooldesk/contract/permissions';
import { uniq } from 'es-toolkit/array';
import { View } from 'react-native';
import { Card, Text, Toggle } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { userStrings } from '@/i18n/en/users';

type Subject = Permission extends `${infer Name}.${string}` ? Name : never;

const GROUPS = {
  tickets: 'tickets',
  requests: 'requests',
  assets: 'lookup',
  people: 'lookup',
  students: 'lookup',
  knowledge: 'reference',
  licenses: 'reference',
  reports: 'reference',
  services: 'operations',
  alerts: 'operations',
  operations: 'operations',
  notifications: 'workspace',
  workspace: 'workspace',
} as const satisfies Record<Subject, string>;

const groupOf = (permission: Permission) => GROUPS[permission.split('.')[0] as Subject];

type PermissionGroupsProps = { granted: readonly Permission[]; onChange: (granted: Permission[]) => void };

export function PermissionGroups({ granted, onChange }: PermissionGroupsProps) {
  const { t } = useTranslation(userStrings);
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {uniq(Object.values(GROUPS)).map((group) => (
        <Card key={group} role="group" aria-label={t(`group.${group}`)} style={styles.group}>
          <Text variant="overline" color="secondary">
            {t(`group.${group}`)}
          </Text>
          {PERMISSIONS.filter((permission) => groupOf(permission) === group).map((permission) => (
            <Toggle
              key={permission}
              label={t(`permission.${permission}`)}
              value={granted.includes(permission)}
              onChange={(on) =>
                onChange(on ? [...granted, permission] : granted.filter((other) => other !== permission))
              }
            />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: size.listPane, gap: space.xxs },
}));
