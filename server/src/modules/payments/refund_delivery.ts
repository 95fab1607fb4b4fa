import { addMinutes } from 'date-fns';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { ApiError } from '../../http/api_error.ts';
import { LEASE_BATCH_SIZE, processLeasedRows } from '../../jobs/leased_job.ts';
import { publishEvent } from '../../realtime/events.ts';
import { refundChangedEvent } from './payment_events.ts';
import { getPaymentRow, getPayPalClient } from './payment_service.ts';
import { refunds, type RefundRow } from './payment_tables.ts';

const LEASE_MINUTES = 1;
const MAX_RETRY_DELAY_MINUTES = 60;

function leaseRefunds({ database, clock }: AppContext, paymentIds?: string[]): Promise<RefundRow[]> {
  const now = clock.getNow();
  const dueIds = database
    .select({ id: refunds.id })
    .from(refunds)
    .where(and(lte(refunds.nextAttemptAt, now), paymentIds && inArray(refunds.paymentId, paymentIds)))
    .limit(LEASE_BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  return database
    .update(refunds)
    .set({
      nextAttemptAt: addMinutes(now, LEASE_MINUTES),
      requestId: sql`coalesce(${refunds.requestId}, gen_random_uuid())`,
    })
    .where(sql`${refunds.id} = any(array(${dueIds}))`)
    .returning();
}

function getFailureColumns({ clock }: AppContext, refund: RefundRow, lastFailure: string): Partial<RefundRow> {
  const delayMinutes = Math.min(2 ** refund.failureCount, MAX_RETRY_DELAY_MINUTES);
  const nextAttemptAt = addMinutes(clock.getNow(), delayMinutes);
  return { lastFailure, failureCount: refund.failureCount + 1, nextAttemptAt };
}

/** Asks PayPal for the refund, or for news of it, and returns the columns that its answer changes. */
async function attemptRefund(
  context: AppContext,
  refund: RefundRow,
  captureId: string,
  requestId: string,
): Promise<Partial<RefundRow>> {
  try {
    const client = getPayPalClient(context);
    const state = await (refund.paypalRefundId
      ? client.getRefund(refund.paypalRefundId)
      : client.refundCapture(captureId, refund.amount, requestId));
    if (state.status === 'completed') return { status: 'completed', nextAttemptAt: null };
    if (state.status === 'pending') return { paypalRefundId: state.paypalRefundId };
    return { ...getFailureColumns(context, refund, state.issue), requestId: null, paypalRefundId: null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return getFailureColumns(context, refund, error.message);
  }
}

async function deliverRefund(context: AppContext, refund: RefundRow): Promise<void> {
  const { id, paymentId, requestId } = refund;
  const { userId, captureId } = await getPaymentRow(context, paymentId);
  if (!captureId || !requestId) throw new Error(`Leased refund ${id} has no captureId or no requestId`);

  const changes = await attemptRefund(context, refund, captureId, requestId);
  await context.database
    .update(refunds)
    .set(changes)
    .where(and(eq(refunds.id, id), eq(refunds.requestId, requestId), eq(refunds.status, 'pending')));
  if (changes.status === 'completed') await publishEvent(context, refundChangedEvent, [userId], { paymentId });
}

/** Sends PayPal the due refunds of `paymentIds`, or of every payment. */
export function sendDueRefunds(context: AppContext, paymentIds?: string[]): Promise<void> {
  return processLeasedRows(context, () => leaseRefunds(context, paymentIds), deliverRefund);
}

export function retryRefunds(context: AppContext): Promise<void> {
  return sendDueRefunds(context);
}
