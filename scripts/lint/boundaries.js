import path from 'node:path';
import { repositoryPath, testCode } from './files.js';
import { moduleOrder, serverModuleOf } from './server-modules.js';

const workspaces = ['client', 'server', 'contract'];
const contractPackages = /^(zod|dayjs|es-toolkit|porter2)(\/|$)/;

/** Folders that features build on, and what they must therefore not import. */
const foundations = [
  { folder: 'client/common', above: ['client/modules', 'client/app'] },
  { folder: 'client/sync', above: ['client/modules', 'client/app'] },
  { folder: 'server/platform', above: ['server/modules', 'server/demo', 'server/cli'] },
];

const isIn = (file, folder) => file === folder || file.startsWith(`${folder}/`);
const workspaceOf = (file) => workspaces.find((workspace) => isIn(file, workspace));

/** The repository path that an import names, or undefined for a package. */
function targetOf(file, source) {
  if (source.startsWith('.')) return path.posix.join(path.posix.dirname(file), source);
  if (source.startsWith('@/')) return source.replace('@', 'client');
  if (source.startsWith('@schooldesk/')) return source.replace('@schooldesk/', '');
}

function moduleBreachOf(file, target) {
  const importer = serverModuleOf(file);
  const imported = serverModuleOf(target);
  if (importer === imported || !isIn(target, 'server') || isIn(target, 'server/platform')) return;
  if (!imported) return 'outsideModules';
  if (file === 'server/app.ts' && target === `server/modules/${imported}/module`) return;
  if (target !== `server/modules/${imported}`) return 'moduleEntry';
  if (!importer) return;
  if (![importer, imported].every((module) => moduleOrder.includes(module))) return 'unlistedModule';
  if (moduleOrder.indexOf(imported) > moduleOrder.indexOf(importer)) return 'moduleOrder';
}

function breachOf(file, source) {
  if (testCode.test(file)) return;
  const workspace = workspaceOf(file);
  const target = targetOf(file, source);
  if (!target) {
    if (workspace === 'contract' && !contractPackages.test(source)) return 'contractPackage';
    return;
  }
  if (testCode.test(target)) return 'testCode';
  if (![undefined, workspace, 'contract'].includes(workspaceOf(target))) return 'workspace';
  const foundation = foundations.find(({ folder }) => isIn(file, folder));
  if (foundation?.above.some((folder) => isIn(target, folder))) return 'foundation';
  return moduleBreachOf(file, target);
}

export const boundaries = {
  meta: {
    type: 'problem',
    messages: {
      workspace: 'The client and the server meet only in contract/, which imports neither. Move what they share there.',
      contractPackage: 'contract/ runs everywhere, so it imports only zod, dayjs, es-toolkit and porter2.',
      foundation: 'Features build on this folder, so it cannot import them. Take what it needs as an argument.',
      moduleEntry: 'Import a server module by its folder, and export what you need from its index.ts.',
      moduleOrder:
        'A module imports only those before it in server/app.ts. Emit an event, or have app.ts hand over what it needs.',
      unlistedModule: 'List both modules in server/app.ts, whose order says which may import the other.',
      outsideModules: 'Of the server, a module imports only platform/ and other modules.',
      testCode: 'Only tests may import test helpers.',
    },
  },
  create(context) {
    const file = repositoryPath(context);
    function check(source) {
      const messageId = typeof source?.value === 'string' && breachOf(file, source.value);
      if (messageId) context.report({ node: source, messageId });
    }
    return {
      'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration': (node) => check(node.source),
      'CallExpression[callee.name="require"]': (node) => check(node.arguments[0]),
    };
  },
};
