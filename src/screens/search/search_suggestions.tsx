import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Section } from '@/components/layout/section';
import { Row } from '@/components/layout/stacks';
import { EmptyState } from '@/components/states/empty_state';
import { GradientTile, TileGrid } from '@/components/work/gradient_tile';
import { PASTEL_GRADIENT_NAMES } from '@/constants/theme';
import { useListCuisinesQuery } from '@/generated/api';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import type { Position } from '@/lib/device/location';
import { searchesCleared } from '@/store/account_slice';
import { getCuisineIllustration } from '@/utils/cuisine_illustrations';
import { formatCount, pickByKey } from '@/utils/text';

interface SearchSuggestionsProps {
  position: Position;
  onSelect: (query: string) => void;
}

export function SearchSuggestions({ position, onSelect }: SearchSuggestionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const recentSearches = useAppSelector((state) => state.account.recentSearches);
  const cuisines = useListCuisinesQuery({ ...position, type: 'restaurant' }).data?.items ?? [];

  return (
    <ScrollContent isFullWidth>
      {recentSearches.length > 0 && (
        <Section
          title="Recent searches"
          action={<Button label="Clear" variant="text" isCompact onPress={() => dispatch(searchesCleared())} />}
        >
          <Row isWrapping>
            {recentSearches.map((query) => (
              <Chip key={query} label={query} icon="time-outline" onPress={() => onSelect(query)} />
            ))}
          </Row>
        </Section>
      )}
      {cuisines.length === 0 ? (
        <EmptyState
          illustration="magnifier"
          title="What are you craving?"
          hint="Search for a place, a cuisine or a dish."
        />
      ) : (
        <Section title="Browse by cuisine">
          <TileGrid>
            {cuisines.map(({ name, venueCount }) => (
              <GradientTile
                key={name}
                title={name}
                description={`${formatCount(venueCount, 'place')} open`}
                gradient={pickByKey(PASTEL_GRADIENT_NAMES, name)}
                illustration={getCuisineIllustration(name)}
                onPress={() => onSelect(name)}
              />
            ))}
          </TileGrid>
        </Section>
      )}
    </ScrollContent>
  );
}
