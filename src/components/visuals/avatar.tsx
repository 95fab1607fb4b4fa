import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '@/constants/layout';
import { PASTEL_GRADIENT_NAMES } from '@/constants/theme';
import { getInitials, pickByKey } from '@/utils/text';
import { AppText } from './app_text';
import { GradientView } from './gradient_view';

const INITIALS_SCALE = 0.38;

export interface AvatarOwner {
  name: string;
  avatarUrl?: string | null;
}

/** Shows initials until the photo has loaded, and when there is none. */
export function Avatar({ person, size }: { person: AvatarOwner; size: number }): ReactElement {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const { avatarUrl } = person;
  return (
    <GradientView
      aria-hidden
      gradient={pickByKey(PASTEL_GRADIENT_NAMES, person.name)}
      style={[styles.disc, { width: size, height: size }]}
    >
      {(!avatarUrl || avatarUrl !== loadedUrl) && (
        <AppText
          variant="rowTitle"
          allowFontScaling={false}
          style={{ fontSize: size * INITIALS_SCALE, lineHeight: size }}
        >
          {getInitials(person.name)}
        </AppText>
      )}
      {avatarUrl ? (
        <Image
          source={avatarUrl}
          recyclingKey={avatarUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUrl(avatarUrl)}
        />
      ) : null}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.full, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
