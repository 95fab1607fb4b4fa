import { createMenuItem } from '../../test/support/api_fixtures';
import { createSplitScenario } from '../../test/support/payment_fixtures';
import { seededTest as test } from '../support/fixtures';
import { getButton } from '../support/page_actions';
import { chooseMethod, pickSplitFriends } from '../support/payment_actions';
import { captureScreen } from '../support/screen_capture';

test('splitting a bill', async ({ serverUrl, openApp }) => {
  const { customer, grace, alan, venue, address } = await createSplitScenario(serverUrl, {
    venue: { deliveryFee: 249 },
  });
  await createMenuItem(venue, { name: 'Garlic knots', price: 650 });
  await grace.api.post('/addresses', { ...address, note: '' });
  const page = await openApp(customer, `/venues/${venue.id}`);
  await getButton(page, 'Add Margherita').click();
  await getButton(page, 'Add Garlic knots').click();
  await getButton(page, /^View cart/).click();
  await pickSplitFriends(page, ['Grace Hopper', 'Alan Turing']);
  await captureScreen(page, 'split_equal');

  await page.getByRole('radio', { name: 'By item' }).click();
  await page.getByRole('checkbox', { name: 'Margherita: Grace' }).click();
  await captureScreen(page, 'split_by_item');

  await getButton(page, 'Continue to checkout').click();
  await chooseMethod(page, 'Wallet');
  await getButton(page, /^Pay your share/).click();
  const gracePage = await openApp(grace);
  await captureScreen(gracePage, 'home_share_request');

  await getButton(gracePage, /^Ada asks you to pay/).click();
  await captureScreen(gracePage, 'split_waiting');

  await getButton(gracePage, /^Pay your share/).click();
  await captureScreen(gracePage, 'split_share_sheet');

  await alan.api.post(`/splits/${page.url().split('/').at(-1)}/decline`);
  await captureScreen(page, 'split_declined');
});
