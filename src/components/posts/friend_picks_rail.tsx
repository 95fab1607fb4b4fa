import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Rail } from '@/components/layout/rail';
import { Section } from '@/components/layout/section';
import { AppText } from '@/components/visuals/app_text';
import { RADII, SPACING } from '@/constants/layout';
import { useListFriendPicksQuery } from '@/generated/api';
import type { Position } from '@/lib/device/location';
import { openPost, PostByline, PostCover } from './post_card';

const PICK_COUNT = 10;
const COVER_ASPECT_RATIO = 1.45;

/** Friends' tagged posts for one venue, or for the venues near a position. It shows nothing when there are none. */
export function FriendPicksRail({ filter }: { filter: { venueId: string } | Position }): ReactElement | null {
  const picks = useListFriendPicksQuery({ ...filter, limit: PICK_COUNT }).currentData?.items ?? [];
  if (picks.length === 0) return null;

  return (
    <Section title="Friends' picks">
      <Rail>
        {picks.map((post) => {
          const title = post.dishNames.join(', ') || post.venue?.name;
          return (
            <Touchable
              key={post.id}
              label={`${post.author.name} picked ${title}`}
              style={styles.card}
              onPress={() => openPost(post)}
            >
              <PostCover post={post} aspectRatio={COVER_ASPECT_RATIO} />
              <AppText variant="label" numberOfLines={1}>
                {title}
              </AppText>
              <PostByline post={post} />
            </Touchable>
          );
        })}
      </Rail>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { width: 152, gap: SPACING.xs, borderRadius: RADII.card } });
