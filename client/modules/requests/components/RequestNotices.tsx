import { personNameOf } from '@schooldesk/contract/requests/answers';
import { useOnline } from '@/common/api/connection';
import { Banner, Icon, Inline, Stack, Text } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import type { ShownDetail } from '../hooks/unsent';
import { dateAhead } from '../looks';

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

/** Warns staff that the request is confidential, so that nobody mentions it or assigns it to the person concerned. */
export function ConfidentialNote({ request }: { request: ShownDetail }) {
  const { t } = useTranslation(requestStrings);
  if (!request.confidential) return null;
  return (
    <Inline gap="xs">
      <Icon name="lock-closed-outline" size={14} color="secondary" />
      <Stack grow>
        <Text variant="caption" color="secondary">
          {t('notice.confidential', { name: personNameOf(request) })}
        </Text>
      </Stack>
    </Inline>
  );
}

/** Whatever the reader must know before the details. */
export function RequestNotices({ request }: { request: ShownDetail }) {
  const { t } = useTranslation(requestStrings);
  const navigation = useAppNavigation();
  const online = useOnline();
  const { unsent, waitingFor } = request;
  if (unsent?.refusal) {
    const action = { label: t('notice.review'), onPress: () => navigation.navigate('Unsent') };
    return <Banner tone="red" message={t('notice.refused', { reason: unsent.refusal })} action={action} />;
  }
  if (unsent && !online) return <Banner tone="blue" icon="time-outline" message={t('notice.unsent')} />;
  if (waitingFor === 'nobody') return <Banner tone="red" message={t('notice.stranded')} />;
  if (waitingFor === 'requester' && request.canDecide) return <Banner tone="blue" message={t('notice.selfDeciding')} />;
  if (request.status === 'rejected')
    return <Banner tone="red" message={t('notice.rejected', { note: request.decisionNote })} />;
  if (request.carriedOut === false)
    return <Banner message={t('notice.notCarriedOut', { note: request.outcomeNote })} />;
  return <DeactivationPrompt request={request} />;
}
