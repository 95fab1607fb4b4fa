import { openAuthSessionAsync } from 'expo-web-browser';

export const APPROVAL_RETURN_TARGET: 'app' | 'browser' = 'app';

/** Resolves when the browser closes. Its result is ignored, since Android reports `dismiss` after a success too. */
export async function openApprovalPage(approvalUrl: string): Promise<void> {
  await openAuthSessionAsync(approvalUrl, 'tuckin://payments');
}

/** On a phone, the deep link has already closed the browser. */
export function closeApprovalPage(): void {}
