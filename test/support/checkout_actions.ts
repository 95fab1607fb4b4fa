import { openApp, pressControl } from './app_harness';

export async function openCheckout({ customer, venue }) {
  await openApp(customer, `/venues/${venue.id}`);
  await pressControl('Add Margherita');
  await pressControl(/^View cart/);
}
