import { createScenario, createUser } from '../../test/support/api_fixtures';
import { createPost } from '../../test/support/post_fixtures';
import { expect, PHONE_VIEWPORT, test } from '../support/fixtures';
import { getButton } from '../support/page_actions';

const TOUCH_SCREEN = { hasTouch: true };
const MOVE_STEP_COUNT = 8;

/** Moves each finger from the first point of its pair to the second. */
async function moveFingers(page, ...fingers) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const touchPoints = getTouchPoints(step / MOVE_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a pinch enlarges a gallery photo', async ({ serverUrl, openApp }) => {
  const user = await createUser(serverUrl);
  const post = await createPost(user, 'gallery');
  const page = await openApp(user, `/posts/${post.id}`, TOUCH_SCREEN);
  const photo = page.locator('img[src*="/full"]');
  await photo.waitFor();
  await moveFingers(
    page,
    [
      { x: 170, y: 400 },
      { x: 50, y: 400 },
    ],
    [
      { x: 220, y: 400 },
      { x: 340, y: 400 },
    ],
  );
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2 * PHONE_VIEWPORT.width);
});

test('dragging a sheet down closes it', async ({ serverUrl, openApp }) => {
  const page = await openApp((await createScenario(serverUrl)).customer, '/', TOUCH_SCREEN);
  await getButton(page, 'Sort and filter').click();
  const title = page.getByRole('heading', { name: 'Sort and filter' });
  await title.click({ trial: true });
  const { x, y } = await title.boundingBox();
  await moveFingers(page, [
    { x, y },
    { x, y: PHONE_VIEWPORT.height - 1 },
  ]);
  await expect(page.getByRole('dialog')).toBeHidden();
});
