import { existsSync } from 'node:fs';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { groupOrders } from '../../src/modules/group_orders/group_order_tables.ts';
import { getBody } from '../support/api_client.ts';
import { createBookableVenue, requestBooking } from '../support/booking_factories.ts';
import { createFriend } from '../support/friend_factories.ts';
import { getFileStatus, uploadPhoto } from '../support/media_factories.ts';
import { advanceOrder, createScenario, getOrder, placeOrder } from '../support/order_factories.ts';
import { addPayPalFault, payByCard, startPayment } from '../support/payment_factories.ts';
import { createPost, showOnMap } from '../support/post_factories.ts';
import { sendText } from '../support/room_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, creditWallet, signIn } from '../support/user_factories.ts';

const server = await startTestServer();

/** The names of the tables that hold `text` in any column, in any letter case. */
async function findTablesHolding(text) {
  const { rows: tables } = await server.database.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const { rowCount } = await server.database.execute(
      sql`select from ${sql.identifier(tablename)} entry where entry::text ilike ${`%${text}%`}`,
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

async function placeSplitOrder(scenario, friend) {
  await creditWallet(server, scenario.customer, 500);
  return placeOrder(scenario, { paymentMethod: 'wallet', split: { type: 'equal', friendIds: [friend.id] } });
}

/** Creates a user who has written `marker` into every feature. */
async function createActiveUser(marker) {
  const scenario = await createScenario(server, {
    customer: { name: marker, username: marker, bio: marker },
    address: { line: marker },
  });
  const { customer, venue } = scenario;
  const friend = await createFriend(server, customer);
  await advanceOrder(
    scenario,
    await payByCard(scenario, { kitchenNote: marker, courierNote: marker }).then(({ order }) => order),
    'delivered',
  );
  await getBody(customer.post(`/orders/${(await placeOrder(scenario)).id}/cancel`, { reason: marker }));
  await getBody(friend.post(`/splits/${(await placeSplitOrder(scenario, friend)).id}/decline`));
  await getBody(requestBooking(customer, await createBookableVenue(server), { note: marker }));
  await getBody(
    customer.post('/student-claims', {
      mediaId: (await uploadPhoto(customer)).id,
      name: marker,
      school: marker,
      expiry: '2028-06-30',
    }),
  );
  await getBody(customer.post('/devices', { pushToken: marker }));
  await showOnMap(customer, { lat: venue.lat, lng: venue.lng });

  const post = await createPost(customer, 'story', { caption: marker });
  await getBody(friend.post('/reports', { targetType: 'post', targetId: post.id, reason: 'Spam' }));
  const room = await getBody(customer.post('/rooms', { memberIds: [friend.id] }));
  await sendText(customer, room, marker);
  await getBody(customer.post('/calls', { roomId: room.id }));
  const ticket = await getBody(customer.post('/support-tickets', {}));
  await sendText(await createUser(server, { roles: ['agent'] }), { id: ticket.roomId }, `Hello ${marker}`);
  return { customer, friend };
}

describe('deleting an account', () => {
  it('leaves nothing that the user wrote in any table', async () => {
    const { customer } = await createActiveUser('zephyrine');
    expect(await findTablesHolding('zephyrine')).toEqual(
      expect.arrayContaining(['users', 'orders', 'messages', 'notifications']),
    );
    await getBody(customer.delete('/me'));
    expect(await findTablesHolding('zephyrine')).toEqual([]);
  });

  it("removes the user from a friend's friends, stories and chats", async () => {
    const { customer, friend } = await createActiveUser('quillon');
    await getBody(customer.delete('/me'));
    for (const path of ['/friends', '/stories', '/rooms']) expect((await getBody(friend.get(path))).items).toEqual([]);
  });

  it('ends every session', async () => {
    const user = await createUser(server);
    const otherDevice = await signIn(server, user.accountName);
    await getBody(user.delete('/me'));
    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  it("deletes the user's files", async () => {
    const user = await createUser(server);
    const files = [await uploadPhoto(user), (await createPost(user, 'gallery')).media];
    await getBody(user.delete('/me'));
    expect(files.map(({ id }) => existsSync(server.context.mediaStorage.getFilePath(id, 'full')))).toEqual([
      false,
      false,
    ]);
  });

  it('keeps a menu photo that the user added as staff', async () => {
    const { staff, item } = await createScenario(server);
    const { photoUrl } = await getBody(
      staff.patch(`/menu-items/${item.id}`, { photoMediaId: (await uploadPhoto(staff)).id }),
    );
    await getBody(staff.delete('/me'));
    expect(await getFileStatus(photoUrl)).toBe(200);
  });

  it('keeps a past order without its address', async () => {
    const scenario = await createScenario(server);
    const order = await placeOrder(scenario);
    await advanceOrder(scenario, order, 'delivered');
    await getBody(scenario.customer.delete('/me'));
    expect(await getOrder(await createUser(server, { roles: ['agent'] }), order)).toMatchObject({
      total: 1000,
      address: null,
    });
  });

  it('frees the seats of an upcoming booking', async () => {
    const [user, venue] = [await createUser(server), await createBookableVenue(server)];
    await getBody(requestBooking(user, venue, { partySize: 10 }));
    await getBody(user.delete('/me'));
    expect((await requestBooking(await createUser(server), venue, { partySize: 10 })).status).toBe(201);
  });

  it('closes a group order that the user hosts', async () => {
    const { customer, venue } = await createScenario(server);
    const friends = [await createFriend(server, customer), await createFriend(server, customer)];
    const room = await getBody(customer.post('/rooms', { memberIds: friends.map(({ id }) => id) }));
    const groupOrder = await getBody(customer.post('/group-orders', { roomId: room.id, venueId: venue.id }));
    await getBody(customer.delete('/me'));
    expect(await server.database.select().from(groupOrders).where(eq(groupOrders.id, groupOrder.id))).toMatchObject([
      { status: 'closed' },
    ]);
  });

  it('earns no second referral reward on signing up again', async () => {
    const scenario = await createScenario(server);
    const { referralCode } = await createUser(server);
    await getBody(scenario.customer.post('/referrals', { referralCode }));
    await advanceOrder(scenario, await placeOrder(scenario), 'delivered');
    await getBody(scenario.customer.delete('/me'));

    const newAccount = await signIn(server, scenario.customer.accountName);
    expect(newAccount.completedOrders).toBe(0);
    expect((await newAccount.post('/referrals', { referralCode })).body.code).toBe('referral_closed');
  });
});

const CREATE_USER_BY_OBLIGATION = {
  async order(scenario) {
    await placeOrder(scenario);
    return scenario.customer;
  },
  delivery: async (scenario) => advanceOrder(scenario, await placeOrder(scenario), 'on_the_way'),
  async share(scenario) {
    const friend = await createFriend(server, scenario.customer);
    await placeSplitOrder(scenario, friend);
    return friend;
  },
  async payment(scenario) {
    await startPayment(scenario);
    return scenario.customer;
  },
  async refund(scenario) {
    const { order } = await payByCard(scenario);
    addPayPalFault(server, 'refund', 'pending');
    await getBody(scenario.customer.post(`/orders/${order.id}/cancel`));
    return scenario.customer;
  },
};

it.each(Object.entries(CREATE_USER_BY_OBLIGATION))(
  'refuses to delete an account with an open %s',
  async (obligation, createObligedUser) => {
    const user = await createObligedUser(await createScenario(server));
    expect((await user.delete('/me')).body).toMatchObject({ code: 'account_in_use', parameters: { obligation } });
  },
);
