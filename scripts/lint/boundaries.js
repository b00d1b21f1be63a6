import path from 'node:path';
import { root } from '../lib/paths.js';

const workspaces = ['client', 'server', 'contract'];
const contractPackages = /^(zod|dayjs|es-toolkit)(\/|$)/;
const testCode = /\.test\.tsx?$|\/testing(\/|\.tsx?$|$)/;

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
}

export const boundaries = {
  meta: {
    type: 'problem',
    messages: {
      workspace: 'The client and the server meet only in contract/, which imports neither. Move what they share there.',
      contractPackage: 'contract/ runs everywhere, so it imports only zod, dayjs and es-toolkit.',
      foundation: 'Features build on this folder, so it cannot import them. Take what it needs as an argument.',
      testCode: 'Only tests may import test helpers.',
    },
  },
  create(context) {
    const file = path.relative(root, context.filename).replaceAll(path.sep, '/');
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
