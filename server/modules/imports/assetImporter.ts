import { assetEditInput } from '@schooldesk/contract/assets/inputs';
import { compact, once, partition } from 'es-toolkit';
import { assetRow, type StoredAsset as Asset } from '../assets';
import { type AssetField, isFillerSerial, isFillerTag, readStatus } from './assetColumns';
import { holdingReader, statusReader } from './assetHolding';
import {
  checked,
  claimOf,
  type Importer,
  labelFrom,
  LeftOut,
  lostZerosCheck,
  roundedIdentifier,
  type ImportTarget,
  type Plan,
  planRows,
  skippedWithWarning,
  wrong,
} from './plan';
import { indexBy } from './indexBy';
import { type SchoolFinder, schoolFinder } from './schoolColumn';
import type { Table, Values } from './table';

const NAMES = {
  tag: 'Asset tag',
  name: 'Name',
  serial: 'Serial number',
  model: 'Model',
  schoolId: 'School',
  location: 'Location',
  status: 'Status',
  assignedPersonId: 'Assigned to',
};

const isRetired = ({ status, provisioning }: Values<AssetField>) =>
  readStatus(status ?? provisioning ?? '') === 'retired';
const differ = (one?: string | null, other?: string | null) =>
  Boolean(one && other && one.toLowerCase() !== other.toLowerCase());

/** Vendors keep a row for a device that has passed its tag on, or was enrolled again. This finds the row that counts. */
function successorFinder({ rows }: Table<AssetField>) {
  const index = once(() => {
    const [retired, live] = partition(rows, ({ values }) => isRetired(values));
    return {
      byTag: indexBy([...live, ...retired], ({ values }) => values.tag ?? null),
      liveBySerial: indexBy(live, ({ values }) => values.serial ?? null),
    };
  });
  const seenSerials = new Map<string, number>();
  return ({ tag, serial }: Values<AssetField>, line: number, retired: boolean): LeftOut | undefined => {
    if (!serial) return undefined;
    const skipped = (other: number, what: string) => skippedWithWarning(`Line ${other} has the same ${what}.`);
    if (retired) {
      const [tagged] = index().byTag(tag);
      if (tagged && differ(tagged.values.serial, serial)) return skipped(tagged.line, 'tag, on another device');
      const [enrolled] = index().liveBySerial(serial);
      if (enrolled && enrolled.line !== line && !differ(enrolled.values.tag, tag))
        return skipped(enrolled.line, 'device, and it is not retired');
    }
    if (tag) return undefined;
    const earlier = seenSerials.get(serial.toLowerCase());
    if (earlier) return skipped(earlier, 'serial number');
    seenSerials.set(serial.toLowerCase(), line);
    return undefined;
  };
}

async function assetImporter(
  workspace: ImportTarget,
  table: Table<AssetField>,
  schools: SchoolFinder,
): Promise<Importer<AssetField, Asset>> {
  const assets = await workspace.db
    .selectFrom('assets')
    .selectAll()
    .where('workspaceId', '=', workspace.workspaceId)
    .execute();
  const byTag = indexBy(assets, ({ tag }) => tag);
  const bySerial = indexBy(assets, ({ serial }) => serial);
  const lostZeros = lostZerosCheck(assets.map(({ tag }) => tag));
  const statusOf = statusReader(workspace);
  const holdingOf = await holdingReader(workspace);
  const findSuccessor = successorFinder(table);
  const withoutFillers = ({ tag, serial, ...values }: Values<AssetField>) => ({
    ...values,
    tag: tag && isFillerTag(tag) && !byTag(tag)[0] ? undefined : tag,
    serial: serial && isFillerSerial(serial) ? undefined : serial,
  });

  function findExisting({ tag, serial }: Values<AssetField>): Asset | LeftOut | undefined {
    if (tag) {
      const tagged = byTag(tag);
      // An asset imported without a tag got its serial as its tag. This row may bring its real tag.
      const unlabelled = bySerial(serial).find((asset) => asset.tag === asset.serial);
      return tagged.find((asset) => asset.tag === tag) ?? tagged[0] ?? unlabelled ?? lostZeros(tag);
    }
    const [named] = byTag(serial);
    const [first, second] = bySerial(serial);
    if (named && bySerial(serial).includes(named)) return named;
    if (second) return wrong('Several assets have this serial number. Add its tag.');
    if (!first && named?.serial) return wrong("Its serial number is another asset's tag. Add its own tag.");
    return first ?? named;
  }

  return {
    compared: NAMES,
    labelOf: ({ tag, serial, name, model, location }) => labelFrom(tag ?? serial, name ?? model, location),
    propose(read, line) {
      const values = withoutFillers(read);
      const given =
        roundedIdentifier(values.tag, values.serial) ??
        checked(assetEditInput, { ...values, status: undefined }, NAMES);
      if (given instanceof LeftOut) return given;
      const stated = statusOf(values);
      if (stated instanceof LeftOut) return stated;
      const before = findSuccessor(values, line, stated === 'retired') ?? findExisting(values);
      if (before instanceof LeftOut) return before;
      const sameTag = before && (!given.tag || given.tag.toLowerCase() === before.tag.toLowerCase());
      const tag = sameTag ? before.tag : (given.tag ?? given.serial);
      if (!tag) return skippedWithWarning('It has neither an asset tag nor a serial number.');
      const replacesSerial = differ(before?.serial, given.serial);
      if (replacesSerial && stated === 'retired' && before?.status !== 'retired') {
        return skippedWithWarning('It is retired, and another device has its tag here.');
      }
      const { status, assignedPersonId, warning } = holdingOf(values, stated, before);
      const name = given.name ?? before?.name ?? given.model ?? tag;
      const school = schools.find(values.school, before?.schoolId);
      if (school instanceof LeftOut) return school;
      const row = assetRow(workspace, {
        ...before,
        ...given,
        serial: given.serial ?? before?.serial,
        tag,
        name,
        status,
        assignedPersonId,
        schoolId: school.id,
      });
      const [twin] = before ? [] : bySerial(row.serial);
      const warnings = compact([
        warning,
        school.warning,
        twin && `${twin.tag} has the same serial number.`,
        replacesSerial && `Its serial number was ${before?.serial}. Check that this is the same device.`,
      ]);
      return { row, before, warning: warnings.join(' ') || undefined, claims: [['tag', claimOf(tag, before?.tag)]] };
    },
  };
}

export async function planAssets(workspace: ImportTarget, table: Table<AssetField>): Promise<Plan<Asset>> {
  const schools = await schoolFinder(workspace);
  const plan = await planRows(workspace, table, await assetImporter(workspace, table, schools));
  return { ...plan, newSchools: schools.newIn(plan.changes) };
}
