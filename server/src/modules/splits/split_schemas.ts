import { z } from 'zod';
import { idSchema } from '../../http/common_schemas.ts';
import { MAX_PARTICIPANT_COUNT } from './share_calculation.ts';

export const participantIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_PARTICIPANT_COUNT)
  .refine((ids) => new Set(ids).size === ids.length, 'Expected distinct ids');

export const splitRequestSchema = z
  .object({ type: z.enum(['equal', 'by_item']), friendIds: participantIdsSchema.max(MAX_PARTICIPANT_COUNT - 1) })
  .meta({ id: 'SplitRequest' });
export type SplitRequest = z.infer<typeof splitRequestSchema>;
