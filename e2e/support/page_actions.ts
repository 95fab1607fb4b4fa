import { expect } from '@playwright/test';

// Screens lower in the stack stay in the page, so these look only at what is visible.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

export function getText(scope, text) {
  return scope.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}

/** From Home, puts the scenario's item in the cart and opens Checkout. */
export async function openCheckoutWithItem(page) {
  await getButton(page, /^Test Kitchen,/).click();
  await getButton(page, 'Add Margherita').click();
  await getButton(page, /^View cart/).click();
  await expect(getButton(page, /^Place order,/)).toBeEnabled();
}

/** Resolves with the order that the tracking screen shows, once it is open. */
export async function waitForTrackedOrder(page) {
  await expect(page).toHaveURL(/\/orders\/[\w-]+$/);
  return { id: page.url().split('/').at(-1) };
}

export async function submitOrder(page) {
  await getButton(page, /^Place order,/).click();
  return waitForTrackedOrder(page);
}
