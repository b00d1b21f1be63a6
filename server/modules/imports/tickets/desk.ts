import { memoize } from 'es-toolkit';
import { chooseQueue, listQueueNames } from '../../queues';
import { listCategories } from '../../schools';
import { workersOf } from '../../tickets';
import { keyword } from '../headings';
import { type ImportTarget, LeftOut } from '../plan';
import { schoolFinder } from '../schoolColumn';
import { personFinder } from './people';

async function queueFinder(target: ImportTarget) {
  const queues = await Promise.all(
    (await listQueueNames(target.db, target.workspaceId)).map(async (queue) => {
      const workers = await workersOf(target, { queueId: queue.id, hiddenFromPersonId: null, alsoHiddenFrom: null });
      return { ...queue, workerIds: new Set(workers) };
    }),
  );
  const { name: usual } = await chooseQueue(target, {});
  const named = memoize(
    (name: string) =>
      queues.find((queue) => queue.name === name) ?? queues.find((queue) => keyword(queue.name) === keyword(name)),
  );
  const names = queues.map(({ name }) => name);
  return (name = usual) => {
    const answer = named(name) ? name : target.ask('Queue', name, names, usual);
    return answer instanceof LeftOut ? answer : named(answer ?? usual)!;
  };
}

/** What this desk calls the things that an old one names. An import adds none of them. */
export async function readDesk(target: ImportTarget) {
  const { db, workspaceId } = target;
  const workspace = db.selectFrom('workspaces').select('timeZone').where('id', '=', workspaceId);
  const categories = new Map((await listCategories(db, workspaceId)).map(({ id, name }) => [keyword(name), id]));
  return {
    ...target,
    ...(await workspace.executeTakeFirstOrThrow()),
    queueNamed: await queueFinder(target),
    personNamed: await personFinder(target),
    schools: await schoolFinder(target),
    categoryNamed: (name?: string) => (name ? (categories.get(keyword(name)) ?? null) : null),
  };
}

export type Desk = Awaited<ReturnType<typeof readDesk>>;
