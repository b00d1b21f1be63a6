import type { Db } from '../../../platform/database/tables';
import { inWords, type Wording, yesOrNo } from '../words';
import type { Facts } from './html';
import type { Subject } from './subject';

export async function describeAccount(
  db: Db,
  account: Subject['accounts'][number],
  { nameOf, timeOf }: Wording,
): Promise<Facts> {
  const userId = account.id;
  async function list<Row>(query: { execute(): Promise<Row[]> }, describe: (row: Row) => string | null) {
    return (await query.execute()).map(describe).join('\n');
  }
  const teams = db.selectFrom('teamMembers').innerJoin('teams', 'teams.id', 'teamId');
  const queues = db.selectFrom('queueMembers').innerJoin('queues', 'queues.id', 'queueId');
  return {
    Name: account.name,
    Email: account.email,
    'May sign in': yesOrNo(account.active),
    Created: timeOf(account.createdAt),
    'Last sign-in': timeOf(account.lastSignInAt),
    Roles: await list(db.selectFrom('userRoles').select('role').where('userId', '=', userId), ({ role }) =>
      inWords(role),
    ),
    Teams: await list(teams.select('name').where('userId', '=', userId), ({ name }) => name),
    Queues: await list(queues.select('name').where('userId', '=', userId), ({ name }) => name),
    'School that they named': await list(
      db.selectFrom('namedSchools').select('schoolId').where('userId', '=', userId),
      ({ schoolId }) => nameOf(schoolId),
    ),
    'Away until': await list(
      db.selectFrom('absences').select('until').where('userId', '=', userId),
      ({ until }) => until,
    ),
    'Single sign-on': await list(
      db.selectFrom('ssoIdentities').selectAll().where('userId', '=', userId),
      ({ issuer, subject }) => `${subject} at ${issuer}`,
    ),
    'Signed in on': await list(
      db.selectFrom('sessions').select(['device', 'lastSeenAt']).where('userId', '=', userId),
      ({ device, lastSeenAt }) => `${device}, last seen ${timeOf(lastSeenAt) ?? ''}`,
    ),
    'Choices of mail': await list(
      db.selectFrom('mailChoices').selectAll().where('userId', '=', userId),
      ({ topic, chosen }) => `${inWords(topic)}: ${chosen ? 'on' : 'off'}`,
    ),
  };
}
