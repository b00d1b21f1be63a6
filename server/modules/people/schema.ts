import type { PersonKind } from '@schooldesk/contract/people/rules';
import type { Generated } from 'kysely';
import type { Flag } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    people: {
      id: string;
      workspaceId: string;
      name: string;
      kind: PersonKind;
      /** Lower case. */
      email: string | null;
      /** The school's own ID for them; empty until it is known. */
      externalId: string;
      role: string | null;
      department: string | null;
      location: string | null;
      active: Flag;
      searchText: Generated<string>;
      createdAt: string;
    };
  }
}
