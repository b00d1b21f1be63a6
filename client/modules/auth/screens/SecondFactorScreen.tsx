import type { Challenge, SessionGrant } from '@schooldesk/contract/auth/schemas';
import { useEffect, useState } from 'react';
import { api } from '@/common/api/client';
import { hasStatus } from '@/common/api/errors';
import { Button, Text } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { commonStrings } from '@/i18n/en/common';
import { CodeForm } from '../components/CodeForm';
import { SignInLayout } from '../components/SignInLayout';
import { EnrolmentKey } from '../components/EnrolmentKey';
import { DeadEnd } from '../components/LinkGate';
import { RecoveryCodes } from '../components/RecoveryCodes';
import { useNextStep } from '../hooks/useNextStep';
import { holdSignIn, pendingSignIn, signInOptions, type SignInTarget } from '../services/signIn';

export function SecondFactorScreen() {
  const { t } = useTranslation(authStrings);
  const [pending, setPending] = useState(pendingSignIn);
  // From here on it lasts only as long as this screen.
  useEffect(() => holdSignIn(undefined), []);
  if (!pending) return <DeadEnd title={t('code.expired')} lead={t('code.expiredLead')} />;
  return <CodeStep pending={pending} onExpired={() => setPending(undefined)} />;
}

function CodeStep({ pending, onExpired }: { pending: SignInTarget & Challenge; onExpired: () => void }) {
  const { t } = useTranslation(authStrings);
  const { t: common } = useTranslation(commonStrings);
  const { address, challenge, enrolment } = pending;
  const navigation = useAppNavigation();
  const follow = useNextStep();
  const [recovery, setRecovery] = useState(false);
  const [enrolled, setEnrolled] = useState<SessionGrant>();

  async function verify(code: string) {
    try {
      const grant = await api('POST /auth/second-factor', {
        address,
        body: { challenge, code, ...(await signInOptions(pending)) },
      });
      if (grant.recoveryCodes) setEnrolled(grant);
      else await follow(grant, pending);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      onExpired();
    }
  }

  if (enrolled?.recoveryCodes) {
    return (
      <SignInLayout title={t('recovery.title')}>
        <RecoveryCodes codes={enrolled.recoveryCodes} onSaved={() => follow(enrolled, pending)} />
      </SignInLayout>
    );
  }
  const cancel = <Button compact variant="text" label={common('cancel')} onPress={() => navigation.popToTop()} />;
  if (enrolment) {
    return (
      <SignInLayout title={t('enrol.title')} lead={t('enrol.required')}>
        <EnrolmentKey enrolment={enrolment} />
        <CodeForm onSubmit={verify} />
        {cancel}
      </SignInLayout>
    );
  }
  return (
    <SignInLayout title={t('code.title')} lead={t(recovery ? 'code.recoveryLead' : 'code.lead')}>
      <CodeForm key={String(recovery)} autoFocus recovery={recovery} onSubmit={verify} />
      <Button
        compact
        variant="text"
        label={t(recovery ? 'code.useApp' : 'code.useRecovery')}
        onPress={() => setRecovery(!recovery)}
      />
      {cancel}
      {recovery && (
        <Text variant="bodySmall" color="secondary" center>
          {t('code.lost')}
        </Text>
      )}
    </SignInLayout>
  );
}
