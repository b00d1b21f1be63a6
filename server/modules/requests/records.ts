import { recordChangeOf } from '@schooldesk/contract/requests/answers';
import type { RecordChangeInput } from '@schooldesk/contract/requests/inputs';
import type { UserChange } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { updatePerson } from '../people';
import { findEmployeeAccount } from './employee';
import { addEvent, saveRequest } from './history';
import { recordNewcomer } from './newcomers';
import { firstOutcomeOf } from './outcomes';
import type { StoredRequest } from './policy';
import { isLeaving, requestToWork } from './work';

export async function changeRecord(change: UserChange, requestId: string, input: RecordChangeInput): Promise<void> {
  const request = await requestToWork(change, requestId, 'canChangeRecord');
  const { details } = request.formData;
  const edits = {
    move: { location: details?.newLocation },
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
