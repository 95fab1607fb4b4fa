import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout/stacks';
import { SettingsGroup } from '@/components/rows/settings_group';
import { InfoRow } from '@/components/rows/settings_row';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { Icon, type IconName } from '@/components/visuals/icon';
import { RADII, SPACING } from '@/constants/layout';
import type { StudentVerification } from '@/generated/api';
import { formatCalendarDate } from '@/lib/format/date_format';
import { ClaimFacts } from './claim_facts';

function describeVerification({ eligibleUntil, latestClaim }: StudentVerification): {
  icon: IconName;
  title: string;
  hint: string;
} {
  const offerHint = eligibleUntil && `Student offers are yours until ${formatCalendarDate(eligibleUntil)}.`;
  if (latestClaim?.status === 'pending') {
    return {
      icon: 'hourglass',
      title: "We're checking your card",
      hint: offerHint ?? "We'll let you know as soon as our team has seen it.",
    };
  }
  if (latestClaim?.status === 'rejected') {
    return {
      icon: 'alert-circle',
      title: "We couldn't verify your card",
      hint: offerHint ?? 'You can send a new photo right away.',
    };
  }
  if (offerHint) return { icon: 'checkmark-circle', title: "You're a verified student", hint: offerHint };
  if (latestClaim)
    return {
      icon: 'calendar',
      title: 'Your card has expired',
      hint: 'Scan your new card to get student offers again.',
    };
  return {
    icon: 'school',
    title: 'Eat for less as a student',
    hint: 'Verify your student card to unlock offers made for students.',
  };
}

export function VerificationStatus({ verification }: { verification: StudentVerification }): ReactElement {
  const { icon, title, hint } = describeVerification(verification);
  const claim = verification.latestClaim;
  return (
    <Column gap="lg">
      <GradientView gradient="lilac" style={styles.banner}>
        <Icon name={icon} size={56} color="student" />
        <AppText variant="name" align="center" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {hint}
        </AppText>
      </GradientView>
      {claim?.status === 'rejected' && claim.reason ? <Notice tone="error" message={claim.reason} /> : null}
      {claim ? (
        <ClaimFacts claim={claim} />
      ) : (
        <SettingsGroup title="How it works">
          <InfoRow
            icon="camera-outline"
            title="Photograph your card"
            description="We fill in your name, school and expiry date."
          />
          <InfoRow
            icon="shield-checkmark-outline"
            title="Our team checks it"
            description="Nobody else sees the photo, and it is deleted once they decide."
          />
          <InfoRow
            icon="pricetags-outline"
            title="Offers appear on Home"
            description="They last until your card expires."
          />
        </SettingsGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADII.banner },
});
