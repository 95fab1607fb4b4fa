import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { createReadableCode } from '../../db/readable_code.ts';
import { ApiError } from '../../http/api_error.ts';
import type { GoogleIdentity } from '../../providers/google_verifier.ts';
import { MAX_NAME_LENGTH, type User } from '../users/user_schemas.ts';
import { getUser } from '../users/user_service.ts';
import { users, type UserRow } from '../users/user_tables.ts';
import { createSession } from './session_service.ts';

const REFERRAL_CODE_LENGTH = 8;
const PROVISIONAL_USERNAME_SUFFIX_LENGTH = 12;

async function findOrCreateUser({ database, clock }: AppContext, identity: GoogleIdentity): Promise<UserRow> {
  await database
    .insert(users)
    .values({
      googleSubject: identity.subject,
      name: identity.name?.slice(0, MAX_NAME_LENGTH) ?? '',
      // Onboarding replaces this with the user's choice.
      username: `user_${createReadableCode(PROVISIONAL_USERNAME_SUFFIX_LENGTH).toLowerCase()}`,
      referralCode: createReadableCode(REFERRAL_CODE_LENGTH),
      createdAt: clock.getNow(),
    })
    .onConflictDoNothing({ target: users.googleSubject });
  return getOnlyRow(await database.select().from(users).where(eq(users.googleSubject, identity.subject)));
}

export async function signInWithGoogle(context: AppContext, idToken: string): Promise<{ token: string; user: User }> {
  const identity = await context.googleVerifier.verifyIdToken(idToken);
  const user = await findOrCreateUser(context, identity);
  if (user.suspendedAt) throw new ApiError('account_suspended', `User ${user.id} is suspended`);

  const isListedAdmin = context.config.adminEmails.some((email) => email === identity.verifiedEmail);
  if (isListedAdmin && !user.roles.includes('admin')) {
    await context.database
      .update(users)
      .set({ roles: [...user.roles, 'admin'] })
      .where(eq(users.id, user.id));
  }
  return { token: await createSession(context, user.id), user: await getUser(context, user.id) };
}
