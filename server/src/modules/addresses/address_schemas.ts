import { z } from 'zod';
import { createTextSchema, positionSchema } from '../../http/common_schemas.ts';

export const addressSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    label: z.string(),
    line: z.string(),
    lat: z.number(),
    lng: z.number(),
    note: z.string().nullable(),
    isApproximate: z.boolean(),
  })
  .meta({ id: 'Address' });
export type Address = z.infer<typeof addressSchema>;

export const addressInputSchema = positionSchema.extend({
  label: createTextSchema(40).min(1),
  line: createTextSchema(200).min(1),
  note: createTextSchema(300).nullable().optional(),
  isApproximate: z.boolean().optional().describe('True when the position is the centre of a served area'),
});
export type AddressInput = z.infer<typeof addressInputSchema>;
