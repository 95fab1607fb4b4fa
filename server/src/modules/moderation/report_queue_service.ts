import { and, eq, gt, ne, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { NIL as NIL_UUID } from 'uuid';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/api_error.ts';
import { toPage, type Page, type PageQuery } from '../../http/pagination.ts';
import { publishEvent } from '../../realtime/events.ts';
import { releaseMedia } from '../media/media_attachment.ts';
import { media, type MediaRow } from '../media/media_tables.ts';
import { mediaColumns, toMedia } from '../media/media_urls.ts';
import { removePost } from '../posts/post_service.ts';
import { isFailingRefund } from '../refunds/failing_refund_service.ts';
import { refunds } from '../payments/payment_tables.ts';
import { reports, type ReportRow } from '../reports/report_tables.ts';
import { removeMessageContent } from '../rooms/message_removal.ts';
import { studentClaims } from '../students/student_tables.ts';
import { accountChangedEvent } from '../users/user_events.ts';
import { lockUser } from '../users/user_queries.ts';
import { toUserSummary, userSummaryColumns } from '../users/user_summary.ts';
import { users } from '../users/user_tables.ts';
import { recordAgentAction } from './audit_service.ts';
import type { OpenReport, QueueCounts, ReportDecision } from './moderation_schemas.ts';
import { suspendUser } from './suspension_service.ts';

const reporters = alias(users, 'reporters');

/** An agent neither sees nor decides a report about themselves. */
function matchOpenReports(agentId: string): SQL | undefined {
  return and(eq(reports.status, 'open'), ne(reports.reportedUserId, agentId));
}

export async function listOpenReports(
  context: AppContext,
  agentId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<OpenReport>> {
  const rows = await context.database
    .select({ report: reports, reportedUser: userSummaryColumns, reporterName: reporters.name, media: mediaColumns })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reportedUserId))
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(media, eq(media.id, reports.mediaId))
    .where(and(matchOpenReports(agentId), gt(reports.id, cursor ?? NIL_UUID)))
    .orderBy(reports.id)
    .limit(limit + 1);
  const openReports = rows.map((row) => ({
    ...row.report,
    reporterName: row.reporterName,
    reportedUser: toUserSummary(context, agentId, row.reportedUser),
    media: row.media && toMedia(context, agentId, row.media),
  }));
  return toPage(openReports, limit);
}

export async function countQueues({ database }: AppContext, agentId: string): Promise<QueueCounts> {
  return {
    reportCount: await database.$count(reports, matchOpenReports(agentId)),
    studentClaimCount: await database.$count(
      studentClaims,
      and(eq(studentClaims.status, 'pending'), ne(studentClaims.userId, agentId)),
    ),
    failingRefundCount: await database.$count(refunds, isFailingRefund),
  };
}

/** An agent may load a private file for as long as an open report refers to it. */
export async function canViewReportedFile({ database }: AppContext, viewer: Actor, file: MediaRow): Promise<boolean> {
  if (!viewer.roles.includes('agent')) return false;
  return (await database.$count(reports, and(matchOpenReports(viewer.id), eq(reports.mediaId, file.id)))) > 0;
}

async function clearProfile(transaction: TransactionContext, userId: string): Promise<void> {
  const { avatarMediaId } = await lockUser(transaction, userId);
  await transaction.database.update(users).set({ bio: null, avatarMediaId: null }).where(eq(users.id, userId));
  await releaseMedia(transaction, [avatarMediaId]);
  await publishEvent(transaction, accountChangedEvent, [userId], {});
}

const REMOVER_BY_TARGET_TYPE = { user: clearProfile, post: removePost, message: removeMessageContent };

async function applyDecision(
  transaction: TransactionContext,
  agentId: string,
  report: ReportRow,
  decision: ReportDecision,
): Promise<void> {
  const record = { agentId, userId: report.reportedUserId, reason: `Reported ${report.targetType}: ${report.reason}` };
  if (decision === 'dismissed') return recordAgentAction(transaction, { ...record, action: 'report_dismissed' });

  // A suspension removes the content too, or lifting it would bring the content back.
  if (decision === 'user_suspended') await suspendUser(transaction, record);
  await REMOVER_BY_TARGET_TYPE[report.targetType](transaction, report.targetId);
  await recordAgentAction(transaction, { ...record, action: 'content_removed' });
}

/** Removing content also settles the other open reports about it. */
export function decideReport(
  context: AppContext,
  agentId: string,
  reportId: string,
  decision: ReportDecision,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const [report] = await database
      .select()
      .from(reports)
      .where(and(eq(reports.id, reportId), ne(reports.reportedUserId, agentId)));
    if (!report) throw createNotFoundError('Report', reportId);
    await lockUser(transaction, report.reportedUserId);

    const isSettled = decision === 'dismissed' ? eq(reports.id, reportId) : eq(reports.targetId, report.targetId);
    const settledReports = await database
      .update(reports)
      .set({ status: decision })
      .where(and(matchOpenReports(agentId), isSettled))
      .returning({ id: reports.id });
    if (!settledReports.some(({ id }) => id === reportId))
      throw new ApiError('invalid_transition', `Report ${reportId} is already decided`);
    await applyDecision(transaction, agentId, report, decision);
  });
}
