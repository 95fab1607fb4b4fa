import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { Illustration } from '@/components/visuals/illustration';
import type { IllustrationName } from '@/constants/illustrations';
import { RADII, SPACING } from '@/constants/layout';
import type { GradientName } from '@/constants/theme';
import { useAccount } from '@/hooks/use_account';
import { useNow } from '@/hooks/use_now';
import { getFirstName } from '@/utils/text';

interface WorkBannerProps {
  subtitle: string;
  gradient: GradientName;
  illustration: IllustrationName;
  figures: { label: string; value: string | number }[];
}

function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** Heads a work mode with a greeting and the day's figures. */
export function WorkBanner({ subtitle, gradient, illustration, figures }: WorkBannerProps): ReactElement {
  const { name } = useAccount();
  const now = useNow();
  return (
    <GradientView gradient={gradient} style={styles.banner}>
      <Row>
        <Column gap="xxs" isFlexible>
          <AppText variant="title">{`${getGreeting(now.getHours())}, ${getFirstName(name)}`}</AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </Column>
        <Illustration name={illustration} size={48} />
      </Row>
      <Row gap="xl" isWrapping>
        {figures.map(({ label, value }) => (
          <Column key={label}>
            <AppText variant="name" isTabular>
              {value}
            </AppText>
            <AppText variant="caption">{label}</AppText>
          </Column>
        ))}
      </Row>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.banner },
});
