import { hash } from 'node:crypto';
import type { ColumnChoice } from '@schooldesk/contract/imports/schemas';
import { uniq, uniqBy } from 'es-toolkit';
import type { Change } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { choiceKey } from './headings';

export interface ColumnChoices {
  chosen?: ColumnChoice[];
  /** Earlier choices, by the signature of the headings that they were made for. */
  remembered?: Map<string, ColumnChoice[]>;
}

type Place = Pick<Change, 'db' | 'workspaceId'>;
type Read = { header: string[]; choices: ColumnChoice[] };

const signatureOf = (header: string[]) => hash('sha256', uniq(header.filter(Boolean).map(choiceKey)).sort().join());

export async function rememberedColumns({ db, workspaceId }: Place, subject: string) {
  const rows = await db
    .selectFrom('importColumns')
    .select(['signature', 'choices'])
    .where((eb) => eb.and({ workspaceId, subject }))
    .execute();
  return new Map(rows.map(({ signature, choices }) => [signature, JSON.parse(choices) as ColumnChoice[]]));
}

/** The choices that hold for a file with this header. The latest one for a heading wins. */
export function choicesFor(header: string[], { chosen = [], remembered }: ColumnChoices): ColumnChoice[] {
  const present = new Set(header.map(choiceKey));
  const latestFirst = [...chosen.toReversed(), ...(remembered?.get(signatureOf(header)) ?? [])];
  return uniqBy(latestFirst, ({ heading }) => choiceKey(heading)).filter(({ heading }) =>
    present.has(choiceKey(heading)),
  );
}

export function requireChosenHeadings(tables: Read[], chosen: ColumnChoice[] = []): void {
  const present = new Set(tables.flatMap(({ header }) => header.map(choiceKey)));
  const absent = chosen.find(({ heading }) => !present.has(choiceKey(heading)));
  if (absent) throw Problem.invalid('choices', `No column is headed "${absent.heading}".`);
}

export async function rememberColumns({ db, workspaceId }: Place, subject: string, tables: Read[]): Promise<void> {
  for (const table of tables.filter(({ choices }) => choices.length > 0)) {
    const choices = JSON.stringify(table.choices);
    await db
      .insertInto('importColumns')
      .values({ workspaceId, subject, signature: signatureOf(table.header), choices })
      .onConflict((conflict) => conflict.columns(['workspaceId', 'subject', 'signature']).doUpdateSet({ choices }))
      .execute();
  }
}
