import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { THUMBNAIL_STYLE } from '@/components/rows/list_row';
import { Picture } from '@/components/visuals/picture';
import type { Venue } from '@/generated/api';
import { getVenueIllustration } from '@/utils/cuisine_illustrations';

interface VenuePictureProps {
  venue: Pick<Venue, 'type' | 'cuisines' | 'coverThumbnailUrl'>;
  /** By default, the thumbnail of a row. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A venue's list-size cover, or the illustration of its cuisine. */
export function VenuePicture({ venue, style = THUMBNAIL_STYLE, children }: VenuePictureProps): ReactElement {
  return (
    <Picture url={venue.coverThumbnailUrl} illustration={getVenueIllustration(venue)} style={style}>
      {children}
    </Picture>
  );
}
