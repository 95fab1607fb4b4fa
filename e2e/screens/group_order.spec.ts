import { signIn } from '../../test/support/api_fixtures';
import { seededTest as test } from '../support/fixtures';
import { getButton } from '../support/page_actions';
import { captureScreen } from '../support/screen_capture';

test('a group order', async ({ serverUrl, openApp }) => {
  const host = await signIn(serverUrl, 'customer');
  const room = (await host.api.get('/rooms')).items.find(({ name }) => name === 'Friday dinner club');
  const [{ id }] = (await host.api.get(`/rooms/${room.id}/group-orders`)).items;
  const { venue } = await host.api.get(`/group-orders/${id}`);

  const page = await openApp(host, `/venues/${venue.id}`);
  await getButton(page, 'Order together').click();
  await captureScreen(page, 'group_order_room_choice');

  await page.goto(`/chats/${room.id}`);
  await getButton(page, /^Lock and check out/).waitFor();
  await captureScreen(page, 'group_order_card');

  await getButton(page, /^Order together/).click();
  await captureScreen(page, 'group_order_venue_choice');

  const memberPage = await openApp({ accountName: 'friend' }, `/group-orders/${id}/menu`);
  await getButton(memberPage, /^Add Shoyu ramen/).waitFor();
  await captureScreen(memberPage, 'group_order_menu');

  await getButton(memberPage, 'Group cart').click();
  await captureScreen(memberPage, 'group_order_cart');

  await page.goto(`/group-orders/${id}`);
  await getButton(page, /^Lock and check out/).click();
  await captureScreen(page, 'group_order_checkout');

  await getButton(page, 'Ask friends to pay').click();
  await memberPage.goto(`/chats/${room.id}`);
  await getButton(memberPage, /^Pay your share/).waitFor();
  await captureScreen(memberPage, 'group_order_card_paying');

  await host.api.post('/dev/clock', { advanceSeconds: 900 });
  await captureScreen(memberPage, 'group_order_card_reopened');
});
