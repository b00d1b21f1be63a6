import type { Endpoint } from '@schooldesk/contract/api';
import { type EndpointKey, endpoints } from '@schooldesk/contract/endpoints';
import fc from 'fast-check';
import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

export interface Leaves {
  /** Values for path parameters and for fields whose names say that they hold ids. */
  ids: fc.Arbitrary<string>;
  /** Likelier ones, by the field's name or by the path's segment before the parameter. */
  idsFor?: (name: string) => fc.Arbitrary<string> | undefined;
  /** Mixed in at every level, in place of what the schema asks for. */
  hostile?: fc.Arbitrary<unknown>;
}

const BY_FORMAT: Record<string, fc.Arbitrary<string>> = {
  date: fc.constant('2027-03-01'),
  'date-time': fc.constant('2027-03-01T15:00:00.000Z'),
  uuid: fc.uuid(),
};

function textFor(schema: Schema, name: string, { ids, idsFor }: Leaves): fc.Arbitrary<string> {
  // The server would call an issuer, so no generated one may be an address.
  if (name === 'issuer') return fc.constant('no address');
  const formatted = BY_FORMAT[schema.format ?? ''];
  if (formatted) return formatted;
  if (/(?<!external|client)Ids?$|^to$/.test(name)) return idsFor?.(name) ?? ids;
  if (/email/i.test(name)) return fc.constant('someone@school.example');
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  return fc
    .constantFrom('room', 'Projector in Room 12')
    .map((text) => text.padEnd(schema.minLength ?? 0, 'x').slice(0, schema.maxLength));
}

function fitting(schema: Schema, name: string, leaves: Leaves): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => valueFor(choice, name, leaves)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, inner]) => [
        key,
        valueFor(inner as Schema, key, leaves),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [], noNullPrototype: true });
    }
    case 'array':
      return fc.array(valueFor((schema.items ?? {}) as Schema, name, leaves), {
        minLength: schema.minItems ?? 0,
        maxLength: Math.max(schema.minItems ?? 0, Math.min(schema.maxItems ?? 2, 2)),
      });
    case 'integer':
    case 'number': {
      const min = Math.max(schema.minimum ?? 1, 1);
      return fc.integer({ min, max: Math.min(schema.maximum ?? Infinity, min + 49) });
    }
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return textFor(schema, name, leaves);
  }
}

function valueFor(schema: Schema, name: string, leaves: Leaves): fc.Arbitrary<unknown> {
  const arbitrary = fitting(schema, name, leaves);
  return leaves.hostile ? fc.oneof({ arbitrary, weight: 4 }, { arbitrary: leaves.hostile, weight: 1 }) : arbitrary;
}

const escape = (value: unknown) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

/** Calls of one endpoint, generated from its schemas. */
export function callsOf(key: EndpointKey, leaves: Leaves) {
  const [method, pattern] = key.split(' ') as ['GET', string];
  const endpoint: Endpoint = endpoints[key];
  const part = (schema?: z.ZodType) =>
    schema
      ? valueFor(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '', leaves)
      : fc.constant(undefined);
  const segments = pattern.match(/[\w-]+(?=\/:)/g) ?? [];
  const params = fc.tuple(...segments.map((segment) => leaves.idsFor?.(segment) ?? leaves.ids));
  return fc
    .record({ params, query: part(endpoint.query), body: part(endpoint.body) })
    .map(({ params, query, body }) => {
      let next = 0;
      const search = Object.entries(query ?? {})
        .slice(0, 50)
        .map(([name, value]) => `${escape(name)}=${escape(value)}`);
      const path = pattern.replace(/:\w+/g, () => escape(params[next++]));
      return { method, path: search.length > 0 ? `${path}?${search.join('&')}` : path, body };
    });
}
