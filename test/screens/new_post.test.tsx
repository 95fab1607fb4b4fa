import { screen } from '@testing-library/react-native';
import { createScenario, createUser, deliverOrder, placeOrder } from '../support/api_fixtures';
import { generateVideo } from '../support/generated_files';
import { setPickedFile, writeCacheFile } from '../support/media_fakes';
import { createPhotoBytes } from '../support/social_fixtures';
import '../support/video_fakes';
import { openApp, pressControl, server, setConnected, typeText } from '../support/app_harness';

async function openComposer(pickedFile) {
  const user = await createUser(server.url);
  await setPickedFile(pickedFile);
  await openApp(user, '/new-post');
  return user;
}

async function shareStory(user) {
  await pressControl('Share to story');
  await screen.findByText('Shared to your story');
  return (await user.api.get('/stories')).items;
}

it('shares a picked photo as a story with its caption', async () => {
  const user = await openComposer();
  await pressControl('Library');
  await typeText('Caption (optional)', 'Lunch');
  expect(await shareStory(user)).toMatchObject([{ caption: 'Lunch', mediaType: 'photo' }]);
});

it('adds a photo from the camera to the gallery', async () => {
  await openComposer();
  await pressControl('Gallery', 'radio');
  await pressControl('Photo');
  await pressControl('Add to gallery');
  expect(await screen.findByRole('button', { name: 'Post by Ada Lovelace' })).toBeOnTheScreen();
});

it('uploads a poster frame with a video', async () => {
  jest
    .requireMock('expo-video-thumbnails')
    .getThumbnailAsync.mockResolvedValue({ uri: writeCacheFile(await createPhotoBytes()) });
  const user = await openComposer({ bytes: await generateVideo(), type: 'video', duration: 4_000 });
  await pressControl('Video');
  expect(await shareStory(user)).toMatchObject([{ mediaType: 'video', media: { thumbnailUrl: expect.any(String) } }]);
});

it.each([
  [{ duration: 61_000 }, 'That video is too long. Choose one of up to 60 seconds.'],
  [{ fileSize: 53_000_000 }, 'That file is too large. Choose one of up to 50 MB.'],
])('refuses a video with %j before uploading it', async (fields, expectedMessage) => {
  await openComposer({ type: 'video', ...fields });
  await pressControl('Library');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("shows the server's refusal of a file", async () => {
  await openComposer({ bytes: (await createPhotoBytes()).subarray(0, 100) });
  await pressControl('Library');
  await pressControl('Share to story');
  expect(await screen.findByText(/That file is damaged/)).toBeOnTheScreen();
});

it('keeps a failed upload as a draft across a restart that empties the cache', async () => {
  const user = await openComposer();
  await pressControl('Library');
  await typeText('Caption (optional)', 'Lunch');
  setConnected(false);
  await pressControl('Share to story');
  await screen.findByText(/You're offline/);

  new (jest.requireMock('expo-file-system').Directory)('file:///cache').delete();
  await openApp(undefined, '/social');
  await pressControl(/^Your post isn't shared yet/);
  expect(await shareStory(user)).toMatchObject([{ caption: 'Lunch' }]);
});

it('leaves no draft for the next account', async () => {
  await openComposer();
  await pressControl('Library');
  await screen.findByLabelText('Your photo');
  await openApp(undefined, '/settings');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await screen.findByText('Continue with Google');

  await openApp(await createUser(server.url), '/new-post');
  expect(await screen.findByText('What are you eating?')).toBeOnTheScreen();
});

it('offers the settings when the camera is denied', async () => {
  jest.requireMock('expo-image-picker').requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openComposer();
  await pressControl('Photo');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('tags the dishes of a delivered order', async () => {
  const scenario = await createScenario(server.url);
  const order = await placeOrder(scenario);
  await deliverOrder(scenario, order);
  await setPickedFile();
  await openApp(scenario.customer, `/orders/${order.id}`);
  await pressControl('Post this meal');
  await pressControl('Library');
  expect(await shareStory(scenario.customer)).toMatchObject([
    { venue: { name: 'Test Kitchen' }, dishNames: ['Margherita'] },
  ]);
});
