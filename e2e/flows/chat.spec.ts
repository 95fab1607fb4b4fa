import {
  createMenuItem,
  createScenario,
  createUser,
  createVenue,
  deliverOrder,
  placeOrder,
} from '../../test/support/api_fixtures';
import { createDirectChat, listMessages, sendText } from '../../test/support/chat_fixtures';
import { createFriend, createPhotoBytes } from '../../test/support/social_fixtures';
import { getMessageInput, sendMessage } from '../support/chat_actions';
import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/page_actions';

test('two friends see typing, messages and read marks live', async ({ serverUrl, openApp }) => {
  const { ada, grace, roomPath } = await createDirectChat(serverUrl);
  const gracePage = await openApp(grace, roomPath);
  const adaPage = await openApp(ada, `/users/${grace.id}`);
  await getButton(adaPage, 'Message').click();

  await getMessageInput(adaPage).fill('Pizza tonight?');
  await expect(getText(gracePage, 'Ada is typing')).toBeVisible();
  await adaPage.keyboard.press('Enter');
  await expect(getText(gracePage, 'Pizza tonight?')).toBeVisible();
  await expect(getText(adaPage, /· Read$/)).toBeVisible();
});

test('messages written offline and messages missed both arrive', async ({ serverUrl, openApp }) => {
  const { ada, grace, room, roomPath } = await createDirectChat(serverUrl);
  const page = await openApp(ada, roomPath);
  await expect(getText(page, 'Say hello')).toBeVisible();

  await page.context().setOffline(true);
  await sendMessage(page, 'One');
  await sendMessage(page, 'Two');
  await expect(getText(page, 'Waiting for a connection')).toBeVisible();
  await sendText(grace, room, 'Missed');
  await page.context().setOffline(false);

  await expect(getText(page, 'Missed')).toBeVisible();
  await expect
    .poll(() => listMessages(grace, room))
    .toMatchObject([{ text: 'Two' }, { text: 'One' }, { text: 'Missed' }]);
});

test('the list and a room side by side show one offline banner', async ({ serverUrl, openApp }) => {
  const { ada, room } = await createDirectChat(serverUrl);
  const page = await openApp(ada, `/chats/${room.id}`, { viewport: { width: 1280, height: 844 } });
  await getMessageInput(page).waitFor();
  await page.context().setOffline(true);
  await expect(page.getByText('No connection.').filter({ visible: true })).toHaveCount(1);
});

test('a refused message is sent on retry', async ({ serverUrl, openApp }) => {
  const { ada, grace, room, roomPath } = await createDirectChat(serverUrl);
  const page = await openApp(ada, roomPath);
  await page.route(
    '**/messages',
    (route) => route.fulfill({ status: 403, json: { code: 'forbidden', detail: 'Refused' } }),
    { times: 1 },
  );
  await sendMessage(page, 'Pizza?');
  await getButton(page, 'Retry').click();
  await expect.poll(() => listMessages(grace, room)).toMatchObject([{ text: 'Pizza?' }]);
});

test('scrolling back loads earlier messages', async ({ serverUrl, openApp }) => {
  const { ada, grace, room, roomPath } = await createDirectChat(serverUrl);
  for (let index = 1; index <= 120; index += 1) await sendText(grace, room, `Line ${index}`);
  const page = await openApp(ada, roomPath);
  await getText(page, 'Line 120').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1_000);
    await expect(getText(page, 'Line 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });
});

test('a photo reaches the friend', async ({ serverUrl, openApp }) => {
  const { ada, grace, roomPath } = await createDirectChat(serverUrl);
  const gracePage = await openApp(grace, roomPath);
  const adaPage = await openApp(ada, roomPath);
  await getButton(adaPage, 'Send a photo').click();
  const [fileChooser] = await Promise.all([
    adaPage.waitForEvent('filechooser'),
    getButton(adaPage, 'Choose from library').click(),
  ]);
  await fileChooser.setFiles({ name: 'lunch.jpg', mimeType: 'image/jpeg', buffer: await createPhotoBytes() });
  await expect(getButton(gracePage, 'Ada Lovelace: photo').locator('img[src*="/media/"]')).toHaveJSProperty(
    'naturalWidth',
    60,
  );
});

test('a member renames a group, adds a friend and leaves', async ({ serverUrl, openApp }) => {
  const { ada, grace } = await createDirectChat(serverUrl);
  await createFriend(serverUrl, ada, 'Alan Turing');
  const group = await ada.api.post('/rooms', { memberIds: [grace.id], name: 'Lunch' });
  const page = await openApp(ada, '/chats');
  await getButton(page, /^Lunch,/).click();
  await getButton(page, 'Lunch, group details').click();

  await getButton(page, 'Change name').click();
  await page.getByLabel('Group name').fill('Dinner');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add friends').click();
  await page.getByRole('checkbox', { name: 'Alan Turing' }).click();
  await getButton(page, 'Add to group').click();
  await getButton(page, 'Leave group').click();
  await getButton(page, 'Leave').click();

  await expect(getText(page, 'No chats yet')).toBeVisible();
  expect(await grace.api.get(`/rooms/${group.id}`)).toMatchObject({
    name: 'Dinner',
    members: [{ name: 'Alan Turing' }, { name: 'Grace Hopper' }],
  });
});

test('a shared venue opens from its card', async ({ serverUrl, openApp }) => {
  const { ada, grace, roomPath } = await createDirectChat(serverUrl);
  const item = await createMenuItem(await createVenue(serverUrl));
  const adaPage = await openApp(ada, `/venues/${item.venueId}`);
  await getButton(adaPage, 'Share Test Kitchen').click();
  await adaPage.getByRole('checkbox', { name: 'Grace Hopper' }).click();
  await getButton(adaPage, 'Send').click();

  const gracePage = await openApp(grace, roomPath);
  await getButton(gracePage, /^Test Kitchen,/).click();
  await expect(getButton(gracePage, 'Add Margherita')).toBeVisible();
});

test('a support chat ends in a refund', async ({ serverUrl, openApp }) => {
  const scenario = await createScenario(serverUrl);
  const order = await placeOrder(scenario);
  await deliverOrder(scenario, order);
  const agentPage = await openApp(await createUser(serverUrl, { name: 'Ines Agent', roles: ['agent'] }), '/profile');
  await getButton(agentPage, /^Agent mode/).click();

  const customerPage = await openApp(scenario.customer, `/orders/${order.id}`);
  await getButton(customerPage, 'Chat with support').click();
  await sendMessage(customerPage, 'My pizza arrived cold');

  await getButton(agentPage, /My pizza arrived cold/).click();
  await sendMessage(agentPage, "Sorry! I'll refund it now");
  await expect(getText(customerPage, "Sorry! I'll refund it now")).toBeVisible();

  await agentPage.getByRole('tab', { name: 'Order and customer' }).click();
  await getButton(agentPage, 'Refund Ada Lovelace').click();
  await agentPage.getByRole('radio', { name: 'Full refund' }).click();
  await agentPage.getByLabel('Reason').fill('Arrived cold');
  await getButton(agentPage, 'Issue refund, $10.00').click();
  await expect(getText(agentPage, '$10.00 refunded')).toBeVisible();
  await agentPage.getByRole('tab', { name: 'Chat' }).click();
  await getButton(agentPage, 'Close ticket').click();

  await expect(getText(customerPage, /^Marked as solved/)).toBeVisible();
  await customerPage.goto('/wallet');
  await expect(getText(customerPage, '$10.10')).toBeVisible();
});
