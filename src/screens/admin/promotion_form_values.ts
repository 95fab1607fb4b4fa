import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import type { CreatePromotionApiArg, Level, ManagedPromotion } from '@/generated/api';
import { toCalendarDate } from '@/lib/format/date_format';
import { addCalendarDays } from '@/utils/calendar_dates';
import { formatAmountInput, parseAmountInput, type Currency } from '@/utils/money';
import { parseNumberInput } from '@/utils/number_input';

type TextFieldName = 'code' | 'title' | 'firstDate' | 'lastDate';
type NumberFieldName =
  'discountPct' | 'discountAmount' | 'maxDiscount' | 'minSubtotal' | 'maxRedemptions' | 'maxRedemptionsPerUser';

export interface PromotionFormValues extends Record<TextFieldName | NumberFieldName, string> {
  discountType: 'percentage' | 'amount';
  minLevel: Level;
  studentOnly: boolean;
  venue: { id: string; name: string } | null;
}

type Deployment = Currency & { timeZone: string };

export function toPromotionFormValues(
  promotion: Partial<ManagedPromotion>,
  deployment: Deployment,
): PromotionFormValues {
  const { venueId, venueName, startsAt, endsAt } = promotion;
  const formatAmount = (amount?: number | null): string => (amount ? formatAmountInput(amount, deployment) : '');
  return {
    code: promotion.code ?? '',
    title: promotion.title ?? '',
    discountType: promotion.discountAmount ? 'amount' : 'percentage',
    discountPct: String(promotion.discountPct ?? ''),
    discountAmount: formatAmount(promotion.discountAmount),
    maxDiscount: formatAmount(promotion.maxDiscount),
    minSubtotal: formatAmount(promotion.minSubtotal),
    minLevel: promotion.minLevel ?? 'silver',
    studentOnly: promotion.studentOnly ?? false,
    venue: venueId && venueName ? { id: venueId, name: venueName } : null,
    firstDate: startsAt ? toCalendarDate(startsAt, deployment.timeZone) : '',
    // `endsAt` is the first instant at which the promotion no longer applies.
    lastDate: endsAt ? toCalendarDate(Date.parse(endsAt) - 1, deployment.timeZone) : '',
    maxRedemptions: String(promotion.maxRedemptions ?? ''),
    maxRedemptionsPerUser: String(promotion.maxRedemptionsPerUser ?? ''),
  };
}

export function toPromotionInput(values: PromotionFormValues, deployment: Deployment): CreatePromotionApiArg['body'] {
  const { code, title, minLevel, studentOnly, firstDate, lastDate } = values;
  const isPercentage = values.discountType === 'percentage';
  const getDayStart = (date: string): string => new Date(parseISO(date, { in: tz(deployment.timeZone) })).toISOString();
  return {
    code,
    title,
    discountPct: isPercentage ? parseNumberInput(values.discountPct) : null,
    maxDiscount: isPercentage ? parseAmountInput(values.maxDiscount, deployment) : null,
    discountAmount: isPercentage ? null : parseAmountInput(values.discountAmount, deployment),
    minSubtotal: parseAmountInput(values.minSubtotal, deployment) ?? 0,
    minLevel,
    studentOnly,
    venueId: values.venue?.id ?? null,
    startsAt: firstDate ? getDayStart(firstDate) : null,
    endsAt: lastDate ? getDayStart(addCalendarDays(lastDate, 1)) : null,
    maxRedemptions: parseNumberInput(values.maxRedemptions),
    maxRedemptionsPerUser: parseNumberInput(values.maxRedemptionsPerUser),
  };
}
