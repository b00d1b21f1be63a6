import { RECENT_SIGN_IN_HOURS } from '@schooldesk/contract/auth/rules';
import type { Security } from '@schooldesk/contract/auth/schemas';
import { useEffect } from 'react';
import { QueryState, Sheet, Text } from '@/common/components';
import { useAccount } from '@/common/session/access';
import { answerWaitingCalls, useWaitingCalls } from '@/common/session/signInAgain';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { ConfirmWithOrganization } from '@/modules/sso/components/ConfirmWithOrganization';
import { useSecurity } from '../services/api';
import { confirmSession } from '../services/security';
import { PasswordCheck } from './PasswordCheck';

const giveUp = () => answerWaitingCalls(false);
const goOn = () => answerWaitingCalls(true);

/** Opens over whatever made a call that needs a recent sign-in. */
export function SignInAgain() {
  const asked = useWaitingCalls((waiting) => waiting.length > 0);
  useEffect(() => giveUp, []);
  return asked && <SignInAgainSheet />;
}

function SignInAgainSheet() {
  const { t } = useTranslation(authStrings);
  const security = useSecurity();
  return (
    <Sheet title={t('again.title')} testID="sign-in-again" onClose={giveUp}>
      <Text color="secondary">{t('again.lead', { count: RECENT_SIGN_IN_HOURS })}</Text>
      <QueryState query={security}>{(ways) => <Ways {...ways} />}</QueryState>
    </Sheet>
  );
}

function Ways({ usesPassword, usesSingleSignOn, hasAuthenticator }: Security) {
  const { ssoEnabled } = useAccount().workspace;
  return (
    <>
      {usesPassword && (
        <PasswordCheck withCode={hasAuthenticator} onSubmit={(proof) => confirmSession(proof).then(goOn)} />
      )}
      {(!usesPassword || (ssoEnabled && usesSingleSignOn)) && (
        <ConfirmWithOrganization variant={usesPassword ? 'tinted' : 'solid'} onConfirmed={goOn} />
      )}
    </>
  );
}
