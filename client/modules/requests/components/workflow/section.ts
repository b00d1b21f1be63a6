import type { RequestType } from '@schooldesk/contract/requests/catalog';
import type { workflowForm } from '@schooldesk/contract/requests/inputs';
import type { Team } from '@schooldesk/contract/users/schemas';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

export type Named = { id: string; name: string };

/** What each section of the workflow editor is given. */
export interface SectionProps {
  control: Control<z.input<typeof workflowForm>, unknown, z.output<typeof workflowForm>>;
  type: RequestType;
  teams: Team[];
  queues: Named[];
}

export const optionsOf = (records: Named[]) => records.map(({ id, name }) => ({ value: id, label: name }));
