import { getButton } from './page_actions';

export const CALL_PERMISSIONS = { permissions: ['camera', 'microphone'] };

export function getMessageInput(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function sendMessage(page, text) {
  await getMessageInput(page).fill(text);
  await getButton(page, 'Send').click();
}
