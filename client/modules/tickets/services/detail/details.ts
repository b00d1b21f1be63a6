import { requiredText, text } from '@schooldesk/contract/fields';
import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { z } from 'zod';
import { formatTime, toCalendarDate } from '@/common/dates';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import type { FieldEdit } from '../changes';

dayjs.extend(customParseFormat);

const TIME_FORMATS = ['h:mmA', 'hh:mmA', 'hA', 'H:mm', 'HH:mm'].map((time) => `YYYY-MM-DD ${time}`);
const END_OF_DAY = '23:59';

/** On the device's clock. A day without a time lasts until its end. */
const dueMoment = (date: string, time: string) =>
  dayjs(`${date} ${time.replace(/\s/g, '').toUpperCase() || END_OF_DAY}`, TIME_FORMATS, true);

export const detailsForm = z
  .object({
    subject: requiredText(TICKET_LIMITS.subject, ticketDetailStrings.t('edit.noSubject')),
    schoolId: z.string().nullable(),
    categoryId: z.string().nullable(),
    location: text(TICKET_LIMITS.location),
    dueDate: z.string(),
    dueTime: z.string(),
  })
  .refine(({ dueDate, dueTime }) => !dueDate || dueMoment(dueDate, dueTime).isValid(), {
    path: ['dueTime'],
    error: ticketDetailStrings.t('edit.badTime'),
  });

type Details = z.output<typeof detailsForm>;

export const detailsOf = ({ subject, schoolId, categoryId, location, dueAt }: TicketDetail): Details => ({
  subject,
  schoolId: schoolId ?? null,
  categoryId: categoryId ?? null,
  location: location ?? '',
  dueDate: dueAt ? toCalendarDate(dueAt) : '',
  dueTime: dueAt ? formatTime(dueAt) : '',
});

type Names = Record<'school' | 'category', (id: string | null) => string | undefined>;

/** Only what the user altered is sent, so that a colleague's edit of another field stands. */
export function detailEdits(
  ticket: TicketDetail,
  details: Details,
  asset: TicketDetail['asset'],
  names: Names,
): FieldEdit[] {
  const before = detailsOf(ticket);
  const edits: FieldEdit[] = [];
  if (details.subject !== before.subject) edits.push({ field: 'subject', to: details.subject });
  if (asset?.id !== ticket.asset?.id) {
    const shown = { toName: asset?.tag ?? null, assetName: asset?.name ?? null };
    edits.push({ field: 'asset', to: asset?.id ?? null, shown });
  }
  for (const field of ['category', 'school'] as const) {
    const [from, to] = [before[`${field}Id`], details[`${field}Id`]];
    if (from === to) continue;
    edits.push({ field, to, shown: { fromName: names[field](from) ?? null, toName: names[field](to) ?? null } });
  }
  if (details.location !== before.location) edits.push({ field: 'location', to: details.location || null });
  if (details.dueDate !== before.dueDate || (details.dueDate && details.dueTime !== before.dueTime)) {
    const to = details.dueDate ? dueMoment(details.dueDate, details.dueTime).toISOString() : null;
    edits.push({ field: 'dueAt', to });
  }
  return edits;
}
