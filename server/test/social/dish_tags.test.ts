import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { createFriend } from '../support/friend_factories.ts';
import { advanceOrder, createScenario, placeOrder } from '../support/order_factories.ts';
import { createPost, listIds, requestPost } from '../support/post_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';
import { createIsolatedPosition, createMenuItem } from '../support/venue_factories.ts';

const server = await startTestServer();

async function createCompletedOrder() {
  const scenario = await createScenario(server);
  const order = await placeOrder(scenario);
  await advanceOrder(scenario, order, 'delivered');
  return { ...scenario, order, friend: await createFriend(server, scenario.customer) };
}

async function createTaggedPost(kind = 'story') {
  const scenario = await createCompletedOrder();
  const post = await createPost(scenario.customer, kind, { orderId: scenario.order.id, itemIds: [scenario.item.id] });
  return { ...scenario, post, getOffer: () => getBody(scenario.friend.get(`/posts/${post.id}/dishes`)) };
}

describe('tagging', () => {
  it('shows the venue and dishes, and not the order', async () => {
    const { friend, post, order } = await createTaggedPost();
    const { body, text } = await friend.get(`/posts/${post.id}`);
    expect(body).toMatchObject({ venue: { name: 'Test Kitchen' }, dishNames: ['Margherita'] });
    expect(text).not.toContain(order.id);
  });

  it('refuses an order that is not completed', async () => {
    const scenario = await createScenario(server);
    const { body } = await requestPost(scenario.customer, 'story', { orderId: (await placeOrder(scenario)).id });
    expect(body.errors).toMatchObject([{ field: 'orderId' }]);
  });

  it('refuses an order that the author only handled as staff', async () => {
    const { staff, order } = await createCompletedOrder();
    expect((await requestPost(staff, 'story', { orderId: order.id })).status).toBe(404);
  });

  it('refuses a dish that was not ordered', async () => {
    const { customer, venue, order } = await createCompletedOrder();
    const otherItem = await createMenuItem(venue, { name: 'Calzone' });
    const { body } = await requestPost(customer, 'story', { orderId: order.id, itemIds: [otherItem.id] });
    expect(body.errors).toMatchObject([{ field: 'itemIds' }]);
  });
});

describe('the offer of a tagged post', () => {
  it("has today's price", async () => {
    const { staff, item, getOffer } = await createTaggedPost();
    await getBody(staff.patch(`/menu-items/${item.id}`, { price: 1250 }));
    expect((await getOffer()).lines).toMatchObject([{ itemId: item.id, qty: 1, unitPrice: 1250 }]);
  });

  it.each([
    ['sold_out', (staff, path) => staff.patch(path, { available: false })],
    ['removed', (staff, path) => staff.delete(path)],
    [
      'options_changed',
      (staff, path) =>
        staff.patch(path, {
          options: [{ name: 'Large', price: 0, group: 'Size' }],
          optionGroups: [{ name: 'Size', minSelections: 1, maxSelections: 1 }],
        }),
    ],
  ])('gives the reason %s for a dish that cannot be ordered', async (reason, changeItem) => {
    const { staff, item, getOffer } = await createTaggedPost();
    await getBody(changeItem(staff, `/menu-items/${item.id}`));
    expect(await getOffer()).toMatchObject({ lines: [], unavailableDishes: [{ name: 'Margherita', reason }] });
  });

  it('is empty once the venue is unpublished', async () => {
    const { venue, getOffer } = await createTaggedPost();
    await getBody(
      (await createUser(server, { roles: ['admin'] })).patch(`/venues/${venue.id}`, { isPublished: false }),
    );
    expect(await getOffer()).toMatchObject({ venueStatus: 'unlisted', lines: [] });
  });

  it('is hidden with its story from a stranger', async () => {
    const { post } = await createTaggedPost();
    expect((await (await createUser(server)).get(`/posts/${post.id}/dishes`)).status).toBe(404);
  });
});

describe("friends' picks", () => {
  it('have a tagged post of a friend, at its venue and near it', async () => {
    const { friend, post, venue } = await createTaggedPost();
    expect(await listIds(friend, '/friend-picks', { venueId: venue.id })).toEqual([post.id]);
    expect(await listIds(friend, '/friend-picks', { lat: venue.lat, lng: venue.lng })).toEqual([post.id]);
  });

  it('leave out a venue that is far away', async () => {
    const { friend } = await createTaggedPost();
    expect(await listIds(friend, '/friend-picks', createIsolatedPosition())).toEqual([]);
  });

  it('never come from an order that was not tagged', async () => {
    const { customer, friend } = await createCompletedOrder();
    await createPost(customer, 'gallery');
    expect(await listIds(friend, '/friend-picks')).toEqual([]);
  });

  it("leave out a stranger's gallery", async () => {
    await createTaggedPost('gallery');
    expect(await listIds(await createUser(server), '/friend-picks')).toEqual([]);
  });

  it('lose a story when it expires', async () => {
    const { friend } = await createTaggedPost();
    server.clock.advanceSeconds(24 * 3600);
    expect(await listIds(friend, '/friend-picks')).toEqual([]);
  });
});
