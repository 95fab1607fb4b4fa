import { users } from '../../src/modules/users/user_tables.ts';
import type { DevContext } from '../dev_context.ts';
import { seedAccounts } from './seed_accounts.ts';
import { seedChats } from './seed_chats.ts';
import { seedBookings } from './seed_bookings.ts';
import { seedGroupOrders } from './seed_group_orders.ts';
import { seedOrderHistory } from './seed_order_history.ts';
import { restoreSeedPhotos } from './seed_photos.ts';
import { seedPosts } from './seed_posts.ts';
import { seedPromotions } from './seed_promotions.ts';
import { seedReferrals } from './seed_referrals.ts';
import { seedSocial } from './seed_social.ts';
import { seedStudentClaim } from './seed_students.ts';
import { seedVenues } from './seed_venues.ts';

export async function seedEmptyDatabase(context: DevContext): Promise<void> {
  await restoreSeedPhotos(context);
  if ((await context.database.$count(users)) > 0) return;
  const accounts = await seedAccounts(context);
  const venues = await seedVenues(context, accounts);
  await seedPromotions(context, accounts, venues);
  await seedReferrals(context, accounts);
  await seedOrderHistory(context, accounts, venues);
  await seedSocial(context, accounts);
  await seedPosts(context, accounts, venues);
  await seedStudentClaim(context, accounts);
  await seedChats(context, accounts, venues);
  await seedGroupOrders(context, accounts, venues);
  await seedBookings(context, accounts, venues);
}
