import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/modules/users/user_tables.ts';
import { getBody } from '../support/api_client.ts';
import { advanceOrder, createScenario, placeOrder } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, signIn } from '../support/user_factories.ts';

const server = await startTestServer();

function enterCode(user, referralCode) {
  return user.post('/referrals', { referralCode });
}

async function createReferredScenario() {
  const referrer = await createUser(server);
  const scenario = await createScenario(server);
  await getBody(enterCode(scenario.customer, referrer.referralCode));
  return { ...scenario, referrer };
}

async function completeOrder(scenario) {
  await advanceOrder(scenario, await placeOrder(scenario), 'delivered');
}

async function listRewards(user) {
  const { items } = await getBody(user.get('/wallet/transactions'));
  return items.filter(({ kind }) => kind === 'referral').map(({ amount }) => amount);
}

describe('a referral', () => {
  it('is shown on the account', async () => {
    const { customer, referrer } = await createReferredScenario();
    expect((await getBody(customer.get('/me'))).referredBy).toBe(referrer.id);
  });

  it('pays nothing before an order completes', async () => {
    const scenario = await createReferredScenario();
    await advanceOrder(scenario, await placeOrder(scenario), 'on_the_way');
    expect(await listRewards(scenario.referrer)).toEqual([]);
  });

  it('tells the referrer about the reward', async () => {
    const scenario = await createReferredScenario();
    await completeOrder(scenario);
    const { items } = await getBody(scenario.referrer.get('/notifications'));
    expect(items).toMatchObject([{ body: '$2.00 has been added to your wallet.' }]);
  });

  it('pays each side 200 once when two first orders complete together', async () => {
    const scenario = await createReferredScenario();
    await Promise.all([completeOrder(scenario), completeOrder(scenario)]);
    expect([await listRewards(scenario.customer), await listRewards(scenario.referrer)]).toEqual([[200], [200]]);
  });
});

describe('a referral code', () => {
  it.each([
    ['in lower case with a space', (code) => ` ${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase()],
    ['as a pasted invitation', (code) => `Join me on Tuckin: https://tuckin.test/invite/${code}`],
  ])('is accepted %s', async (_description, formatCode) => {
    const referrer = await createUser(server);
    const referral = await getBody(enterCode(await createUser(server), formatCode(referrer.referralCode)));
    expect(referral).toMatchObject({ referrerId: referrer.id, status: 'joined' });
  });

  it('is refused for its owner', async () => {
    const user = await createUser(server);
    expect((await enterCode(user, user.referralCode)).body.code).toBe('referral_own_code');
  });

  it('is refused when nobody has it', async () => {
    expect((await enterCode(await createUser(server), '00000000')).body.code).toBe('referral_code_unknown');
  });

  it('is refused after another code', async () => {
    const { customer } = await createReferredScenario();
    expect((await enterCode(customer, (await createUser(server)).referralCode)).body.code).toBe('referral_closed');
  });

  it('is refused after the first completed order', async () => {
    const customer = await createUser(server, { completedOrders: 1 });
    expect((await enterCode(customer, (await createUser(server)).referralCode)).body.code).toBe('referral_closed');
  });

  it('is refused to a rewarded Google account that signs up again', async () => {
    const scenario = await createReferredScenario();
    await completeOrder(scenario);
    await server.database.update(users).set({ googleSubject: null }).where(eq(users.id, scenario.customer.id));
    const newAccount = await signIn(server, scenario.customer.accountName);
    expect((await enterCode(newAccount, scenario.referrer.referralCode)).body.code).toBe('referral_closed');
  });
});
