import { expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { createBooking } from '../support/booking_factories.ts';
import { createFriend } from '../support/friend_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();

async function createBookingWithGuest(fields) {
  const scenario = await createBooking(server, fields);
  const guest = await createFriend(server, scenario.host);
  await getBody(scenario.host.post(`${scenario.path}/guests`, { friendIds: [guest.id] }));
  return { ...scenario, guest };
}

it("puts the booking in the guest's list, without the host's note", async () => {
  const { guest, booking } = await createBookingWithGuest({ note: 'Surprise cake' });
  expect((await getBody(guest.get('/bookings'))).items).toMatchObject([
    { id: booking.id, note: null, canCancel: false },
  ]);
});

it('posts one card in the chat, however often the invitation is sent', async () => {
  const { host, guest, booking, path } = await createBookingWithGuest();
  await getBody(host.post(`${path}/guests`, { friendIds: [guest.id] }));
  const room = await getBody(guest.post('/rooms', { memberIds: [host.id] }));
  expect((await getBody(guest.get(`/rooms/${room.id}/messages`))).items).toMatchObject([
    { card: { type: 'booking', id: booking.id } },
  ]);
});

it("shows the host a guest's reply", async () => {
  const { host, guest, path } = await createBookingWithGuest();
  await getBody(guest.put(`${path}/reply`, { reply: 'going' }));
  expect((await getBody(host.get(path))).guests).toMatchObject([{ id: guest.id, reply: 'going' }]);
});

it('refuses more guests than seats', async () => {
  const { host, path } = await createBookingWithGuest({ partySize: 2 });
  const friend = await createFriend(server, host);
  expect((await host.post(`${path}/guests`, { friendIds: [friend.id] })).body.code).toBe('booking_guest_limit_reached');
});

it('frees the seat of a guest who declines', async () => {
  const { host, guest, path } = await createBookingWithGuest({ partySize: 2 });
  await getBody(guest.put(`${path}/reply`, { reply: 'declined' }));
  expect((await getBody(host.get(path))).openSeatCount).toBe(1);
});

it('does not invite a stranger', async () => {
  const { host, path } = await createBooking(server);
  const stranger = await createUser(server);
  await host.post(`${path}/guests`, { friendIds: [stranger.id] });
  expect((await stranger.get(path)).status).toBe(404);
});

it('hides the booking from a guest whom the host has blocked', async () => {
  const { host, guest, path } = await createBookingWithGuest();
  await getBody(host.put(`/blocks/${guest.id}`));
  expect((await guest.get(path)).status).toBe(404);
});

it('does not let a guest cancel', async () => {
  const { guest, path } = await createBookingWithGuest();
  expect((await guest.post(`${path}/cancel`)).status).toBe(403);
});
