import type { ReactElement } from 'react';
import { describeDiscount, describeTerms } from '@/components/promotions/promotion_labels';
import { SettingsGroup } from '@/components/rows/settings_group';
import { InfoRow } from '@/components/rows/settings_row';
import { LEVEL_NAMES } from '@/components/visuals/level_badge';
import { useListNextLevelPromotionsQuery, type Wallet } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { joinFacts } from '@/utils/text';

export function NextLevelCard({ nextLevel }: { nextLevel: NonNullable<Wallet['nextLevel']> }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const promotions = useListNextLevelPromotionsQuery().data?.items ?? [];
  return (
    <SettingsGroup title={`${LEVEL_NAMES[nextLevel.level]} unlocks`}>
      <InfoRow icon="sparkles-outline" title={`${nextLevel.cashbackPct}% cashback on every order`} />
      {promotions.map((promotion) => (
        <InfoRow
          key={promotion.id}
          icon="pricetag-outline"
          title={joinFacts(describeDiscount(promotion, formatMoney), promotion.title)}
          description={describeTerms(promotion, formatMoney)}
        />
      ))}
    </SettingsGroup>
  );
}
