import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/common_schemas.ts';
import { REPORT_TARGET_TYPES } from './report_tables.ts';

export const reportTargetTypeSchema = z.enum(REPORT_TARGET_TYPES).meta({ id: 'ReportTargetType' });

export const reportInputSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: createTextSchema(300).min(1),
});
export type ReportInput = z.infer<typeof reportInputSchema>;
