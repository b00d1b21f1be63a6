import { expect, test } from 'vitest';
import { articlesAbout, labelsMatching } from './search';

const articles = [
  { title: 'How to book a room', tags: [] },
  { title: 'Casting to a projector', tags: ['wifi'] },
  { title: 'Joining the staff Wi-Fi', tags: ['network'] },
  { title: 'When the printers are down', tags: [] },
];
const titlesOf = (some) => some.map(({ title }) => title);

test.each([
  ['the wifi is down in my room', ['Joining the staff Wi-Fi', 'Casting to a projector']],
  ['My projectors won’t join the wi-fi', ['Joining the staff Wi-Fi', 'Casting to a projector']],
  ['Room 12 has no prin', ['When the printers are down']],
  ['it is not working in my room', []],
  ['ca', []],
  ['', []],
])('a report of %j suggests %j', (sentence, titles) => {
  expect(titlesOf(articlesAbout(sentence, articles))).toEqual(titles);
});

test('a search of titles and tags needs every word', () => {
  expect(titlesOf(articles.filter(labelsMatching('networks wifi joined')))).toEqual(['Joining the staff Wi-Fi']);
});
