import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ShareButton } from '@/components/chat/share_button';
import { RoundButton } from '@/components/controls/round_button';
import { SearchField } from '@/components/forms/search_field';
import { BackButton, HeaderBar } from '@/components/layout/screen';
import { Column } from '@/components/layout/stacks';
import { OfflineBanner } from '@/components/states/offline_banner';
import { FavoriteButton } from '@/components/venues/favorite_button';
import { AppText } from '@/components/visuals/app_text';
import type { Venue } from '@/generated/api';
import { createThemedStyles } from '@/hooks/use_theme';

interface VenueTopBarProps {
  venue: Venue;
  /** False while the bar floats over the cover. */
  isSolid: boolean;
  /** Null while the search field is closed. */
  searchText: string | null;
  onSearchTextChange: (text: string | null) => void;
  children: ReactNode;
}

export function VenueTopBar({
  venue,
  isSolid,
  searchText,
  onSearchTextChange,
  children,
}: VenueTopBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const variant = isSolid ? 'plain' : 'overlay';
  return (
    <View style={[styles.bar, (isSolid || searchText !== null) && styles.solid, { paddingTop: insets.top }]}>
      {searchText === null ? (
        <HeaderBar>
          <BackButton variant={variant} />
          <Column isFlexible>
            {isSolid && (
              <AppText variant="section" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {venue.name}
              </AppText>
            )}
          </Column>
          <RoundButton
            icon="search"
            label="Search this menu"
            variant={variant}
            onPress={() => onSearchTextChange('')}
          />
          <ShareButton card={{ type: 'venue', id: venue.id }} name={venue.name} variant={variant} />
          <FavoriteButton venue={venue} variant={variant} />
        </HeaderBar>
      ) : (
        <HeaderBar>
          <RoundButton
            icon="arrow-back"
            label="Close search"
            variant="plain"
            onPress={() => onSearchTextChange(null)}
          />
          <Column isFlexible>
            <SearchField
              label={`Search ${venue.name}`}
              autoFocus
              value={searchText}
              onChangeText={onSearchTextChange}
            />
          </Column>
        </HeaderBar>
      )}
      {children}
      <OfflineBanner />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  solid: { backgroundColor: colors.background },
}));
