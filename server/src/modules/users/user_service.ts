import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor, Role } from '../../context/caller.ts';
import { runTransaction } from '../../context/transaction.ts';
import { isConstraintViolation } from '../../db/query_helpers.ts';
import { createFieldError, createNotFoundError } from '../../http/api_error.ts';
import { publishEvent } from '../../realtime/events.ts';
import { replaceMedia } from '../media/media_attachment.ts';
import { deleteMapPosition } from '../nearby/nearby_service.ts';
import { normalizePhoneNumber } from './phone_number.ts';
import { accountChangedEvent } from './user_events.ts';
import { getUserRow, lockUser } from './user_queries.ts';
import type { User, UserChanges } from './user_schemas.ts';
import { toUserSummary } from './user_summary.ts';
import { USERNAME_CONSTRAINT, users } from './user_tables.ts';

export async function getUser(context: AppContext, userId: string): Promise<User> {
  const user = await getUserRow(context, userId);
  return { ...user, ...toUserSummary(context, userId, user), isOnboarded: user.phone !== null };
}

export async function updateUser(context: AppContext, userId: string, changes: UserChanges): Promise<User> {
  const { phone: typedPhone, phoneRegion = context.config.defaultPhoneRegion, ...profile } = changes;
  const phone = typedPhone === undefined ? undefined : normalizePhoneNumber(typedPhone, phoneRegion);
  try {
    await runTransaction(context, async (transaction) => {
      const user = await lockUser(transaction, userId);
      await replaceMedia(transaction, user.avatarMediaId, {
        mediaId: changes.avatarMediaId,
        uploaderId: userId,
        purpose: 'avatar',
        field: 'avatarMediaId',
      });
      if (changes.mapVisible === false) await deleteMapPosition(transaction, userId);
      // Setting `id` keeps the statement valid when `changes` is empty.
      await transaction.database
        .update(users)
        .set({ id: userId, ...profile, phone })
        .where(eq(users.id, userId));
    });
  } catch (error) {
    if (!isConstraintViolation(error, USERNAME_CONSTRAINT)) throw error;
    throw createFieldError('username_taken', 'username', `${changes.username} belongs to another account`);
  }
  return getUser(context, userId);
}

export async function setUserRoles(
  context: AppContext,
  admin: Actor,
  userId: string,
  roles: Role[],
): Promise<{ roles: Role[] }> {
  if (userId === admin.id && !roles.includes('admin')) {
    throw createFieldError('forbidden', 'roles', 'An admin cannot remove their own admin role');
  }
  const [user] = await context.database
    .update(users)
    .set({ roles: [...new Set(roles)] })
    .where(eq(users.id, userId))
    .returning({ roles: users.roles });
  if (!user) throw createNotFoundError('User', userId);
  await publishEvent(context, accountChangedEvent, [userId], {});
  return user;
}
