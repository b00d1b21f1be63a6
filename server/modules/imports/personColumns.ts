import type { PersonKind } from '@schooldesk/contract/people/rules';
import { type Layout, meanings } from './headings';
import { SCHOOL_HEADINGS } from './schoolColumn';

/** Besides our own, these are the headings of Google Admin (users) and OneRoster 1.1 and 1.2. */
const headings = {
  name: ['Name', 'Full name', 'Display name', 'Student name', 'Employee name'],
  givenName: ['First name', 'givenName', 'Forename', 'First'],
  familyName: ['Last name', 'familyName', 'Surname', 'Last'],
  email: ['Email', 'Email address', 'Primary email', 'User principal name', 'Student email', 'Work email'],
  externalId: [
    'School ID',
    'identifier',
    'Employee ID',
    'Student ID',
    'Student number',
    'Staff ID',
    'Employee number',
    'External ID',
    'ID',
  ],
  sourcedId: ['sourcedId'],
  userName: ['User name', 'Login'],
  kind: ['Kind', 'Person type'],
  /** A value under one of these headings shows that the row is a student's. */
  studentMark: ['Student ID', 'Student number', 'Student name', 'Student email'],
  orgUnit: ['Org unit path', 'Organizational unit'],
  role: ['Role', 'Job title', 'Employee title', 'Position'],
  department: ['Department'],
  grade: ['Grade', 'grades', 'Grade level'],
  school: SCHOOL_HEADINGS,
  orgs: ['primaryOrgSourcedId', 'orgSourcedIds'],
  location: ['Location', 'Building ID', 'Building', 'Room'],
  status: ['Status', 'Account status'],
  enabled: ['Active', 'enabledUser', 'Enabled', 'accountEnabled'],
  suspended: ['Suspended', 'Disabled'],
} as const;

export type PersonField = keyof typeof headings;

export const personLayout: Layout<PersonField> = {
  headings,
  required: [
    ['name', 'givenName'],
    ['name', 'familyName'],
    ['externalId', 'email', 'sourcedId'],
  ],
};

export const kindMeant = meanings<PersonKind | 'family'>({
  student: 'student, students, pupil, pupils, learner',
  staff:
    'staff, employee, employees, faculty, teacher, teachers, aide, administrator, counselor, principal, proctor, ' +
    'district administrator, site administrator, system administrator',
  family: 'guardian, parent, relative',
});

export const stateMeant = meanings({
  active: 'active, enabled, enrolled',
  inactive: 'inactive, suspended, disabled, archived, to be deleted, deleted, withdrawn, graduated, terminated',
});

export const answerMeant = meanings({ yes: 'yes, y, true, 1, active', no: 'no, n, false, 0, inactive' });
