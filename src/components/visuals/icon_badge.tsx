import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '@/constants/layout';
import { TONES, type ToneName } from '@/constants/theme';
import { useTheme } from '@/hooks/use_theme';
import { Icon, type IconName } from './icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
}

/** An icon on a tinted disc, where a row has no avatar or photo. */
export function IconBadge({ icon, tone = 'primary', size = 44 }: IconBadgeProps): ReactElement {
  const backgroundColor = useTheme().colors[TONES[tone].background];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADII.full,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Icon name={icon} size={size / 2} color={TONES[tone].foreground} />
    </View>
  );
}
