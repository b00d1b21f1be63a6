import type { AssetStatus } from '@schooldesk/contract/assets/rules';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    assets: {
      id: string;
      workspaceId: string;
      tag: string;
      serial: string | null;
      name: string;
      model: string | null;
      schoolId: string | null;
      location: string | null;
      assignedPersonId: string | null;
      status: AssetStatus;
      searchText: Generated<string>;
      createdAt: string;
    };
  }
}
