import type { ChangeKind, Answers, FormField, RequestDefinition } from './definition';

const changeKind: FormField = {
  path: 'changeKind',
  label: 'Change',
  icon: 'swap-horizontal-outline',
  control: 'kind',
  whenMissing: 'Choose the kind of change.',
};
const effectiveDate: FormField = {
  path: 'effectiveDate',
  label: 'Effective date',
  icon: 'calendar-outline',
  control: 'date',
  whenMissing: 'Choose the day that it takes effect.',
};
const note: FormField = { path: 'details.note', label: 'Note', icon: 'document-text-outline', control: 'paragraph' };
const newName: FormField = {
  path: 'details.newName',
  label: 'New name',
  icon: 'create-outline',
  control: 'line',
  whenMissing: 'Enter the new name.',
};
const location: FormField = {
  path: 'details.newLocation',
  label: 'Location',
  icon: 'location-outline',
  control: 'line',
  suggests: 'locations',
};
const newLocation: FormField = { ...location, label: 'New location', whenMissing: 'Say where they are moving.' };
const role: FormField = { path: 'details.role', label: 'Role', icon: 'briefcase-outline', control: 'line' };
const newRole: FormField = { ...role, label: 'New role', whenMissing: 'Enter the new role.' };

/** Someone who is joining has no record to pick, so their name is typed. */
function personFields(noun: string, icon: string) {
  const picked: FormField = {
    path: 'personId',
    label: noun,
    icon,
    control: 'person',
    whenMissing: `Choose the ${noun.toLowerCase()}.`,
  };
  const typed: FormField = {
    path: 'newPersonName',
    label: 'Full name',
    icon,
    control: 'line',
    whenMissing: 'Enter their full name.',
  };
  return {
    known: (...details: FormField[]) => [picked, effectiveDate, ...details, note],
    joining: (...details: FormField[]) => [typed, effectiveDate, ...details, note],
  };
}

const changeOf = (kinds: Record<string, ChangeKind>) => ({
  kinds,
  queueKind: 'it' as const,
  fields: [changeKind],
  alikeBy: ['changeKind', 'personId', 'newPersonName'],
  headline: (formData: Answers) => kinds[formData.changeKind ?? '']?.label ?? '',
});

const employee = personFields('Employee', 'person-outline');
export const employeeChange: RequestDefinition = {
  label: 'Employee change',
  description: 'A hire, transfer, new role or name, leave or departure',
  icon: 'id-card-outline',
  about: 'staff',
  usualFields: employee.known(),
  ...changeOf({
    hire: {
      label: 'Hire',
      fields: employee.joining(role, location),
      steps: [
        'Create email and network accounts',
        'Add to groups and shared drives',
        'Prepare a laptop',
        'Issue a badge',
      ],
      recordChange: 'create',
    },
    transfer: {
      label: 'Transfer',
      fields: employee.known(newLocation),
      steps: ['Update groups and mailing lists', 'Move the phone extension and printers', 'Update badge access'],
      recordChange: 'move',
    },
    role_change: {
      label: 'Role change',
      fields: employee.known(newRole),
      steps: ['Grant the access that the new role needs', 'Remove the access that it does not'],
      recordChange: 'changeRole',
    },
    name_change: {
      label: 'Name change',
      fields: employee.known(newName),
      steps: ['Rename accounts', 'Keep the old email address as an alias', 'Reprint the badge'],
      recordChange: 'rename',
    },
    leave: {
      label: 'Leave of absence',
      fields: employee.known(),
      steps: ['Set an automatic reply', 'Give the substitute access to classes'],
    },
    departure: {
      label: 'Departure',
      fields: employee.known(),
      steps: ['Suspend accounts', 'Hand files to their manager', 'Collect the badge and keys'],
      recordChange: 'markLeft',
    },
  }),
};

const student = personFields('Student', 'school-outline');
export const studentChange: RequestDefinition = {
  label: 'Student change',
  description: 'An enrollment, transfer, new name, withdrawal or graduation',
  icon: 'school-outline',
  about: 'student',
  usualFields: student.known(),
  ...changeOf({
    enrollment: {
      label: 'Enrollment',
      fields: student.joining(location),
      steps: ['Create the student account', 'Add to class rosters', 'Prepare a device'],
      recordChange: 'create',
    },
    transfer: {
      label: 'Transfer',
      fields: student.known(newLocation),
      steps: ['Move the account to the new school', 'Update class rosters'],
      recordChange: 'move',
    },
    name_change: {
      label: 'Name change',
      fields: student.known(newName),
      steps: ['Rename the student account', 'Check the name in learning apps'],
      recordChange: 'rename',
    },
    withdrawal: {
      label: 'Withdrawal',
      fields: student.known(),
      steps: ['Suspend the student account', 'Remove from class rosters'],
      recordChange: 'markLeft',
    },
    graduation: {
      label: 'Graduation',
      fields: student.known(),
      steps: ['Offer an export of their files', 'Archive the student account'],
      recordChange: 'markLeft',
    },
  }),
};
