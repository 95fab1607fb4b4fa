import { screen, waitFor } from '@testing-library/react-native';
import { createScenario } from '../support/api_fixtures';
import { openApp, pressControl, server } from '../support/app_harness';
import { createBooking } from '../support/booking_fixtures';

it("requests a table for the chosen party at a time in the venue's zone", async () => {
  const { customer, venue } = await createScenario(server.url, {
    venue: { acceptsBookings: true, timeZone: 'Asia/Tokyo' },
  });
  await openApp(customer, `/venues/${venue.id}/book`);
  const dayButtons = await screen.findAllByRole('radio', { name: /day, / });
  await pressControl(dayButtons[2].props.accessibilityLabel, 'radio');
  await pressControl('Increase party size');
  await pressControl('09:30', 'radio');
  await pressControl(/^Request table/);
  await screen.findByText('Waiting for confirmation');
  expect((await customer.api.get('/bookings')).items).toMatchObject([
    { partySize: 3, at: expect.stringContaining('T00:30') },
  ]);
});

it('cancels a booking from My bookings', async () => {
  await openApp((await createBooking(server.url)).customer, '/bookings');
  await pressControl(/^Test Kitchen/);
  await pressControl('Cancel booking');
  await pressControl('Yes, cancel it');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('lets staff decline a request with a reason', async () => {
  const { staff, customer, venue, booking } = await createBooking(server.url);
  await openApp(staff, `/staff/bookings?venueId=${venue.id}`);
  await pressControl('Decline');
  await pressControl('Fully booked', 'radio');
  await pressControl('Decline booking');
  await waitFor(() => expect(screen.queryByText('Waiting for your answer')).toBeNull());
  expect(await customer.api.get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'declined',
    declineReason: 'Fully booked',
  });
});
