import { OPEN_STATUSES } from '@schooldesk/contract/requests/rules';
import type { RequestDetail, ServiceRequest } from '@schooldesk/contract/requests/schemas';
import { Banner } from '@/common/components';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { approvalStrings } from '@/i18n/en/requests.approval';
import { deciderName } from '../services/stages';

export const hasLostRequester = ({ requesterActive, status }: ServiceRequest) =>
  requesterActive === false && OPEN_STATUSES.includes(status);

export function RequesterLeftNotice({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation(approvalStrings);
  if (!hasLostRequester(request)) return null;
  return <Banner icon="person-remove-outline" message={t('notice.requesterLeft', { name: request.requesterName })} />;
}

/** Says why an undecided request wants something of the reader, where that is not plain. */
export function ApprovalNotice({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(approvalStrings);
  const { user } = useAccount();
  const { status, coveringFor, canOverride, requesterId, comments, timeline } = request;
  if (status !== 'submitted') return null;
  if (coveringFor) return <Banner tone="blue" message={t('notice.covering', { name: coveringFor })} />;
  if (canOverride) return <Banner tone="blue" message={t('notice.override', { name: deciderName(request) })} />;
  const last = comments.at(-1);
  const isUnanswered = last && last.authorId !== requesterId && timeline.every(({ at }) => at < last.createdAt);
  if (requesterId !== user.id || !isUnanswered) return null;
  return <Banner icon="chatbubble-outline" message={t('notice.asked', { name: last.authorName })} />;
}
