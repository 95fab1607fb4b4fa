import { z } from 'zod';
import { idParamsSchema } from '../../http/common_schemas.ts';
import { MEDIA_VARIANTS } from '../../providers/media_storage.ts';
import { MEDIA_PURPOSES, MEDIA_TYPES } from './media_tables.ts';

export const mediaPurposeSchema = z.enum(MEDIA_PURPOSES).meta({ id: 'MediaPurpose' });

export const mediaSchema = z
  .object({
    id: z.string(),
    url: z.string().describe('Absolute, signed for the caller, and valid for at least an hour'),
    thumbnailUrl: z.string().nullable().describe("A list-size photo, or a video's poster frame"),
    mediaType: z.enum(MEDIA_TYPES).meta({ id: 'MediaType' }),
    width: z.int(),
    height: z.int(),
    durationSeconds: z.number().nullable(),
    thumbhash: z.string().nullable(),
  })
  .meta({ id: 'Media' });
export type Media = z.infer<typeof mediaSchema>;

export const mediaFileParamsSchema = idParamsSchema.extend({ variant: z.enum(MEDIA_VARIANTS) });

export const mediaSignatureSchema = z
  .object({ viewer: z.string(), expires: z.string(), signature: z.string() })
  .partial();
export type MediaSignature = z.infer<typeof mediaSignatureSchema>;
