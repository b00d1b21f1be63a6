import { useEffect, useState } from 'react';
import { Button, Loading } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useAppNavigation } from '@/common/navigation';
import { currentScope, useSession } from '@/common/session/store';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ssoStartupStrings } from '@/i18n/en/sso.startup';
import { SignInLayout } from '@/modules/auth/components/SignInLayout';
import { ChooseAccount } from '../components/ChooseAccount';
import { useCallbackLink } from '../hooks/useCallbackLink';
import { isConfirmation } from '../services/callback';
import { handBackResult } from '../services/confirmation';
import { followCallback } from '../services/signOn';

/** Where a provider's result arrives, as a page or as an app link. */
export function CallbackScreen() {
  const link = useCallbackLink();
  return isConfirmation(link) ? <HandBack link={link} /> : <Completion key={link} link={link} />;
}

/** The screen that asked for this result is still open, in another window or underneath. */
function HandBack({ link }: { link: string }) {
  const { t } = useTranslation(ssoStartupStrings);
  const navigation = useAppNavigation();
  useEffect(() => handBackResult(link, () => navigation.goBack()), [link, navigation]);
  return <SignInLayout title={t('handedBack')} lead={t('handedBackLead')} />;
}

function Completion({ link }: { link: string }) {
  const { t } = useTranslation(ssoStartupStrings);
  const { t: common } = useTranslation(commonStrings);
  const navigation = useAppNavigation();
  const signedIn = useSession((session) => session.status === 'signedIn');
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    const before = currentScope();
    followCallback(link).then((outcome) => {
      // Navigation resets by itself when the account changes.
      if (outcome !== 'away' && currentScope() === before) navigation.popToTop();
    }, setError);
  }, [link, navigation]);

  if (!error) {
    return (
      <SignInLayout title={t('working')}>
        <Loading rows={2} />
      </SignInLayout>
    );
  }
  const failure = errorMessage(error);
  return (
    <SignInLayout title={t('failed')} lead={failure === t('failed') ? t('failedLead') : failure}>
      <Button label={signedIn ? common('frame.home') : t('backToSignIn')} onPress={() => navigation.popToTop()} />
      <ChooseAccount after={error} />
    </SignInLayout>
  );
}
