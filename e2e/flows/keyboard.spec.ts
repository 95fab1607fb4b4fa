import { createScenario } from '../../test/support/api_fixtures';
import { expect, test } from '../support/fixtures';
import { getButton, waitForTrackedOrder } from '../support/page_actions';

const MAX_TAB_COUNT = 60;
const DESKTOP = { viewport: { width: 1280, height: 800 } };
const SIZED_PIZZA = {
  optionGroups: [{ name: 'Size', minSelections: 1, maxSelections: 1 }],
  options: [{ name: 'Large', price: 300, group: 'Size' }],
};

async function pressWithKeyboard(control) {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element.matches(':focus'))) break;
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await keyboard.press('Enter');
}

test('an order is placed by keyboard alone', async ({ serverUrl, openApp }) => {
  const { customer } = await createScenario(serverUrl, { item: SIZED_PIZZA });
  const page = await openApp(customer, '/', DESKTOP);

  await pressWithKeyboard(getButton(page, /^Test Kitchen,/));
  await pressWithKeyboard(getButton(page, 'Add Margherita'));
  await pressWithKeyboard(page.getByRole('radio', { name: /^Large/ }));
  await pressWithKeyboard(getButton(page, /^Add to cart/));
  await pressWithKeyboard(getButton(page, /^View cart/));
  await pressWithKeyboard(getButton(page, /^Place order,/));
  await waitForTrackedOrder(page);

  expect((await customer.api.get('/orders')).items).toMatchObject([{ total: 1300 }]);
});

test('Escape closes a dialog and returns the focus to its opener', async ({ serverUrl, openApp }) => {
  const page = await openApp((await createScenario(serverUrl)).customer, '/', DESKTOP);
  await pressWithKeyboard(getButton(page, 'Sort and filter'));
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Sort and filter')).toBeFocused();
});

test('Escape reaches a sheet whose focused control was removed', async ({ serverUrl, openApp }) => {
  const lunchHours = { day: 5, open: '11:00', close: '14:00' };
  const { staff, venue } = await createScenario(serverUrl, {
    venue: { openingHours: [lunchHours, { ...lunchHours, open: '18:00', close: '22:00' }] },
  });
  const page = await openApp(staff, `/manage/${venue.id}/hours`);
  await getButton(page, /^Friday/).click();
  await getButton(page, 'Remove these hours').last().click();
  await expect(getButton(page, 'Remove these hours')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
});
