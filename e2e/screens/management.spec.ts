import { signIn } from '../../test/support/api_fixtures';
import { seededTest as test } from '../support/fixtures';
import { getButton } from '../support/page_actions';
import { captureScreen } from '../support/screen_capture';

async function findPizzeriaId(serverUrl) {
  const staff = await signIn(serverUrl, 'staff');
  return (await staff.api.get('/me/venues')).items.find(({ name }) => name === 'Forno Marchetti').id;
}

async function capturePaths(page, pathByScreenName) {
  for (const [screenName, path] of Object.entries(pathByScreenName)) {
    await page.goto(path);
    await captureScreen(page, screenName);
  }
}

async function chooseMenuFile(page, text) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, /^Choose an?/).click()]);
  await fileChooser.setFiles({ name: 'spring menu.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('venue management', async ({ serverUrl, openApp }) => {
  const venuePath = `/manage/${await findPizzeriaId(serverUrl)}`;
  const page = await openApp({ accountName: 'staff' });
  await capturePaths(page, {
    manage_venue: venuePath,
    manage_details: `${venuePath}/details`,
    manage_hours: `${venuePath}/hours`,
  });
  await getButton(page, /^Friday/).click();
  await page.getByRole('radio', { name: 'Hours' }).click();
  await captureScreen(page, 'manage_hours_day');
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').waitFor();
  await captureScreen(page, 'manage_hours_discard');

  await capturePaths(page, { manage_menu: `${venuePath}/menu` });
  await getButton(page, /^Margherita pizza/).click();
  await captureScreen(page, 'manage_item');
  await getButton(page, 'Add an option').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'manage_item_options');

  await capturePaths(page, { manage_import: `${venuePath}/import` });
  await chooseMenuFile(page, 'category,name,price\nPizzas,Calzone,1.450\nPizzas,,12\nSides,Olives,ask');
  await captureScreen(page, 'manage_import_errors');
  await chooseMenuFile(page, 'category,name,price\nPizzas,Calzone,14.50\nPizzas,Margherita pizza,13.50');
  await captureScreen(page, 'manage_import_preview');
});

test('admin', async ({ serverUrl, openApp }) => {
  await capturePaths(await openApp({ accountName: 'admin' }), {
    admin: '/admin',
    admin_venues: '/admin/venues',
    admin_venue_staff: `/admin/venues/${await findPizzeriaId(serverUrl)}/staff`,
    admin_roles: '/admin/roles',
    admin_promotions: '/admin/promotions',
    admin_promotion_form: '/admin/promotions/new',
    admin_exports: '/admin/exports',
  });
});

test('bookings', async ({ serverUrl, openApp }) => {
  const venueId = await findPizzeriaId(serverUrl);
  const page = await openApp({ accountName: 'customer' }, `/venues/${venueId}/book`);
  await page.getByRole('radio', { name: /day, / }).nth(1).click();
  await page.getByRole('radio', { name: 'Evening' }).click();
  await page.getByRole('radio', { name: '7:30 PM' }).click();
  await captureScreen(page, 'booking_form');
  await getButton(page, /^Request table/).click();
  await captureScreen(page, 'booking');
  await capturePaths(page, { bookings: '/bookings' });
  await capturePaths(await openApp({ accountName: 'staff' }), {
    staff_bookings: `/staff/bookings?venueId=${venueId}`,
    bookings_empty: '/bookings',
  });
});
