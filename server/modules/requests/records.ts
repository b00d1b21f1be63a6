import { recordChangeOf } from '@schooldesk/contract/requests/answers';
import type { RecordChangeInput } from '@schooldesk/contract/requests/inputs';
import type { UserChange } from '../../platform/change';
import { isSameText } from '../../platform/database/sameText';
import type { Db } from '../../platform/database/tables';
import { updatePerson } from '../people';
import { listSchools } from '../schools';
import { findEmployeeAccount } from './employee';
import { addEvent, saveRequest } from './history';
import { recordNewcomer } from './newcomers';
import { firstOutcomeOf } from './outcomes';
import type { StoredRequest } from './policy';
import { isLeaving, requestToWork } from './work';

async function schoolNamed({ db, workspaceId }: UserChange, place = '') {
  return (await listSchools(db, workspaceId)).find(({ name, retired }) => !retired && isSameText(name, place))?.id;
}

export async function changeRecord(change: UserChange, requestId: string, input: RecordChangeInput): Promise<void> {
  const request = await requestToWork(change, requestId, 'canChangeRecord');
  const { details } = request.formData;
  const edits = {
    move: { location: details?.newLocation, schoolId: await schoolNamed(change, details?.newLocation) },
    rename: { name: details?.newName },
    changeRole: { role: details?.role },
    markLeft: { active: false },
  };
  const wanted = recordChangeOf(request);
  await addEvent(change, request, 'record_changed');
  await saveRequest(change, requestId, { recordChangedAt: change.now });
  if (wanted === 'create') await recordNewcomer(change, request, input);
  else if (wanted && request.personId) await updatePerson(change, request.personId, edits[wanted]);
}

/** The account of someone whose leaving has been carried out, while it can still sign in. */
export async function findLeaverAccount(db: Db, request: StoredRequest) {
  if (!isLeaving(request) || !firstOutcomeOf(request)?.carriedOut) return undefined;
  const account = await findEmployeeAccount(db, request);
  return account?.active ? { id: account.id, name: account.name } : undefined;
}
