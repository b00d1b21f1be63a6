import { readdirSync } from 'node:fs';
import { Linter } from 'eslint';
import { describe, expect, test } from 'vitest';
import { inRoot, root } from '../lib/paths.js';
import { desk } from './index.js';
import { moduleOrder } from './server-modules.js';

function breaches(rule, code, file = 'client/modules/tickets/Row.tsx') {
  const config = {
    files: ['**/*.{ts,tsx}'],
    plugins: { desk },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: { [`desk/${rule}`]: 'error' },
  };
  return new Linter({ cwd: root }).verify(code, config, inRoot(file)).map((found) => found.messageId ?? found.message);
}

describe('import boundaries', () => {
  test.each([
    ['client/modules/tickets/a.ts', '../../../server/app', 'workspace'],
    ['server/app.ts', '@/common/theme', 'workspace'],
    ['contract/api.ts', '@schooldesk/server/app', 'workspace'],
    ['contract/api.ts', 'node:crypto', 'contractPackage'],
    ['client/common/forms/a.ts', '@/modules/tickets/hooks', 'foundation'],
    ['client/sync/a.ts', '../modules/tickets', 'foundation'],
    ['server/platform/http/a.ts', '../../modules/auth/service', 'foundation'],
    ['server/modules/auth/a.ts', '../../testing', 'testCode'],
    ['server/modules/auth/a.ts', './testing', 'testCode'],
    ['server/modules/requests/a.ts', '../tickets/policy', 'moduleEntry'],
    ['server/modules/time/a.ts', '../tickets/module', 'moduleEntry'],
    ['server/cli/a.ts', '../modules/users/service', 'moduleEntry'],
    ['server/modules/tickets/search/a.ts', '../../requests', 'moduleOrder'],
    ['server/modules/unheard/a.ts', '../audit', 'unlistedModule'],
    ['server/modules/audit/a.ts', '../../app', 'outsideModules'],
  ])('%s may not import %s, in any form', (file, source, breach) => {
    const forms = `import '${source}'; export * from '${source}'; import('${source}'); require('${source}');`;
    expect(breaches('boundaries', forms, file)).toEqual(Array(4).fill(breach));
  });

  test.each([
    ['client/common/a.ts', '@schooldesk/contract/api'],
    ['client/modules/tickets/a.ts', '@/common/theme'],
    ['contract/tickets/a.ts', 'dayjs/plugin/utc'],
    ['server/modules/tickets/testing.ts', '../../testing'],
    ['server/modules/requests/a.ts', '../tickets'],
    ['server/modules/tickets/search/a.ts', '../policy'],
    ['server/modules/tickets/a.test.ts', '../requests/submit'],
    ['server/cli/a.ts', '../modules/users'],
    ['server/app.ts', './modules/users/module'],
    ['client/sync/outbox.test.ts', '../../server/testing'],
  ])('%s may import %s', (file, source) => {
    expect(breaches('boundaries', `import '${source}';`, file)).toEqual([]);
  });
});

describe('writes to tables', () => {
  test.each([
    ['requests/a.ts', "db.updateTable('tickets')", ['foreign']],
    ['requests/a.ts', "db.deleteFrom('auditEntries as entry')", ['foreign']],
    ['auth/a.ts', "change.db.insertInto('users')", ['foreign']],
    ['tickets/a.ts', "db.insertInto('ticketMessages')", ['unindexed']],
    ['tickets/store.ts', "db.updateTable('tickets')", []],
    ['requests/a.ts', "db.updateTable('requests'); db.selectFrom('tickets')", []],
    ['requests/a.test.ts', "db.updateTable('tickets')", []],
  ])('in %s, %s breaks %j', (file, code, expected) => {
    expect(breaches('own-tables', code, `server/modules/${file}`)).toEqual(expected);
  });
});

test('server/app.ts gives every module a place in the order', () => {
  expect(moduleOrder.toSorted()).toEqual(readdirSync(inRoot('server/modules')).toSorted());
});

describe('design and text rules', () => {
  test.each([
    ['theme-colours', "({ color: '#4648d4' })"],
    ['theme-colours', '<Icon color="rgba(0, 0, 0, 0.4)" />'],
    ['theme-colours', "({ backgroundColor: pressed ? 'white' : colors.card })"],
    ['theme-type', '({ fontSize: 13 })'],
    ['grid-spacing', '({ marginTop: -6 })'],
    ['grid-spacing', '<Stack gap={wide ? 16 : 10} />'],
    ['translated-text', '<Text>Try again</Text>'],
    ['translated-text', "<Text>{name ?? 'Nobody'}</Text>"],
    ['translated-text', '<Button aria-label={`Open ${name}`} />'],
  ])('%s refuses %s', (rule, code) => {
    expect(breaches(rule, code)).toEqual(['breach']);
  });

  test.each([
    ['theme-colours', "({ color: colors.text, borderColor: 'transparent', tone: 'red' })"],
    ['theme-type', '({ fontSize: typography.body.fontSize })'],
    ['grid-spacing', "({ padding: 20, gap: 2, margin: 'auto', width: 13 })"],
    ['translated-text', '<Text variant="body">#{number} · {t("tickets.open")}</Text>'],
  ])('%s accepts %s', (rule, code) => {
    expect(breaches(rule, code)).toEqual([]);
  });
});

test.each([
  ['screens/List.tsx', "import { useApiQuery } from '@/sync';", ['call']],
  ['hooks/useList.ts', "import { api as ask } from '@/common/api/client';", ['call']],
  ['components/Row.tsx', "draft.send({ endpoint: 'POST /tickets' });", ['endpoint']],
  ['components/Row.tsx', "import { useDraft } from '@/sync';", []],
  ['services/api.ts', "import { useApiQuery } from '@/sync'; useApiQuery('GET /tickets');", []],
])('only services call the API: %s, %s', (file, code, found) => {
  expect(breaches('api-in-services', code, `client/modules/tickets/${file}`)).toEqual(found);
});
