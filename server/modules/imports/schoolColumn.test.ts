import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../../testing';
import { importsOf } from '../../testing/imports';

let desk, imports;
beforeAll(async () => {
  desk = await startTestServer();
  imports = importsOf(desk);
});
afterAll(() => desk.close());

it.each([
  ['people', 'Name,Kind,Email', (at) => `Person ${at},Staff,p${at}@school.example`],
  ['assets', 'Asset tag', (at) => `T-${at}`],
])(
  '%s take a school by its name, keep it when a file names none, add a new one after its preview, and export it',
  async (subject, header, row) => {
    const { high, middle } = desk.schoolIds;
    const load = (names, job) =>
      imports.run(subject, [`${header},School`, ...names.map((name, at) => `${row(at)},${name}`)].join('\n'), job);
    const stored = async () => (await imports[subject]()).map(({ schoolId }) => schoolId);
    await load(['harbor high', 'Maple Middle', 'Maple Middle']);
    expect(await stored()).toEqual([high, middle, middle]);

    const names = ['', `Oak ${subject}`, 'HHS'];
    const choices = { values: [{ value: 'HHS', meaning: 'Harbor High' }] };
    const added = async () => (await desk.as('admin').get('/schools')).body.items.find(({ name }) => name === names[1]);
    expect((await load(names, { dryRun: true })).newSchools).toEqual([names[1], 'HHS']);
    expect(await added()).toBeUndefined();
    expect((await load(names, { choices })).newSchools).toEqual([names[1]]);
    expect(await stored()).toEqual([high, (await added()).id, high]);
    const exported = async (who) => (await desk.as(who).get(`/exports/${subject}`)).bytes.toString();
    expect(await exported('admin')).toMatch(/"School"[^]*"Harbor High"/);
    expect(await exported('admin@other.example')).not.toContain('"School"');
  },
);
