import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { createScenario, requestQuote } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { creditWallet } from '../support/user_factories.ts';

const server = await startTestServer();

describe('total', () => {
  it('adds the delivery fee to the subtotal', async () => {
    const scenario = await createScenario(server, { venue: { deliveryFee: 200 } });
    expect(await getBody(requestQuote(scenario))).toMatchObject({ subtotal: 1000, deliveryFee: 200, total: 1200 });
  });

  it('has no fee for pickup', async () => {
    const scenario = await createScenario(server, { venue: { deliveryFee: 200 } });
    expect(await getBody(requestQuote(scenario, { mode: 'pickup' }))).toMatchObject({ deliveryFee: 0, total: 1000 });
  });

  it('caps the wallet amount', async () => {
    const scenario = await createScenario(server);
    await creditWallet(server, scenario.customer, 5000);
    expect((await getBody(requestQuote(scenario, { walletAmount: 5000 }))).walletUsed).toBe(1000);
  });
});

describe('minimum order', () => {
  it('accepts a subtotal equal to it', async () => {
    const scenario = await createScenario(server, { venue: { minOrder: 1000 } });
    expect((await requestQuote(scenario)).status).toBe(200);
  });

  it('does not count the delivery fee', async () => {
    const scenario = await createScenario(server, {
      venue: { minOrder: 1000, deliveryFee: 200 },
      item: { price: 999 },
    });
    expect((await requestQuote(scenario)).body).toMatchObject({
      code: 'below_minimum_order',
      parameters: { missingAmount: 1 },
    });
  });
});

describe('delivery address', () => {
  it('is accepted exactly on the radius', async () => {
    const scenario = await createScenario(server, { venue: { deliveryRadiusKm: 0.9 } });
    expect((await requestQuote(scenario)).status).toBe(200);
  });

  it('is refused outside the radius', async () => {
    const scenario = await createScenario(server, { venue: { deliveryRadiusKm: 0.899 } });
    expect((await requestQuote(scenario)).body.code).toBe('outside_delivery_radius');
  });

  it('is required', async () => {
    const scenario = await createScenario(server);
    expect((await requestQuote(scenario, { addressId: undefined })).body.code).toBe('address_required');
  });

  it('must belong to the customer', async () => {
    const scenario = await createScenario(server);
    const { address } = await createScenario(server);
    expect((await requestQuote(scenario, { addressId: address.id })).status).toBe(404);
  });
});

describe('options', () => {
  const PIZZA = {
    optionGroups: [{ name: 'Size', minSelections: 1, maxSelections: 1 }],
    options: [
      { id: 'small', name: 'Small', price: 0, group: 'Size' },
      { id: 'large', name: 'Large', price: 300, group: 'Size' },
      { id: 'basil', name: 'Basil', price: 50 },
    ],
  };

  async function quoteTwoPizzas(optionIds) {
    const scenario = await createScenario(server, { item: PIZZA });
    return (await requestQuote(scenario, { items: [{ itemId: scenario.item.id, qty: 2, optionIds }] })).body;
  }

  it('are charged for each unit', async () => {
    expect((await quoteTwoPizzas(['large', 'basil'])).subtotal).toBe(2700);
  });

  it.each([[[]], [['small', 'large']]])('refuse the choice %j for a required size', async (optionIds) => {
    expect((await quoteTwoPizzas(optionIds)).code).toBe('invalid_option_selection');
  });

  it('name the item when one no longer exists', async () => {
    expect(await quoteTwoPizzas(['small', 'truffle'])).toMatchObject({
      code: 'option_unavailable',
      parameters: { itemName: 'Margherita' },
    });
  });
});

describe('scheduled time', () => {
  it.each([
    ['10 minutes ahead', '2027-03-01T12:10:00Z', 'schedule_too_soon'],
    ['7 days and a minute ahead', '2027-03-08T12:01:00Z', 'schedule_too_far'],
  ])('is refused %s', async (_description, scheduledFor, expectedCode) => {
    expect((await requestQuote(await createScenario(server), { scheduledFor })).body.code).toBe(expectedCode);
  });

  it.each([
    ['exactly 30 minutes ahead', '2027-03-01T12:30:00Z'],
    ['between slots', '2027-03-01T14:37:00+01:00'],
    ['exactly 7 days ahead', '2027-03-08T12:00:00Z'],
  ])('is accepted %s', async (_description, scheduledFor) => {
    expect((await requestQuote(await createScenario(server), { scheduledFor })).status).toBe(200);
  });

  const TUESDAY_EVENING = { openingHours: [{ day: 2, open: '18:00', close: '18:30' }] };

  it('is accepted by a venue that is closed now', async () => {
    const scenario = await createScenario(server, { venue: TUESDAY_EVENING });
    expect((await requestQuote(scenario, { scheduledFor: '2027-03-02T18:00:00Z' })).status).toBe(200);
  });

  it('is refused outside opening hours', async () => {
    const scenario = await createScenario(server, { venue: TUESDAY_EVENING });
    expect((await requestQuote(scenario, { scheduledFor: '2027-03-02T18:30:00Z' })).body.code).toBe(
      'schedule_outside_hours',
    );
  });

  it('is offered every 15 minutes of opening hours', async () => {
    const { customer, venue } = await createScenario(server, { venue: TUESDAY_EVENING });
    const slots = await getBody(customer.get(`/venues/${venue.id}/order-slots`));
    expect(slots.items).toEqual(['2027-03-02T18:00:00.000Z', '2027-03-02T18:15:00.000Z']);
  });
});

it('refuses an item of another venue', async () => {
  const scenario = await createScenario(server);
  const { item } = await createScenario(server);
  expect((await requestQuote(scenario, { items: [{ itemId: item.id, qty: 1 }] })).body.code).toBe('item_unavailable');
});
