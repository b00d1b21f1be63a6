import type { Alert, MonitoringKey, ServiceHealth } from '@schooldesk/contract/operations/schemas';
import { belongsTo, type Migrations, primary, references, required } from '../../platform/database/migrate';

declare module '../../platform/database/tables' {
  interface Tables {
    services: ServiceHealth & { workspaceId: string; foldedName: string; recoveredAt: string | null };
    /** Alerts with one fingerprint tell of the same problem. */
    alerts: Omit<Alert, 'serviceName' | 'acknowledgedByName'> & { workspaceId: string; fingerprint: string };
    monitoringKeys: MonitoringKey & { workspaceId: string; secretHash: string };
  }
}

export const operationMigrations: Migrations = {
  '0001_150_operations': async ({ db, text }) => {
    await db.schema
      .createTable('services')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('service', text, required)
      .addColumn('foldedName', text, required)
      .addColumn('state', text, required)
      .addColumn('message', text)
      .addColumn('lastCheckedAt', text, required)
      .addColumn('staleAt', text)
      .addColumn('recoveredAt', text)
      .addUniqueConstraint('servicesByName', ['workspaceId', 'foldedName'])
      .execute();

    await db.schema
      .createTable('alerts')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('severity', text, required)
      .addColumn('title', text, required)
      .addColumn('serviceId', text, (column) => references('services.id')(column).onDelete('set null'))
      .addColumn('fingerprint', text, required)
      .addColumn('occurrences', 'integer', required)
      .addColumn('lastRaisedAt', text, required)
      .addColumn('acknowledgedBy', text, references('users.id'))
      .addColumn('acknowledgedAt', text)
      .addColumn('createdAt', text, required)
      .execute();
    const index = (name: string, ...columns: string[]) =>
      db.schema
        .createIndex(name)
        .on('alerts')
        .columns(['workspaceId', ...columns, 'createdAt', 'id'])
        .execute();
    await index('alertsByAge');
    await index('alertsByAcknowledgement', 'acknowledgedAt');
    await index('alertsByFingerprint', 'fingerprint');

    await db.schema
      .createTable('monitoringKeys')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('name', text, required)
      .addColumn('secretHash', text, (column) => required(column).unique())
      .addColumn('createdAt', text, required)
      .addColumn('lastUsedAt', text)
      .execute();
  },
};
