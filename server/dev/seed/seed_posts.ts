import { subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { orders } from '../../src/modules/orders/order_tables.ts';
import type { PostInput } from '../../src/modules/posts/post_schemas.ts';
import { createPost } from '../../src/modules/posts/post_service.ts';
import { recordStoryView } from '../../src/modules/posts/story_service.ts';
import type { DevContext } from '../dev_context.ts';
import { readMenuSeed } from './menu_seeds.ts';
import { composeTablePicture, pickCyclically } from './picture_composer.ts';
import type { AccountKey, SeededAccounts } from './seed_accounts.ts';
import { seedUpload } from './seed_photos.ts';
import { readItemPhoto, type SeededVenue } from './seed_venues.ts';

type PostSeed = [author: AccountKey, cuisine: string, caption: string];

const PICTURE_WIDTH = 720;
const PICTURE_HEIGHTS = [960, 720, 860] as const;
const MINUTES_BETWEEN_POSTS = { story: 47, gallery: 4_000 };

/** Newest first. */
const POST_SEEDS: Record<PostInput['kind'], PostSeed[]> = {
  story: [
    ['friend', 'Pizza', 'The crust alone is worth the wait'],
    ['priya', 'Sushi', 'Desk lunch, but make it special'],
    ['jonas', 'Brunch', 'Breakfast at four in the afternoon'],
    ['amara', 'Noodles', 'Thesis fuel'],
    ['friend', 'Mexican', 'Third time this week. No regrets.'],
    ['customer', 'Burgers', 'Earned this one'],
  ],
  gallery: [
    ['customer', 'Noodles', 'The broth I cross the river for'],
    ['friend', 'Burgers', 'Two napkins minimum'],
    ['customer', 'Brunch', 'Sunday, sorted'],
    ['priya', 'Indian', 'Nearly as good as at home'],
    ['friend', 'Thai', 'Asked for hot. Got hot.'],
    ['customer', 'Sushi', 'Birthday dinner'],
    ['kenji', 'Brunch', 'Dessert counts as a main'],
    ['friend', 'Healthy', 'Proof that I eat vegetables'],
    ['lucia', 'Mexican', 'Extra salsa, as always'],
  ],
};

async function createPostPicture(cuisine: string, styleIndex: number): Promise<Buffer> {
  const menu = await readMenuSeed(cuisine.toLowerCase());
  const iconNames = [...new Set(menu.flatMap((item) => item.iconNames))];
  const picture =
    (menu[0] && (await readItemPhoto(menu[0].name))) ?? (await composeTablePicture(iconNames, styleIndex));
  return sharp(picture).resize(PICTURE_WIDTH, pickCyclically(PICTURE_HEIGHTS, styleIndex)).toBuffer();
}

/** Tags the pictured dish, if the author has ordered from a venue of that cuisine. */
async function findOrderTag(
  context: DevContext,
  userId: string,
  cuisine: string,
  venues: SeededVenue[],
): Promise<Pick<PostInput, 'orderId' | 'itemIds'>> {
  const ownOrders = await context.database.select().from(orders).where(eq(orders.userId, userId));
  const venue = venues.find(({ cuisines }) => cuisines.includes(cuisine));
  const order = ownOrders.find(({ venueId, status }) => venueId === venue?.id && status === 'delivered');
  return { orderId: order?.id, itemIds: order?.items.slice(0, 1).map(({ itemId }) => itemId) };
}

export async function seedPosts(context: DevContext, accounts: SeededAccounts, venues: SeededVenue[]): Promise<void> {
  for (const kind of ['gallery', 'story'] as const) {
    for (const [index, [key, cuisine, caption]] of [...POST_SEEDS[kind].entries()].reverse()) {
      const userId = accounts[key].id;
      const createdAt = subMinutes(context.clock.getNow(), (index + 0.25) * MINUTES_BETWEEN_POSTS[kind]);
      const mediaId = await seedUpload(
        context,
        await createPostPicture(cuisine, index + POST_SEEDS[kind].length),
        userId,
      );
      const input = { kind, mediaId, caption, ...(await findOrderTag(context, userId, cuisine, venues)) };
      const post = await createPost({ ...context, clock: { getNow: () => createdAt } }, userId, input);
      if (kind === 'story' && key === 'customer') await recordStoryView(context, accounts.priya.id, post.id);
    }
  }
}
