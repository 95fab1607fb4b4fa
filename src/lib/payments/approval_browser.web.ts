import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';

export const APPROVAL_RETURN_TARGET: 'app' | 'browser' = 'browser';

/** A blocked popup leaves the payment screen's button to open it. The crypto error comes after the popup has opened. */
const HARMLESS_ERROR_CODES: unknown[] = ['ERR_WEB_BROWSER_BLOCKED', 'ERR_WEB_BROWSER_CRYPTO'];

export async function openApprovalPage(approvalUrl: string): Promise<void> {
  await openAuthSessionAsync(approvalUrl).catch((error: { code?: string }) => {
    if (!HARMLESS_ERROR_CODES.includes(error.code)) throw error;
  });
}

export function closeApprovalPage(): void {
  dismissAuthSession();
}
