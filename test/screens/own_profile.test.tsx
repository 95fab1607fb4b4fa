import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createScenario, createUser, placeOrder } from '../support/api_fixtures';
import { setPickedFile } from '../support/media_fakes';
import { createPost } from '../support/post_fixtures';
import { openApp, pressControl, server, typeText } from '../support/app_harness';

it('shows an edited bio on the profile', async () => {
  await openApp(await createUser(server.url), '/profile');
  await pressControl('Edit profile');
  await typeText('Bio', 'Always hungry');
  await pressControl('Save');
  expect(await screen.findByText('Always hungry')).toBeOnTheScreen();
});

it('shows a taken username beside its field', async () => {
  const { username } = await createUser(server.url);
  await openApp(await createUser(server.url), '/profile/edit');
  await typeText('Username', username);
  await pressControl('Save');
  expect(await screen.findByText('That username is taken. Try another.')).toBeOnTheScreen();
});

it('sets the avatar from the library', async () => {
  await setPickedFile();
  await openApp(await createUser(server.url), '/profile/edit');
  await pressControl('Add a photo');
  await pressControl('Choose from library');
  expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});

it('steps through the gallery in the viewer', async () => {
  const user = await createUser(server.url);
  await createPost(user, 'gallery', { caption: 'Older' });
  await openApp(user, `/posts/${(await createPost(user, 'gallery')).id}`);
  await pressControl('Next post');
  expect(await screen.findByText('Older')).toBeOnTheScreen();
});

it('deletes a gallery post', async () => {
  const user = await createUser(server.url);
  await createPost(user, 'gallery');
  await openApp(user, '/profile');
  await pressControl('Post by Ada Lovelace');
  await pressControl('Delete post');
  await pressControl('Delete');
  expect(await screen.findByText('Your gallery is empty')).toBeOnTheScreen();
});

async function requestDeletion(user) {
  await openApp(user, '/settings');
  await pressControl('Delete account');
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

it('returns to Sign-in after deleting the account', async () => {
  await requestDeletion(await createUser(server.url));
  expect(await screen.findByText('Food, groceries and friends, all at one table.')).toBeOnTheScreen();
});

it('says that an open order prevents deleting the account', async () => {
  const scenario = await createScenario(server.url);
  await placeOrder(scenario);
  await requestDeletion(scenario.customer);
  expect(await screen.findByText(/You still have an open order/)).toBeOnTheScreen();
});

it('opens the configured terms from Sign-in', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openApp();
  await pressControl('Terms');
  expect(openUrl).toHaveBeenCalledWith('https://tuckin.test/terms');
});
