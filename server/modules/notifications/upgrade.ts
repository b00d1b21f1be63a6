// Format 0001 stored each notification as a finished sentence. Nothing here may follow later changes of wording.
import { sql } from 'kysely';
import { deletedWith, type MigrationTools, primary, required } from '../../platform/database/migrate';

const BATCH = 1000;

const TICKET_SENTENCES = {
  'ticket.created': /^New ticket #(?<number>\d+) in (?<queueName>.*)$/s,
  'ticket.moved': /^#(?<number>\d+) was moved to (?<queueName>.*)$/s,
  'ticket.backInQueue': /^#(?<number>\d+) is back in its queue$/,
  'ticket.assigned': /^#(?<number>\d+) was assigned to you$/,
  'ticket.replied': /^(?<byName>.*) replied on #(?<number>\d+)$/s,
  'ticket.noted': /^(?<byName>.*) added a note to #(?<number>\d+)$/s,
  'ticket.statusChosen': /^(?<byName>.*) set #(?<number>\d+) to (?<status>open|pending|resolved)$/s,
};

const REQUEST_NAMES: Record<string, string> = {
  equipment: 'Equipment',
  facilities: 'Facilities',
  employee_change: 'Employee change',
  student_change: 'Student change',
};

const REQUEST_ENDINGS = {
  'request.awaiting': 'awaits your approval',
  'request.withoutDecider': 'has nobody to decide it',
  'request.approved': 'was approved',
  'request.rejected': 'was rejected',
  'request.cancelled': 'was cancelled',
  'request.commented': 'has a new comment',
  'request.started': 'is in progress',
  'request.fulfilled': 'was fulfilled',
  'request.notCarriedOut': 'was not carried out',
  'request.reopened': 'had its ticket reopened',
  'request.leaverStillActive': "is done: deactivate the leaver's account",
};

const ALERT_SENTENCE = /^(Info|Warning|Critical): (.*)$/s;

interface OldRow {
  id: string;
  userId: string;
  kind: string;
  recordId: string;
  title: string;
  read: number;
  createdAt: string;
  ticketNumber: number | null;
  requestType: string | null;
  messageId: string | null;
  scope: string;
}

function parse({ kind, title, ticketNumber, requestType }: OldRow): [type: string, details: object] {
  if (kind === 'ticket') {
    for (const [type, sentence] of Object.entries(TICKET_SENTENCES)) {
      const { number, ...details } = sentence.exec(title)?.groups ?? {};
      if (number === String(ticketNumber)) return [type, details];
    }
  }
  if (requestType) {
    for (const [type, ending] of Object.entries(REQUEST_ENDINGS)) {
      if (title === `${REQUEST_NAMES[requestType]} request ${ending}`) return [type, {}];
    }
  }
  const [, severity, alertTitle] = (kind === 'alert' && ALERT_SENTENCE.exec(title)) || [];
  if (severity) return ['alert.raised', { severity: severity.toLowerCase(), title: alertTitle }];
  return ['sentence', { text: title }];
}

function toNewRow(old: OldRow) {
  const { id, userId, kind, recordId, read, createdAt, requestType } = old;
  const [type, details] = parse(old);
  const messageId = ['ticket.replied', 'ticket.noted', 'sentence'].includes(type) ? old.messageId : null;
  const scope = (['request.awaiting', 'request.cancelled'].includes(type) && requestType) || old.scope;
  return { id, userId, kind, recordId, type, details: JSON.stringify(details), messageId, scope, read, createdAt };
}

// A message's notifications bore its time.
const oldRowsAfter = (id: string) => sql<OldRow>`
  select old.*, ticket.number as "ticketNumber", request.type as "requestType",
    (select min(id) from "ticketMessages" where "ticketId" = ticket.id and "createdAt" = old."createdAt") as "messageId",
    case when ticket.id is null or old."userId" in (ticket."requesterId", ticket."delegateId") then old.kind
      else ticket."queueId" end as scope
  from (select * from "oldNotifications" where id > ${id} order by id limit ${BATCH}) as old
  left join tickets as ticket on old.kind = 'ticket' and ticket.id = old."recordId"
  left join requests as request on old.kind = 'request' and request.id = old."recordId"
  order by old.id`;

export async function turnSentencesIntoNews({ db, text }: MigrationTools): Promise<void> {
  await db.schema.alterTable('notifications').renameTo('oldNotifications').execute();
  await db.schema
    .createTable('notifications')
    .addColumn('id', text, primary)
    .addColumn('userId', text, deletedWith('users.id'))
    .addColumn('kind', text, required)
    .addColumn('recordId', text, required)
    .addColumn('type', text, required)
    .addColumn('details', text, required)
    .addColumn('messageId', text)
    .addColumn('scope', text, required)
    .addColumn('read', 'smallint', required)
    .addColumn('createdAt', text, required)
    .execute();

  const target = db.withTables<{ notifications: ReturnType<typeof toNewRow> }>();
  for (let after: string | undefined = ''; after !== undefined;) {
    const { rows }: { rows: OldRow[] } = await oldRowsAfter(after).execute(db);
    if (rows.length > 0) await target.insertInto('notifications').values(rows.map(toNewRow)).execute();
    after = rows.at(-1)?.id;
  }
  await db.schema.dropTable('oldNotifications').execute();

  const index = (name: string, ...columns: string[]) =>
    db.schema.createIndex(name).on('notifications').columns(columns);
  await index('notificationsByUser', 'userId', 'createdAt', 'id', 'scope').execute();
  await index('notificationsUnread', 'userId', 'scope', 'createdAt').where(sql.ref('read'), '=', 0).execute();
  await index('notificationsByRecord', 'recordId').execute();
}
