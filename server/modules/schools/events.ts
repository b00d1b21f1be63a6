import { type Change, emit } from '../../platform/change';

declare module '../../platform/change' {
  interface Events {
    /** A member of staff may now be assigned to another school, or to none. */
    'staff.schoolsChanged': undefined;
  }
}

/** An employee's school fills in their forms, and may give them a right. */
export async function announceStaffSchools(change: Change): Promise<void> {
  change.touch('schools', 'access');
  await emit(change, 'staff.schoolsChanged', undefined);
}
