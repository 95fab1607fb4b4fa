import { createIsolatedPosition, createUser } from '../../test/support/api_fixtures';
import { createPost, createTaggedStory, createVisibleUser } from '../../test/support/post_fixtures';
import { createFriend, createPhotoBytes } from '../../test/support/social_fixtures';
import { expect, test } from '../support/fixtures';
import { chooseFile, getGeolocationOptions, PAUSED_STORIES, recordVideo } from '../support/media_actions';
import { getButton, getText } from '../support/page_actions';

test('acceptance check 9: a story leaves the stories bar after 24 hours', async ({ serverUrl, openApp }) => {
  const author = await createUser(serverUrl);
  const friendPage = await openApp(await createFriend(serverUrl, author), '/social');
  const authorPage = await openApp(author);
  await authorPage.getByRole('tab', { name: 'New post' }).click();
  await chooseFile(authorPage, 'Library', await createPhotoBytes());
  await getButton(authorPage, 'Share to story').click();
  await expect(getButton(friendPage, 'Stories of Ada Lovelace, new')).toBeVisible();

  await author.api.post('/dev/clock', { advanceSeconds: 24 * 3600 });
  const barResponse = friendPage.waitForResponse('**/story-authors');
  await friendPage.reload();
  await barResponse;
  await expect(getText(friendPage, 'No stories right now')).toBeVisible();
  await expect(getButton(friendPage, /^Stories of/)).toHaveCount(0);
});

test("acceptance check 10: a user with visibility off is not on another user's map", async ({ serverUrl, openApp }) => {
  const position = createIsolatedPosition();
  const userPage = await openApp(
    await createVisibleUser(serverUrl, 'Grace Hopper', position),
    '/map',
    getGeolocationOptions(position),
  );
  const observerPage = await openApp(await createUser(serverUrl), '/map', getGeolocationOptions(position));
  await expect(getButton(observerPage, 'Grace Hopper on the map')).toBeVisible();

  await userPage.getByRole('switch', { name: 'Show me on the map' }).click();
  await expect(getText(userPage, 'Nobody can see where you are')).toBeVisible();
  await observerPage.reload();
  await expect(getText(observerPage, 'Nobody nearby right now')).toBeVisible();
  await expect(getButton(observerPage, /Grace Hopper/)).toHaveCount(0);
});

test('a friend request and its answer arrive live', async ({ serverUrl, openApp }) => {
  const recipient = await createUser(serverUrl, { name: 'Grace Hopper' });
  const recipientPage = await openApp(recipient);
  const senderPage = await openApp(await createUser(serverUrl), `/users/${recipient.id}`);
  await getButton(senderPage, 'Add friend Grace Hopper').click();

  await recipientPage.getByRole('tab', { name: 'Social, 1' }).click();
  await recipientPage.getByRole('tab', { name: 'Requests, 1' }).click();
  await getButton(recipientPage, 'Accept Ada Lovelace').click();
  await expect(getButton(senderPage, 'Message')).toBeVisible();
});

test('a failed upload is shared from its draft after a reload', async ({ serverUrl, openApp }) => {
  const page = await openApp(await createUser(serverUrl), '/new-post');
  await chooseFile(page, 'Library', await createPhotoBytes());
  await page.getByLabel('Caption (optional)').fill('Lunch');
  await page.route('**/media?*', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Share to story').click();
  await expect(getButton(page, 'Try again')).toBeVisible();

  await page.reload();
  await getButton(page, 'Share to story').click();
  await expect(getButton(page, 'Story by Ada Lovelace · Lunch')).toBeVisible();
});

test('a video story has a poster and plays to its end', async ({ serverUrl, openApp }) => {
  const author = await createUser(serverUrl);
  const page = await openApp(author, '/new-post', PAUSED_STORIES);
  await chooseFile(page, 'Library', await recordVideo(page), 'video/webm');
  await getButton(page, 'Share to story').click();
  await getButton(page, 'Story by Ada Lovelace').click();
  await getButton(page, 'Play').click();

  await expect(page).toHaveURL(/\/social$/);
  expect((await author.api.get('/stories')).items[0].media.thumbnailUrl).not.toBeNull();
});

test("photo stories advance by themselves to the next friend's", async ({ serverUrl, openApp }) => {
  const viewer = await createUser(serverUrl);
  for (const name of ['Alan Turing', 'Grace Hopper'])
    await createPost(await createFriend(serverUrl, viewer, name), 'story');
  const page = await openApp(viewer, '/social');
  await getButton(page, 'Stories of Grace Hopper, new').click();
  await expect(getButton(page, 'Stories of Alan Turing, seen')).toBeVisible({ timeout: 60_000 });
});

test('a swipe down closes the gallery viewer', async ({ serverUrl, openApp }) => {
  const user = await createUser(serverUrl);
  await createPost(user, 'gallery');
  const page = await openApp(user, '/profile');
  await getButton(page, 'Post by Ada Lovelace').click();
  await expect(getButton(page, 'Delete post')).toBeVisible();
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200, 600, { steps: 10 });
  await page.mouse.up();
  await expect(page).toHaveURL(/\/profile$/);
});

test("a dish in a friend's story reaches Checkout in two taps, at today's price", async ({ serverUrl, openApp }) => {
  const { viewer, staff, item } = await createTaggedStory(serverUrl);
  await staff.api.patch(`/menu-items/${item.id}`, { price: 1200 });
  const page = await openApp(viewer, '/social', PAUSED_STORIES);
  await getButton(page, 'Stories of Ada Lovelace, new').click();
  await getButton(page, 'Order this, $12.00').click();
  await expect(getButton(page, 'Place order, $12.00')).toBeEnabled();
});
