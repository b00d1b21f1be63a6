import { MAIL_TOPIC_NAMES, MAIL_TOPICS, type MailTopic } from '@schooldesk/contract/mail/rules';
import { allows } from '@schooldesk/contract/permissions';
import type { Reading, UserChange } from '../../platform/change';
import { keyed } from '../../platform/database/precompiled';
import { type Db, flag } from '../../platform/database/tables';
import { toUser } from '../../platform/updates';
import { isMailOn } from '../workspaces';

const selectChoices = keyed((db, { userId }: { userId: string }) =>
  db.selectFrom('mailChoices').selectAll().where('userId', '=', userId),
);

export async function wishesOf(db: Db, userId: string): Promise<(topic: MailTopic) => boolean> {
  const rows = await selectChoices(db, { userId });
  return (topic) => Boolean(rows.find((row) => row.topic === topic)?.chosen ?? MAIL_TOPICS[topic].byDefault);
}

export async function listChoices({ db, actor }: Reading) {
  if (!(await isMailOn(db, actor.workspaceId))) return { items: [] };
  const wants = await wishesOf(db, actor.id);
  const offered = MAIL_TOPIC_NAMES.filter((topic) => allows(actor, MAIL_TOPICS[topic].access));
  return { items: offered.map((topic) => ({ topic, chosen: wants(topic) })) };
}

export async function saveChoices(change: UserChange, choices: Partial<Record<MailTopic, boolean>>): Promise<void> {
  const userId = change.actor.id;
  for (const topic of MAIL_TOPIC_NAMES.filter((name) => name in choices)) {
    const chosen = flag(Boolean(choices[topic]));
    await change.db
      .insertInto('mailChoices')
      .values({ userId, topic, chosen })
      .onConflict((conflict) => conflict.columns(['userId', 'topic']).doUpdateSet({ chosen }))
      .execute();
  }
  change.touch({ topic: 'mailChoices', to: [toUser(userId)] });
}
