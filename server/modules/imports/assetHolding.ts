import { ASSET_STATUS_WORDS, type AssetStatus } from '@schooldesk/contract/assets/rules';
import { invert } from 'es-toolkit';
import { assetsWithOpenTickets, statusOnceAssigned, type StoredAsset } from '../assets';
import { askAmong } from './answers';
import { type AssetField, likelyStatus, readStatus } from './assetColumns';
import { isPlaceholder, keyword } from './headings';
import { type Holder, holderFinder, type Naming } from './holders';
import { type ImportTarget, labelFrom, LeftOut, wrong } from './plan';
import type { Values } from './table';

type Row = Values<AssetField>;

export interface Holding {
  status: AssetStatus;
  assignedPersonId: string | null;
  warning?: string;
}

/** Snipe-IT also checks out to a place, or to another asset that it names. Elsewhere, Asset is only a kind of item. */
function isOutToThing({ checkoutType = '' }: Row, holder: Holder): boolean {
  const type = keyword(checkoutType);
  return type === 'location' || (type === 'asset' && holder?.isUnknown === true);
}

const meaningful = (text?: string) => (text && !isPlaceholder(text) ? text : undefined);

function namingIn(values: Row): Naming {
  const { holder, holderEmail, holderId, studentId, holderUserName, holderFirstName, holderLastName } = values;
  const fullName = [holderFirstName, holderLastName].join(' ').trim();
  return {
    email: meaningful(holderEmail),
    id: meaningful(holderId),
    studentId: meaningful(studentId),
    userName: meaningful(holderUserName),
    any: meaningful(holder ?? fullName),
  };
}

/** The status that a row states, if any. */
export function statusReader({ ask }: ImportTarget) {
  const askStatus = askAmong(ask, 'Status', invert(ASSET_STATUS_WORDS));
  return ({ status, provisioning }: Row): AssetStatus | LeftOut | undefined => {
    const text = meaningful(status) ?? meaningful(provisioning);
    if (!text) return undefined;
    return (
      readStatus(text) ??
      askStatus(text, likelyStatus(text)) ??
      wrong(`The status "${labelFrom(text)}" is not known. Use In use, Spare, In repair or Retired.`)
    );
  };
}

function firstStatus({ location }: Row, holder: Holder): AssetStatus {
  const isInRoom = meaningful(location) && readStatus(location ?? '') !== 'spare';
  return holder || isInRoom ? 'in_use' : 'spare';
}

/** Works out a row's status and holder, by the rules of Assign and Return. */
export async function holdingReader(workspace: ImportTarget) {
  const findHolder = await holderFinder(workspace);
  const broken = await assetsWithOpenTickets(workspace);

  function returned(before?: StoredAsset): Holding {
    const isBroken = before && broken.has(before.id) && (before.assignedPersonId || before.status === 'repair');
    return isBroken
      ? { status: 'repair', assignedPersonId: null, warning: 'It has an open ticket, so it is in repair.' }
      : { status: 'spare', assignedPersonId: null };
  }

  return (values: Row, read: AssetStatus | undefined, before?: StoredAsset): Holding => {
    // Google knows whether a device is enrolled, but not that it is a spare or in repair.
    const isKnownBetter = !values.status && read !== 'retired' && before && before.status !== 'retired';
    const stated = isKnownBetter ? undefined : read;
    const currentId = before?.assignedPersonId ?? null;
    const holder = findHolder(namingIn(values), currentId);
    if (isOutToThing(values, holder)) {
      return { status: statusOnceAssigned(stated ?? before?.status ?? 'in_use'), assignedPersonId: null };
    }
    const status = stated ?? before?.status ?? firstStatus(values, holder);
    if (!holder) return stated === 'spare' ? returned(before) : { status, assignedPersonId: currentId };
    if (holder.id === undefined) {
      const kept = before?.status === 'spare' ? status : statusOnceAssigned(status);
      return { status: kept, assignedPersonId: currentId, warning: holder.warning };
    }
    if (status === 'retired' && holder.id !== currentId) {
      return { status, assignedPersonId: currentId, warning: 'It is retired, so it gets no new holder.' };
    }
    const isStillHeld = holder.id === currentId && keyword(values.status ?? '') === 'spare';
    const warning = isStillHeld ? 'It is in use while it has a holder. Clear that cell to return it.' : undefined;
    return { status: statusOnceAssigned(status), assignedPersonId: holder.id, warning };
  };
}
