import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/modules/auth/session_tables.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, signIn } from '../support/user_factories.ts';

const server = await startTestServer();
const DAY_SECONDS = 24 * 3600;

describe('sign-in', () => {
  it('creates a Silver account that still needs onboarding', async () => {
    expect(await signIn(server)).toMatchObject({ level: 'silver', completedOrders: 0, roles: [], isOnboarded: false });
  });

  it('gives concurrent first sign-ins of one Google account the same user', async () => {
    const [first, second] = await Promise.all([signIn(server, 'twice'), signIn(server, 'twice')]);
    expect(second.id).toBe(first.id);
  });

  it('refuses an ID token that the verifier refuses', async () => {
    const response = await server.anonymous.post('/auth/google', { idToken: 'forged' });
    expect(response.body).toMatchObject({ status: 401, code: 'invalid_id_token' });
  });

  it('grants admin to an address in adminEmails', async () => {
    expect((await signIn(server, 'admin')).roles).toEqual(['admin']);
  });

  it('refuses a suspended user', async () => {
    const user = await createUser(server, { suspendedAt: new Date() });
    const response = await server.anonymous.post('/auth/google', { idToken: `dev:${user.accountName}` });
    expect(response.body.code).toBe('account_suspended');
  });
});

describe('session', () => {
  it('is stored without its token', async () => {
    const user = await signIn(server);
    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(user.token);
  });

  it('expires after 30 days without use', async () => {
    const user = await signIn(server);
    server.clock.advanceSeconds(30 * DAY_SECONDS);
    expect((await user.get('/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const user = await signIn(server);
    server.clock.advanceSeconds(29 * DAY_SECONDS);
    await user.get('/me');
    server.clock.advanceSeconds(29 * DAY_SECONDS);
    expect((await user.get('/me')).status).toBe(200);
  });

  it('identifies each of several simultaneous callers', async () => {
    const callers = [await createUser(server), server.anonymous, await createUser(server)];
    const responses = await Promise.all(callers.map((caller) => caller.get('/me')));
    expect(responses.map(({ body }) => body.id ?? body.code)).toEqual([
      callers[0].id,
      'unauthenticated',
      callers[2].id,
    ]);
  });

  it('is revoked by sign-out', async () => {
    const user = await signIn(server);
    await user.delete('/auth/session');
    expect((await user.get('/me')).status).toBe(401);
  });

  it('survives sign-out on another device', async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.accountName);
    await phone.delete('/auth/session');
    expect((await tablet.get('/me')).status).toBe(200);
  });

  it('loses its socket on sign-out', async () => {
    const user = await signIn(server);
    const { socket } = await user.openSocket();
    const [[closeCode]] = await Promise.all([once(socket, 'close'), user.delete('/auth/session')]);
    expect(closeCode).toBe(4401);
  });
});
