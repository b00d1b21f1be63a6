import { useEffect, useState } from 'react';
import { Button, Loading } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useAppNavigation } from '@/common/navigation';
import { currentScope, useSession } from '@/common/session/store';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ssoStartupStrings } from '@/i18n/en/sso.startup';
import { SignInLayout } from '@/modules/auth/components/SignInLayout';
import { useCallbackLink } from '../hooks/useCallbackLink';
import { followCallback } from '../services/signOn';

/** Where a provider's result arrives, as a page or as an app link. */
export function CallbackScreen() {
  const link = useCallbackLink();
  return <Completion key={link} link={link} />;
}

function Completion({ link }: { link: string }) {
  const { t } = useTranslation(ssoStartupStrings);
  const { t: common } = useTranslation(commonStrings);
  const navigation = useAppNavigation();
  const signedIn = useSession((session) => session.status === 'signedIn');
  const [failure, setFailure] = useState<string>();

  useEffect(() => {
    const before = currentScope();
    followCallback(link).then(
      (outcome) => {
        // Navigation resets by itself when the account changes.
        if (outcome !== 'away' && currentScope() === before) navigation.popToTop();
      },
      (error: unknown) => setFailure(errorMessage(error)),
    );
  }, [link, navigation]);

  if (!failure) {
    return (
      <SignInLayout title={t('working')}>
        <Loading rows={2} />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout title={t('failed')} lead={failure === t('failed') ? t('failedLead') : failure}>
      <Button label={signedIn ? common('frame.home') : t('backToSignIn')} onPress={() => navigation.popToTop()} />
    </SignInLayout>
  );
}
