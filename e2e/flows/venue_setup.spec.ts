import { readFile } from 'node:fs/promises';
import {
  createIsolatedPosition,
  createScenario,
  createUser,
  deliverOrder,
  signIn,
} from '../../test/support/api_fixtures';
import { expect, test } from '../support/fixtures';
import { getButton, getText, submitOrder } from '../support/page_actions';

function createMenuFile(itemCount) {
  const rows = Array.from(
    { length: itemCount },
    (_, index) => `Aisle ${Math.floor(index / 125)};Item ${index};${5 + (index % 9)},50`,
  );
  return { name: 'menu.csv', mimeType: 'text/csv', buffer: Buffer.from(['Category;Name;Price', ...rows].join('\r\n')) };
}

async function importMenuFile(page, itemCount) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a CSV file').click(),
  ]);
  await fileChooser.setFiles(createMenuFile(itemCount));
  await getButton(page, `Import ${itemCount} items`).click();
  await expect(getText(page, `${itemCount} items added, 0 updated.`)).toBeVisible();
}

test('an admin and staff take a new venue to its first delivered order', async ({ serverUrl, openApp }) => {
  const position = createIsolatedPosition();
  const admin = await signIn(serverUrl, 'admin');
  await admin.api.patch('/me', { phone: '+15035550142' });
  const staff = await createUser(serverUrl, { name: 'Nina Nuova' });
  const customer = await createUser(serverUrl);
  await customer.api.post('/addresses', { label: 'Home', line: '7 Elm Road', ...position });

  const adminPage = await openApp(admin, '/admin/venues');
  await getButton(adminPage, 'New venue').click();
  await adminPage.getByLabel('Name', { exact: true }).fill('Nuova');
  await adminPage.getByLabel('Street address').fill('2 Market Street');
  await adminPage.getByLabel('Area').fill('Old Town');
  await adminPage.getByLabel('Coordinates').fill(`${position.lat}, ${position.lng}`);
  await getButton(adminPage, 'Create venue').click();
  await adminPage.getByRole('switch', { name: 'Published' }).click();
  await getButton(adminPage, /^Staff,/).click();
  await adminPage.getByLabel('Search people').fill(staff.username);
  await getButton(adminPage, 'Add Nina Nuova').click();
  await expect(getButton(adminPage, 'Remove Nina Nuova')).toBeVisible();

  const staffPage = await openApp(staff, '/staff');
  await getButton(staffPage, 'Venue').click();
  await getButton(staffPage, /^Opening hours/).click();
  await getButton(staffPage, /^Monday/).click();
  await staffPage.getByRole('radio', { name: 'All day' }).click();
  await staffPage.getByRole('switch', { name: 'Same every day' }).click();
  await getButton(staffPage, 'Save hours').click();
  await expect(getButton(staffPage, /^Sunday, Open 24 hours/)).toBeVisible();
  await getButton(staffPage, 'Back').click();
  await getButton(staffPage, 'Menu').click();
  await getButton(staffPage, 'Import a spreadsheet').click();
  await importMenuFile(staffPage, 150);

  const page = await openApp(customer);
  await getButton(page, /^Nuova,/).click();
  await getButton(page, 'Add Item 0').click();
  await getButton(page, /^View cart/).click();
  await deliverOrder({ serverUrl, staff, venue: position }, await submitOrder(page));
  await expect(getText(page, 'Tuck in and enjoy!')).toBeVisible();
});

test('a 5,000-item shop is browsed and searched with fewer than 100 items mounted', async ({ serverUrl, openApp }) => {
  const { staff, customer, venue } = await createScenario(serverUrl, { venue: { type: 'grocery' } });
  await importMenuFile(await openApp(staff, `/manage/${venue.id}/import`), 5000);
  const page = await openApp(customer, `/venues/${venue.id}`);
  const mountedItems = page.locator('[aria-label^="Add Item"]');

  await page.getByRole('tab', { name: 'Aisle 30' }).click();
  await expect(getText(page, 'Item 3750')).toBeInViewport();
  expect(await mountedItems.count()).toBeLessThan(100);

  await getButton(page, 'Search this menu').click();
  await page.getByRole('searchbox').fill('item 49');
  await expect(getText(page, 'Item 149')).toBeInViewport();
  expect(await mountedItems.count()).toBeLessThan(100);
});

test('the menu downloads as a file that Excel reads as UTF-8', async ({ serverUrl, openApp }) => {
  const { staff, venue } = await createScenario(serverUrl, { item: { name: 'Crêpe' } });
  const page = await openApp(staff, `/manage/${venue.id}/import`);
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, /^Current menu/).click()]);
  expect(await readFile(await download.path(), 'utf8')).toBe(
    '\uFEFFcategory,name,price,description,available,allergens,options\r\nMains,Crêpe,10.00,,yes,,\r\n',
  );
});
