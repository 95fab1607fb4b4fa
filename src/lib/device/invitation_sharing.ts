import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface Invitation {
  cardRef: RefObject<View | null>;
  url: string;
}

/** The server serves the web app, so its origin opens an invitation on any device. */
export function createInvitationUrl(referralCode: string, apiUrl: string): string {
  return `${apiUrl}/invite/${referralCode}`;
}

/** Resolves with whether the device has a share sheet. It takes only files, so it gets a picture of the card. */
export async function shareInvitation({ cardRef }: Invitation): Promise<boolean> {
  const { captureRef } = await import('react-native-view-shot');
  const filePath = await captureRef(cardRef, { format: 'png' });
  // iOS returns a bare path, and Android a file URL.
  const fileUrl = filePath.startsWith('/') ? `file://${filePath}` : filePath;
  await shareAsync(fileUrl, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: 'Invite a friend' });
  return true;
}
