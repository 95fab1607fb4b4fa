import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Avatar } from '@/components/visuals/avatar';
import { LevelBadge } from '@/components/visuals/level_badge';
import type { Profile } from '@/generated/api';
import { createThemedStyles } from '@/hooks/use_theme';

interface ProfileSummaryProps {
  profile: Pick<Profile, 'name' | 'username' | 'avatarUrl' | 'bio' | 'level'>;
  /** A value is undefined while it loads. */
  statistics: { label: string; value: string | number | undefined }[];
}

export function ProfileSummary({ profile, statistics }: ProfileSummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="lg">
      <Row gap="lg">
        <Avatar person={profile} size={88} />
        <Column gap="xs" align="flex-start" isFlexible>
          <AppText variant="name">{profile.name}</AppText>
          <AppText variant="secondary">{`@${profile.username}`}</AppText>
          <LevelBadge level={profile.level} />
        </Column>
      </Row>
      {profile.bio ? <AppText>{profile.bio}</AppText> : null}
      <Row gap="none">
        {statistics.map(({ label, value = '–' }, index) => (
          <Column key={label} accessible align="center" isFlexible style={index > 0 && styles.divided}>
            <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </AppText>
            <AppText variant="caption">{label}</AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divided: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.divider },
}));
