import type { NewItem, OutboxItem } from '@/sync';

const CARRIED = ['POST /tickets/:id/messages', 'POST /tickets/:id/time-entries', 'POST /attachments'];

interface FollowUp {
  id: string;
  closedId: string;
  subject: string;
  label: string;
}

/** A file whose message was delivered before the ticket closed goes without it, and so takes the default visibility. */
function withoutDeliveredMessages(stranded: readonly OutboxItem[]): OutboxItem[] {
  const moving = new Set(stranded.map(({ body }) => body?.id));
  return stranded.map((item) =>
    item.file && !moving.has(item.body?.messageId) ? { ...item, body: { ...item.body, messageId: undefined } } : item,
  );
}

/**
 * A follow-up ticket, and then the messages, time and files that its closed ticket refused. Each stays what it was, so
 * a note never turns into a description that the requester reads.
 */
export function followUpItems(
  { id, closedId, subject, label }: FollowUp,
  stranded: readonly OutboxItem[],
  newKey: () => string,
): NewItem[] {
  const place = { lane: id, link: `/tickets/${id}` } as const;
  const carried = withoutDeliveredMessages(stranded)
    .filter(({ endpoint }) => CARRIED.includes(endpoint))
    .map(({ endpoint, body, file, label, text, shown }) => {
      const target = file ? { file, body: { ...body, parentId: id } } : { params: { id }, body };
      return { ...place, ...target, key: newKey(), endpoint, label, text, shown } as NewItem;
    });
  return [
    {
      ...place,
      key: id,
      endpoint: 'POST /tickets',
      body: { id, subject, followUpOfId: closedId },
      label,
      text: subject,
    },
    ...carried,
  ];
}
