import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../support/api_fixtures';
import { generateVideo } from '../support/generated_files';
import { createPost, createTaggedStory } from '../support/post_fixtures';
import { createFriend, uploadPhoto } from '../support/social_fixtures';
import { emitPlayerEvent, videoPlayer } from '../support/video_fakes';
import { openApp, pressControl, server } from '../support/app_harness';

async function createStories(...storyFields) {
  const viewer = await createUser(server.url);
  const author = await createFriend(server.url, viewer);
  const stories = [];
  for (const fields of storyFields) stories.push(await createPost(author, 'story', fields));
  return { viewer, author, stories };
}

async function playVideoStory() {
  const { viewer, author } = await createStories();
  await createPost(author, 'story', { mediaId: (await uploadPhoto(author, await generateVideo())).id });
  await createPost(author, 'story', { caption: 'After the video' });
  await openApp(viewer, `/stories/${author.id}`);
  await waitFor(() => expect(videoPlayer.play).toHaveBeenCalled());
}

it('steps from the oldest story to the newest', async () => {
  const { viewer, author } = await createStories({ caption: 'Breakfast' }, { caption: 'Lunch' });
  await openApp(viewer, `/stories/${author.id}`);
  await screen.findByText('Breakfast');
  await pressControl('Next story');
  expect(await screen.findByText('Lunch')).toBeOnTheScreen();
});

it('starts at the first unseen story', async () => {
  const { viewer, author, stories } = await createStories({}, {});
  await viewer.api.post(`/stories/${stories[0].id}/views`);
  await openApp(viewer, `/stories/${author.id}`);
  expect(await screen.findByLabelText('Story 2 of 2')).toBeOnTheScreen();
});

it('marks the ring as seen after the last story', async () => {
  const { viewer } = await createStories({});
  await openApp(viewer, '/social');
  await pressControl('Stories of Grace Hopper, new');
  await pressControl('Next story');
  expect(await screen.findByRole('button', { name: 'Stories of Grace Hopper, seen' })).toBeOnTheScreen();
});

it('pauses a video while it is held', async () => {
  await playVideoStory();
  fireEvent(screen.getByRole('button', { name: 'Next story' }), 'longPress');
  expect(videoPlayer.pause).toHaveBeenCalledTimes(1);
});

it('moves on when a video ends', async () => {
  await playVideoStory();
  await emitPlayerEvent('playToEnd');
  expect(await screen.findByText('After the video')).toBeOnTheScreen();
});

it('says when a video cannot be played', async () => {
  await playVideoStory();
  await emitPlayerEvent('statusChange', { status: 'error' });
  expect(await screen.findByText("This video couldn't be loaded.")).toBeOnTheScreen();
});

it("lists who viewed one's own story", async () => {
  const { viewer, author, stories } = await createStories({});
  await viewer.api.post(`/stories/${stories[0].id}/views`);
  await openApp(author, `/stories/${author.id}`);
  await pressControl('Seen by 1');
  expect(await screen.findByText('Ada Lovelace')).toBeOnTheScreen();
});

it("deletes one's own story and shows the next", async () => {
  const { author } = await createStories({}, { caption: 'Lunch' });
  await openApp(author, `/stories/${author.id}`);
  await pressControl('Delete story');
  await pressControl('Delete');
  expect(await screen.findByLabelText('Story 1 of 1')).toBeOnTheScreen();
});

it('says why a tagged dish cannot be ordered', async () => {
  const { viewer, customer, staff, item } = await createTaggedStory(server.url);
  await staff.api.patch(`/menu-items/${item.id}`, { available: false });
  await openApp(viewer, `/stories/${customer.id}`);
  expect(await screen.findByText('Margherita is sold out.')).toBeOnTheScreen();
});

it("takes a friend's pick from Home to Checkout", async () => {
  await openApp((await createTaggedStory(server.url)).viewer);
  await pressControl('Ada Lovelace picked Margherita');
  await pressControl('Order this, $10.00');
  expect(await screen.findByRole('button', { name: 'Place order, $10.00' })).toBeOnTheScreen();
});
