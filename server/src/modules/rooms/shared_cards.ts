import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { getMenuItem } from '../menus/menu_service.ts';
import { getPost } from '../posts/post_queries.ts';
import { getVisibleVenue } from '../venues/venue_access.ts';
import type { SharedCard } from './message_schemas.ts';

type CardLoader = (context: AppContext, actor: Actor, id: string) => Promise<unknown>;

const LOADER_BY_CARD_TYPE: Record<SharedCard['type'], CardLoader> = {
  venue: getVisibleVenue,
  dish: getMenuItem,
  story: (context, actor, id) => getPost(context, actor.id, id),
};

/** Throws `not_found` unless `actor` may see what `card` refers to. */
export async function assertCardVisible(context: AppContext, actor: Actor, card: SharedCard): Promise<void> {
  await LOADER_BY_CARD_TYPE[card.type](context, actor, card.id);
}
