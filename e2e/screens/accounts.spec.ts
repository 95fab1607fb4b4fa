import { seededTest as test, signInThroughPicker } from '../support/fixtures';
import { getButton } from '../support/page_actions';
import { captureScreen } from '../support/screen_capture';

test('first use', async ({ openApp }) => {
  const page = await openApp();
  await captureScreen(page, 'sign_in');

  await signInThroughPicker(page, 'Robin');
  await page.getByLabel('Username').fill('a b');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding_invalid');

  await page.getByLabel('Username').fill('robin');
  await page.getByLabel('Phone number').fill('503 555 0199');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'home_without_address');

  await getButton(page, 'Add an address').click();
  await page.getByLabel('Street address').fill('12 Alder Street');
  await getButton(page, 'Use my current location').click();
  await captureScreen(page, 'address_location_denied');

  await getButton(page, 'Choose an area').click();
  await captureScreen(page, 'address_areas');
});

test('settings and wallet', async ({ openApp }) => {
  const page = await openApp({ accountName: 'customer' }, '/wallet');
  await captureScreen(page, 'wallet');
  await page.goto('/settings');
  await captureScreen(page, 'settings');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'confirmation');
  await page.goto('/staff');
  await captureScreen(page, 'team_only');
});
