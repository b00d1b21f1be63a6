import { afterEach, beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../testing';
import { importsOf } from '../../testing/imports';

let desk, imports;
beforeEach(async () => {
  desk = await startTestServer();
  imports = importsOf(desk);
});
afterEach(() => desk.close());

it('reads OneRoster 1.1, skips guardians, and keeps no password', async () => {
  const file = [
    'sourcedId,status,enabledUser,role,givenName,familyName,identifier,email,grades,password',
    'a,,true,teacher,Ida,Wells,T07,Ida@school.example,,hunter2',
    'b,,true,student,Renée,Côté,000912,,05,hunter2',
    'c,tobedeleted,true,student,Sam,Left,,,KG,hunter2',
    'd,,true,parent,Pat,Côté,,pat@home.example,,hunter2',
  ].join('\n');
  const report = await imports.run('people', file);
  expect(report.counts).toMatchObject({ added: 3, skipped: 1 });
  expect(await imports.people()).toMatchObject([
    { name: 'Ida Wells', kind: 'staff', role: 'Teacher', email: 'ida@school.example', externalId: 'T07', active: 1 },
    { name: 'Renée Côté', kind: 'student', role: null, externalId: '000912', department: 'Grade 5', active: 1 },
    { name: 'Sam Left', externalId: 'c', active: 0 },
  ]);
  expect(JSON.stringify([report, await imports.people()])).not.toContain('hunter2');
  expect((await imports.run('people', file)).counts).toMatchObject({ unchanged: 3 });
});

it('takes the kinds of OneRoster 1.2 from its roles file, and asks for that file', async () => {
  const users = 'sourcedId,enabledUser,givenName,familyName,identifier\na,true,Ida,Wells,T07\nb,false,Lee,Park,0912';
  await expect(imports.run('people', users)).rejects.toThrow(/roles\.csv \(--roles FILE\).*--kind/);
  await imports.run('people', users, {
    roles: 'userSourcedId,roleType,role\na,primary,guardian\na,secondary,aide\nb,primary,student',
  });
  expect(await imports.people()).toMatchObject([
    { kind: 'staff', role: 'Aide', active: 1 },
    { kind: 'student', active: 0 },
  ]);
});

it("reads Google Admin's users, joins one to their account's person, and grants or removes no sign-in", async () => {
  const users = () => desk.platform.db.selectFrom('users').selectAll().orderBy('id').execute();
  const before = await users();
  const file = [
    'First Name [Required],Last Name [Required],Email Address [Required],Password [Required],Status [READ ONLY],Employee ID',
    'Gil,Gone,gil@demo.example,****,Suspended,0031',
    'Taylor,Kim,TECHNICIAN@demo.example,****,Suspended,0032',
  ].join('\n');
  await expect(imports.run('people', file)).rejects.toThrow(/--kind staff or --kind student/);
  expect((await imports.run('people', file, { kind: 'staff' })).counts).toMatchObject({ added: 1, changed: 1 });
  expect(await imports.people()).toMatchObject([{ name: 'Gil Gone', externalId: '0031', active: 0 }]);
  expect(await users()).toEqual(before);
});

it('keeps namesakes apart, also those with neither an ID nor an email', async () => {
  const file = 'Name,Kind,ID\nAl Roy,Student,1\nAl Roy,Student,2\nAl Roy,Student,\nAl Roy,Student,\nAl Roy,Staff,1';
  expect((await imports.run('people', file)).counts).toMatchObject({ added: 5 });
  expect((await imports.run('people', file)).counts).toMatchObject({ unchanged: 5 });
});

it('refuses to merge two people or to make a student staff', async () => {
  await imports.run('people', 'Name,ID,Email\nAnn,1,ann@s.example\nBen,2,ben@s.example\nCy,6,cy@s.example', {
    kind: 'student',
  });
  const rows = [
    'Ann,Student,1,ben@s.example',
    'Ann,Student,3,ann@s.example',
    'Cy,Staff,,cy@s.example',
    'Di,Visitor,4,',
    'Ed,Staff,5,not-an-address',
  ];
  const report = await imports.run('people', ['Name,Kind,ID,Email', ...rows].join('\n'));
  expect(report.rows.map(({ cause }) => cause)).toEqual([
    'Its ID and its email belong to two different people here.',
    'Its email belongs to someone with the ID 1 here.',
    'Its email belongs to a student here.',
    'The kind "Visitor" is not known. Use Staff or Student.',
    'Email: Enter an email address.',
  ]);
});

it("takes students in Google Admin's export for students, whatever was chosen for the file", async () => {
  const rows = [
    'Ann,a@s.example,/North/Students/7',
    'Ben,b@s.example,/Staff/Student Services',
    'Cy,c@s.example,/HS Staff',
    'Di,d@s.example,/MS Students',
    'Ed,e@s.example,/Student Accounts/2031',
    'Flo,f@s.example,/Faculty/Dean of Students',
  ];
  const report = await imports.run('people', ['Name,Email,Org Unit Path [Required]', ...rows].join('\n'), {
    kind: 'staff',
  });
  expect(report.rows[0].label).toBe('Ann · student · a@s.example');
  expect((await imports.people()).map(({ kind }) => kind)).toEqual([
    'student',
    'staff',
    'staff',
    'student',
    'student',
    'staff',
  ]);
});

it.each([undefined, 'staff'])('takes someone with a student number for a student, with %s chosen', async (kind) => {
  await imports.run('people', 'Name,Student_Number\nAnn Roy,0912', { kind });
  expect(await imports.people()).toMatchObject([{ kind: 'student', externalId: '0912' }]);
});

it('corrects students who came in as staff, but nobody with an account and no namesake', async () => {
  const roster = 'Name,ID,Email\nAnn Roy,1,\nBen Orr,2,ben@s.example\nCy Tan,3,';
  await imports.run('people', roster, { kind: 'staff' });
  const [ann, ben, cy] = await imports.people();
  expect((await imports.run('people', roster, { kind: 'student' })).applied).toBe(false);

  const asStudents = (rows) =>
    imports.run('people', ['Kind,Name,ID,Email', ...rows.map((row) => `Student,${row}`)].join('\n'));
  expect((await asStudents(['Taylor Kim,,technician@demo.example'])).applied).toBe(false);
  const { rows } = await asStudents(['Ann Roy,1,', 'Ben Orr,2,ben@s.example', 'Cy Tan,4,']);
  expect(rows.map(({ outcome, cause }) => `${outcome} ${cause}`)).toEqual(['changed Kind', 'changed Kind', 'added ']);
  expect(await imports.people()).toEqual(
    expect.arrayContaining([{ ...ann, kind: 'student' }, { ...ben, kind: 'student' }, cy]),
  );
});

it('does not take someone for the person whose school ID equals their OneRoster key', async () => {
  const run = (rows) => imports.run('people', `sourcedId,identifier,Name\n${rows}`, { kind: 'student' });
  await run('1,500,Ann Roy\n2,,Ben Orr');
  await run('500,731,Cy Tan\n2,732,Ben Orr');
  expect((await imports.people()).map(({ name, externalId }) => `${externalId} ${name}`)).toEqual([
    '500 Ann Roy',
    '732 Ben Orr',
    '731 Cy Tan',
  ]);
});

it('never cuts a name down to one half', async () => {
  const run = (file) => imports.run('people', file, { kind: 'student' });
  await run('Name,Surname,ID\nAnn,Roy,1\nBen Orr,Orr,2');
  await run('First name,Last name,ID\n,Roy,1\nBen,,2\nCher,,3');
  await expect(run('Given,Last name,ID\nAnn,Roy,1')).rejects.toThrow(/A column is missing.*"First name"/);
  expect((await imports.people()).map(({ name }) => name)).toEqual(['Ann Roy', 'Ben Orr', 'Cher']);
});

it('points out an ID that now names someone else', async () => {
  await imports.run('people', 'Name,Student ID\nAnn Roy,1\nBen Orr,2');
  const { rows } = await imports.run('people', 'Name,Student ID\nCy Tan,1\nBenjamin Orr,2', { dryRun: true });
  expect(rows.map(({ warning }) => warning)).toEqual([expect.stringContaining('Their name was Ann Roy.'), undefined]);
});
