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
  '%s take a school by its name, keep it when a file names none or an unknown one, and export it',
  async (subject, header, row) => {
    const { high, middle } = desk.schoolIds;
    const load = (...names) =>
      imports.run(subject, [`${header},School`, ...names.map((name, at) => `${row(at)},${name}`)].join('\n'));
    const stored = async () => (await imports[subject]()).map(({ schoolId }) => schoolId);
    await load('harbor high', 'Maple Middle', 'Maple Middle');
    expect(await stored()).toEqual([high, middle, middle]);

    const { counts, rows } = await load('', 'Hogsmeade', 'Harbor High');
    expect(await stored()).toEqual([high, middle, high]);
    expect(counts).toMatchObject({ changed: 1, unchanged: 2 });
    expect(rows[1].warning).toMatch(/No school here is called "Hogsmeade"/);
    const exported = async (who) => (await desk.as(who).get(`/exports/${subject}`)).bytes.toString();
    expect(await exported('admin')).toMatch(/"School"[^]*"Harbor High"/);
    expect(await exported('admin@other.example')).not.toContain('"School"');
  },
);
