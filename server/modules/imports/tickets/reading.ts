import type { ColumnChoice } from '@schooldesk/contract/imports/schemas';
import { toCsv } from '../../../platform/csv';
import { Problem } from '../../../platform/problem';
import { knowsField, type Layout } from '../headings';
import { type ImportTarget, type Plan, planRows } from '../plan';
import { type Reading, readTable, type Table } from '../table';
import { type MessageField, messageLayout, type TicketField, ticketLayout } from './columns';
import { dateCellReaders } from './dateCells';
import { readDesk } from './desk';
import { messageImporter } from './messageRows';
import { ticketImporter, type TicketLine } from './ticketImporter';
import { DATE_FIELDS } from './ticketRows';

/** A choice that names no file is for whichever has its field. */
function readingFor(file: ColumnChoice['file'], own: Layout<string>, other: Layout<string>, reading: Reading): Reading {
  const fits = ({ field }: ColumnChoice) => field === null || knowsField(own, field) || !knowsField(other, field);
  return {
    ...reading,
    chosen: reading.chosen?.filter((choice) => (choice.file ? choice.file === file : fits(choice))),
  };
}

async function readMessages(bytes: Buffer, reading: Reading): Promise<Table<MessageField>> {
  const inThatFile = (detail: string) => `In the messages file: ${detail}`;
  try {
    const table = await readTable(bytes, messageLayout, readingFor('messages', messageLayout, ticketLayout, reading));
    return { ...table, obstacle: table.obstacle && inThatFile(table.obstacle) };
  } catch (error) {
    throw error instanceof Problem ? Problem.invalid('messages', inThatFile(error.detail)) : error;
  }
}

async function planTickets(
  target: ImportTarget,
  tickets: Table<TicketField>,
  messages?: Table<MessageField>,
): Promise<Plan<TicketLine>> {
  const desk = await readDesk(target);
  const [ticketDate, messageDate] = dateCellReaders(target, desk.timeZone, [
    tickets.rows.flatMap(({ values }) => DATE_FIELDS.map((field) => values[field])),
    messages?.rows.map(({ values }) => values.date) ?? [],
  ]);
  const { importer, threadOf } = await ticketImporter(desk, ticketDate!, tickets);
  const ofMessages = messages && (await planRows(target, messages, messageImporter(desk, messageDate!, threadOf)));
  for (const { ticket, messages: pieces } of ofMessages?.changes ?? []) ticket.messages.push(...pieces);
  const plan = await planRows(target, tickets, importer);
  const newSchools = desk.schools.newIn(plan.changes.map(({ ticket }) => ticket.fields));
  if (!ofMessages) return { ...plan, newSchools };

  const { added, unchanged, skipped, wrong } = ofMessages.counts;
  const leftOut = ofMessages.rows.filter(({ outcome }) => outcome === 'wrong' || outcome === 'skipped');
  const { columns, ignoredHeadings, fields } = messages.preview;
  const rest = ofMessages.rest.length > 0 ? toCsv(['Line', 'Cause', ...messages.header], ofMessages.rest) : undefined;
  return {
    ...plan,
    newSchools,
    counts: { ...plan.counts, skipped: plan.counts.skipped + skipped, wrong: plan.counts.wrong + wrong },
    warnings: plan.warnings + ofMessages.warnings,
    rows: [...plan.rows, ...leftOut],
    messages: { added, unchanged, columns, ignoredHeadings, fields, rest },
  };
}

export async function readTicketFiles(
  { file, messages: bytes }: { file: Buffer; messages?: Buffer },
  reading: Reading,
) {
  const own = await readTable(
    file,
    ticketLayout,
    bytes ? readingFor('tickets', ticketLayout, messageLayout, reading) : reading,
  );
  const messages = bytes && (await readMessages(bytes, reading));
  const obstacle = own.obstacle ?? messages?.obstacle;
  const tickets = { ...own, obstacle, rows: obstacle ? [] : own.rows };
  const ofTickets = messages && { ...messages, rows: obstacle ? [] : messages.rows };
  const tables: [Table<string>, ...Table<string>[]] = messages ? [tickets, messages] : [tickets];
  return { tables, plan: (target: ImportTarget) => planTickets(target, tickets, ofTickets) };
}
