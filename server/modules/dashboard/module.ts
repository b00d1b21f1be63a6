import type { ServerModule } from '../../platform/module';
import { checklistRoutes, checklistSettings } from './checklist';
import { dashboardRoutes } from './routes';

export const dashboardModule: ServerModule = {
  routes: [...dashboardRoutes, ...checklistRoutes],
  listeners: { 'workspace.founded': (change) => checklistSettings.write(change, { shown: true }) },
};
