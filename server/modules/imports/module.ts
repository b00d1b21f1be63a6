import type { ServerModule } from '../../platform/module';
import { relayTasks } from './relay';
import { importRoutes } from './routes';
import { importMigrations } from './schema';
import { hideLateStudents, noteLateStudents } from './tickets/lateStudents';

export const importsModule: ServerModule = {
  migrations: importMigrations,
  routes: importRoutes,
  listeners: { 'students.listed': noteLateStudents },
  tasks: [...relayTasks, hideLateStudents],
};
