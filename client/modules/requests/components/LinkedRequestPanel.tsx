import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { USES_REQUESTS } from '@schooldesk/contract/requests/rules';
import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { differenceBy } from 'es-toolkit';
import { Loading, QueryState, Stack, Text } from '@/common/components';
import { formatWritten } from '@/common/dates';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { Gallery } from '@/modules/attachments';
import { useRequest } from '../hooks/useRequest';
import { iconOf, statusLook, titleOf } from '../looks';
import { RequesterLeftNotice } from './ApprovalNotices';
import { Comment } from './Comment';
import { ConfidentialNote, DeactivationPrompt } from './RequestNotices';
import { WorkCard } from './WorkCard';

/** Shows what was agreed on the request, so that the technician need not open it. */
function Remarks({ request, ticketId }: { request: RequestDetail; ticketId: string }) {
  const { t } = useTranslation(requestStrings);
  const { approverName, decisionNote } = request;
  const inThread = request.tickets.find(({ id }) => id === ticketId)?.replies ?? [];
  const comments = differenceBy(request.comments, inThread, ({ id }) => id);
  if (comments.length === 0 && !decisionNote) return null;
  return (
    <Stack gap="sm" role="group" aria-label={t('work.remarks')}>
      <Text variant="overline" color="secondary">
        {t('work.remarks')}
      </Text>
      {approverName && decisionNote ? (
        <Comment author={approverName} when={t('work.onApproving')} body={decisionNote} />
      ) : null}
      {comments.map(({ id, authorName, body, ...times }) => (
        <Comment key={id} author={authorName} when={formatWritten(times)} body={body} />
      ))}
    </Stack>
  );
}

function Panel({ id, ticketId }: { id: string; ticketId: string }) {
  const { t } = useTranslation(requestStrings);
  const navigation = useAppNavigation();
  return (
    <QueryState query={useRequest(id)} loading={<Loading rows={1} />}>
      {(request) => (
        <WorkCard
          request={request}
          ticketId={ticketId}
          edge={statusLook(request).tone}
          link={{
            icon: iconOf(REQUEST_DEFINITIONS[request.type]),
            title: titleOf(request),
            subtitle: joinWithDots(t('request'), statusLook(request).label),
            onPress: () => navigation.navigate('Request', { id }),
          }}
        >
          <ConfidentialNote request={request} />
          <RequesterLeftNotice request={request} />
          <DeactivationPrompt request={request} />
          {/* The work needs the files that were added later as much as those that came with the form. */}
          <Gallery
            parentId={id}
            messageId={id}
            attachments={request.attachments.map((file) => ({ ...file, messageId: id }))}
          />
          <Remarks request={request} ticketId={ticketId} />
        </WorkCard>
      )}
    </QueryState>
  );
}

/** For the ticket screen. It draws nothing on a ticket that fulfils no request. */
export function LinkedRequestPanel({ ticket }: { ticket: { id: string; requestId: string | null } }) {
  const enabled = useAllows(USES_REQUESTS);
  return enabled && ticket.requestId ? <Panel id={ticket.requestId} ticketId={ticket.id} /> : null;
}
