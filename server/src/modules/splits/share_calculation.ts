import type { OrderLine } from '../orders/order_snapshot_schemas.ts';
import type { ShareAmount } from '../orders/share_tables.ts';

export const MAX_PARTICIPANT_COUNT = 10;

/** Every participant count up to 10 divides this, so the parts of a shared line are exact integers. */
const LINE_PART_SCALE = 2520n;

type SharedLine = Pick<OrderLine, 'unitPrice' | 'qty' | 'participantIds'>;

/** Divides `total` in proportion to `weights` by largest remainder. Ties go to the lowest index. */
function allocateByWeight(total: number, weights: bigint[]): number[] {
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0n);
  const parts = weights.map((weight) => ({
    amount: Number((BigInt(total) * weight) / weightSum),
    remainder: (BigInt(total) * weight) % weightSum,
  }));
  const leftoverCount = parts.reduce((rest, { amount }) => rest - amount, total);
  const roundedUpParts = parts
    .toSorted((first, second) => Number(second.remainder - first.remainder))
    .slice(0, leftoverCount);
  return parts.map((part) => part.amount + (roundedUpParts.includes(part) ? 1 : 0));
}

function calculateLineWeight(userId: string, line: SharedLine, allIds: string[]): bigint {
  const payerIds = line.participantIds ?? allIds;
  if (!payerIds.includes(userId)) return 0n;
  return (BigInt(line.unitPrice * line.qty) * LINE_PART_SCALE) / BigInt(payerIds.length);
}

/**
 * Divides `total` among `participantIds`, whose first is the organiser. Each pays in proportion to their part of
 * `lines`, which prorates the fee and the discount. Without lines, or when all are free, the shares are equal.
 */
export function calculateShares(total: number, participantIds: string[], lines: SharedLine[] = []): ShareAmount[] {
  const lineWeights = participantIds.map((userId) =>
    lines.reduce((weight, line) => weight + calculateLineWeight(userId, line, participantIds), 0n),
  );
  const weights = lineWeights.some((weight) => weight > 0n) ? lineWeights : participantIds.map(() => 1n);
  const amounts = allocateByWeight(total, weights);
  return participantIds.map((userId, index) => ({ userId, amount: amounts[index] ?? 0 }));
}
