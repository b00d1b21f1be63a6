import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { USES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { Loading, QueryState } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { t } from '@/i18n/en/requests';
import { Gallery } from '@/modules/attachments';
import { useRequest } from '../hooks/useRequest';
import { iconOf, joined, nameOf, statusLook } from '../looks';
import { DeactivationPrompt } from './RequestNotices';
import { WorkCard } from './WorkCard';

function Panel({ id }: { id: string }) {
  const navigation = useAppNavigation();
  return (
    <QueryState query={useRequest(id)} loading={<Loading rows={1} />}>
      {(request) => (
        <WorkCard
          request={request}
          edge={statusLook(request).tone}
          link={{
            icon: iconOf(REQUEST_DEFINITIONS[request.type]),
            title: nameOf(request.type),
            subtitle: joined(statusLook(request).label, t('work.approvedBy', { name: request.approverName })),
            onPress: () => navigation.navigate('Request', { id }),
          }}
        >
          <DeactivationPrompt account={request.accountToDeactivate} />
          <Gallery parentId={id} messageId={id} attachments={request.attachments} />
        </WorkCard>
      )}
    </QueryState>
  );
}

/** For the ticket screen. It draws nothing on a ticket that fulfils no request. */
export function LinkedRequestPanel({ ticket }: { ticket: { requestId: string | null } }) {
  const enabled = useAllows(USES_REQUESTS);
  return enabled && ticket.requestId ? <Panel id={ticket.requestId} /> : null;
}
