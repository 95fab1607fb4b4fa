import { once } from 'node:events';
import { expect, it } from 'vitest';
import { createApiClient, getBody } from '../support/api_client.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, signIn } from '../support/user_factories.ts';

const server = await startTestServer();

async function openUserSocket() {
  return (await createUser(server)).openSocket();
}

it('refuses a handshake with an unknown token', async () => {
  await expect(createApiClient(server.url, 'unknown').openSocket()).rejects.toThrow('401');
});

it('echoes a heartbeat', async () => {
  const { sendFrame, waitForFrame } = await openUserSocket();
  sendFrame('heartbeat', {});
  expect(await waitForFrame('heartbeat')).toEqual({});
});

it('answers every frame of a burst', async () => {
  const { sendFrame, frames } = await openUserSocket();
  for (let index = 0; index < 500; index += 1) sendFrame('heartbeat', { padding: 'x'.repeat(1_000) });
  await expect.poll(() => frames.length).toBe(500);
});

it.each(['not json', '[]', 'null', '{"type":7}', '{"type":"unknown","data":{}}', '['.repeat(30_000)])(
  'answers malformed frame %# with an error',
  async (frameText) => {
    const { socket, waitForFrame } = await openUserSocket();
    socket.send(frameText);
    expect((await waitForFrame('error')).code).toBe('validation_failed');
  },
);

it('closes a socket that sends a frame over 64 KB', async () => {
  const { socket } = await openUserSocket();
  socket.send('x'.repeat(64 * 1024 + 1));
  expect((await once(socket, 'close'))[0]).toBe(1009);
});

it("leaves the user's other device connected on sign-out", async () => {
  const phone = await createUser(server);
  const tabletSocket = await (await signIn(server, phone.accountName)).openSocket();
  await getBody(phone.delete('/auth/session'));
  tabletSocket.sendFrame('heartbeat', {});
  expect(await tabletSocket.waitForFrame('heartbeat')).toEqual({});
});
