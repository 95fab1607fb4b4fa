import type { Promotion } from '@/generated/api';
import { joinFacts } from '@/utils/text';

type MoneyFormatter = (amount: number) => string;

export function describeDiscount({ discountAmount, discountPct }: Promotion, formatMoney: MoneyFormatter): string {
  return `${discountAmount === null ? `${discountPct}%` : formatMoney(discountAmount)} off`;
}

export function describeTerms({ venueName, minSubtotal, maxDiscount }: Promotion, formatMoney: MoneyFormatter): string {
  const terms = joinFacts(
    venueName,
    minSubtotal > 0 && `Spend ${formatMoney(minSubtotal)}`,
    maxDiscount !== null && `Up to ${formatMoney(maxDiscount)}`,
  );
  return terms || 'On any order';
}
