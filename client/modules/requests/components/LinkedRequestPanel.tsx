import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { USES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { Loading, QueryState } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { Gallery } from '@/modules/attachments';
import { useRequest } from '../hooks/useRequest';
import { iconOf, joined, nameOf, statusLook, titleOf } from '../looks';
import { ConfidentialNote, DeactivationPrompt } from './RequestNotices';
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
            title: titleOf(request),
            subtitle: joined(nameOf(request.type), statusLook(request).label),
            onPress: () => navigation.navigate('Request', { id }),
          }}
        >
          <ConfidentialNote request={request} />
          <DeactivationPrompt account={request.accountToDeactivate} />
          {/* The work needs the files that were added later as much as those that came with the form. */}
          <Gallery
            parentId={id}
            messageId={id}
            attachments={request.attachments.map((file) => ({ ...file, messageId: id }))}
          />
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
