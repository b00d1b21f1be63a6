import { repositoryPath, testCode } from './files.js';
import { serverModuleOf, tableOwners } from './server-modules.js';

const TICKET_STORE = 'server/modules/tickets/store.ts';
const indexedTables = ['tickets', 'ticketMessages'];

export const ownTables = {
  meta: {
    type: 'problem',
    messages: {
      foreign: '`{{table}}` belongs to {{owner}}. Call a function of that module, or emit an event that it listens to.',
      unindexed: `Write \`{{table}}\` through ${TICKET_STORE}, which keeps the search index in step.`,
    },
  },
  create(context) {
    const file = repositoryPath(context);
    const module = serverModuleOf(file);
    if (!module || testCode.test(file)) return {};
    return {
      'CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom)$/] > Literal'(node) {
        const [table] = String(node.value).split(' ');
        const owner = tableOwners.get(table);
        const report = (messageId) => context.report({ node, messageId, data: { table, owner } });
        if (owner && owner !== module) report('foreign');
        else if (indexedTables.includes(table) && file !== TICKET_STORE) report('unindexed');
      },
    };
  },
};
