import { mapValues } from 'es-toolkit';
import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './tables';

/** Texts are bound as parameters. Flags, gaps and the lengths of lists may shape the SQL. */
type Input = Record<string, string | readonly string[] | boolean | undefined>;
type Query<Row> = Compilable<Row> | RawBuilder<Row>;

const MOST_SHAPES = 100;
const ANY_PARAMETER = sql`${null}`;

function replaceTexts<Given extends Input>(input: Given, replace: (text: string) => string): Given {
  const replaceIn = (value: Input[string]) =>
    typeof value === 'string' ? replace(value) : typeof value === 'object' ? value.map(replace) : value;
  return mapValues(input, replaceIn) as Given;
}

/**
 * For a query on a hot path, where building the SQL costs more than running it. `build` runs once for each shape of
 * input and gets stand-ins for the texts, so it must bind them and never look at them. No rows are remembered.
 */
export function precompiled<Given extends Input, Row>(build: (db: Db, input: Given) => Query<Row>) {
  const shapes = new LRUCache<string, { query: CompiledQuery<Row>; positions: number[] }>({ max: MOST_SHAPES });

  function compile(db: Db, input: Given) {
    // No real text holds NUL, so a stand-in is never mistaken for one of the query's own constants.
    const standIns: unknown[] = [];
    const nextStandIn = () => {
      const standIn = `\0${standIns.length}`;
      standIns.push(standIn);
      return standIn;
    };
    const query = build(db, replaceTexts(input, nextStandIn)).compile(db);
    return { query, positions: query.parameters.map((parameter) => standIns.indexOf(parameter)) };
  }

  return async (db: Db, input: Given): Promise<Row[]> => {
    const texts: string[] = [];
    const numbered = replaceTexts(input, (text) => String(texts.push(text)));
    // The two databases write a parameter differently.
    const shape = ANY_PARAMETER.compile(db).sql + JSON.stringify(numbered);
    let compiled = shapes.get(shape);
    if (!compiled) shapes.set(shape, (compiled = compile(db, input)));
    const { query, positions } = compiled;
    const parameters = positions.map((position, at) => (position < 0 ? query.parameters[at] : texts[position]));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
