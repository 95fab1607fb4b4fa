import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/stacks';
import type { IconName } from '@/components/visuals/icon';
import { SPACING } from '@/constants/layout';
import type { MediaType } from '@/generated/api';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import { useMediaPicker } from '@/hooks/use_media_picker';
import type { MediaSource } from '@/lib/media/media_picker';
import { setDraftMedia } from '@/services/post_service';

/** Android's camera takes either a photo or a video, so each has a button. */
const SOURCES: { label: string; icon: IconName; source: MediaSource; mediaTypes: MediaType[] }[] = [
  { label: 'Library', icon: 'images-outline', source: 'library', mediaTypes: ['photo', 'video'] },
  { label: 'Photo', icon: 'camera-outline', source: 'camera', mediaTypes: ['photo'] },
  { label: 'Video', icon: 'videocam-outline', source: 'camera', mediaTypes: ['video'] },
];

export function MediaSourceButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const pickMedia = useMediaPicker();
  const { showError } = useFeedback();

  async function pickDraftMedia(source: MediaSource, mediaTypes: MediaType[]): Promise<void> {
    const media = await pickMedia(source, mediaTypes);
    if (media) await dispatch(setDraftMedia(media)).catch(showError);
  }

  return (
    <Row isWrapping>
      {SOURCES.map(({ source, mediaTypes, ...button }) => (
        <Button
          key={button.label}
          {...button}
          variant="tonal"
          isCompact
          style={styles.button}
          onPress={() => pickDraftMedia(source, mediaTypes)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.sm } });
