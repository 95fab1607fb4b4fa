import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { Illustration } from '@/components/visuals/illustration';
import { LEVEL_NAMES } from '@/components/visuals/level_badge';
import { DIALOG_WIDTH, FLOATING_SHADOW, HEADER_HEIGHT, RADII, SPACING } from '@/constants/layout';
import { useGetLatestRewardQuery, type Level, type Reward } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { playHaptic } from '@/lib/device/haptics';
import { Confetti } from './confetti';
import { ILLUSTRATION_BY_LEVEL } from './level_illustrations';

const CELEBRATION_DURATION_MS = 4_000;

function CelebrationBanner({ reward, isNewLevel }: { reward: Reward; isNewLevel: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const { level, cashbackPct, cashbackAmount } = reward;
  const cashbackText = useMoneyFormatter()(cashbackAmount);
  const title = isNewLevel ? `You've reached ${LEVEL_NAMES[level]}!` : `You earned ${cashbackText} back`;
  useEffect(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View role="status" style={[styles.layer, { top: insets.top + HEADER_HEIGHT }]}>
      <Confetti />
      <GradientView gradient={level} style={styles.banner}>
        <Illustration name={isNewLevel ? ILLUSTRATION_BY_LEVEL[level] : 'partyPopper'} size={48} />
        <Column gap="xxs" isFlexible>
          <AppText variant="section" color="onMedia">
            {title}
          </AppText>
          <AppText variant="secondary" color="onMedia">
            {isNewLevel ? `Every order now earns ${cashbackPct}% cashback.` : "It's in your wallet for next time."}
          </AppText>
        </Column>
      </GradientView>
    </View>
  );
}

/** Celebrates one completed order for a few seconds. */
function OrderCelebration({
  completedOrders,
  isNewLevel,
}: {
  completedOrders: number;
  isNewLevel: boolean;
}): ReactElement | null {
  const [isOver, setIsOver] = useState(false);
  const { currentData: reward } = useGetLatestRewardQuery(undefined, { skip: isOver });
  // The cache can still hold the reward of the order before.
  const isLoaded = reward !== undefined && reward.completedOrders >= completedOrders;
  useEffect(() => {
    if (!isLoaded) return;
    const timer = setTimeout(() => setIsOver(true), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  if (isOver || !isLoaded || (reward.cashbackAmount === 0 && !isNewLevel)) return null;
  return <CelebrationBanner reward={reward} isNewLevel={isNewLevel} />;
}

interface Progress {
  completedOrders: number;
  level: Level;
  /** The level before the latest completion. Undefined until one is seen. */
  previousLevel?: Level;
}

/** Watches the stored account, so an order that completed while the app was closed is celebrated at the next start. */
export function RewardCelebration(): ReactElement | null {
  const { completedOrders, level } = useAccount();
  const [progress, setProgress] = useState<Progress>({ completedOrders, level });
  if (completedOrders > progress.completedOrders)
    setProgress({ completedOrders, level, previousLevel: progress.level });

  if (!progress.previousLevel) return null;
  return (
    <OrderCelebration
      key={progress.completedOrders}
      completedOrders={progress.completedOrders}
      isNewLevel={progress.level !== progress.previousLevel}
    />
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    pointerEvents: 'none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.banner,
    boxShadow: FLOATING_SHADOW,
  },
});
