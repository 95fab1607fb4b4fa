import { z } from 'zod';
import { ROLES } from '../../context/caller.ts';
import { createTextSchema, idSchema } from '../../http/common_schemas.ts';
import { LEVELS } from '../loyalty/loyalty_rules.ts';
import { STUDENT_STATUSES } from './user_tables.ts';

export const MAX_NAME_LENGTH = 80;

export const roleSchema = z.enum(ROLES).meta({ id: 'Role' });
export const levelSchema = z.enum(LEVELS).meta({ id: 'Level' });

/** A user's own account. Other users never receive this shape. */
export const userSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    username: z.string(),
    phone: z.string().nullable(),
    avatarUrl: z.string().nullable(),
    bio: z.string().nullable(),
    roles: z.array(roleSchema),
    level: levelSchema,
    completedOrders: z.int(),
    walletBalance: z.int(),
    referralCode: z.string(),
    referredBy: z.string().nullable(),
    studentStatus: z.enum(STUDENT_STATUSES),
    studentExpiry: z.iso.date().nullable(),
    mapVisible: z.boolean(),
    isOnboarded: z.boolean(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

/** People type a username with the @ that the app shows before it. */
export function removeAtSign(text: string): string {
  return text.replace(/^@/, '');
}

const usernameSchema = z
  .string()
  .trim()
  .overwrite(removeAtSign)
  .regex(/^[A-Za-z0-9_]{3,20}$/, 'Expected 3 to 20 characters of a-z, 0-9 and _')
  .toLowerCase();

export const userChangesSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1).optional(),
  username: usernameSchema.optional(),
  phone: createTextSchema(40).optional(),
  phoneRegion: z.string().max(3).toUpperCase().optional().describe('The region of a `phone` without a `+` prefix'),
  bio: createTextSchema(300).nullable().optional(),
  avatarMediaId: idSchema.nullable().optional(),
  mapVisible: z.boolean().optional(),
});
export type UserChanges = z.infer<typeof userChangesSchema>;

export const userRolesSchema = z.object({ roles: z.array(roleSchema).max(ROLES.length) });
