import { useState, type ReactElement } from 'react';
import { RoundButton, type RoundButtonVariant } from '@/components/controls/round_button';
import type { SharedCard } from '@/generated/api';
import { ShareSheet } from './share_sheet';

interface ShareButtonProps {
  card: SharedCard;
  /** The name of the venue or dish. */
  name: string;
  variant?: RoundButtonVariant;
}

export function ShareButton({ card, name, variant }: ShareButtonProps): ReactElement {
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <RoundButton
        icon="paper-plane-outline"
        label={`Share ${name}`}
        variant={variant}
        onPress={() => setIsSharing(true)}
      />
      {isSharing && <ShareSheet card={card} name={name} onClose={() => setIsSharing(false)} />}
    </>
  );
}
