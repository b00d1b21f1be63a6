import { HANDLES_HELD_MAIL } from '@schooldesk/contract/mail/heldRules';
import { Banner } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { heldMailStrings } from '@/i18n/en/heldMail';
import { useHeldMailCount } from '../services/api';

/** The way to held mail. It draws nothing while none waits, and so nothing on a desk without mail. */
export function HeldMailNotice() {
  const { t } = useTranslation(heldMailStrings);
  const navigation = useAppNavigation();
  const count = useHeldMailCount(useAllows(HANDLES_HELD_MAIL)).data?.count;
  if (!count) return null;
  const action = { label: t('review'), onPress: () => navigation.navigate('HeldMail') };
  return <Banner icon="mail-outline" message={t('count', { count })} action={action} />;
}
