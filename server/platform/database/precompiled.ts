import { mapValues } from 'es-toolkit';
import { type Compilable, CompiledQuery, type RawBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { PLAN_ONCE } from './plannedOnce';
import type { Db } from './tables';

type Bound = string | number;

/** Texts and numbers are bound as parameters. Flags, gaps, empty texts and the lengths of lists may shape the SQL. */
export type Input = Record<string, Bound | readonly Bound[] | boolean | null | undefined>;
type Build<Given, Row, Fixed> = (db: Db, input: Given, fixed: Fixed) => Compilable<Row> | RawBuilder<Row>;

const MOST_SHAPES = 100;
const ANY_PARAMETER = sql`${null}`;

const isBound = (value: Input[string]): value is Bound =>
  typeof value === 'number' || (typeof value === 'string' && value !== '');
const isList = (value: Input[string]): value is readonly Bound[] => Array.isArray(value);

/** The values to bind, and a text that inputs share when they give the same SQL. */
function takeApart(input: Input) {
  const values: Bound[] = [];
  let shape = '';
  for (const name in input) {
    const value = input[name];
    if (value === undefined) continue;
    if (isBound(value)) values.push(value);
    else if (isList(value)) values.push(...value);
    shape += `${name}:${isBound(value) ? '?' : isList(value) ? value.length : value},`;
  }
  return { values, shape };
}

function compile<Given extends Input, Row>(input: Given, build: (standIns: Given) => CompiledQuery<Row>) {
  // No real text holds NUL, so a stand-in is never mistaken for one of the query's own constants.
  const positions = new Map<unknown, number>();
  const nextStandIn = () => {
    const standIn = `\0${positions.size}`;
    positions.set(standIn, positions.size);
    return standIn;
  };
  const replace = (value: Input[string]) =>
    isList(value) ? value.map(nextStandIn) : isBound(value) ? nextStandIn() : value;
  const query = build(mapValues(input, replace) as Given);
  return { query, positions: query.parameters.map((parameter) => positions.get(parameter)) };
}

/**
 * For a query on a hot path, where building the SQL costs more than running it. `build` runs once for each shape of
 * input and gets stand-ins for the values, so it must bind them and never look at them. What it has to look at, it gets
 * as `fixed`, which is part of the shape. No rows are remembered.
 */
export function precompiled<Given extends Input, Row, Fixed = void>(build: Build<Given, Row, Fixed>, ending = '') {
  const shapes = new LRUCache<string, ReturnType<typeof compile<Given, Row>>>({ max: MOST_SHAPES });
  return async (db: Db, input: Given, fixed: Fixed): Promise<Row[]> => {
    const { values, shape } = takeApart(input);
    // The two databases write a parameter differently.
    const key = ANY_PARAMETER.compile(db).sql + shape + JSON.stringify(fixed);
    let compiled = shapes.get(key);
    if (!compiled) {
      compiled = compile(input, (standIns) => {
        const query = build(db, standIns, fixed).compile(db);
        // Without its syntax tree, which is many times larger.
        return CompiledQuery.raw(query.sql + ending, [...query.parameters]) as CompiledQuery<Row>;
      });
      shapes.set(key, compiled);
    }
    const { query, positions } = compiled;
    const parameters = positions.map((position, at) =>
      position === undefined ? query.parameters[at] : values[position],
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/**
 * The same for a query that finds its rows by a key. One plan suits all its values, so PostgreSQL keeps that too. A list
 * is no such query: its best plan depends on how common its filter's values are.
 */
export const keyed = <Given extends Input, Row, Fixed = void>(build: Build<Given, Row, Fixed>) =>
  precompiled(build, PLAN_ONCE);
