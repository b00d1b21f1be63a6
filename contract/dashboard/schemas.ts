import { z } from 'zod';
import { instant } from '../fields';
import { WIDGET_KEYS } from './rules';

export const widgetSnapshotSchema = z.object({
  key: z.enum(WIDGET_KEYS),
  value: z.union([z.number(), z.string()]),
  generatedAt: instant,
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
