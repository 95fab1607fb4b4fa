import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { Illustration } from '@/components/visuals/illustration';
import { LEVEL_NAMES } from '@/components/visuals/level_badge';
import { ILLUSTRATION_BY_LEVEL } from '@/components/wallet/level_illustrations';
import { RADII, SPACING } from '@/constants/layout';
import type { Wallet } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { createThemedStyles } from '@/hooks/use_theme';
import { formatCount, joinFacts } from '@/utils/text';

function describeProgress({ completedOrders, nextLevel }: Wallet): string {
  if (!nextLevel) return `${formatCount(completedOrders, 'order')} so far. You're at the top level.`;
  return `${completedOrders} of ${nextLevel.minCompletedOrders} orders to ${LEVEL_NAMES[nextLevel.level]}`;
}

export function BalanceCard({ wallet }: { wallet: Wallet }): ReactElement {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const { level, nextLevel, completedOrders } = wallet;
  const percent = nextLevel ? Math.round((100 * completedOrders) / nextLevel.minCompletedOrders) : 100;
  return (
    <GradientView gradient={level} style={styles.card}>
      <Row align="flex-start">
        <Column gap="xxs" isFlexible>
          <AppText variant="label" color="onMedia">
            Balance
          </AppText>
          <AppText variant="amount" color="onMedia" isTabular>
            {formatMoney(wallet.balance)}
          </AppText>
        </Column>
        <Illustration name={ILLUSTRATION_BY_LEVEL[level]} size={56} />
      </Row>
      <Column gap="sm">
        <AppText variant="rowTitle" color="onMedia">
          {joinFacts(LEVEL_NAMES[level], `${wallet.cashbackPct}% cashback`)}
        </AppText>
        <View role="progressbar" aria-label="Progress to the next level" aria-valuenow={percent} style={styles.track}>
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
        <AppText variant="secondary" color="onMedia">
          {describeProgress(wallet)}
        </AppText>
      </Column>
    </GradientView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.xl, padding: SPACING.xl, borderRadius: RADII.banner },
  track: { height: 6, borderRadius: RADII.full, backgroundColor: colors.scrim },
  progress: { height: '100%', borderRadius: RADII.full, backgroundColor: colors.onMedia },
}));
