import type { Challenge } from '@schooldesk/contract/auth/schemas';
import { useEffect, useState } from 'react';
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
import { useSecondFactor } from '../hooks/useSecondFactor';
import { holdSignIn, pendingSignIn, type SignInTarget } from '../services/signIn';

export function SecondFactorScreen() {
  const { t } = useTranslation(authStrings);
  const [pending, setPending] = useState(pendingSignIn);
  // The challenge is now in this screen's state, so leaving the screen forgets it.
  useEffect(() => holdSignIn(undefined), []);
  if (!pending) return <DeadEnd title={t('code.expired')} lead={t('code.expiredLead')} />;
  return <CodeStep pending={pending} onExpired={() => setPending(undefined)} />;
}

function CodeStep({ pending, onExpired }: { pending: SignInTarget & Challenge; onExpired: () => void }) {
  const { t } = useTranslation(authStrings);
  const { t: common } = useTranslation(commonStrings);
  const { enrolment } = pending;
  const navigation = useAppNavigation();
  const [recovery, setRecovery] = useState(false);
  const { verify, recoveryCodes, finish } = useSecondFactor(pending, onExpired);

  if (recoveryCodes) {
    return (
      <SignInLayout title={t('recovery.title')}>
        <RecoveryCodes codes={recoveryCodes} onSaved={finish} />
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
