import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { uploadPhoto } from '../support/media_factories.ts';
import { advanceOrder, createScenario, placeOrder, requestQuote } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, creditWallet } from '../support/user_factories.ts';
import { createMenuItem, createVenue } from '../support/venue_factories.ts';

const server = await startTestServer({ config: { timeZone: 'Pacific/Auckland' } });
const admin = await createUser(server, { roles: ['admin'] });

describe('staff', () => {
  it('pause orders until a time, after which the venue opens by itself', async () => {
    const scenario = await createScenario(server);
    await getBody(
      scenario.staff.patch(`/venues/${scenario.venue.id}`, { isPaused: true, pausedUntil: '2027-03-01T12:30:00Z' }),
    );
    await requestQuote(scenario).expect(409);
    server.clock.setNow('2027-03-01T12:30:00Z');
    expect((await requestQuote(scenario)).status).toBe(200);
  });

  it('set a cover that anyone can load', async () => {
    const { id, staff } = await createVenue(server);
    const photo = await uploadPhoto(staff);
    const { coverUrl } = await getBody(staff.patch(`/venues/${id}`, { coverMediaId: photo.id }));
    expect((await fetch(coverUrl)).status).toBe(200);
  });

  it('give an item a photo that anyone can load', async () => {
    const venue = await createVenue(server);
    const { photoUrl } = await createMenuItem(venue, { photoMediaId: (await uploadPhoto(venue.staff)).id });
    expect((await fetch(photoUrl)).status).toBe(200);
  });

  it.each([{ isPublished: false }, { staffIds: [] }])('cannot make the admin change %j', async (changes) => {
    const { id, staff } = await createVenue(server);
    expect((await staff.patch(`/venues/${id}`, changes)).status).toBe(403);
  });

  it("see today's completed orders and sales, without fees", async () => {
    const scenario = await createScenario(server, { venue: { deliveryFee: 200 } });
    await advanceOrder(scenario, await placeOrder(scenario), 'delivered');
    const newOrder = await placeOrder(scenario);
    expect((await getBody(scenario.staff.get('/me/venues'))).items).toMatchObject([
      { newOrderIds: [newOrder.id], today: { orderCount: 1, sales: 1000 } },
    ]);
  });
});

describe('menu layout', () => {
  async function changeLayout(requestChange) {
    const venue = await createVenue(server);
    await createMenuItem(venue, { category: 'Starters', name: 'Soup' });
    const olives = await createMenuItem(venue, { category: 'Starters', name: 'Olives' });
    await createMenuItem(venue, { category: 'Mains', name: 'Pizza' });
    await getBody(requestChange(venue, olives));
    return (await getBody(venue.staff.get(`/venues/${venue.id}/menu`))).items.map(
      ({ category, name }) => `${category}/${name}`,
    );
  }

  it('moves a category with its items', async () => {
    const entries = await changeLayout(({ id, staff }) =>
      staff.post(`/venues/${id}/menu-moves`, { category: 'Starters', direction: 'down' }),
    );
    expect(entries).toEqual(['Mains/Pizza', 'Starters/Soup', 'Starters/Olives']);
  });

  it('moves an item within its category', async () => {
    const entries = await changeLayout(({ id, staff }, olives) =>
      staff.post(`/venues/${id}/menu-moves`, { category: 'Starters', itemId: olives.id, direction: 'up' }),
    );
    expect(entries).toEqual(['Starters/Olives', 'Starters/Soup', 'Mains/Pizza']);
  });

  it('renames a category', async () => {
    const entries = await changeLayout(({ id, staff }) =>
      staff.patch(`/venues/${id}/menu-categories`, { category: 'Starters', newName: 'Snacks' }),
    );
    expect(entries).toEqual(['Snacks/Soup', 'Snacks/Olives', 'Mains/Pizza']);
  });
});

describe('an admin', () => {
  it('makes a customer staff of a venue in one step', async () => {
    const venue = await createVenue(server);
    const user = await createUser(server);
    await getBody(admin.put(`/venues/${venue.id}/staff/${user.id}`));
    expect((await user.get(`/venues/${venue.id}/orders`)).status).toBe(200);
  });

  it('takes a venue away from its staff', async () => {
    const { id, staff } = await createVenue(server);
    await getBody(admin.delete(`/venues/${id}/staff/${staff.id}`));
    expect((await staff.get(`/venues/${id}/orders`)).status).toBe(403);
  });

  it('finds an unpublished venue by name', async () => {
    await createVenue(server, { name: 'Café Draft', isPublished: false });
    expect((await getBody(admin.get('/admin/venues', { query: 'cafe dr' }))).items).toMatchObject([
      { name: 'Café Draft', staffCount: 1 },
    ]);
  });
});

describe('exports', () => {
  // The test clock's 12:00 UTC on 1 March is already 2 March in Auckland.
  const LOCAL_DAY = { from: '2027-03-02', to: '2027-03-02' };

  async function deliverCashOrder(venueFields) {
    const scenario = await createScenario(server, { venue: { deliveryFee: 200, ...venueFields } });
    await creditWallet(server, scenario.customer, 300);
    const courier = await advanceOrder(scenario, await placeOrder(scenario, { walletAmount: 300 }), 'delivered');
    return { ...scenario, courier };
  }

  async function findRow(path, period, id) {
    const { text } = await admin.get(path, period).expect(200);
    return Papa.parse(text, { header: true }).data.find((row) => Object.values(row).includes(id));
  }

  it("give a venue's sales, with its name as text", async () => {
    const { venue } = await deliverCashOrder({ name: '=Pizza' });
    expect(await findRow('/exports/venue-sales', LOCAL_DAY, venue.id)).toMatchObject({
      venue: "'=Pizza",
      orders: '1',
      subtotal: '10.00',
      total: '12.00',
      refunded: '0.00',
    });
  });

  it("give a courier's cash, without the wallet part", async () => {
    const { courier } = await deliverCashOrder();
    expect(await findRow('/exports/courier-cash', LOCAL_DAY, courier.id)).toMatchObject({
      deliveries: '1',
      cash_collected: '9.00',
    });
  });

  it('leave out orders of another local day', async () => {
    const { venue } = await deliverCashOrder();
    expect(await findRow('/exports/venue-sales', { from: '2027-03-01', to: '2027-03-01' }, venue.id)).toBeUndefined();
  });
});
