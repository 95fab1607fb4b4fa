import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, signIn } from '../support/user_factories.ts';

const server = await startTestServer();

describe('profile', () => {
  it.each([
    ['020 7946 0958', 'GB', '+442079460958'],
    ['+33 6 12 34 56 78', 'GB', '+33612345678'],
    ['(503) 555-0142', undefined, '+15035550142'],
    ['\u202A+1 503‑555‑0142\u202C', 'US', '+15035550142'],
  ])('stores the phone %s of region %s as %s', async (phone, phoneRegion, expectedPhone) => {
    const user = await signIn(server);
    expect((await getBody(user.patch('/me', { phone, phoneRegion }))).phone).toBe(expectedPhone);
  });

  it('names the phone field when the number is too short', async () => {
    const user = await signIn(server);
    expect((await user.patch('/me', { phone: '12345' })).body).toMatchObject({
      code: 'invalid_phone',
      errors: [{ field: 'phone' }],
    });
  });

  it('stores a typed username in lower case, without spaces or a leading @', async () => {
    const user = await signIn(server);
    expect((await getBody(user.patch('/me', { username: ' @Ada_99 ' }))).username).toBe('ada_99');
  });

  it('refuses a username that is taken in another letter case', async () => {
    await createUser(server, { username: 'grace' });
    const user = await signIn(server);
    expect((await user.patch('/me', { username: 'GRACE' })).body.code).toBe('username_taken');
  });

  it.each(['ab', 'a'.repeat(21), 'two words', 'café'])('refuses the username %s', async (username) => {
    const user = await signIn(server);
    expect((await user.patch('/me', { username })).body.errors).toMatchObject([{ field: 'username' }]);
  });

  it('ignores fields that only the server sets', async () => {
    const user = await signIn(server);
    const account = await getBody(user.patch('/me', { roles: ['admin'], walletBalance: 500 }));
    expect(account).toMatchObject({ roles: [], walletBalance: 0 });
  });
});

describe('roles', () => {
  it('take effect in an existing session', async () => {
    const admin = await createUser(server, { roles: ['admin'] });
    const user = await createUser(server);
    await getBody(admin.put(`/users/${user.id}/roles`, { roles: ['courier'] }));
    expect((await user.get('/me/courier-jobs')).status).toBe(200);
  });

  it('cannot lock out the admin who sets them', async () => {
    const admin = await createUser(server, { roles: ['admin'] });
    expect((await admin.put(`/users/${admin.id}/roles`, { roles: [] })).status).toBe(403);
  });
});

describe('addresses', () => {
  const HOME = { label: 'Home', line: '7 Elm Road', lat: 51.5, lng: -0.1 };

  it('are listed as they were last saved', async () => {
    const user = await createUser(server);
    const address = await getBody(user.post('/addresses', HOME));
    await getBody(user.put(`/addresses/${address.id}`, { ...HOME, line: '9 Oak Road' }));
    expect((await getBody(user.get('/addresses'))).items).toMatchObject([{ line: '9 Oak Road' }]);
  });

  it('cannot be deleted by another user', async () => {
    const owner = await createUser(server);
    const stranger = await createUser(server);
    const address = await getBody(owner.post('/addresses', HOME));
    expect((await stranger.delete(`/addresses/${address.id}`)).status).toBe(404);
  });
});
