import { SETUP_STEPS, type SetupStep } from '@schooldesk/contract/dashboard/rules';
import { type Access, allows } from '@schooldesk/contract/permissions';
import { ADMINS } from '@schooldesk/contract/users/rules';
import { z } from 'zod';
import { read, type UserCall, write } from '../../platform/http/routes';
import { readLastBackup } from '../../platform/lastBackup';
import { defineSettings } from '../../platform/settings';
import { usersWith } from '../users';
import { isMailOn } from '../workspaces';

/** Only founding a workspace turns it on, so an upgraded desk and the demo never show it. */
export const checklistSettings = defineSettings('setupChecklist', z.object({ shown: z.boolean().default(false) }));

type Call = UserCall<'GET /setup-checklist'>;

const anyIn = ({ db, actor }: Call, table: 'schools' | 'routingRules') =>
  db.selectFrom(table).select('workspaceId').where('workspaceId', '=', actor.workspaceId).limit(1).executeTakeFirst();

/** An invitation adds a record too, which is no directory yet. */
async function findDirectory({ db, actor: { workspaceId } }: Call) {
  const listed = db
    .selectFrom('people')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('kind', '!=', 'outside')
    .where('id', 'not in', db.selectFrom('users').select('personId').where('standIn', '=', 0));
  const imported = db
    .selectFrom('auditEntries')
    .select('id')
    .where((eb) => eb.and({ workspaceId, action: 'people.imported' }));
  return (await listed.limit(1).executeTakeFirst()) ?? imported.limit(1).executeTakeFirst();
}

const findQueueWorker = ({ db, actor }: Call) =>
  usersWith(db, actor.workspaceId, 'tickets.work')
    .innerJoin('queueMembers', 'queueMembers.userId', 'users.id')
    .select('users.id')
    .limit(1)
    .executeTakeFirst();

/** A step is done once `proof` finds something. */
const STEPS: Record<SetupStep, { access?: Access; proof(call: Call): Promise<unknown> }> = {
  schools: { proof: (call) => anyIn(call, 'schools') },
  people: { access: { module: 'lookup', permission: 'people.edit' }, proof: findDirectory },
  mail: { proof: ({ db, actor }) => isMailOn(db, actor.workspaceId) },
  queues: { access: { module: 'tickets' }, proof: findQueueWorker },
  routing: { access: { module: 'tickets' }, proof: (call) => anyIn(call, 'routingRules') },
  backup: { proof: ({ platform }) => readLastBackup(platform.storage.dataDir) },
};

export const checklistRoutes = [
  read('GET /setup-checklist', ADMINS, async (call) => {
    const { shown } = await checklistSettings.read(call.db, call.actor.workspaceId);
    const keys = SETUP_STEPS.filter((key) => shown && allows(call.actor, STEPS[key].access ?? {}));
    const items = await Promise.all(keys.map(async (key) => ({ key, done: Boolean(await STEPS[key].proof(call)) })));
    return { items, nextCursor: null };
  }),
  write('DELETE /setup-checklist', ADMINS, { apply: (change) => checklistSettings.write(change, { shown: false }) }),
];
