import { createMenuItem, dispatchOrder, setStatuses } from '../../test/support/api_fixtures';
import { createGroupScenario } from '../../test/support/payment_fixtures';
import { expect, test } from '../support/fixtures';
import { getButton, getText, waitForTrackedOrder } from '../support/page_actions';
import { chooseMethod } from '../support/payment_actions';

/** Returns the function that counts the taps on `page` since this call. */
async function watchTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    // Playwright stops a click that missed a moving target at the window and repeats it, so that is not a tap.
    document.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

async function chooseDish(page, dishName) {
  await getButton(page, `Add ${dishName}`).click();
  await getButton(page, /^I'm ready/).click();
}

async function getWalletPayment(user) {
  return (await user.api.get('/wallet/transactions')).items.find(({ kind }) => kind === 'payment').amount;
}

test('three friends go from a group chat to a delivered order, each paying their own part', async ({
  serverUrl,
  openApp,
}) => {
  const scenario = await createGroupScenario(serverUrl, { venue: { deliveryFee: 300 } });
  const { customer: ada, grace, alan, venue, room } = scenario;
  await createMenuItem(venue, { name: 'Calzone', price: 600 });
  await createMenuItem(venue, { name: 'Tiramisu', price: 400 });
  const adaPage = await openApp(ada, `/chats/${room.id}`);
  const gracePage = await openApp(grace, `/chats/${room.id}`);
  const alanPage = await openApp(alan, `/chats/${room.id}`);
  const countGracesTaps = await watchTaps(gracePage);

  await getButton(adaPage, 'Order together').click();
  await getButton(adaPage.getByRole('dialog'), /^Test Kitchen/).click();
  await chooseDish(adaPage, 'Margherita');
  await getButton(gracePage, 'Add your dishes').click();
  await chooseDish(gracePage, 'Calzone');
  await getButton(alanPage, 'Add your dishes').click();
  await chooseDish(alanPage, 'Tiramisu');
  await expect(getText(adaPage, 'Ready')).toHaveCount(3);

  await getButton(adaPage, 'Lock and check out, $20.00').click();
  await chooseMethod(adaPage, 'Wallet');
  await getButton(adaPage, 'Pay your share, $11.50').click();
  const order = await waitForTrackedOrder(adaPage);
  for (const page of [gracePage, alanPage]) {
    await getButton(page, /^Pay your share/).click();
    await getButton(page, /^Pay now/).click();
  }
  await expect(getText(gracePage, 'Paid')).toHaveCount(3);

  const courier = await dispatchOrder(scenario, order);
  await expect(getText(gracePage, /^On the way · \d+ min$/)).toBeVisible();
  await setStatuses(courier, order, ['delivered']);
  for (const page of [gracePage, alanPage]) await expect(getText(page, 'Delivered')).toBeVisible();

  expect(await Promise.all([ada, grace, alan].map(getWalletPayment))).toEqual([-1150, -690, -460]);
  expect(await countGracesTaps()).toBe(5);
});
