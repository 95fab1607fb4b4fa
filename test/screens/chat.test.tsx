import { setPickedFile } from '../support/media_fakes';
import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/services/session_service';
import { createMenuItem, createVenue } from '../support/api_fixtures';
import { openApp, pressControl, server, setConnected, typeText } from '../support/app_harness';
import { createDirectChat, listMessages, openSocket, sendText } from '../support/chat_fixtures';
import { createFriend, uploadPhoto } from '../support/social_fixtures';

async function openRoom() {
  const chat = await createDirectChat(server.url);
  const store = await openApp(chat.ada, chat.roomPath);
  await screen.findByText('Say hello');
  return { ...chat, store };
}

async function sendFromComposer(text) {
  await typeText('Message', text);
  await pressControl('Send');
}

function expectStoredMessages({ grace, room }, expectedMessages) {
  return waitFor(async () => expect(await listMessages(grace, room)).toMatchObject(expectedMessages));
}

it('sends a message', async () => {
  const chat = await openRoom();
  await sendFromComposer(' Pizza? ');
  await expectStoredMessages(chat, [{ text: 'Pizza?' }]);
});

it('shows when the friend has read a message', async () => {
  const { grace, room } = await openRoom();
  await sendFromComposer('Pizza?');
  await screen.findByText(/· Sent$/);
  await grace.api.post(`/rooms/${room.id}/read`, { sequence: 1 });
  expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
});

it('marks a message read while its room is open', async () => {
  const chat = await openRoom();
  await sendText(chat.grace, chat.room, 'Hungry?');
  await expectStoredMessages(chat, [{ readBy: [chat.ada.id] }]);
});

it('counts unread messages in the chat list', async () => {
  const { ada, grace, room } = await createDirectChat(server.url);
  await openApp(ada, '/chats');
  await screen.findByText('No chats yet');
  for (const text of ['Hi', 'Hungry?']) await sendText(grace, room, text);
  expect(await screen.findByRole('button', { name: /^Grace Hopper, 2 unread, Hungry\?/ })).toBeOnTheScreen();
});

it('shows that the friend is typing', async () => {
  const { grace, room } = await openRoom();
  const socket = await openSocket(server.url, grace);
  await waitFor(() => {
    socket.sendFrame('typing', { roomId: room.id });
    expect(screen.getByText('Grace is typing')).toBeOnTheScreen();
  });
});

it('sends a message written offline after a restart', async () => {
  const chat = await openRoom();
  setConnected(false);
  await sendFromComposer('Pizza?');
  await screen.findByText('Waiting for a connection');
  await openApp();
  await expectStoredMessages(chat, [{ text: 'Pizza?' }]);
});

it('keeps a draft across a restart', async () => {
  const { roomPath } = await openRoom();
  await typeText('Message', 'Half a thought');
  await openApp(undefined, roomPath);
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('leaves the next account no draft of the last', async () => {
  const { grace, roomPath, store } = await openRoom();
  await typeText('Message', 'Private');
  await store.dispatch(signOut());
  await openApp(grace, roomPath);
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

it('sends a photo', async () => {
  const chat = await openRoom();
  await setPickedFile();
  await pressControl('Send a photo');
  await pressControl('Choose from library');
  await expectStoredMessages(chat, [{ media: { width: 60, height: 40 } }]);
});

it('offers a retry for a refused message, and sends the next one', async () => {
  const chat = await openRoom();
  await setPickedFile({ bytes: Buffer.from('not an image') });
  await pressControl('Send a photo');
  await pressControl('Choose from library');
  await sendFromComposer('Pizza?');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  await expectStoredMessages(chat, [{ text: 'Pizza?' }]);
});

it('closes an open room when the friend blocks the user', async () => {
  const { ada, grace } = await openRoom();
  await grace.api.put(`/blocks/${ada.id}`);
  expect(await screen.findByText("We couldn't find that")).toBeOnTheScreen();
});

it('starts a named group', async () => {
  const { ada } = await createDirectChat(server.url);
  await createFriend(server.url, ada, 'Alan Turing');
  await openApp(ada, '/chats');
  await pressControl('New chat');
  await pressControl('Grace Hopper', 'checkbox');
  await pressControl('Alan Turing', 'checkbox');
  await typeText('Group name (optional)', 'Lunch');
  await pressControl('Start group');
  expect(await screen.findByRole('button', { name: 'Lunch, group details' })).toBeOnTheScreen();
});

it('shares a dish with a friend', async () => {
  const chat = await createDirectChat(server.url);
  const item = await createMenuItem(await createVenue(server.url));
  await openApp(chat.ada, `/venues/${item.venueId}?itemId=${item.id}`);
  await pressControl('Share Margherita');
  await pressControl('Grace Hopper', 'checkbox');
  await pressControl('Send');
  await expectStoredMessages(chat, [{ card: { type: 'dish', id: item.id } }]);
});

it('delivers a story reply as a message', async () => {
  const chat = await createDirectChat(server.url);
  const story = await chat.grace.api.post('/posts', { kind: 'story', mediaId: (await uploadPhoto(chat.grace)).id });
  await openApp(chat.ada, `/stories/${chat.grace.id}`);
  await typeText('Reply to Grace', 'Looks great');
  await pressControl('Send reply');
  await expectStoredMessages(chat, [{ text: 'Looks great', card: { type: 'story', id: story.id } }]);
});
