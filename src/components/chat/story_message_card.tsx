import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MediaImage } from '@/components/media/media_image';
import { ListRow, THUMBNAIL_STYLE } from '@/components/rows/list_row';
import { useGetPostQuery } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { createThemedStyles } from '@/hooks/use_theme';
import { getFirstName } from '@/utils/text';
import { CardQueryView } from './card_query_view';

const CARD_HEIGHT = 88;

/** The story that a message replies to. */
export function StoryMessageCard({ id }: { id: string }): ReactElement {
  const styles = useStyles();
  const accountId = useAccount().id;
  return (
    <CardQueryView
      query={useGetPostQuery({ id })}
      skeletonHeight={CARD_HEIGHT}
      unavailableMessage="Reply to a story that has ended"
    >
      {({ author, caption, media }) => (
        <ListRow
          variant="tile"
          leading={
            <View style={styles.thumbnail}>
              <MediaImage media={media} variant="thumbnail" />
            </View>
          }
          title={`Reply to ${author.id === accountId ? 'your' : `${getFirstName(author.name)}'s`} story`}
          subtitle={caption}
          onPress={() => router.push(`/stories/${author.id}?postId=${id}`)}
        />
      )}
    </CardQueryView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: { ...THUMBNAIL_STYLE, overflow: 'hidden', backgroundColor: colors.skeleton },
}));
