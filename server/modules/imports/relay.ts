import { emit, type Listeners, transact } from '../../platform/change';
import { queueTask } from '../../platform/tasks/queue';
import type { Task } from '../../platform/tasks/task';
import { noteLateStudents } from './tickets/lateStudents';

/** No module listens in an import's own process, so these events reach the server as tasks. */

const relayLoan: Task<{ ticketId: string }> = {
  name: 'relay-imported-loan',
  run: (platform, { workspaceId, payload }) =>
    transact(platform, workspaceId, (change) => emit(change, 'asset.loanChanged', payload)),
};

const relaySchools: Task<object> = {
  name: 'relay-imported-schools',
  run: (platform, { workspaceId }) =>
    transact(platform, workspaceId, (change) => emit(change, 'staff.schoolsChanged', undefined)),
};

export const relayTasks = [relayLoan, relaySchools];

export const relayListeners: Listeners = {
  'asset.loanChanged': (change, event) => queueTask(change, relayLoan, event),
  'staff.schoolsChanged': (change) => queueTask(change, relaySchools, {}),
  'students.listed': noteLateStudents,
};
