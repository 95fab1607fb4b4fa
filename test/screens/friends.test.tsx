import { screen } from '@testing-library/react-native';
import { createUser } from '../support/api_fixtures';
import { openApp, pressControl, server, typeText } from '../support/app_harness';
import { createFriend } from '../support/social_fixtures';

async function createStrangers() {
  return [await createUser(server.url), await createUser(server.url, { name: 'Grace Hopper' })];
}

async function openFriendOptions() {
  const user = await createUser(server.url);
  await openApp(user, `/users/${(await createFriend(server.url, user)).id}`);
  await pressControl('More options');
}

it('sends a request to a user who was found by username', async () => {
  const [user, stranger] = await createStrangers();
  await openApp(user, '/people');
  await typeText('Username or name', `@${stranger.username.toUpperCase()} `);
  await pressControl('Add friend Grace Hopper');
  expect(await screen.findByRole('button', { name: 'Withdraw request to Grace Hopper' })).toBeOnTheScreen();
});

it('withdraws a sent request', async () => {
  const [user, stranger] = await createStrangers();
  await user.api.post('/friend-requests', { userId: stranger.id });
  await openApp(user, '/social?tab=requests');
  await pressControl('Sent', 'radio');
  await pressControl('Withdraw request to Grace Hopper');
  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});

it('declines a request from the profile', async () => {
  const [user, stranger] = await createStrangers();
  await stranger.api.post('/friend-requests', { userId: user.id });
  await openApp(user, `/users/${stranger.id}`);
  await pressControl('Decline Grace Hopper');
  expect(await screen.findByRole('button', { name: 'Add friend Grace Hopper' })).toBeOnTheScreen();
});

it('suggests the referrer and offers the invitation when there are no friends', async () => {
  const [user, referrer] = await createStrangers();
  await user.api.post('/referrals', { referralCode: referrer.referralCode });
  await openApp(user, '/social');
  expect(await screen.findByText('Invited you to Tuckin')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share invitation' })).toBeOnTheScreen();
});

it('removes a friend', async () => {
  await openFriendOptions();
  await pressControl('Remove friend');
  await pressControl('Remove');
  expect(await screen.findByRole('button', { name: 'Add friend Grace Hopper' })).toBeOnTheScreen();
});

it('reports a user', async () => {
  await openFriendOptions();
  await pressControl('Report');
  await pressControl('Harassment', 'radio');
  await pressControl('Send report');
  expect(await screen.findByText('Thanks. Our team will take a look.')).toBeOnTheScreen();
});

it('lifts a block in Settings', async () => {
  await openFriendOptions();
  await pressControl('Block');
  await pressControl('Yes, block');
  await screen.findByText('Grace is blocked');
  await openApp(undefined, '/settings');
  await pressControl('Blocked people');
  await pressControl('Unblock Grace Hopper');
  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
