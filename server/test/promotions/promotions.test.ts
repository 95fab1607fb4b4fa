import { describe, expect, it } from 'vitest';
import { isEligibleStudent } from '../../src/modules/promotions/student_eligibility.ts';
import { getBody } from '../support/api_client.ts';
import { createScenario, placeOrder, requestOrder, requestQuote } from '../support/order_factories.ts';
import { createPromotion } from '../support/payment_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';
import { createVenue, movePosition } from '../support/venue_factories.ts';

const server = await startTestServer();

async function quoteWithPromotion(fields, overrides) {
  const { code } = await createPromotion(server, fields);
  return (await requestQuote(await createScenario(server, overrides), { promoCode: code })).body;
}

async function isListed(path, promotionFields, userColumns) {
  const promotion = await createPromotion(server, promotionFields);
  const { items } = await getBody((await createUser(server, userColumns)).get(path));
  return items.some(({ id }) => id === promotion.id);
}

describe('a discount', () => {
  it.each([
    [{ discountPct: 15 }, 149],
    [{ discountPct: 50, maxDiscount: 300 }, 300],
    [{ discountAmount: 250 }, 250],
    [{ discountAmount: 5000 }, 999],
  ])('of %j on a subtotal of 999 is %i', async (fields, expectedDiscount) => {
    expect((await quoteWithPromotion(fields, { item: { price: 999 } })).discount).toBe(expectedDiscount);
  });

  it('lowers the cashback', async () => {
    expect((await quoteWithPromotion({ discountAmount: 250 })).cashbackAmount).toBe(7);
  });

  it('takes its code in any letter case and with spaces around it', async () => {
    await createPromotion(server, { code: 'Lunch5' });
    const order = await placeOrder(await createScenario(server), { promoCode: ' lunCH5 ' });
    expect(order).toMatchObject({ promoCode: 'LUNCH5', total: 900 });
  });

  it('of 1000 on a pickup of 800 places the order without PayPal', async () => {
    const { code } = await createPromotion(server, { discountAmount: 1000 });
    const scenario = await createScenario(server, { item: { price: 800 }, cart: { mode: 'pickup', promoCode: code } });
    const result = await getBody(requestOrder(scenario, { paymentMethod: 'card', expectedTotal: 0 }));
    expect(result).toMatchObject({ order: { total: 0, status: 'placed' }, payment: { approvalUrl: null } });
  });
});

describe('a promotion is refused', () => {
  it.each([
    [{ isActive: false }, 'promotion_ended'],
    [{ endsAt: '2027-03-01T12:00:00Z' }, 'promotion_ended'],
    [{ startsAt: '2027-03-01T12:00:01Z' }, 'promotion_not_started'],
    [{ minLevel: 'gold' }, 'promotion_level_required'],
    [{ studentOnly: true }, 'promotion_student_only'],
    [{ minSubtotal: 1001 }, 'promotion_below_minimum'],
  ])('with the terms %j as %s', async (fields, expectedCode) => {
    expect((await quoteWithPromotion(fields)).code).toBe(expectedCode);
  });

  it('at another venue', async () => {
    const venue = await createVenue(server);
    expect((await quoteWithPromotion({ venueId: venue.id })).code).toBe('promotion_other_venue');
  });

  it('when its code is unknown', async () => {
    expect((await requestQuote(await createScenario(server), { promoCode: 'NOPE' })).body.code).toBe(
      'promotion_unknown',
    );
  });
});

describe('a limit of 1', () => {
  async function orderConcurrently(scenarios, { code }) {
    const fields = { promoCode: code, expectedTotal: 900 };
    const responses = await Promise.all(scenarios.map((scenario) => requestOrder(scenario, fields)));
    return responses.map(({ body }) => body.code ?? body.order.status).sort();
  }

  it('gives one discount to two concurrent customers', async () => {
    const scenarios = [await createScenario(server), await createScenario(server)];
    const promotion = await createPromotion(server, { maxRedemptions: 1 });
    expect(await orderConcurrently(scenarios, promotion)).toEqual(['placed', 'promotion_exhausted']);
  });

  it('per user gives one discount to their two concurrent orders', async () => {
    const scenario = await createScenario(server);
    const promotion = await createPromotion(server, { maxRedemptionsPerUser: 1 });
    expect(await orderConcurrently([scenario, scenario], promotion)).toEqual(['placed', 'promotion_already_used']);
  });

  it('is free again after a cancellation', async () => {
    const { code } = await createPromotion(server, { maxRedemptions: 1, maxRedemptionsPerUser: 1 });
    const scenario = await createScenario(server, { cart: { promoCode: code } });
    const order = await placeOrder(scenario);
    await getBody(scenario.customer.post(`/orders/${order.id}/cancel`));
    expect((await placeOrder(scenario)).discount).toBe(100);
  });
});

describe('the offers', () => {
  it.each([
    [9_000, true],
    [11_000, false],
  ])("include a venue's promotion %i m away: %s", async (distanceMeters, expected) => {
    const venue = await createVenue(server);
    const { lat, lng } = movePosition(venue, distanceMeters);
    expect(await isListed(`/promotions?lat=${lat}&lng=${lng}`, { venueId: venue.id })).toBe(expected);
  });
  it.each([
    ['silver', false],
    ['gold', true],
    ['platinum', true],
  ])('to a %s user include a Gold promotion: %s', async (level, expected) => {
    expect(await isListed('/promotions', { minLevel: 'gold' }, { level })).toBe(expected);
  });

  it.each([
    ['verified', '2027-03-02', true],
    ['verified', '2027-03-01', false],
    ['pending', '2028-06-30', false],
  ])('to a %s student until %s include a student promotion: %s', async (studentStatus, studentExpiry, expected) => {
    expect(await isListed('/promotions', { studentOnly: true }, { studentStatus, studentExpiry })).toBe(expected);
  });

  it.each([
    ['silver', false],
    ['gold', true],
    ['platinum', false],
  ])("of a Silver user's next level include a %s promotion: %s", async (minLevel, expected) => {
    expect(await isListed('/promotions/next-level', { minLevel })).toBe(expected);
  });

  it.each([
    ['2027-06-29T14:59:59Z', true],
    ['2027-06-29T15:00:00Z', false],
  ])('count a card that expires on 30 June in Tokyo as valid at %s: %s', (now, expected) => {
    const student = { studentStatus: 'verified', studentExpiry: '2027-06-30' };
    expect(isEligibleStudent(student, new Date(now), 'Asia/Tokyo')).toBe(expected);
  });
});

describe('an admin', () => {
  async function requestChange(changes) {
    const { id } = await createPromotion(server);
    return (await (await createUser(server, { roles: ['admin'] })).patch(`/promotions/${id}`, changes)).body;
  }

  it('turns an amount into a percentage', async () => {
    const changes = { discountAmount: null, discountPct: 10 };
    expect(await requestChange(changes)).toMatchObject(changes);
  });

  it('cannot set both kinds of discount', async () => {
    expect((await requestChange({ discountPct: 10 })).errors).toMatchObject([{ field: 'discountPct' }]);
  });

  it('cannot reuse a code', async () => {
    const { code } = await createPromotion(server);
    expect((await requestChange({ code: code.toLowerCase() })).code).toBe('promotion_code_taken');
  });

  it('sees an inactive promotion', async () => {
    expect(await isListed('/promotions/all', { isActive: false }, { roles: ['admin'] })).toBe(true);
  });
});
