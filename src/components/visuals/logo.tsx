import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={require('../../../assets/brand/logo.png')}
      accessibilityLabel="Tuckin logo"
      style={{ width: size, height: size }}
    />
  );
}
