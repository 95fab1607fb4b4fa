import { and, desc, eq, gt, ne, sql } from 'drizzle-orm';
import { NIL as NIL_UUID } from 'uuid';
import type { AppContext } from '../../context/app_context.ts';
import { runTransaction } from '../../context/transaction.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/query_helpers.ts';
import { ApiError, createNotFoundError } from '../../http/api_error.ts';
import { toPage, type Page, type PageQuery } from '../../http/pagination.ts';
import { publishEvent } from '../../realtime/events.ts';
import { releaseMedia, replaceMedia } from '../media/media_attachment.ts';
import { getSignedMediaUrl } from '../media/media_urls.ts';
import { notifyUsers } from '../notifications/notification_service.ts';
import { isEligibleStudent } from '../promotions/student_eligibility.ts';
import { listAgentIds } from '../users/agent_queries.ts';
import { getUserRow, lockUser } from '../users/user_queries.ts';
import { toUserSummary, userSummaryColumns } from '../users/user_summary.ts';
import { users, type UserRow } from '../users/user_tables.ts';
import { studentClaimsChangedEvent } from './student_events.ts';
import type { ClaimDecision, ClaimInput, PendingClaim, StudentClaim, StudentVerification } from './student_schemas.ts';
import { studentClaims, type StudentClaimRow } from './student_tables.ts';

const NOTIFICATION_BY_DECISION = {
  verified: { title: 'Student card verified', body: 'Student offers apply until your card expires.' },
  rejected: { title: "We couldn't verify your student card", body: 'See why, and send it again.' },
};

const isPending = eq(studentClaims.status, 'pending');

const prepareQueueQuery = definePreparedQuery((database) =>
  database
    .select({ claim: studentClaims, user: userSummaryColumns })
    .from(studentClaims)
    .innerJoin(users, eq(users.id, studentClaims.userId))
    .where(and(isPending, gt(studentClaims.id, sql.placeholder('cursor')), ne(users.id, sql.placeholder('agentId'))))
    .orderBy(studentClaims.id)
    .limit(sql.placeholder('rowLimit'))
    .prepare('pending_student_claims'),
);

function toStudentClaim(context: AppContext, viewerId: string, row: StudentClaimRow): StudentClaim {
  return { ...row, imageUrl: getSignedMediaUrl(context, viewerId, row.mediaId, 'full') };
}

function isEligibleNow({ clock, config }: AppContext, user: UserRow): boolean {
  return isEligibleStudent(user, clock.getNow(), config.timeZone);
}

/** A user who renews early keeps their current card's offers while the new claim is pending, and if it is rejected. */
async function applyClaimToUser(
  context: AppContext,
  user: UserRow,
  { status, expiry }: StudentClaimRow,
): Promise<void> {
  const { database } = context;
  if (status === 'verified' || !isEligibleNow(context, user)) {
    const studentExpiry = status === 'verified' ? expiry : null;
    await database.update(users).set({ studentStatus: status, studentExpiry }).where(eq(users.id, user.id));
  }
  await publishEvent(context, studentClaimsChangedEvent, [user.id, ...(await listAgentIds(context))], {});
}

/** A new claim replaces one that is still pending. */
export function submitClaim(context: AppContext, userId: string, input: ClaimInput): Promise<StudentClaim> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const user = await lockUser(transaction, userId);
    const [replacedClaim] = await database
      .delete(studentClaims)
      .where(and(eq(studentClaims.userId, userId), isPending))
      .returning();
    await replaceMedia(transaction, replacedClaim?.mediaId ?? null, {
      mediaId: input.mediaId,
      uploaderId: userId,
      purpose: 'student_card',
    });
    const claim = getOnlyRow(
      await database
        .insert(studentClaims)
        .values({ ...input, userId, createdAt: clock.getNow() })
        .returning(),
    );
    await applyClaimToUser(transaction, user, claim);
    return toStudentClaim(transaction, userId, claim);
  });
}

export function decideClaim(
  context: AppContext,
  agentId: string,
  claimId: string,
  decision: ClaimDecision,
): Promise<StudentClaim> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const [claim] = await database.select().from(studentClaims).where(eq(studentClaims.id, claimId));
    if (!claim) throw createNotFoundError('Student claim', claimId);
    if (claim.userId === agentId) throw new ApiError('forbidden', 'An agent cannot review their own claim');

    const user = await lockUser(transaction, claim.userId);
    const [decidedClaim] = await database
      .update(studentClaims)
      .set({ ...decision, mediaId: null, reviewerId: agentId, decidedAt: clock.getNow() })
      .where(and(eq(studentClaims.id, claimId), isPending))
      .returning();
    if (!decidedClaim) throw new ApiError('invalid_transition', `Student claim ${claimId} is no longer pending`);

    await releaseMedia(transaction, [claim.mediaId]);
    await applyClaimToUser(transaction, user, decidedClaim);
    await notifyUsers(transaction, [user.id], {
      kind: 'student',
      path: '/student',
      ...NOTIFICATION_BY_DECISION[decision.status],
    });
    return toStudentClaim(transaction, agentId, decidedClaim);
  });
}

export async function getVerification(context: AppContext, userId: string): Promise<StudentVerification> {
  const user = await getUserRow(context, userId);
  const [claim] = await context.database
    .select()
    .from(studentClaims)
    .where(eq(studentClaims.userId, userId))
    .orderBy(desc(studentClaims.id))
    .limit(1);
  return {
    eligibleUntil: isEligibleNow(context, user) ? user.studentExpiry : null,
    latestClaim: claim ? toStudentClaim(context, userId, claim) : null,
  };
}

/** Oldest first, without the agent's own. */
export async function listPendingClaims(
  context: AppContext,
  agentId: string,
  { cursor = NIL_UUID, limit }: PageQuery,
): Promise<Page<PendingClaim>> {
  const rows = await prepareQueueQuery(context.database).execute({ agentId, cursor, rowLimit: limit + 1 });
  const claims = rows.map(({ claim, user }) => ({
    ...toStudentClaim(context, agentId, claim),
    user: toUserSummary(context, agentId, user),
  }));
  return toPage(claims, limit);
}
