import { assetEditInput } from '@schooldesk/contract/assets/inputs';
import type { AssetStatus } from '@schooldesk/contract/assets/rules';
import { compact } from 'es-toolkit';
import { assetRow } from '../assets';
import { type AssetField, readStatus } from './assetColumns';
import {
  checked,
  claimOf,
  type Importer,
  labelFrom,
  LeftOut,
  lostZerosCheck,
  roundedIdentifier,
  type ImportTarget,
  wrong,
} from './plan';
import { indexBy } from './indexBy';
import { schoolFinder } from './schoolColumn';
import type { Values } from './table';

type Asset = ReturnType<typeof assetRow>;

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

function statusFor({ status, provisioning }: Values<AssetField>, before?: Asset): AssetStatus | LeftOut | undefined {
  const text = status ?? provisioning;
  if (!text) return before?.status;
  const meant = readStatus(text);
  if (!meant) return wrong(`The status "${labelFrom(text)}" is not known. Use In use, Spare, In repair or Retired.`);
  // Google calls every enrolled device active, also one that is known here to be a spare or in repair.
  return !status && meant === 'in_use' && before && before.status !== 'retired' ? before.status : meant;
}

async function holderFinder({ db, workspaceId }: ImportTarget) {
  const people = await db
    .selectFrom('people')
    .select(['id', 'email', 'externalId'])
    .where('workspaceId', '=', workspaceId)
    .execute();
  const byEmail = indexBy(people, ({ email }) => email);
  const byId = indexBy(people, ({ externalId }) => externalId);
  return (holder: string | undefined, current: string | null = null): { id: string | null; warning?: string } => {
    const exact = byId(holder).filter(({ externalId }) => externalId === holder);
    const named = [...byEmail(holder), ...(exact.length > 0 ? exact : byId(holder))].map(({ id }) => id);
    if (!holder || named.some((id) => id === current)) return { id: current };
    if (named[0] && named.every((id) => id === named[0])) return { id: named[0] };
    const who = named.length > 0 ? 'Several people have' : 'Nobody has';
    return { id: current, warning: `${who} the email or ID "${labelFrom(holder)}", so it is not assigned to them.` };
  };
}

export async function assetImporter(workspace: ImportTarget): Promise<Importer<AssetField, Asset>> {
  const assets = await workspace.db
    .selectFrom('assets')
    .selectAll()
    .where('workspaceId', '=', workspace.workspaceId)
    .execute();
  const byTag = indexBy(assets, ({ tag }) => tag);
  const bySerial = indexBy(assets, ({ serial }) => serial);
  const lostZeros = lostZerosCheck(assets.map(({ tag }) => tag));
  const findSchool = await schoolFinder(workspace);
  const findHolder = await holderFinder(workspace);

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
    propose(values) {
      const given =
        roundedIdentifier(values.tag, values.serial) ??
        checked(assetEditInput, { ...values, status: undefined }, NAMES);
      if (given instanceof LeftOut) return given;
      const before = findExisting(values);
      if (before instanceof LeftOut) return before;
      const sameTag = before && (!given.tag || given.tag.toLowerCase() === before.tag.toLowerCase());
      const tag = sameTag ? before.tag : (given.tag ?? given.serial);
      if (!tag) return wrong('It has neither an asset tag nor a serial number.');
      const status = statusFor(values, before);
      if (status instanceof LeftOut) return status;
      const { id: assignedPersonId, warning } = findHolder(values.holder, before?.assignedPersonId);
      const name = given.name ?? before?.name ?? given.model ?? tag;
      const school = findSchool(values.school, before?.schoolId);
      const row = assetRow(workspace, {
        ...before,
        ...given,
        tag,
        name,
        status,
        assignedPersonId,
        schoolId: school.id,
      });
      const [twin] = before ? [] : bySerial(row.serial);
      const replacesSerial = before?.serial && before.serial.toLowerCase() !== row.serial?.toLowerCase();
      const warnings = compact([
        warning,
        school.warning,
        twin && `${twin.tag} has the same serial number.`,
        replacesSerial && `Its serial number was ${before.serial}. Check that this is the same device.`,
      ]);
      return { row, before, warning: warnings.join(' ') || undefined, claims: [['tag', claimOf(tag, before?.tag)]] };
    },
  };
}
