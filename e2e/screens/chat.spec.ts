import { createUser, signIn } from '../../test/support/api_fixtures';
import { createDirectChat } from '../../test/support/chat_fixtures';
import { CALL_PERMISSIONS, getMessageInput, sendMessage } from '../support/chat_actions';
import { expect, seededTest as test } from '../support/fixtures';
import { getButton, getText } from '../support/page_actions';
import { captureScreen } from '../support/screen_capture';

test('chats', async ({ serverUrl, openApp }) => {
  const page = await openApp(await signIn(serverUrl, 'customer'), '/chats');
  await captureScreen(page, 'chat_list');

  await getButton(page, 'New chat').click();
  await page.getByRole('checkbox', { name: 'Theo Lindqvist' }).click();
  await page.getByRole('checkbox', { name: 'Priya Raman' }).click();
  await captureScreen(page, 'chat_new');

  await page.reload();
  await getButton(page, /^Friday dinner club/).click();
  await captureScreen(page, 'chat_group');

  await getButton(page, /group details$/).click();
  await captureScreen(page, 'chat_group_details');

  await page.goBack();
  await getButton(page, /(Open now|Closed)$/).click();
  await getButton(page, /^Share /).click();
  await page.getByRole('checkbox', { name: 'Friday dinner club' }).click();
  await captureScreen(page, 'chat_share');
});

test('direct chat', async ({ serverUrl, openApp }) => {
  const friend = await signIn(serverUrl, 'friend');
  const page = await openApp(await signIn(serverUrl, 'customer'), `/stories/${friend.id}`);
  await page.getByLabel('Reply to Theo').fill('Where is this?');
  await captureScreen(page, 'story_reply');
  await getButton(page, 'Send reply').click();
  await expect(getText(page, 'Reply sent')).toBeVisible();

  await page.goto('/chats');
  await getButton(page, /^Theo Lindqvist/).click();
  await captureScreen(page, 'chat_direct');

  await page.route('**/messages', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', detail: 'Refused' } }),
  );
  await sendMessage(page, 'This one is refused');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await page.context().setOffline(true);
  await sendMessage(page, `This one waits: https://example.com/${'a'.repeat(60)}`);
  await getMessageInput(page).fill('A longer draft\nthat takes\nthree lines');
  await captureScreen(page, 'chat_unsent');
});

test('empty chats and notifications', async ({ serverUrl, openApp }) => {
  const page = await openApp(await createUser(serverUrl), '/chats');
  await captureScreen(page, 'chat_list_empty');
  await page.goto('/notifications');
  await captureScreen(page, 'notifications_empty');
  await page.goto('/profile');
  await getButton(page, 'Support').click();
  await captureScreen(page, 'support_empty');
});

test('notifications', async ({ serverUrl, openApp }) => {
  await captureScreen(await openApp(await signIn(serverUrl, 'customer'), '/notifications'), 'notifications');
});

test('ringing calls', async ({ serverUrl, openApp }) => {
  const { ada, grace, roomPath } = await createDirectChat(serverUrl);
  const gracePage = await openApp(grace, '/wallet', CALL_PERMISSIONS);
  const adaPage = await openApp(ada, roomPath, { permissions: [] });
  await getButton(adaPage, 'Start a video call').click();
  await captureScreen(adaPage, 'call_permission_denied');

  await adaPage.context().grantPermissions(CALL_PERMISSIONS.permissions);
  await getButton(adaPage, 'Call again').click();
  await Promise.all([captureScreen(adaPage, 'call_outgoing'), captureScreen(gracePage, 'call_incoming')]);
});

test('connected call', async ({ serverUrl, openApp }) => {
  const { ada, grace, roomPath } = await createDirectChat(serverUrl);
  const gracePage = await openApp(grace, roomPath, CALL_PERMISSIONS);
  const adaPage = await openApp(ada, roomPath, CALL_PERMISSIONS);
  await getButton(adaPage, 'Start a video call').click();

  await getButton(gracePage, 'Accept').click();
  await getButton(gracePage, 'Mute').click();
  await captureScreen(adaPage, 'call_connected');
});
