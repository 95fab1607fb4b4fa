import { getButton } from './page_actions';

/** Presses `buttonName`, and resolves with the window in which PayPal's page opens. */
export async function openApprovalWindow(page, buttonName = /^Place order,/) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), getButton(page, buttonName).click()]);
  return popup;
}

export function chooseMethod(page, methodName) {
  return page.getByRole('radio', { name: methodName }).click();
}

export async function payThroughPayPal(page, methodName, buttonName) {
  await chooseMethod(page, methodName);
  // The app closes the window as soon as it has the outcome.
  await getButton(await openApprovalWindow(page, buttonName), 'Approve').click({ noWaitAfter: true });
}

/** From Checkout, opens Split bill and picks `friendNames`. */
export async function pickSplitFriends(page, friendNames) {
  await getButton(page, /^Split bill/).click();
  for (const name of friendNames) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();
}
