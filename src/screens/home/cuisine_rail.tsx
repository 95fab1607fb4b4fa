import type { ReactElement } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { Rail } from '@/components/layout/rail';
import { Column } from '@/components/layout/stacks';
import { SkeletonBlock } from '@/components/states/skeleton';
import { AppText } from '@/components/visuals/app_text';
import { Illustration } from '@/components/visuals/illustration';
import { RADII, SPACING } from '@/constants/layout';
import { useListCuisinesQuery, type ListCuisinesApiArg } from '@/generated/api';
import { createThemedStyles } from '@/hooks/use_theme';
import { getCuisineIllustration } from '@/utils/cuisine_illustrations';

const DISC_SIZE = 60;

interface CuisineRailProps {
  filter: ListCuisinesApiArg;
  selectedCuisine: string | undefined;
  onSelect: (cuisine: string | undefined) => void;
}

export function CuisineRail({ filter, selectedCuisine, onSelect }: CuisineRailProps): ReactElement | null {
  const styles = useStyles();
  const { data, isLoading } = useListCuisinesQuery(filter);
  if (!isLoading && !data?.items.length) return null;

  return (
    <Rail>
      {isLoading &&
        Array.from({ length: 4 }, (_, index) => (
          <Column key={index} style={styles.chip}>
            <SkeletonBlock width={DISC_SIZE} height={DISC_SIZE} radius="full" />
            <SkeletonBlock width={40} height={16} />
          </Column>
        ))}
      {data?.items.map(({ name }) => {
        const isSelected = name === selectedCuisine;
        return (
          <Touchable
            key={name}
            role="checkbox"
            label={name}
            aria-checked={isSelected}
            style={styles.chip}
            onPress={() => onSelect(isSelected ? undefined : name)}
          >
            <Illustration
              name={getCuisineIllustration(name)}
              size={36}
              style={[styles.disc, isSelected && styles.selectedDisc]}
            />
            <AppText
              variant="caption"
              color={isSelected ? 'primary' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </Rail>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: { minWidth: DISC_SIZE, maxWidth: 120, alignItems: 'center', gap: SPACING.xs, borderRadius: RADII.tile },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
  selectedDisc: { borderWidth: 2, borderColor: colors.brand, backgroundColor: colors.primaryContainer },
}));
