import { READS_PEOPLE } from '@schooldesk/contract/people/rules';
import { isAboutStaff, personNameOf } from '@schooldesk/contract/requests/answers';
import { ADMINS } from '@schooldesk/contract/users/rules';
import { Banner, Icon, Inline, Stack, Text } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import type { ShownDetail } from '../hooks/unsent';
import { dateAhead } from '../looks';
import { WorkNotice } from './WorkNotice';

export function DeactivationPrompt({ request }: { request: ShownDetail }) {
  const { t } = useTranslation(requestStrings);
  const navigation = useAppNavigation();
  const account = request.accountToDeactivate;
  if (!account) return null;
  const action = {
    label: t('notice.deactivateAction'),
    onPress: () => navigation.navigate('User', { id: account.id }),
  };
  const date = dateAhead(request);
  const message = t(date ? 'notice.deactivateLater' : 'notice.deactivate', { name: account.name, date });
  return <Banner icon="key-outline" message={message} action={action} />;
}

function Note({ icon, children }: { icon: 'lock-closed-outline' | 'key-outline'; children: string }) {
  return (
    <Inline gap="xs">
      <Icon name={icon} size={14} color="secondary" />
      <Stack grow>
        <Text variant="caption" color="secondary">
          {children}
        </Text>
      </Stack>
    </Inline>
  );
}

/** Says whether the employee can see a change about them, so that nobody mentions it or counts on a secret that may be none. */
export function ConfidentialNote({ request }: { request: ShownDetail }) {
  const { t } = useTranslation(requestStrings);
  const navigation = useAppNavigation();
  const isAdmin = useAllows(ADMINS);
  const mayJoin = useAllows(READS_PEOPLE) && isAdmin;
  const { account, person, requesterName } = request;
  const name = personNameOf(request);
  // Until the server has it, nothing is known either way.
  if (!isAboutStaff(request) || request.timeline.length === 0) return null;
  if (request.confidential) {
    const key = account && account.name !== name ? 'notice.confidentialAs' : 'notice.confidential';
    return <Note icon="lock-closed-outline">{t(key, { name, account: account?.name })}</Note>;
  }
  if (account) return account.active ? null : <Note icon="key-outline">{t('notice.deactivated', { name })}</Note>;
  if (request.noAccount) return <Note icon="key-outline">{t('notice.noAccount', { name, requesterName })}</Note>;
  const join = person && { label: t('notice.join'), onPress: () => navigation.navigate('Person', { id: person.id }) };
  return (
    <Banner icon="lock-open-outline" message={t('notice.unlinked', { name })} action={(mayJoin && join) || undefined} />
  );
}

/** Whatever the reader must know before the details. */
export function RequestNotices({ request }: { request: ShownDetail }) {
  const { t } = useTranslation(requestStrings);
  const { unsent, waitingFor } = request;
  if (unsent) return unsent.refusal ? null : <Banner tone="blue" icon="time-outline" message={t('notice.unsent')} />;
  if (waitingFor === 'nobody') return <Banner tone="red" message={t('notice.stranded')} />;
  if (waitingFor === 'requester' && request.canDecide) return <Banner tone="blue" message={t('notice.selfDeciding')} />;
  if (request.status === 'rejected')
    return <Banner tone="red" message={t('notice.rejected', { note: request.decisionNote })} />;
  return (
    <>
      <WorkNotice request={request} />
      <DeactivationPrompt request={request} />
    </>
  );
}
