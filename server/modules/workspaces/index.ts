export { findWorkspace, hasWorkspaces, parseModules, usesModule } from './queries';
export { createWorkspace, updateWorkspace } from './service';
export { announceRestore } from './restored';
export { todayOf } from './calendar';
export { isMailOn } from './mailOn';
