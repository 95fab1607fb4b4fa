import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout/screen';
import { useReducedMotion } from '@/components/motion/motion_view';
import { EmptyState } from '@/components/states/empty_state';
import { api, useListStoriesQuery, type Post } from '@/generated/api';
import { goBack } from '@/lib/navigation';
import { StorySlide, type Playback } from './story_slide';
import { ViewerQueryView } from './viewer_query_view';

/** The server allows a user no more stories at a time. */
const MAX_STORY_COUNT = 100;

interface AuthorStoriesProps extends Playback {
  /** Oldest first. */
  stories: Post[];
  firstStoryId?: string;
  /** Called on a step past either end of `stories`. */
  onStepToAuthor: (step: number) => void;
}

function AuthorStories({ stories, firstStoryId, onStepToAuthor, ...playback }: AuthorStoriesProps): ReactElement {
  const [chosenIndex, setChosenIndex] = useState(() =>
    stories.findIndex(({ id, isSeen }) => (firstStoryId ? id === firstStoryId : !isSeen)),
  );
  const index = Math.max(0, Math.min(chosenIndex, stories.length - 1));
  const story = stories[index];

  function stepToStory(step: number): void {
    if (stories[index + step]) setChosenIndex(index + step);
    else onStepToAuthor(step);
  }

  if (story)
    return (
      <StorySlide
        key={story.id}
        {...playback}
        story={story}
        index={index}
        storyCount={stories.length}
        onStep={stepToStory}
      />
    );
  return (
    <Screen title="Story">
      <EmptyState
        illustration="hourglassNotDone"
        title="This story is gone"
        hint="Stories last 24 hours, and only friends can see them."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}

export function StoryScreen(): ReactElement {
  const { userId, postId } = useLocalSearchParams<{ userId: string; postId?: string }>();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const storyQuery = useListStoriesQuery({ userId, limit: MAX_STORY_COUNT });
  // Viewing reorders the stories bar, so the viewer keeps the order in which it was opened.
  const [authors] = useState(api.endpoints.listStoryAuthors.useQueryState().data?.items ?? []);

  function stepToAuthor(step: number): void {
    const author = authors[authors.findIndex(({ id }) => id === userId) + step];
    if (author) router.setParams({ userId: author.id, postId: undefined });
    else if (step > 0) goBack();
  }

  return (
    <ViewerQueryView title="Story" query={storyQuery}>
      {({ items }) => (
        <AuthorStories
          key={userId}
          stories={[...items].reverse()}
          firstStoryId={postId}
          isPaused={isPaused}
          onPausedChange={setIsPaused}
          onStepToAuthor={stepToAuthor}
        />
      )}
    </ViewerQueryView>
  );
}
