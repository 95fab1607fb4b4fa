import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Chip } from '@/components/controls/chip';
import { RoundButton } from '@/components/controls/round_button';
import { Row } from '@/components/layout/stacks';
import { ViewerFrame } from '@/components/media/viewer_frame';
import { useRecordStoryViewMutation, type Post } from '@/generated/api';
import { useIsAppActive } from '@/hooks/use_is_app_active';
import { goBack } from '@/lib/navigation';
import { PostActionButton } from './post_action_button';
import { PostDetails } from './post_details';
import { PostHeading } from './post_heading';
import { StoryMedia } from './story_media';
import { StoryProgress } from './story_progress';
import { StoryReplyField } from './story_reply_field';
import { StoryTouchAreas } from './story_touch_areas';
import { StoryViewsSheet } from './story_views_sheet';

export interface Playback {
  isPaused: boolean;
  onPausedChange: (isPaused: boolean) => void;
}

interface StorySlideProps extends Playback {
  story: Post;
  index: number;
  storyCount: number;
  onStep: (step: number) => void;
}

export function StorySlide({
  story,
  index,
  storyCount,
  isPaused,
  onPausedChange,
  onStep,
}: StorySlideProps): ReactElement {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [progress, setProgress] = useState(0);
  // A finger, a dialog or a sheet suspends playback for as long as it is there.
  const [isSuspended, setIsSuspended] = useState(false);
  const [areViewsOpen, setAreViewsOpen] = useState(false);
  const [isReplying, setIsReplying] = useState(false);
  const [hasMediaFailed, setHasMediaFailed] = useState(false);
  const [recordView] = useRecordStoryViewMutation();
  useEffect(() => {
    if (!story.isSeen) void recordView({ id: story.id });
  }, [story.id, story.isSeen, recordView]);

  const header = (
    <>
      <StoryProgress index={index} storyCount={storyCount} progress={progress} />
      <PostHeading post={story}>
        <RoundButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Play' : 'Pause'}
          variant="overlay"
          onPress={() => onPausedChange(!isPaused)}
        />
        <PostActionButton
          post={story}
          onCoveredChange={setIsSuspended}
          onDeleted={storyCount === 1 ? goBack : undefined}
        />
      </PostHeading>
    </>
  );
  const footer = (
    <>
      <PostDetails post={story} hasMediaFailed={hasMediaFailed} />
      {story.viewCount === null ? (
        <StoryReplyField story={story} onComposingChange={setIsReplying} />
      ) : (
        <Row>
          <Chip icon="eye-outline" label={`Seen by ${story.viewCount}`} onPress={() => setAreViewsOpen(true)} />
        </Row>
      )}
    </>
  );

  return (
    <ViewerFrame header={header} footer={footer} isOnTop={isFocused}>
      <StoryMedia
        media={story.media}
        progress={progress}
        isPaused={isPaused || isSuspended || areViewsOpen || isReplying || !isFocused || !isAppActive}
        onProgressChange={setProgress}
        onEnd={() => onStep(1)}
        onError={() => setHasMediaFailed(true)}
      />
      <StoryTouchAreas onStep={onStep} onHoldChange={setIsSuspended} />
      {areViewsOpen && <StoryViewsSheet story={story} onClose={() => setAreViewsOpen(false)} />}
    </ViewerFrame>
  );
}
