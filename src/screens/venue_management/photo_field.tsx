import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { PhotoSourceSheet } from '@/components/media/photo_source_sheet';
import { Picture } from '@/components/visuals/picture';
import { Tag } from '@/components/visuals/tag';
import { RADII, SPACING } from '@/constants/layout';
import type { Media } from '@/generated/api';
import { usePhotoUpload } from '@/hooks/use_photo_upload';

interface PhotoFieldProps {
  purpose: 'venue' | 'menu';
  url: string | null;
  /** Receives the uploaded photo, or null when the user removes the current one. */
  onChange: (photo: Media | null) => void;
}

export function PhotoField({ purpose, url, onChange }: PhotoFieldProps): ReactElement {
  const { uploadPhoto, progress } = usePhotoUpload(purpose);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = url ? 'Change photo' : 'Add a photo';

  async function acceptPhoto({ uri }: { uri: string }): Promise<void> {
    const photo = await uploadPhoto(uri);
    if (photo) onChange(photo);
  }

  return (
    <>
      <Touchable label={label} disabled={progress !== null} onPress={() => setIsSheetOpen(true)}>
        <Picture url={url} style={styles.picture}>
          <Tag
            tone="overlay"
            icon="camera"
            label={progress === null ? label : `Uploading, ${Math.round(progress * 100)}%`}
          />
        </Picture>
      </Touchable>
      {isSheetOpen && (
        <PhotoSourceSheet
          title={label}
          onPick={acceptPhoto}
          onRemove={url ? () => onChange(null) : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: 2.2,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: SPACING.md,
    borderRadius: RADII.banner,
  },
});
