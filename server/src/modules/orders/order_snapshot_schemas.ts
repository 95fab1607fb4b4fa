// What an order copies from the menu and the address book, so that later edits do not change it.
import { z } from 'zod';
import { addressSchema } from '../addresses/address_schemas.ts';

export const orderLineSchema = z
  .object({
    itemId: z.string(),
    name: z.string(),
    qty: z.int(),
    options: z.array(z.string()).describe('The names of the chosen options'),
    optionIds: z.array(z.string()),
    unitPrice: z.int().describe('Includes the options'),
    participantIds: z.array(z.string()).optional().describe('Who pays for it in a split by item; everyone by default'),
  })
  .meta({ id: 'OrderLine' });
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderAddressSchema = addressSchema.omit({ userId: true }).meta({ id: 'OrderAddress' });
export type OrderAddress = z.infer<typeof orderAddressSchema>;
