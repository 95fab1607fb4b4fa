// Promotions, splits and PayPal faults made through the API, for the phone tests and the end-to-end tests.
import { createApiClient, createScenario, createUniqueName, creditWallet, placeOrder, signIn } from './api_fixtures';
import { createFriend } from './social_fixtures';

/** Creates "Lunch treat", 200 off, for the scenario's venue only. */
export async function createPromotion({ serverUrl, venue }, fields = {}) {
  const admin = await signIn(serverUrl, 'admin');
  const promotion = { code: createUniqueName(), title: 'Lunch treat', discountAmount: 200, venueId: venue.id };
  return admin.api.post('/promotions', { ...promotion, ...fields });
}

export function addPayPalFault(serverUrl, operation, fault) {
  return createApiClient(serverUrl).post('/dev/paypal/faults', { operation, fault });
}

/** Returns the function that lists what PayPal has moved since this call. */
export async function watchPayPal(serverUrl) {
  const listTransactions = async () => (await createApiClient(serverUrl).get('/dev/paypal/transactions')).items;
  const earlierCount = (await listTransactions()).length;
  return async () => (await listTransactions()).slice(earlierCount);
}

/** A scenario whose customer, Ada, has the friends Grace and Alan. All three have 2000 in the wallet. */
export async function createSplitScenario(serverUrl, overrides) {
  const scenario = await createScenario(serverUrl, overrides);
  const grace = await createFriend(serverUrl, scenario.customer, 'Grace Hopper');
  const alan = await createFriend(serverUrl, scenario.customer, 'Alan Turing');
  for (const user of [scenario.customer, grace, alan]) await creditWallet(serverUrl, user, 2000);
  return { ...scenario, grace, alan };
}

/** A split scenario whose three friends share the chat `room`. */
export async function createGroupScenario(serverUrl, overrides) {
  const scenario = await createSplitScenario(serverUrl, overrides);
  const room = await scenario.customer.api.post('/rooms', {
    memberIds: [scenario.grace.id, scenario.alan.id],
    name: 'Lunch',
  });
  return { ...scenario, room };
}

export function startGroupOrder({ customer, room, venue }) {
  return customer.api.post('/group-orders', { roomId: room.id, venueId: venue.id });
}

export function addGroupDish(member, groupOrder, item) {
  return member.api.post(`/group-orders/${groupOrder.id}/lines`, { itemId: item.id, qtyChange: 1 });
}

export function startEqualSplit(scenario) {
  const split = { type: 'equal', friendIds: [scenario.grace.id, scenario.alan.id] };
  return placeOrder(scenario, { paymentMethod: 'wallet', split });
}
