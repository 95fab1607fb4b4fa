import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { Illustration } from '@/components/visuals/illustration';
import { Logo } from '@/components/visuals/logo';
import { RADII, SPACING } from '@/constants/layout';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { createThemedStyles } from '@/hooks/use_theme';

/** An invitation as both its sender and its recipient see it. */
export function InvitationPoster({ referralCode, reward }: { referralCode: string; reward: number }): ReactElement {
  const styles = useStyles();
  const rewardText = useMoneyFormatter()(reward);
  return (
    <GradientView gradient="peach" style={styles.poster}>
      <Row gap="md">
        <Column gap="xs" isFlexible>
          <AppText variant="section">{`Tuck in together, get ${rewardText} each`}</AppText>
          <AppText variant="secondary">
            Friends who join with this code earn it for you both with their first order.
          </AppText>
        </Column>
        <Illustration name="wrappedGift" size={52} />
      </Row>
      <Row justify="center" style={styles.codeBox}>
        <Logo size={26} />
        <AppText variant="name" selectable style={styles.code}>
          {referralCode}
        </AppText>
      </Row>
    </GradientView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  poster: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.banner },
  codeBox: {
    padding: SPACING.md,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.raised,
  },
  code: { letterSpacing: 3 },
}));
