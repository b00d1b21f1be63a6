import { z } from 'zod';
import { calendarDate, id, requiredText } from '../fields';

export const licenseSchema = z.object({
  id,
  product: z.string(),
  seatsTotal: z.number(),
  seatsUsed: z.number(),
  expiresOn: z.string().meta({ format: 'date' }),
});
export type License = z.infer<typeof licenseSchema>;

const SEATS_HINT = 'Enter a whole number from 0 to 10,000,000.';
const seats = z.int(SEATS_HINT).min(0, SEATS_HINT).max(10_000_000, SEATS_HINT);

export const licenseInput = z.object({
  product: requiredText(200, 'Name the product.'),
  seatsTotal: seats,
  seatsUsed: seats,
  expiresOn: calendarDate,
});
export type LicenseFields = z.output<typeof licenseInput>;
