import {
  createScenario,
  createUniqueName,
  createUser,
  creditWallet,
  deliverOrder,
  placeOrder,
  signIn,
} from '../../test/support/api_fixtures';
import { addPayPalFault, watchPayPal } from '../../test/support/payment_fixtures';
import { expect, signInThroughPicker, test } from '../support/fixtures';
import { getButton, getText, openCheckoutWithItem, waitForTrackedOrder } from '../support/page_actions';
import { chooseMethod, openApprovalWindow, payThroughPayPal } from '../support/payment_actions';

test('acceptance check 3: a wallet of 300 and a card pay 500', async ({ serverUrl, openApp }) => {
  const { customer } = await createScenario(serverUrl, { item: { price: 500 } });
  await creditWallet(serverUrl, customer, 300);
  const listPayPalTransactions = await watchPayPal(serverUrl);
  const page = await openApp(customer);
  await openCheckoutWithItem(page);

  await page.getByRole('switch', { name: 'Use wallet first' }).click();
  await payThroughPayPal(page, 'Card');

  const { id } = await waitForTrackedOrder(page);
  expect((await customer.api.get(`/orders/${id}`)).walletUsed).toBe(300);
  expect(await listPayPalTransactions()).toEqual([{ type: 'capture', amount: 200 }]);
  await page.goto('/wallet');
  await expect(getText(page, '$0.00')).toBeVisible();
});

test("acceptance check 4: an invitee's first order gives both sides 200, once", async ({ serverUrl, openApp }) => {
  const scenario = await createScenario(serverUrl);
  const referrer = scenario.customer;
  const accountName = createUniqueName();
  const inviteePage = await openApp(undefined, `/invite/${referrer.referralCode}`);
  await getButton(inviteePage, 'Accept invitation').click();
  await signInThroughPicker(inviteePage, accountName);
  await expect(inviteePage.getByLabel('Referral code')).toHaveValue(referrer.referralCode);
  await inviteePage.getByLabel('Username').fill(accountName);
  await inviteePage.getByLabel('Phone number').fill('503 555 0199');
  await getButton(inviteePage, 'Continue').click();
  await expect(getButton(inviteePage, 'Add an address')).toBeVisible();

  const invitee = await signIn(serverUrl, accountName);
  const inviteeScenario = {
    ...scenario,
    customer: invitee,
    address: await invitee.api.post('/addresses', { ...scenario.address, note: '' }),
  };
  await deliverOrder(inviteeScenario, await placeOrder(inviteeScenario));
  await deliverOrder(inviteeScenario, await placeOrder(inviteeScenario));

  for (const user of [invitee, referrer]) {
    const { items } = await user.api.get('/wallet/transactions');
    expect(items.filter(({ kind }) => kind === 'referral')).toMatchObject([{ amount: 200 }]);
  }
  await expect(getText(await openApp(referrer, '/wallet'), '+$2.00')).toBeVisible();
});

test('acceptance check 7: a rejected order shows as rejected and its charge is refunded', async ({
  serverUrl,
  openApp,
}) => {
  const { customer, staff } = await createScenario(serverUrl);
  const listPayPalTransactions = await watchPayPal(serverUrl);
  const page = await openApp(customer);
  await openCheckoutWithItem(page);
  await payThroughPayPal(page, 'PayPal');
  await waitForTrackedOrder(page);

  const staffPage = await openApp(staff, '/staff');
  await getButton(staffPage, 'Reject').click();
  await staffPage.getByLabel('Reason', { exact: true }).fill('The oven broke');
  await getButton(staffPage.getByRole('dialog'), /^Reject/).click();

  await expect(page.getByRole('heading', { name: 'Rejected' })).toBeVisible();
  await expect(getText(page, '$10.00 refunded to your PayPal account')).toBeVisible();
  expect(await listPayPalTransactions()).toEqual([
    { type: 'capture', amount: 1000 },
    { type: 'refund', amount: 1000 },
  ]);
});

test("cancelling on PayPal's page keeps the cart", async ({ serverUrl, openApp }) => {
  const page = await openApp((await createScenario(serverUrl)).customer);
  await openCheckoutWithItem(page);
  await chooseMethod(page, 'PayPal');

  await (await openApprovalWindow(page)).getByRole('link', { name: 'Cancel' }).click({ noWaitAfter: true });
  await getButton(page, 'Back to checkout').click();

  await expect(getButton(page, 'Place order, $10.00')).toBeEnabled();
});

test('a blocked popup is opened by the next tap', async ({ serverUrl, openApp }) => {
  const page = await openApp((await createScenario(serverUrl)).customer);
  await openCheckoutWithItem(page);
  await chooseMethod(page, 'PayPal');
  await page.evaluate(() => {
    const openWindow = window.open;
    window.open = () => {
      window.open = openWindow;
      return null;
    };
  });

  await getButton(page, /^Place order,/).click();
  await getButton(await openApprovalWindow(page, 'Continue to PayPal'), 'Approve').click({ noWaitAfter: true });

  await expect(getText(page, 'Waiting for Test Kitchen to accept.')).toBeVisible();
});

test('a payment is resumed after the page is loaded again', async ({ serverUrl, openApp }) => {
  const page = await openApp((await createScenario(serverUrl)).customer);
  await openCheckoutWithItem(page);
  await chooseMethod(page, 'Card');
  const approvalWindow = await openApprovalWindow(page);

  await page.goto('/');
  await expect(getText(page, 'Waiting for your approval')).toBeVisible();
  await getButton(approvalWindow, 'Approve').click();

  await expect(getText(page, 'Waiting for Test Kitchen to accept.')).toBeVisible();
});

test('an agent pays a refund that PayPal refuses into the wallet', async ({ serverUrl, openApp }) => {
  const { customer } = await createScenario(serverUrl);
  const customerPage = await openApp(customer);
  await openCheckoutWithItem(customerPage);
  await payThroughPayPal(customerPage, 'Card');
  const order = await waitForTrackedOrder(customerPage);
  await addPayPalFault(serverUrl, 'refund', 'decline');
  await customer.api.post(`/orders/${order.id}/cancel`);

  const agentPage = await openApp(await createUser(serverUrl, { roles: ['agent'] }), '/agent/refunds');
  await getButton(agentPage, 'Pay to wallet').click();
  await getButton(agentPage, 'Pay it now').click();
  await expect(getText(customerPage, '$10.00 refunded to your wallet')).toBeVisible();
});
