import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Rail } from '@/components/layout/rail';
import { AppText } from '@/components/visuals/app_text';
import { Avatar } from '@/components/visuals/avatar';
import { IconBadge } from '@/components/visuals/icon_badge';
import { RADII, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useListStoryAuthorsQuery } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { usePostStarter } from '@/hooks/use_post_starter';
import { useTheme } from '@/hooks/use_theme';
import { getFirstName } from '@/utils/text';
import { useExpiryRefresh } from './use_expiry_refresh';

const AVATAR_SIZE = 56;
const RING_WIDTH = 2.5;

interface StoryButtonProps {
  label: string;
  caption: string;
  ringColor: ColorName;
  onPress: () => void;
  children: ReactNode;
}

function StoryButton({ label, caption, ringColor, onPress, children }: StoryButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable label={label} style={styles.button} onPress={onPress}>
      <View style={[styles.ring, { borderColor: colors[ringColor] }]}>{children}</View>
      <AppText
        variant="caption"
        color={ringColor === 'brand' ? 'text' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

export function StoriesBar(): ReactElement {
  const startPost = usePostStarter();
  const account = useAccount();
  const authors = useListStoryAuthorsQuery(undefined, useExpiryRefresh()).data?.items ?? [];
  return (
    <View style={styles.bar}>
      <Rail>
        <StoryButton
          label="Add story"
          caption="Add story"
          ringColor="background"
          onPress={() => startPost({ kind: 'story' })}
        >
          <IconBadge icon="add" size={AVATAR_SIZE} />
        </StoryButton>
        {authors.map((author) => (
          <StoryButton
            key={author.id}
            label={`Stories of ${author.name}, ${author.hasUnseenStory ? 'new' : 'seen'}`}
            caption={author.id === account.id ? 'You' : getFirstName(author.name)}
            ringColor={author.hasUnseenStory ? 'brand' : 'divider'}
            onPress={() => router.push(`/stories/${author.id}`)}
          >
            <Avatar person={author} size={AVATAR_SIZE} />
          </StoryButton>
        ))}
      </Rail>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  button: { width: 68, alignItems: 'center', gap: SPACING.xs, borderRadius: RADII.tile },
  ring: { padding: RING_WIDTH, borderWidth: RING_WIDTH, borderRadius: RADII.full },
});
