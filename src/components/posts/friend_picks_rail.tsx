import type { ReactElement } from 'react';
import { Rail } from '@/components/layout/rail';
import { Section } from '@/components/layout/section';
import { RailCard } from '@/components/rows/rail_card';
import { Avatar } from '@/components/visuals/avatar';
import { useListFriendPicksQuery } from '@/generated/api';
import type { Position } from '@/lib/device/location';
import { getFirstName, joinFacts } from '@/utils/text';
import { openPost } from './post_card';

const PICK_COUNT = 10;

/** Friends' tagged posts for one venue, or for the venues near a position. It shows nothing when there are none. */
export function FriendPicksRail({ filter }: { filter: { venueId: string } | Position }): ReactElement | null {
  const picks = useListFriendPicksQuery({ ...filter, limit: PICK_COUNT }).currentData?.items ?? [];
  if (picks.length === 0) return null;

  return (
    <Section title="Friends' picks">
      <Rail>
        {picks.map((post) => {
          const title = post.dishNames.join(', ') || 'Ate here';
          return (
            <RailCard
              key={post.id}
              label={`${post.author.name} picked ${title}`}
              title={title}
              subtitle={joinFacts(getFirstName(post.author.name), post.venue?.name)}
              pictureUrl={post.media.thumbnailUrl}
              trailing={<Avatar person={post.author} size={32} />}
              onPress={() => openPost(post)}
            />
          );
        })}
      </Rail>
    </Section>
  );
}
