import { createScenario } from '../../test/support/api_fixtures';
import { createBooking } from '../../test/support/booking_fixtures';
import { createFriend } from '../../test/support/social_fixtures';
import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/page_actions';

test('a customer books a table, and sees staff confirm it with its discount', async ({ serverUrl, openApp }) => {
  const { customer, staff, venue } = await createScenario(serverUrl, {
    venue: { acceptsBookings: true, tableDiscountPct: 15 },
  });
  const page = await openApp(customer, `/venues/${venue.id}`);
  const staffPage = await openApp(staff, '/staff');

  await getButton(page, 'Book a table · 15% off').click();
  await page.getByRole('radio', { name: /day, / }).nth(2).click();
  await page.getByRole('radio', { name: 'Evening' }).click();
  await page.getByRole('radio', { name: '7:30 PM' }).click();
  await getButton(page, /^Request table/).click();
  await expect(getText(page, 'Waiting for confirmation')).toBeVisible();

  await getButton(staffPage, /^Tables/).click();
  await getButton(staffPage, 'Confirm').click();

  await expect(getText(page, 'Confirmed')).toBeVisible();
  await expect(getText(page, '15% off the bill')).toBeVisible();
});

test('a friend accepts a table invitation on its chat card, and the host sees it', async ({ serverUrl, openApp }) => {
  const { customer, booking } = await createBooking(serverUrl);
  const friend = await createFriend(serverUrl, customer, 'Grace Hopper');
  const page = await openApp(customer, `/bookings/${booking.id}`);
  await getButton(page, /^Invite friends/).click();
  await page.getByRole('checkbox', { name: /^Grace Hopper/ }).click();
  await getButton(page, 'Send invitation in chat').click();
  await expect(getText(page, 'Invited')).toBeVisible();

  const room = await friend.api.post('/rooms', { memberIds: [customer.id] });
  await getButton(await openApp(friend, `/chats/${room.id}`), "I'm in").click();

  await expect(getText(page, 'Going')).toBeVisible();
});
