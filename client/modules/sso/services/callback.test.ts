import { expect, test } from 'vitest';
import { isCancellation, isPortalLaunch, readCallback } from './callback';

const resultOf = (link) => readCallback(link).result;

test.each([
  'https://desk.example/sso/callback?code=a%2Fb&state=s&iss=https%3A%2F%2Fid',
  'https://desk.example/sso/callback#code=a%2Fb&state=s&iss=https%3A%2F%2Fid',
  'https://desk.example/sso/callback?code=a/b&state=s&iss=https://id#_=_',
  'schooldesk://sso/callback?code=a%2Fb&state=s&iss=https%3A%2F%2Fid#',
  'schooldesk://sso/callback?#code=a%2Fb&state=s&iss=https%3A%2F%2Fid',
])('%s holds the whole result', (link) => {
  expect(Object.fromEntries(resultOf(link))).toEqual({ code: 'a/b', state: 's', iss: 'https://id' });
});

test('a result is never pieced together from both places', () => {
  expect(Object.fromEntries(resultOf('/sso/callback?state=ours#code=theirs'))).toEqual({ code: 'theirs' });
});

test('a user who says no has cancelled, and one whom the provider turns away has not', () => {
  expect(isCancellation(resultOf('?error=access_denied'))).toBe(true);
  expect(isCancellation(resultOf('?error=access_denied&error_description=User+is+not+assigned'))).toBe(false);
  expect(isCancellation(resultOf('?error=server_error'))).toBe(false);
});

test('only a link without a state or an error is a launch from a portal', () => {
  const links = [
    '?code=c',
    '?code=c&state=',
    '?iss=https://id',
    '?workspace=a.example',
    '?code=c&state=s',
    '?error=e&iss=i',
    '',
  ];
  expect(links.map((link) => isPortalLaunch(resultOf(link)))).toEqual([true, true, true, true, false, false, false]);
});
