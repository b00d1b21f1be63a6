import { z } from 'zod';
import { instant } from '../fields';
import { alertSchema, serviceSchema } from '../operations/schemas';
import { SETUP_STEPS, WIDGET_KEYS } from './rules';

export const widgetSnapshotSchema = z.object({
  key: z.enum(WIDGET_KEYS),
  value: z.union([z.number(), z.string()]),
  generatedAt: instant,
  /** `latest-alerts`: the newest of the unacknowledged alerts that `value` counts. */
  items: z.array(alertSchema).optional(),
  /** `service-health`: the whole board, of which `value` counts those that need attention. */
  services: z.array(serviceSchema).optional(),
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

export const setupStepSchema = z.object({ key: z.enum(SETUP_STEPS), done: z.boolean() });
