import { createSplitScenario, watchPayPal } from '../../test/support/payment_fixtures';
import { expect, test } from '../support/fixtures';
import { getButton, getText, openCheckoutWithItem } from '../support/page_actions';
import { chooseMethod, payThroughPayPal, pickSplitFriends } from '../support/payment_actions';

/** Ada splits 1000 three ways from her wallet, Grace pays by card, and Alan opens the request. */
async function payTwoOfThreeShares(openApp, { customer, grace, alan }) {
  const [adaPage, gracePage, alanPage] = [await openApp(customer), await openApp(grace), await openApp(alan)];
  await openCheckoutWithItem(adaPage);
  await pickSplitFriends(adaPage, ['Grace Hopper', 'Alan Turing']);
  await getButton(adaPage, 'Continue to checkout').click();
  await chooseMethod(adaPage, 'Wallet');
  await getButton(adaPage, 'Pay your share, $3.34').click();

  await getButton(gracePage, 'Ada asks you to pay $3.33').click();
  await getButton(gracePage, 'Pay your share, $3.33').click();
  await payThroughPayPal(gracePage, 'Card', 'Pay now, $3.33');
  await expect(getText(adaPage, '2 of 3 paid')).toBeVisible();

  await getButton(alanPage, 'Ada asks you to pay $3.33').click();
  return { adaPage, gracePage, alanPage };
}

test('acceptance check 6: one of three declines, and the paid shares are refunded', async ({ serverUrl, openApp }) => {
  const scenario = await createSplitScenario(serverUrl);
  const listPayPalTransactions = await watchPayPal(serverUrl);
  const { adaPage, gracePage, alanPage } = await payTwoOfThreeShares(openApp, scenario);

  await getButton(alanPage, 'Decline').click();
  await getButton(alanPage, 'Yes, decline').click();

  await expect(adaPage.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
  await expect(getText(adaPage, '$3.34 refunded to your wallet')).toBeVisible();
  await expect(getText(gracePage, '$3.33 refunded to your card')).toBeVisible();
  expect(await listPayPalTransactions()).toEqual([
    { type: 'capture', amount: 333 },
    { type: 'refund', amount: 333 },
  ]);
});

test('a three-way split reaches the venue when the last share is paid', async ({ serverUrl, openApp }) => {
  const scenario = await createSplitScenario(serverUrl);
  const listVenueOrders = async () => (await scenario.staff.api.get(`/venues/${scenario.venue.id}/orders`)).items;
  const pages = await payTwoOfThreeShares(openApp, scenario);
  expect(await listVenueOrders()).toEqual([]);

  await getButton(pages.alanPage, 'Pay your share, $3.33').click();
  await getButton(pages.alanPage, 'Pay now, $3.33').click();

  for (const page of Object.values(pages))
    await expect(getText(page, 'Waiting for Test Kitchen to accept.')).toBeVisible();
  expect(await listVenueOrders()).toMatchObject([{ status: 'placed', total: 1000 }]);
});
