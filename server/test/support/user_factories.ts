import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { users } from '../../src/modules/users/user_tables.ts';
import { createApiClient, getBody } from './api_client.ts';

export function createUniqueName() {
  return `u${randomBytes(6).toString('hex')}`;
}

/** Signs in as the Google account `accountName`, and returns the user with a client for their requests. */
export async function signIn(server, accountName = createUniqueName()) {
  const { token, user } = await getBody(server.anonymous.post('/auth/google', { idToken: `dev:${accountName}` }));
  return { ...user, accountName, ...createApiClient(server.url, token) };
}

/** Creates an onboarded user. `columns` sets any column of the row, such as `roles` or `completedOrders`. */
export async function createUser(server, columns = {}) {
  const user = await signIn(server);
  const values = { name: 'Ada Test', username: user.accountName, phone: '+15035550142', ...columns };
  await server.database.update(users).set(values).where(eq(users.id, user.id));
  return { ...user, ...values };
}

export async function creditWallet(server, user, amount) {
  const agent = await createUser(server, { roles: ['agent'] });
  await getBody(agent.post(`/users/${user.id}/wallet-adjustments`, { amount, reason: 'Test credit' }));
}

export async function getBalance(user) {
  return (await getBody(user.get('/wallet'))).balance;
}
