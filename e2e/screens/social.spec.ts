import { createUser, signIn } from '../../test/support/api_fixtures';
import { expect, seededTest as test } from '../support/fixtures';
import { chooseFile, getGeolocationOptions, PAUSED_STORIES } from '../support/media_actions';
import { getButton } from '../support/page_actions';
import { captureScreen } from '../support/screen_capture';

const CITY_CENTER = { lat: 45.5202, lng: -122.6742 };

test('social tab and stories', async ({ serverUrl, openApp }) => {
  const page = await openApp(await signIn(serverUrl, 'customer'), '/social', PAUSED_STORIES);
  await captureScreen(page, 'social_feed');
  await getButton(page, /^Story by Theo Lindqvist · The crust/).click();
  await captureScreen(page, 'story_tagged');
  await getButton(page, 'Close viewer').click();
  await getButton(page, /^Stories of Maya/).click();
  await getButton(page, /^Seen by/).click();
  await captureScreen(page, 'story_views');
  await page.goto('/social?tab=friends');
  await captureScreen(page, 'social_friends');
  await page.goto('/social?tab=requests');
  await captureScreen(page, 'social_requests');
  await getButton(page, 'Find people').click();
  await captureScreen(page, 'people_suggestions');
});

test('profiles', async ({ serverUrl, openApp }) => {
  const page = await openApp(await signIn(serverUrl, 'customer'), '/profile');
  await captureScreen(page, 'profile_own');
  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'profile_edit');
  await page.goto(`/users/${(await signIn(serverUrl, 'friend')).id}`);
  await captureScreen(page, 'profile_friend');
  await getButton(page, /Two napkins/).click();
  await captureScreen(page, 'gallery_viewer');
  await getButton(page, 'Report post').click();
  await captureScreen(page, 'report_post');
});

test('new post', async ({ serverUrl, openApp }) => {
  const customer = await signIn(serverUrl, 'customer');
  const [story] = (await customer.api.get('/stories')).items;
  const page = await openApp(customer, '/new-post');
  await captureScreen(page, 'new_post_empty');
  await chooseFile(
    page,
    'Library',
    await customer.api.get(story.mediaUrl, { responseType: 'arraybuffer' }),
    'image/webp',
  );
  await getButton(page, /^Tag an order/).click();
  await getButton(page, /^Forno Marchetti/)
    .first()
    .click();
  await page.route('**/media?*', (route) => route.abort());
  await getButton(page, 'Share to story').click();
  await captureScreen(page, 'new_post_failed');
});

test('map', async ({ serverUrl, openApp }) => {
  const page = await openApp(await signIn(serverUrl, 'customer'), '/map', getGeolocationOptions(CITY_CENTER));
  await expect(getButton(page, 'Theo Lindqvist on the map')).toBeVisible();
  await captureScreen(page, 'map_diagram');
  await page.getByRole('switch', { name: 'Show me on the map' }).click();
  await captureScreen(page, 'map_explanation');
});

test('a new account', async ({ serverUrl, openApp }) => {
  const user = await createUser(serverUrl, { name: 'Maximiliana Featherstonehaugh-Cholmondeley' });
  const stranger = await signIn(serverUrl, 'jonas');
  await user.api.post('/addresses', { label: 'Home', line: '7 Elm Road', ...CITY_CENTER });
  await user.api.put(`/blocks/${stranger.id}`);
  const page = await openApp(user, '/social', { permissions: [] });
  await captureScreen(page, 'social_no_friends');
  await page.goto('/map');
  await captureScreen(page, 'map_without_location');
  await page.goto('/profile');
  await captureScreen(page, 'profile_empty');
  await page.goto(`/stories/${stranger.id}`);
  await captureScreen(page, 'story_gone');
  await page.goto('/settings/blocked');
  await captureScreen(page, 'blocked_people');
  await page.goto('/delete-account');
  await captureScreen(page, 'delete_account');
  await captureScreen(await openApp(undefined, '/delete-account'), 'delete_account_signed_out');
});
