import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RoundButton, type RoundButtonVariant } from '@/components/controls/round_button';
import type { VenueSummary } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { playHaptic } from '@/lib/device/haptics';
import { useAddFavoriteMutation, useRemoveFavoriteMutation } from '@/repositories/venue_repository';

type FavoriteVenue = Pick<VenueSummary, 'id' | 'name' | 'isFavorite'>;

interface FavoriteButtonProps {
  venue: FavoriteVenue;
  variant: RoundButtonVariant;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function FavoriteButton({ venue, ...buttonProps }: FavoriteButtonProps): ReactElement {
  const { showError } = useFeedback();
  const [addFavorite] = useAddFavoriteMutation();
  const [removeFavorite] = useRemoveFavoriteMutation();
  // The heart flips at once, and stays flipped until the refetch replaces this `venue` object.
  const [toggledVenue, setToggledVenue] = useState<FavoriteVenue | null>(null);
  const isToggled = toggledVenue === venue;
  const isFavorite = isToggled ? !venue.isFavorite : venue.isFavorite;

  async function toggleFavorite(): Promise<void> {
    playHaptic('selection');
    setToggledVenue(isToggled ? null : venue);
    const { error } = await (isFavorite ? removeFavorite : addFavorite)({ id: venue.id });
    if (!error) return;
    setToggledVenue(null);
    showError(error);
  }

  return (
    <RoundButton
      {...buttonProps}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      iconColor={isFavorite ? 'brand' : undefined}
      label={isFavorite ? `Remove ${venue.name} from favourites` : `Add ${venue.name} to favourites`}
      onPress={toggleFavorite}
    />
  );
}
