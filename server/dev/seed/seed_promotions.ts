import type { AppContext } from '../../src/context/app_context.ts';
import { createPromotion } from '../../src/modules/promotions/promotion_admin_service.ts';
import type { PromotionInput } from '../../src/modules/promotions/promotion_schemas.ts';
import type { SeededAccounts } from './seed_accounts.ts';
import type { SeededVenue } from './seed_venues.ts';

export async function seedPromotions(
  context: AppContext,
  accounts: SeededAccounts,
  venues: SeededVenue[],
): Promise<void> {
  const promotions: PromotionInput[] = [
    { code: 'PLATINUM25', title: 'The Platinum table', discountPct: 25, maxDiscount: 1500, minLevel: 'platinum' },
    { code: 'GOLD15', title: 'A thank-you for regulars', discountPct: 15, maxDiscount: 1000, minLevel: 'gold' },
    { code: 'STUDENT20', title: 'Brain food for students', discountPct: 20, maxDiscount: 800, studentOnly: true },
    { code: 'BIGNIGHT', title: 'Feed the whole table', discountAmount: 800, minSubtotal: 6000, maxRedemptions: 500 },
    { code: 'LOCAL10', title: 'Neighbourhood favourite', discountPct: 10, venueId: venues[1]?.id },
    {
      code: 'TUCKIN5',
      title: 'A little something from us',
      discountAmount: 500,
      minSubtotal: 2000,
      maxRedemptionsPerUser: 1,
    },
  ];
  for (const promotion of promotions) await createPromotion(context, accounts.admin, promotion);
}
