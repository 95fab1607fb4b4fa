import { isAvailableAsync, shareAsync } from 'expo-sharing';

export function createInvitationUrl(referralCode: string): string {
  return `${window.location.origin}/invite/${referralCode}`;
}

/** Resolves with whether the browser has a share sheet. */
export async function shareInvitation({ url }: { url: string }): Promise<boolean> {
  if (!(await isAvailableAsync())) return false;
  await shareAsync(url).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return true;
}
