import type { Security } from '@schooldesk/contract/auth/schemas';
import { useState } from 'react';
import { Banner, Card, ListItem, Pill, QueryState, Screen, Section, Stack } from '@/common/components';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { useRefresh } from '@/sync';
import { AuthenticatorSheet } from '../components/AuthenticatorSheet';
import type { AuthenticatorTask } from '../hooks/useAuthenticatorTask';
import { ChangePasswordSheet } from '../components/ChangePasswordSheet';
import { SessionList } from '../components/SessionList';
import { useSecurity } from '../services/api';

type Task = AuthenticatorTask | 'password';

export function SecurityScreen() {
  const { t } = useTranslation(authStrings);
  const security = useSecurity();
  const refresh = useRefresh();
  const [task, setTask] = useState<Task>();
  const close = () => {
    setTask(undefined);
    void refresh();
  };
  return (
    <Screen readable title={t('security.title')} onRefresh={() => refresh()}>
      <Stack gap="xl">
        <Section title={t('security.signingIn')}>
          <QueryState query={security}>{(data) => <Tasks security={data} onStart={setTask} />}</QueryState>
        </Section>
        <SessionList />
      </Stack>
      {task === 'password' ? (
        <ChangePasswordSheet onClose={close} />
      ) : (
        task && <AuthenticatorSheet task={task} onClose={close} />
      )}
    </Screen>
  );
}

function Tasks({ security, onStart }: { security: Security; onStart: (task: Task) => void }) {
  const { t } = useTranslation(authStrings);
  const { usesPassword, hasAuthenticator, recoveryCodesLeft, secondFactorRequired } = security;
  if (!usesPassword) return <Banner tone="blue" message={t('security.byProvider')} />;
  return (
    <Card flush>
      <ListItem
        icon="key-outline"
        title={t('security.changePassword')}
        subtitle={t('security.changePasswordHint')}
        onPress={() => onStart('password')}
      />
      <ListItem
        icon="shield-checkmark-outline"
        title={t('security.authenticator')}
        subtitle={t(hasAuthenticator ? 'security.move' : 'security.add')}
        trailing={
          <Pill
            tone={hasAuthenticator ? 'green' : 'grey'}
            label={t(hasAuthenticator ? 'security.on' : 'security.off')}
          />
        }
        onPress={() => onStart('enrol')}
      />
      {hasAuthenticator && (
        <ListItem
          icon="list-outline"
          title={t('security.recoveryCodes')}
          subtitle={t('security.codesLeft', { count: recoveryCodesLeft })}
          onPress={() => onStart('replaceCodes')}
        />
      )}
      {hasAuthenticator && !secondFactorRequired && (
        <ListItem icon="shield-outline" tone="red" title={t('security.remove')} onPress={() => onStart('remove')} />
      )}
    </Card>
  );
}
