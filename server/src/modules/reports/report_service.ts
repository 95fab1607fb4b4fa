import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { createFieldError, createNotFoundError } from '../../http/api_error.ts';
import { announceModerationChange } from '../moderation/moderation_events.ts';
import { getPost } from '../posts/post_queries.ts';
import { findReadableMessage } from '../rooms/message_service.ts';
import { getUserRow } from '../users/user_queries.ts';
import type { ReportInput } from './report_schemas.ts';
import { reports, type ReportRow } from './report_tables.ts';

type Evidence = Pick<ReportRow, 'reportedUserId' | 'excerpt' | 'mediaId'>;

/** A post or message must be visible to the reporter. A user can be reported across a block, in either direction. */
async function collectEvidence(
  context: AppContext,
  reporter: Actor,
  { targetType, targetId }: ReportInput,
): Promise<Evidence> {
  if (targetType === 'user') {
    const user = await getUserRow(context, targetId);
    return { reportedUserId: user.id, excerpt: user.bio, mediaId: user.avatarMediaId };
  }
  if (targetType === 'post') {
    const post = await getPost(context, reporter.id, targetId);
    return { reportedUserId: post.userId, excerpt: post.caption, mediaId: post.media.id };
  }
  const message = (await findReadableMessage(context, reporter, { type: 'id', messageId: targetId }))?.message;
  if (!message?.senderId) throw createNotFoundError('Message', targetId);
  return { reportedUserId: message.senderId, excerpt: message.text, mediaId: message.mediaId };
}

/** Repeating a report that is still open changes nothing. */
export async function createReport(context: AppContext, reporter: Actor, input: ReportInput): Promise<void> {
  const evidence = await collectEvidence(context, reporter, input);
  if (evidence.reportedUserId === reporter.id) {
    throw createFieldError('validation_failed', 'targetId', 'Must not be the caller or their own content');
  }
  await context.database
    .insert(reports)
    .values({ ...input, ...evidence, reporterId: reporter.id, createdAt: context.clock.getNow() })
    .onConflictDoNothing();
  await announceModerationChange(context);
}
