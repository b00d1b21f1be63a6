export { findWorkspace, hasWorkspaces, parseModules } from './queries';
export { createWorkspace, updateWorkspace } from './service';
