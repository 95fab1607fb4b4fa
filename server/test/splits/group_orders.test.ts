import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { createFriend } from '../support/friend_factories.ts';
import { approvePayment, confirmPayment } from '../support/payment_factories.ts';
import { createGroupChat, listMessages } from '../support/room_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, creditWallet } from '../support/user_factories.ts';
import { createMenuItem, createVenue } from '../support/venue_factories.ts';

const server = await startTestServer();

/** Ben hosts, in a group with his friend Ada and with Cleo, who is not his friend. */
async function startGroupOrder() {
  const chat = await createGroupChat(server);
  const venue = await createVenue(server);
  const item = await createMenuItem(venue);
  await creditWallet(server, chat.ben, 5000);
  const { id } = await getBody(chat.ben.post('/group-orders', { roomId: chat.room.id, venueId: venue.id }));
  const path = `/group-orders/${id}`;
  return {
    ...chat,
    id,
    path,
    venue,
    item,
    changeQuantity: (user, qtyChange) => user.post(`${path}/lines`, { itemId: item.id, qtyChange }),
    setStatus: (user, status) => user.post(`${path}/status`, { status }),
    getGroupOrder: (user = chat.ben) => getBody(user.get(path)),
  };
}

/** A locked cart with one dish for Ben and two for Cleo. `checkOut` splits it by item unless `fields` says otherwise. */
async function lockGroupOrder() {
  const group = await startGroupOrder();
  const { ben, cleo, item } = group;
  await getBody(group.changeQuantity(ben, 1));
  await getBody(group.changeQuantity(cleo, 2));
  await getBody(group.setStatus(ben, 'locked'));
  const request = {
    groupOrderId: group.id,
    venueId: group.venue.id,
    mode: 'pickup',
    items: [
      { itemId: item.id, qty: 1, participantIds: [ben.id] },
      { itemId: item.id, qty: 2, participantIds: [cleo.id] },
    ],
    split: { type: 'by_item', friendIds: [cleo.id] },
    paymentMethod: 'wallet',
    expectedTotal: 3000,
  };
  return { ...group, checkOut: (fields) => ben.post('/orders', { ...request, ...fields }) };
}

async function listSubtotals({ getGroupOrder }) {
  return Object.fromEntries((await getGroupOrder()).members.map(({ user, subtotal }) => [user.name, subtotal]));
}

describe('a shared cart', () => {
  it('posts one card in its room', async () => {
    const { id, cleo, room } = await startGroupOrder();
    const cards = (await listMessages(cleo, room)).flatMap(({ card }) => card ?? []);
    expect(cards).toEqual([{ type: 'group_order', id }]);
  });

  it('tells the room about a change', async () => {
    const { id, ada, cleo, changeQuantity } = await startGroupOrder();
    const socket = await ada.openSocket();
    await getBody(changeQuantity(cleo, 1));
    expect(await socket.waitForFrame('group_order.changed')).toEqual({ groupOrderId: id });
  });

  it('loses none of thirty concurrent edits', async () => {
    const group = await startGroupOrder();
    const editors = Array(10).fill([group.ada, group.ben, group.cleo]).flat();
    await Promise.all(editors.map((editor) => getBody(group.changeQuantity(editor, 1))));
    expect(await listSubtotals(group)).toEqual({ Ada: 10_000, Ben: 10_000, Cleo: 10_000 });
  });

  it("keeps a member's line when another removes the same dish", async () => {
    const group = await startGroupOrder();
    await getBody(group.changeQuantity(group.cleo, 1));
    await getBody(group.changeQuantity(group.ben, -1));
    expect(await listSubtotals(group)).toEqual({ Ben: 0, Cleo: 1000 });
  });

  it('lets a member reduce a dish that has sold out', async () => {
    const group = await startGroupOrder();
    await getBody(group.changeQuantity(group.ben, 2));
    await getBody(group.venue.staff.patch(`/menu-items/${group.item.id}`, { available: false }));
    await getBody(group.changeQuantity(group.ben, -1));
    expect(await listSubtotals(group)).toEqual({ Ben: 1000 });
  });

  it('drops the dishes of a member who leaves the room', async () => {
    const group = await startGroupOrder();
    await getBody(group.changeQuantity(group.cleo, 1));
    await getBody(group.cleo.post(`/rooms/${group.room.id}/leave`));
    expect(await listSubtotals(group)).toEqual({ Ben: 0 });
  });

  it('refuses an eleventh member', async () => {
    const { ada, room, changeQuantity } = await startGroupOrder();
    const friends = await Promise.all(Array.from({ length: 9 }, () => createFriend(server, ada)));
    await getBody(ada.post(`/rooms/${room.id}/members`, { memberIds: friends.map(({ id }) => id) }));
    for (const friend of friends) await getBody(changeQuantity(friend, 1));
    expect((await changeQuantity(ada, 1)).body.code).toBe('group_order_full');
  });

  it('is not found outside its room', async () => {
    const { path } = await startGroupOrder();
    expect((await (await createUser(server)).get(path)).status).toBe(404);
  });

  it('is locked only by its host', async () => {
    const { ada, setStatus } = await startGroupOrder();
    expect((await setStatus(ada, 'locked')).status).toBe(403);
  });

  it('has members removed only by its host', async () => {
    const { ada, cleo, path } = await startGroupOrder();
    expect((await ada.delete(`${path}/members/${cleo.id}`)).status).toBe(403);
  });

  it('refuses changes while it is locked', async () => {
    const { cleo, changeQuantity } = await lockGroupOrder();
    expect((await changeQuantity(cleo, 1)).body.code).toBe('group_order_locked');
  });

  it('closes after 3 idle hours', async () => {
    const { cleo, changeQuantity } = await startGroupOrder();
    server.clock.advanceSeconds(3 * 3600);
    expect((await changeQuantity(cleo, 1)).body.code).toBe('group_order_closed');
  });

  it('stays open for 3 hours after its last change', async () => {
    const { cleo, changeQuantity, getGroupOrder } = await startGroupOrder();
    await server.advanceMinutes(179);
    await getBody(changeQuantity(cleo, 1));
    await server.advanceMinutes(179);
    expect((await getGroupOrder()).status).toBe('open');
  });
});

describe('checking out', () => {
  it("asks a member who is not the host's friend for their own dishes", async () => {
    const { cleo, checkOut } = await lockGroupOrder();
    expect((await getBody(checkOut())).order.shares[1]).toMatchObject({
      userId: cleo.id,
      amount: 2000,
      status: 'requested',
    });
  });

  it('without a split charges the host, and lets the members track the order', async () => {
    const { cleo, checkOut } = await lockGroupOrder();
    const { order, payment } = await getBody(checkOut({ split: undefined }));
    expect(payment.walletAmount).toBe(3000);
    expect((await getBody(cleo.get(`/orders/${order.id}`))).status).toBe('placed');
  });

  it('shows the whole room who has paid', async () => {
    const { ada, checkOut, getGroupOrder } = await lockGroupOrder();
    await getBody(checkOut());
    expect((await getGroupOrder(ada)).members.map(({ shareStatus }) => shareStatus)).toEqual(['paid', 'requested']);
  });

  it("is refused when the host's dish is assigned to a member", async () => {
    const { cleo, item, checkOut } = await lockGroupOrder();
    const items = [1, 2].map((qty) => ({ itemId: item.id, qty, participantIds: [cleo.id] }));
    expect((await checkOut({ items })).body.code).toBe('group_order_changed');
  });

  it('twice at once makes one order', async () => {
    const { checkOut } = await lockGroupOrder();
    const responses = await Promise.all([checkOut(), checkOut()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('charges no card when the cart was reopened during the approval', async () => {
    const { ben, checkOut, setStatus } = await lockGroupOrder();
    const { payment } = await getBody(checkOut({ paymentMethod: 'card' }));
    await getBody(setStatus(ben, 'open'));
    await approvePayment(payment);
    expect((await confirmPayment(ben, payment)).payment).toMatchObject({ status: 'failed', isChargeCollected: false });
  });

  it('reopens the cart with its dishes when the split fails', async () => {
    const { checkOut, getGroupOrder } = await lockGroupOrder();
    await getBody(checkOut());
    await server.advanceMinutes(15);
    expect(await getGroupOrder()).toMatchObject({ status: 'open', subtotal: 3000 });
  });
});
