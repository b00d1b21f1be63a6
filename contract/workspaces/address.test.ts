import { expect, test } from 'vitest';
import { parseWorkspaceAddress } from './address';

test.each([
  'desk.school.org',
  '  Desk.School.ORG\n',
  'HTTPS://desk.school.org/tickets/4?x=1#y',
  'http://desk.school.org:8080',
  'desk.school.org.',
  'desk. school.org',
])('%j names desk.school.org', (typed) => expect(parseWorkspaceAddress(typed)).toBe('desk.school.org'));

test.each([
  '',
  'https://',
  'my school',
  'me@school.org',
  'desk..org',
  '-desk.org',
  `${'a'.repeat(64)}.org`,
  'ftp://desk.org',
])('%j names no workspace', (typed) => expect(parseWorkspaceAddress(typed)).toBeNull());
