import { Banner, Button } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useSession } from '@/common/session/store';
import { useTranslation } from '@/i18n';
import { ssoStartupStrings } from '@/i18n/en/sso.startup';
import { useAttempt } from '@/modules/auth/hooks/useAttempt';
import { ProviderDidNotAsk, startSignOn } from '../services/signOn';

/** The way on after a provider would not ask who is there. Nothing for any other failure. */
export function ChooseAccount({ after }: { after: unknown }) {
  const { t } = useTranslation(ssoStartupStrings);
  const address = useSession((session) => session.workspace?.address);
  const { run, busy, error } = useAttempt();
  if (!address || !(after instanceof ProviderDidNotAsk)) return null;
  const start = async () => {
    await startSignOn({ address, sharedDevice: false, chooseAccount: true });
  };
  return (
    <>
      <Button variant="tinted" label={t('chooseAccount')} busy={busy} onPress={() => run(start)} />
      {error !== undefined && <Banner tone="red" message={errorMessage(error)} />}
    </>
  );
}
