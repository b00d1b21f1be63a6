import { memoize } from 'es-toolkit';
import type { NewItem, OutboxItem } from '@/sync';

const CARRIED = [
  'POST /tickets/:id/messages',
  'POST /tickets/:id/time-entries',
  'POST /tickets/:id/steps',
  'POST /attachments',
];

interface FollowUp {
  id: string;
  origin: { followUpOfId: string } | { queueId: string };
  subject: string;
  label: string;
}

/**
 * A file whose message was delivered to the old ticket goes without it, and so takes the default visibility. Files that
 * post their own message take a new id for it, as the old ticket may hold the old one.
 */
function withoutDeliveredMessages(stranded: readonly OutboxItem[], newId: () => string): OutboxItem[] {
  const moving = new Set(stranded.map(({ body }) => body?.id));
  const successorOf = memoize<(messageId: unknown) => string>(() => newId());
  return stranded.map((item) => {
    const { file, body = {} } = item;
    if (!file || moving.has(body.messageId)) return item;
    return { ...item, body: { ...body, messageId: body.postAs ? successorOf(body.messageId) : undefined } };
  });
}

/**
 * A follow-up ticket, and then the messages, time, steps and files that the old one refused. Each stays what it was, so
 * a note never turns into a description that the requester reads.
 */
export function followUpItems(
  { id, origin, subject, label }: FollowUp,
  stranded: readonly OutboxItem[],
  newKey: () => string,
): NewItem[] {
  const place = { lane: id, link: `/tickets/${id}` } as const;
  // A step that moves is ticked or removed there too.
  const isOfMovingStep = ({ params }: OutboxItem) =>
    params?.stepId && stranded.some(({ body }) => body?.id === params.stepId);
  const carried = withoutDeliveredMessages(stranded, newKey)
    .filter((item) => CARRIED.includes(item.endpoint) || isOfMovingStep(item))
    .map(({ endpoint, params, body, file, label, text, shown, createdAt }) => {
      const target = file ? { file, body: { ...body, parentId: id } } : { params: { ...params, id }, body };
      return { ...place, ...target, key: newKey(), endpoint, label, text, shown, createdAt } as NewItem;
    });
  return [
    {
      ...place,
      key: id,
      endpoint: 'POST /tickets',
      body: { id, subject, ...origin },
      label,
      text: subject,
    },
    ...carried,
  ];
}
