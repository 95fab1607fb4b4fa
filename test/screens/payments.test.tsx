import { fireEvent, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createApiClient, createScenario, creditWallet } from '../support/api_fixtures';
import { openApp, pressControl, server, typeText } from '../support/app_harness';
import { openCheckout } from '../support/checkout_actions';
import { addPayPalFault, watchPayPal } from '../support/payment_fixtures';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

function approvePayment(approvalUrl) {
  return createApiClient().post(approvalUrl, null, { maxRedirects: 0, validateStatus: () => true });
}

/** Pays by card. The browser runs `actInBrowser` and then reports `dismiss`, as Android does even after a success. */
async function payByCard(actInBrowser = approvePayment) {
  openAuthSessionAsync.mockImplementation(async (approvalUrl) => {
    await actInBrowser(approvalUrl);
    return { type: 'dismiss' };
  });
  await pressControl('Card', 'radio');
  await pressControl(/^Place order, /);
}

async function leaveApprovalPage(scenario) {
  await openCheckout(scenario);
  await payByCard(() => {});
  await screen.findByText('Waiting for your approval');
  return openAuthSessionAsync.mock.lastCall[0];
}

it('places the order once PayPal has the approval', async () => {
  await openCheckout(await createScenario(server.url));
  await payByCard();
  expect(await screen.findByText('Waiting for Test Kitchen to accept.')).toBeOnTheScreen();
});

it('gives the browser the deep link to wait for', async () => {
  await leaveApprovalPage(await createScenario(server.url));
  expect(openAuthSessionAsync).toHaveBeenCalledWith(expect.stringContaining('/checkoutnow/'), 'tuckin://payments');
});

it('charges the card what a typed wallet amount leaves', async () => {
  const scenario = await createScenario(server.url);
  await creditWallet(server.url, scenario.customer, 900);
  const listPayPalTransactions = await watchPayPal(server.url);
  await openCheckout(scenario);
  fireEvent(await screen.findByLabelText('Use wallet first'), 'valueChange', true);
  await typeText('Use up to', '2,50');
  await screen.findByText('$7.50');
  await payByCard();
  await screen.findByText('Receipt');
  expect(await listPayPalTransactions()).toEqual([{ type: 'capture', amount: 750 }]);
});

it('keeps the cart after a decline', async () => {
  await openCheckout(await createScenario(server.url, { item: { price: 20_000 } }));
  await payByCard();
  await screen.findByText('Payment declined');
  await pressControl('Back to checkout');
  expect(await screen.findByRole('button', { name: 'Place order, $200.00' })).toBeOnTheScreen();
});

it('pays with a new key after a cancelled payment', async () => {
  await leaveApprovalPage(await createScenario(server.url));
  await pressControl('Cancel payment');
  await pressControl('Back to checkout');
  await payByCard();
  expect(await screen.findByText('Receipt')).toBeOnTheScreen();
});

it('names the new total when a price changed during the approval', async () => {
  const scenario = await createScenario(server.url);
  await openCheckout(scenario);
  await payByCard(async (approvalUrl) => {
    await scenario.staff.api.patch(`/menu-items/${scenario.item.id}`, { price: 1200 });
    await approvePayment(approvalUrl);
  });
  expect(await screen.findByText('Prices have changed. Your total is now $12.00.')).toBeOnTheScreen();
});

it('confirms until the job learns that PayPal captured', async () => {
  const scenario = await createScenario(server.url);
  await addPayPalFault(server.url, 'capture', 'error_after');
  await openCheckout(scenario);
  await payByCard();
  await screen.findByText('Confirming payment');
  await scenario.customer.api.post('/dev/clock', { advanceSeconds: 20 });
  expect(await screen.findByText('Receipt')).toBeOnTheScreen();
});

it('resumes a payment that awaits approval after a restart', async () => {
  await leaveApprovalPage(await createScenario(server.url));
  await openApp();
  expect(await screen.findByText('Waiting for your approval')).toBeOnTheScreen();
});

it('finishes an approved payment after a restart, and empties the cart', async () => {
  await approvePayment(await leaveApprovalPage(await createScenario(server.url)));
  const store = await openApp();
  await screen.findByText('Receipt');
  expect(store.getState().cart.lines).toEqual([]);
});

it('shows a card refund that PayPal has not completed', async () => {
  await openCheckout(await createScenario(server.url));
  await payByCard();
  await addPayPalFault(server.url, 'refund', 'pending');
  await pressControl('Cancel order');
  await pressControl('Yes, cancel it');
  expect(await screen.findByText('$10.00 is on its way back to your card')).toBeOnTheScreen();
});
