import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { MediaImage } from '@/components/media/media_image';
import { AppText } from '@/components/visuals/app_text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import type { Media, Message } from '@/generated/api';
import { createThemedStyles } from '@/hooks/use_theme';
import { COMPONENT_BY_CARD_TYPE } from './message_cards';

const PHOTO_WIDTH = 232;
const CARD_WIDTH = 280;
const MIN_PHOTO_RATIO = 3 / 4;
const MAX_PHOTO_RATIO = 2;

export interface MessageHandlers {
  onOpenPhoto: (media: Media) => void;
  onOpenActions: (message: Message) => void;
}

interface MessageContentProps extends MessageHandlers {
  message: Message;
  isOwn: boolean;
  startsRun: boolean;
}

function getPhotoRatio({ width, height }: Media): number {
  return Math.min(MAX_PHOTO_RATIO, Math.max(MIN_PHOTO_RATIO, width / height || 1));
}

/** The card, photo and text bubble of one message. */
export function MessageContent({
  message,
  isOwn,
  startsRun,
  onOpenPhoto,
  onOpenActions,
}: MessageContentProps): ReactElement {
  const styles = useStyles();
  const { card, media, text, isRemoved } = message;
  const CardComponent = card && COMPONENT_BY_CARD_TYPE[card.type];
  const senderLabel = isOwn ? 'You' : message.senderName;
  const innerTopRadius = startsRun ? RADII.banner : RADII.small;
  const sideStyle = isOwn
    ? [styles.own, { borderTopRightRadius: innerTopRadius }]
    : [styles.received, { borderTopLeftRadius: innerTopRadius }];

  if (isRemoved) {
    return (
      <View style={[styles.bubble, styles.removed]}>
        <AppText color="secondaryText">Message removed</AppText>
      </View>
    );
  }
  return (
    <>
      {CardComponent && (
        <View style={styles.card}>
          <CardComponent id={card.id} />
        </View>
      )}
      {media && (
        <Touchable
          label={`${senderLabel}: photo`}
          style={[styles.photo, { aspectRatio: getPhotoRatio(media) }]}
          onPress={() => onOpenPhoto(media)}
          onLongPress={() => onOpenActions(message)}
        >
          <MediaImage media={media} variant="thumbnail" />
        </Touchable>
      )}
      {text ? (
        <Touchable
          label={`${senderLabel}: ${text}`}
          style={[styles.bubble, sideStyle]}
          onPress={() => onOpenActions(message)}
          onLongPress={() => onOpenActions(message)}
        >
          <AppText color={isOwn ? 'onPrimary' : 'text'}>{text}</AppText>
        </Touchable>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.banner,
  },
  own: { borderBottomRightRadius: RADII.small, backgroundColor: colors.primary },
  received: { borderBottomLeftRadius: RADII.small, backgroundColor: colors.fill },
  removed: { borderWidth: 1, borderColor: colors.divider },
  photo: {
    width: PHOTO_WIDTH,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: colors.skeleton,
  },
  card: { width: CARD_WIDTH, maxWidth: '100%' },
}));
