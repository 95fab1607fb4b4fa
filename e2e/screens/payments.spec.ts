import { createScenario, createUser, creditWallet, deliverOrder, placeOrder } from '../../test/support/api_fixtures';
import { addPayPalFault } from '../../test/support/payment_fixtures';
import { expect, seededTest as test } from '../support/fixtures';
import { getButton, getText, openCheckoutWithItem } from '../support/page_actions';
import { chooseMethod, openApprovalWindow, payThroughPayPal } from '../support/payment_actions';
import { captureScreen } from '../support/screen_capture';

test('paying by card', async ({ serverUrl, openApp }) => {
  const { customer, staff, item } = await createScenario(serverUrl, { item: { price: 2450 } });
  await creditWallet(serverUrl, customer, 640);
  const page = await openApp(customer);
  await openCheckoutWithItem(page);
  await chooseMethod(page, 'Card');
  await page.getByRole('switch', { name: 'Use wallet first' }).click();
  await getButton(page, /^Promo code/).click();
  await page.getByRole('textbox', { name: 'Enter a code' }).click();
  await page.keyboard.type('gold15');
  await getButton(page, 'Apply code').click();
  await captureScreen(page, 'checkout_promo_sheet');

  await page.getByRole('radio', { name: /TUCKIN5/ }).click();
  await getText(page, /You'll earn/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'checkout_payment');

  const approvalWindow = await openApprovalWindow(page);
  await captureScreen(page, 'payment_approval');

  await addPayPalFault(serverUrl, 'capture', 'decline');
  await getButton(approvalWindow, 'Approve').click({ noWaitAfter: true });
  await captureScreen(page, 'payment_declined');

  await getButton(page, 'Back to checkout').click();
  const secondWindow = await openApprovalWindow(page);
  await staff.api.patch(`/menu-items/${item.id}`, { price: 2600 });
  await getButton(secondWindow, 'Approve').click({ noWaitAfter: true });
  await captureScreen(page, 'payment_price_changed');

  await getButton(page, 'Back to checkout').click();
  await addPayPalFault(serverUrl, 'capture', 'error_after');
  await payThroughPayPal(page, 'Card', 'Place order, $21.00');
  await captureScreen(page, 'payment_confirming');

  await customer.api.post('/dev/clock', { advanceSeconds: 20 });
  await addPayPalFault(serverUrl, 'refund', 'pending');
  await getButton(page, 'Cancel order').click();
  await getButton(page, 'Yes, cancel it').click();
  await captureScreen(page, 'tracking_refunds');
});

test('unpaid payments', async ({ serverUrl, openApp }) => {
  const { customer } = await createScenario(serverUrl);
  const page = await openApp(customer);
  await openCheckoutWithItem(page);
  await chooseMethod(page, 'PayPal');
  await openApprovalWindow(page);
  await getButton(page, 'Cancel payment').click();
  await captureScreen(page, 'payment_cancelled');
  await getButton(page, 'Back to checkout').click();
  await openApprovalWindow(page);
  await customer.api.post('/dev/clock', { advanceSeconds: 900 });
  await expect(getText(page, 'Payment expired')).toBeVisible();
  await captureScreen(page, 'payment_expired');
});

test('offers and referrals', async ({ serverUrl, openApp }) => {
  const page = await openApp({ accountName: 'friend' });
  await captureScreen(page, 'home_promotions');

  const newcomer = await createUser(serverUrl);
  const walletPage = await openApp(newcomer, '/wallet');
  await captureScreen(walletPage, 'wallet_referral');

  await getButton(walletPage, /^Invited by a friend/).click();
  await walletPage.getByLabel('Referral code').click();
  await walletPage.keyboard.type(newcomer.referralCode);
  await getButton(walletPage, 'Use this code').click();
  await captureScreen(walletPage, 'wallet_own_code');

  await captureScreen(await openApp(undefined, `/invite/${newcomer.referralCode}`), 'invitation');
});

test('a new level', async ({ serverUrl, openApp }) => {
  const scenario = await createScenario(serverUrl);
  for (let orderCount = 0; orderCount < 19; orderCount += 1) await deliverOrder(scenario, await placeOrder(scenario));
  const order = await placeOrder(scenario);
  const page = await openApp(scenario.customer, `/orders/${order.id}`);
  await expect(getText(page, 'Receipt')).toBeVisible();
  await deliverOrder(scenario, order);

  // The celebration ends before a capture at every width would.
  await expect(getText(page, "You've reached Gold!")).toBeVisible();
  await page.waitForTimeout(400);
  await page.screenshot({ path: 'screenshots/level_celebration.png' });
});
