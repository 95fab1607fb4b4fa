import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { Icon } from '@/components/visuals/icon';
import { Illustration } from '@/components/visuals/illustration';
import { ILLUSTRATION_BY_LEVEL } from '@/components/wallet/level_illustrations';
import type { IllustrationName } from '@/constants/illustrations';
import { RADII, SPACING } from '@/constants/layout';
import type { GradientName } from '@/constants/theme';
import type { Promotion } from '@/generated/api';
import { useLargeText } from '@/hooks/use_large_text';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { describeDiscount, describeTerms } from './promotion_labels';

function getAppearance(promotion: Promotion): { gradient: GradientName; illustration: IllustrationName } {
  if (promotion.studentOnly) return { gradient: 'lilac', illustration: 'graduationCap' };
  if (promotion.minLevel !== 'silver')
    return { gradient: 'sky', illustration: ILLUSTRATION_BY_LEVEL[promotion.minLevel] };
  if (promotion.venueId) return { gradient: 'mint', illustration: 'partyPopper' };
  return { gradient: 'peach', illustration: 'wrappedGift' };
}

export function PromotionTile({ promotion, isChosen }: { promotion: Promotion; isChosen: boolean }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const hasLargeText = useLargeText();
  const { gradient, illustration } = getAppearance(promotion);
  return (
    <GradientView gradient={gradient} style={[styles.tile, hasLargeText && styles.wideTile]}>
      <Column gap="xxs" isFlexible>
        <Row gap="xs">
          <AppText variant="title">{describeDiscount(promotion, formatMoney)}</AppText>
          {isChosen && <Icon name="checkmark-circle" color="success" />}
        </Row>
        <AppText variant="label" numberOfLines={2}>
          {promotion.title}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {describeTerms(promotion, formatMoney)}
        </AppText>
      </Column>
      {!hasLargeText && <Illustration name={illustration} size={44} />}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 264,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.sheet,
  },
  wideTile: { width: 330 },
});
