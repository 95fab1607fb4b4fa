import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MediaBackdrop } from '@/components/media/media_backdrop';
import { VideoPlayer } from '@/components/media/video_player';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { Illustration } from '@/components/visuals/illustration';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use_theme';
import { MAX_VIDEO_SECONDS } from '@/lib/media/media_picker';
import { findDraftFileUri } from '@/lib/storage/draft_file_storage';
import type { PostDraft } from '@/store/post_draft_slice';

const MAX_PREVIEW_HEIGHT = 440;
const WINDOW_HEIGHT_FRACTION = 0.36;

function FilePreview({ fileKey, mediaType }: NonNullable<PostDraft['file']>): ReactElement | null {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => void findDraftFileUri(fileKey).then(setUri), [fileKey]);
  if (!uri) return null;
  if (mediaType === 'video') return <VideoPlayer url={uri} isPaused hasControls />;
  return (
    <>
      <MediaBackdrop media={{ url: uri, thumbnailUrl: uri }} />
      <Image
        source={uri}
        accessibilityLabel="Your photo"
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

export function DraftPreview({ file }: Pick<PostDraft, 'file'>): ReactElement {
  const { colors } = useTheme();
  const height = Math.min(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION, MAX_PREVIEW_HEIGHT);
  if (file) {
    return (
      <View style={[styles.frame, { height, backgroundColor: colors.media }]}>
        <FilePreview key={file.fileKey} {...file} />
      </View>
    );
  }
  return (
    <GradientView gradient="peach" style={[styles.frame, styles.prompt, { minHeight: height }]}>
      <Illustration name="steamingBowl" size={88} />
      <AppText variant="section" align="center">
        What are you eating?
      </AppText>
      <AppText
        variant="secondary"
        align="center"
      >{`Share a photo, or a video of up to ${MAX_VIDEO_SECONDS} seconds.`}</AppText>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADII.banner },
  prompt: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
});
