import { expect, test } from '../support/fixtures';
import { getButton } from '../support/page_actions';

test('the sign-in button keeps its position when the legal links load', async ({ openApp }) => {
  const page = await openApp(undefined, 'about:blank');
  let releaseConfig;
  const configRelease = new Promise((resolve) => (releaseConfig = resolve));
  await page.route('**/config', (route) => configRelease.then(() => route.continue()));
  await page.goto('/sign-in');
  const signInButton = getButton(page, 'Continue with Google');
  const initialBox = await signInButton.boundingBox();
  releaseConfig();
  await getButton(page, 'Terms').waitFor();
  expect(await signInButton.boundingBox()).toEqual(initialBox);
});
