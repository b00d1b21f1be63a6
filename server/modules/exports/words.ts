import type { RequestDetail, ServiceRequest } from '@schooldesk/contract/requests/schemas';
import { upperFirst } from 'es-toolkit';
import type { Reading } from '../../platform/change';
import { localTime } from '../../platform/localTime';
import { listCategories, listSchools } from '../schools';

/** A code such as `in_progress`, as people write it. */
export const inWords = (code: string) => upperFirst(code.replaceAll('_', ' '));

export const yesOrNo = (value: boolean | number | null) => (value === null ? null : value ? 'Yes' : 'No');

export function statusOfRequest({ status, carriedOut, partlyCarriedOut }: ServiceRequest | RequestDetail): string {
  if (partlyCarriedOut) return 'Partly carried out';
  return carriedOut === false ? 'Not carried out' : inWords(status);
}

/** How this workspace names its schools, categories and times. */
export async function readWording({ db, actor }: Reading) {
  const schools = await listSchools(db, actor.workspaceId);
  const entries = [...schools, ...(await listCategories(db, actor.workspaceId))];
  const names = new Map(entries.map(({ id, name }) => [id, name]));
  return {
    hasSchools: schools.length > 0,
    nameOf: (id: string | null | undefined) => names.get(id ?? '') ?? null,
    timeOf: (instant: string | null | undefined) => localTime(instant, actor.timeZone),
  };
}

export type Wording = Awaited<ReturnType<typeof readWording>>;
