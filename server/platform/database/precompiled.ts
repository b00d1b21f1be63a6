import { mapValues } from 'es-toolkit';
import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './tables';

type Bound = string | number;

/** Texts and numbers are bound as parameters. Flags, gaps, empty texts and the lengths of lists may shape the SQL. */
type Input = Record<string, Bound | readonly Bound[] | boolean | undefined>;
type Query<Row> = Compilable<Row> | RawBuilder<Row>;

const MOST_SHAPES = 100;
const ANY_PARAMETER = sql`${null}`;

function replaceBound<Given extends Input>(input: Given, replace: (value: Bound) => Bound): Given {
  const replaceIn = (value: Input[string]) => {
    if (typeof value === 'object') return value.map(replace);
    return value === undefined || value === '' || typeof value === 'boolean' ? value : replace(value);
  };
  return mapValues(input, replaceIn) as Given;
}

/**
 * For a query on a hot path, where building the SQL costs more than running it. `build` runs once for each shape of
 * input and gets stand-ins for the values, so it must bind them and never look at them. No rows are remembered.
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
    const query = build(db, replaceBound(input, nextStandIn)).compile(db);
    return { query, positions: query.parameters.map((parameter) => standIns.indexOf(parameter)) };
  }

  return async (db: Db, input: Given): Promise<Row[]> => {
    const values: Bound[] = [];
    const numbered = replaceBound(input, (value) => values.push(value));
    // The two databases write a parameter differently.
    const shape = ANY_PARAMETER.compile(db).sql + JSON.stringify(numbered);
    let compiled = shapes.get(shape);
    if (!compiled) shapes.set(shape, (compiled = compile(db, input)));
    const { query, positions } = compiled;
    const parameters = positions.map((position, at) => (position < 0 ? query.parameters[at] : values[position]));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
