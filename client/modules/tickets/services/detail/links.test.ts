import { expect, test } from 'vitest';
import { splitAtLinks } from './links';

const urlsIn = (text) => splitAtLinks(text).flatMap(({ url }) => url ?? []);

test('web and mail addresses become links without the punctuation around them, and no text is lost', () => {
  const text = 'See (https://help.example/a?b=1), or write to desk@school.org.\nThanks';
  expect(urlsIn(text)).toEqual(['https://help.example/a?b=1', 'mailto:desk@school.org']);
  expect(
    splitAtLinks(text)
      .map((piece) => piece.text)
      .join(''),
  ).toBe(text);
});

test.each(['javascript:alert(1)', 'file:///etc/passwd', 'ftp://host.example/a', '//host.example', 'run setup.py'])(
  '%s stays plain text',
  (text) => expect(splitAtLinks(text)).toEqual([{ text }]),
);
