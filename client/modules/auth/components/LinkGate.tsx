import { useEffect, useState, type ReactNode } from 'react';
import { isRefusal } from '@/common/api/errors';
import { Button, Loading } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useAppNavigation } from '@/common/navigation';
import { useSession } from '@/common/session/store';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { commonStrings } from '@/i18n/en/common';
import { useLinkToken } from '../hooks/useLinkToken';
import { SignInLayout } from './SignInLayout';

type LinkGateProps<Found> = {
  check: (token: string) => Promise<Found>;
  children: (token: string, found: Found) => ReactNode;
};

/** Checks a one-time link before its form shows, so that nobody fills in a form that cannot be sent. */
export function LinkGate<Found>(gate: LinkGateProps<Found>) {
  const { t } = useTranslation(authStrings);
  const token = useLinkToken();
  const [tries, setTries] = useState(0);
  if (!token) return <DeadEnd title={t('link.broken')} lead={t('link.incomplete')} />;
  return <CheckedLink key={`${tries}:${token}`} token={token} onRetry={() => setTries(tries + 1)} {...gate} />;
}

function CheckedLink<Found>({
  token,
  check,
  onRetry,
  children,
}: LinkGateProps<Found> & { token: string; onRetry: () => void }) {
  const { t } = useTranslation(authStrings);
  const { t: common } = useTranslation(commonStrings);
  const [outcome, setOutcome] = useState<{ found: Found } | { error: unknown }>();
  useEffect(() => {
    check(token).then(
      (found) => setOutcome({ found }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [check, token]);

  if (!outcome) {
    return (
      <SignInLayout title={t('link.checking')}>
        <Loading rows={2} />
      </SignInLayout>
    );
  }
  if ('found' in outcome) return children(token, outcome.found);
  if (isRefusal(outcome.error)) return <DeadEnd title={t('link.broken')} lead={outcome.error.detail} />;
  return (
    <SignInLayout title={common('error.title')} lead={errorMessage(outcome.error)}>
      <Button label={common('tryAgain')} onPress={onRetry} />
    </SignInLayout>
  );
}

/** A step that cannot go on, and the way back to where the app starts. */
export function DeadEnd({ title, lead }: { title: string; lead: string }) {
  const { t } = useTranslation(authStrings);
  const { t: common } = useTranslation(commonStrings);
  const navigation = useAppNavigation();
  const signedIn = useSession((session) => session.status === 'signedIn');
  return (
    <SignInLayout title={title} lead={lead}>
      <Button label={signedIn ? common('frame.home') : t('goToSignIn')} onPress={() => navigation.popToTop()} />
    </SignInLayout>
  );
}
