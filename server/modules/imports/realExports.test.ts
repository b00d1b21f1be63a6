import { strToU8, zipSync } from 'fflate';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../../testing';
import { importsOf } from '../../testing/imports';

let desk, imports;
beforeAll(async () => {
  desk = await startTestServer();
  imports = importsOf(desk);
  const people = [
    'Ada Vale,E1,avale@s.example,',
    'Bo Twin,E2,bo1@s.example,',
    'Bo Twin,E3,,',
    'Cy Gone,E4,cy@s.example,No',
  ];
  await imports.run('people', ['Name,ID,Email,Active', ...people].join('\n'), { kind: 'staff' });
  await imports.run('people', 'Name,Student ID,username\nPia Vale,S1,pvale29\nRex Orr,E2,');
});
afterAll(() => desk.close());

const run = (subject, lines, job) => imports.run(subject, lines.join('\n'), job);
const outcomes = ({ rows }) => rows.map(({ outcome, warning }) => outcome + (warning ? '!' : ''));
const peopleNamed = async (surname) => (await imports.people()).filter(({ name }) => name.endsWith(surname));

async function holding(tag) {
  const asset = (await imports.assets()).find((one) => one.tag === tag);
  const holder = (await imports.people()).find(({ id }) => id === asset.assignedPersonId);
  return `${asset.status} ${holder?.externalId ?? 'nobody'}`;
}

it.each([
  ['Checked Out To: Email', 'AVale@s.example', 'in_use E1'],
  ['Employee No.', 'e1', 'in_use E1'],
  ['Username', 'DISTRICT\\avale', 'in_use E1'],
  ['Student', '"Vale, Ada"', 'in_use E1'],
  ['Checked Out To', 'Bo Twin (bo1)', 'in_use E2'],
  ['Username,Full Name', 'unknown.login,Ada Vale', 'in_use E1'],
  ['First name,Last name,Employee ID', 'Bo,Twin,E3', 'in_use E3'],
  ['Email,Full Name', 'other@s.example,Ada Vale', 'in_use nobody'],
  ['Full Name', 'Bo Twin', 'in_use nobody'],
  ['Full Name', 'Cy Gone', 'in_use nobody'],
  ['Username', 'PVale29', 'in_use S1'],
  ['Student ID', 'E1', 'in_use nobody'],
  ['Employee ID,Full Name', 'E1,Somebody Else', 'in_use nobody'],
  ['Student name,Email', 'Pia Vale,avale@s.example', 'in_use nobody'],
  ['Student name,Teacher email', 'Pia Vale,avale@s.example', 'in_use S1'],
  ['Student,Teacher', ',Ada Vale', 'spare nobody'],
  ['Teacher', 'Ada Vale', 'in_use E1'],
  ['Assigned to,Type', 'Ada Vale,Asset', 'in_use E1'],
  ['provisionStatus', 'UNKNOWN', 'spare nobody'],
  ['provisionStatus', 'RETURN_REQUESTED', 'repair nobody'],
  ['Username,Status', 'avale,Ready to Deploy', 'in_use E1'],
  ['Username,Status', 'avale,Archived', 'retired nobody'],
  ['Checked Out,Type', 'Ada Vale,location', 'in_use nobody'],
  ['Username,Status', ',Loaner (Cart) (deployable)', 'spare nobody'],
  ['Status', 'Cart stock Deployed', 'in_use nobody'],
  ['provisionStatus', 'PRE_PROVISIONED', 'spare nobody'],
  ['Assigned to,Room', 'N/A,', 'spare nobody'],
  ['Room', 'Storage', 'spare nobody'],
  ['Room', 'Lab 2', 'in_use nobody'],
])('reads %s of %s as %s, also the second time', async (headings, cells, expected) => {
  const tag = `T ${headings} ${cells}`.replace(/[,"]/g, '.');
  const file = [`Tag,${headings}`, `${tag},${cells}`];
  await run('assets', file);
  expect((await run('assets', file)).counts.unchanged).toBe(1);
  expect(await holding(tag)).toBe(expected);
});

it('hands out and collects as Assign and Return do, with history', async () => {
  const load = (...rows) => run('assets', ['Tag,Status,Assigned to', ...rows]);
  await load('H-1,Spare,', 'H-2,Spare,', 'H-3,Spare,');
  expect(outcomes(await load('H-1,,E1', 'H-2,,E1', 'H-3,,E4'))).toEqual(['changed', 'changed', 'unchanged!']);
  await run('assets', ['Tag,provisionStatus', 'H-1,INACTIVE']);
  await run('assets', ['Tag,Type', 'H-1,Asset']);
  expect(await holding('H-1')).toBe('in_use E1');

  const [first, second] = (await imports.assets()).filter(({ tag }) => tag.startsWith('H-'));
  await desk.as('admin').post('/tickets', { subject: 'Cracked', description: 'The screen', assetId: second.id });
  await load('H-1,Spare,', 'H-2,Spare,');
  expect([await holding('H-1'), await holding('H-2')]).toEqual(['spare nobody', 'repair nobody']);
  expect((await load('H-1,Spare,', 'H-2,Spare,')).counts.unchanged).toBe(2);
  const { items } = (await desk.as('admin').get(`/assets/${first.id}/custody`)).body;
  expect(items).toMatchObject([{ to: expect.any(String) }]);
});

it('is not stopped by a reused tag, a device enrolled twice or a filler serial', async () => {
  const header = 'serialNumber,provisionStatus,annotatedAssetId,Name';
  const old = 'OLD1,DEPROVISIONED,R-1,';
  const again = ['TWICE,DEPROVISIONED,,', 'TWICE,ACTIVE,,', 'TWICE,ACTIVE,,Renamed'];
  const report = await run('assets', [header, old, 'NEW1,ACTIVE,R-1,', ...again, 'Default string,,,PC', '0,,R-2,']);
  expect(outcomes(report)).toEqual(['skipped!', 'added', 'skipped!', 'added', 'skipped!', 'skipped!', 'added']);
  expect(outcomes(await run('assets', [header, old]))).toEqual(['skipped!']);
  const stored = (await imports.assets()).filter(({ tag }) => tag.startsWith('R-'));
  expect(stored).toMatchObject([{ serial: 'NEW1', status: 'in_use' }, { serial: null }]);
});

it('asks about an unknown value, or saves the good rows and gives back the rest without passwords', async () => {
  const file = ['Tag,Status,BIOS password', 'Q-1,,', 'Q-2,Not deployed,hunter2'];
  const { questions, rest, applied } = await run('assets', file, { choices: { skipWrong: true } });
  expect([applied, questions]).toMatchObject([true, [{ field: 'Status', value: 'Not deployed', answer: undefined }]]);
  expect(rest).toMatch(/3,"The status .*","Q-2","Not deployed",""/);
  const choices = { values: [{ value: 'not deployed', meaning: 'Spare' }] };
  expect((await imports.run('assets', rest, { choices })).counts.added).toBe(1);
  expect(await holding('Q-2')).toBe('spare nobody');
  const columns = [{ heading: 'BIOS password', field: 'Name' }];
  await expect(run('assets', file, { choices: { columns } })).rejects.toThrow(/never read/);
});

it.each([
  ['/High School/Class of 2029', 'student'],
  ['/Elementary/3rd Grade', 'student'],
  ['/Students/Teacher Aides', 'student'],
  ['/Staff/Grade 3', 'staff'],
  ['/Grade 3 Teachers', 'staff'],
  ['/Staff/Student Workers', undefined],
  ['/Class of 2029/Yearbook Staff', undefined],
  ['/Non-Staff', undefined],
  ['/Lincoln/Room 4', undefined],
  ['/', undefined],
])('with staff chosen, takes someone in %s for %s', async (unit, kind) => {
  const file = ['Name,Email,Org Unit Path', `Al,al@s.example,${unit}`, 'Di,di@s.example,/Staff'];
  const { rows, questions } = await run('people', file, { kind: 'staff', dryRun: true });
  if (kind) return expect(rows[0].label).toContain(kind);
  expect([rows[0].outcome, questions]).toMatchObject(['wrong', [{ value: unit }]]);
  const choices = { values: [{ value: unit, meaning: 'student' }] };
  expect((await run('people', file, { kind: 'staff', dryRun: true, choices })).rows[0].label).toContain('student');
});

it('asks before a title makes staff of someone in a unit of students', async () => {
  const file = ['Name,Email,Job title,Org Unit Path', 'Al,al@s.example,Aide,/Students/High'];
  expect(await run('people', file)).toMatchObject({ applied: false, questions: [{ value: '/Students/High' }] });
});

it("takes no other school's students for gone because one row names no school", async () => {
  const header = 'Name,Student ID,School';
  await run('people', [header, 'Al Far,F1,Far School', 'Bo Near,N1,Near School', 'Cy Near,N2,Near School']);
  const [{ names }] = (await run('people', [header, 'Bo Near,N1,Near School', 'Di New,N3,'], { dryRun: true })).missing;
  expect(names.filter((name) => /Far|Near/.test(name))).toEqual(['Cy Near · N2']);
});

it('imports siblings by ID without the email that they share, whenever they come', async () => {
  const header = 'Name,Kind,ID,Email';
  const family = [
    'Al Kin,Student,K1,kin@s.example',
    'Bea Kin,Student,K2,KIN@s.example',
    'Cal Kin,Student,K3,cal@s.example',
  ];
  expect(outcomes(await run('people', [header, ...family]))).toEqual(['added!', 'added!', 'added']);
  const later = [header, 'Dot Kin,Student,K4,cal@s.example', 'Eve Kin,Student,K5,avale@s.example'];
  expect(outcomes(await run('people', later))).toEqual(['added!', 'added!']);
  expect((await run('people', later)).counts.unchanged).toBe(2);
  expect((await peopleNamed('Kin')).map(({ email }) => email)).toEqual([null, null, 'cal@s.example', null, null]);
});

it('imports a OneRoster zip with its schools, and marks those whom it lacks only when asked', async () => {
  const users = [
    'a,,d,administrator,Ida,Zip,Z1,tobedeleted',
    'b,,"d,s1",teacher,Ida,Zip,Z1,',
    'c,,s1,,Jo,Zip,Z2,',
    'e,,s1,,Kit,Zip,Z3,',
  ];
  const load = (rows, job, mode = 'bulk') => {
    const files = {
      users: ['sourcedId,email,orgSourcedIds,role,givenName,familyName,identifier,status', ...rows].join('\n'),
      orgs: 'sourcedId,name,type\nd,The district,district\ns1,Elm Primary,school\ns2,Ash Annex,school',
      roles: 'userSourcedId,role\nc,student\ne,student',
      manifest: `propertyName,value\nfile.users,${mode}`,
    };
    const entries = Object.entries(files).map(([name, text]) => [`export/${name}.csv`, strToU8(text)]);
    return imports.run('people', zipSync(Object.fromEntries(entries)), job);
  };
  const report = await load(users);
  expect(report).toMatchObject({ newSchools: ['Elm Primary', 'Ash Annex'], counts: { added: 3, skipped: 1 } });
  const [ida, jo] = await peopleNamed('Zip');
  expect(ida).toMatchObject({ role: 'Teacher', active: 1, schoolId: expect.any(String) });
  expect(jo).toMatchObject({ kind: 'student', schoolId: ida.schoolId });

  const fewer = users.slice(0, -1);
  const marking = { choices: { markLeft: ['student'] } };
  const active = async () => (await peopleNamed('Zip')).map((person) => person.active);
  expect((await load(fewer)).missing).toMatchObject([{ kind: 'student', names: ['Kit Zip · Z3'], looksFull: true }]);
  await load(fewer, marking, 'delta');
  await load([...fewer, 'f,no address,s1,student,Lu,Zip,Z4,'], { choices: { ...marking.choices, skipWrong: true } });
  expect(await active()).toEqual([1, 1, 1]);
  await load(fewer, marking);
  expect(await active()).toEqual([1, 1, 0]);
});
