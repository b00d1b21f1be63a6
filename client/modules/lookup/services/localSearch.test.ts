import { assetFields, certainMatch } from '@schooldesk/contract/lookup/matching';
import { expect, it } from 'vitest';
import { localSearch } from './localSearch';

const assets = [
  ['X-91042', 'Scanner'],
  ['A-10420', 'Amplifier'],
  ['A-1042', 'Projector'],
  ['A-1043', 'Projector'],
  ['000417', 'Søren’s cart 3'],
  ['B-77', 'Display 12'],
].map(([tag, name]) => ({ id: tag, tag, name }));
const search = localSearch(assets, assetFields);

it.each([
  ['1042', ['A-1042', 'A-10420', 'X-91042']],
  ['a1042', ['A-1042', 'A-10420']],
  ['A-001043', ['A-1043']],
  ['proj 1042', ['A-1042']],
  ['3 soren', ['000417']],
  ['417', ['000417']],
  ['43', ['A-1043']],
  ['1044', []],
  ['!zq | ^a "', []],
])('answers %j with %j', async (query, tags) => {
  expect((await search(query)).map(({ tag }) => tag)).toEqual(tags);
});

it.each([
  ['a-1042', 'A-1042'],
  ['1043', 'A-1043'],
  ['projector', undefined],
  ['104', undefined],
  ['0001042', 'A-1042'],
  ['ampli', 'A-10420'],
  ['X-9104', undefined],
  ['B-12', undefined],
  ['display 77', 'B-77'],
])('lets a scan of %j open %j', async (query, tag) => {
  expect(certainMatch(query, await search(query), assetFields)?.tag).toBe(tag);
});
