import { createDirectChat } from '../../test/support/chat_fixtures';
import { CALL_PERMISSIONS } from '../support/chat_actions';
import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/page_actions';

async function openBothSides(serverUrl, openApp, gracePath) {
  const chat = await createDirectChat(serverUrl);
  const gracePage = await openApp(chat.grace, gracePath ?? chat.roomPath, CALL_PERMISSIONS);
  const adaPage = await openApp(chat.ada, chat.roomPath, CALL_PERMISSIONS);
  return { ...chat, adaPage, gracePage };
}

async function expectNewVideoFrames(page, peerName) {
  const countFrames = () =>
    page.getByLabel(`${peerName}'s video`).evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);
  const initialCount = await countFrames();
  await expect.poll(countFrames, { timeout: 30_000 }).toBeGreaterThan(initialCount + 5);
}

test('acceptance check 8: a call pushes to the friend, and both see video after answering', async ({
  serverUrl,
  openApp,
}) => {
  const { grace, adaPage, gracePage } = await openBothSides(serverUrl, openApp, '/wallet');
  await getButton(adaPage, 'Start a video call').click();
  await getButton(gracePage, 'Accept').click();

  const { items: pushes } = await grace.api.get('/dev/pushes');
  expect(pushes).toContainEqual(
    expect.objectContaining({ userId: grace.id, title: 'Ada Lovelace', body: 'Incoming video call' }),
  );
  await expectNewVideoFrames(adaPage, 'Grace Hopper');
  await expectNewVideoFrames(gracePage, 'Ada Lovelace');
});

test('hanging up stops the camera and leaves a line in the chat', async ({ serverUrl, openApp }) => {
  const { adaPage, gracePage } = await openBothSides(serverUrl, openApp);
  await getButton(adaPage, 'Start a video call').click();
  await getButton(gracePage, 'Accept').click();
  await expectNewVideoFrames(adaPage, 'Grace Hopper');
  const tracks = await adaPage.getByLabel('Your video').evaluateHandle((video) => video.srcObject.getTracks());

  await getButton(gracePage, 'Hang up').click();
  await expect(adaPage.getByRole('dialog')).toBeHidden();
  expect(await tracks.evaluate((ownTracks) => ownTracks.map(({ readyState }) => readyState))).toEqual([
    'ended',
    'ended',
  ]);
  await expect(getText(adaPage, /^Video call · 0:\d\d$/)).toBeVisible();
});

test('video continues after a camera switch', async ({ serverUrl, openApp }) => {
  const { adaPage, gracePage } = await openBothSides(serverUrl, openApp);
  await getButton(adaPage, 'Start a video call').click();
  await getButton(gracePage, 'Accept').click();
  await expectNewVideoFrames(gracePage, 'Ada Lovelace');
  const getTrackId = () => adaPage.getByLabel('Your video').evaluate((video) => video.srcObject.getVideoTracks()[0].id);
  const firstTrackId = await getTrackId();

  await getButton(adaPage, 'Flip camera').click();
  await expect.poll(getTrackId).not.toBe(firstTrackId);
  await expectNewVideoFrames(gracePage, 'Ada Lovelace');
});

test('friends who call each other at once are connected', async ({ serverUrl, openApp }) => {
  const { adaPage, gracePage } = await openBothSides(serverUrl, openApp);
  const heldRoutes = [];
  for (const page of [adaPage, gracePage]) {
    await page.route('**/calls', (route) => heldRoutes.push(route));
    await getButton(page, 'Start a video call').click();
  }
  await expect.poll(() => heldRoutes.length).toBe(2);
  await Promise.all(heldRoutes.map((route) => route.continue()));

  await expectNewVideoFrames(adaPage, 'Grace Hopper');
  await expectNewVideoFrames(gracePage, 'Ada Lovelace');
});

test('a call ends when the other device disappears', async ({ serverUrl, openApp }) => {
  const { adaPage, gracePage } = await openBothSides(serverUrl, openApp);
  await getButton(adaPage, 'Start a video call').click();
  await getButton(gracePage, 'Accept').click();
  await expectNewVideoFrames(adaPage, 'Grace Hopper');

  await gracePage.close();
  await expect(getText(adaPage, 'Reconnecting…')).toBeVisible({ timeout: 30_000 });
  await expect(getText(adaPage, 'The connection was lost')).toBeVisible({ timeout: 60_000 });
});
