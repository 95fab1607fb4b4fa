import { expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';
import { createMenuItem, createVenue } from '../support/venue_factories.ts';

const server = await startTestServer();

async function listItemNames(venue) {
  return (await getBody(venue.staff.get(`/venues/${venue.id}/menu`))).items.map(({ name }) => name);
}

it('keeps the items of a category together, in the order of their creation', async () => {
  const venue = await createVenue(server);
  await createMenuItem(venue, { category: 'Starters', name: 'Soup' });
  await createMenuItem(venue, { category: 'Mains', name: 'Pizza' });
  await createMenuItem(venue, { category: 'Starters', name: 'Olives' });
  expect(await listItemNames(venue)).toEqual(['Soup', 'Olives', 'Pizza']);
});

it('leaves out an archived item', async () => {
  const venue = await createVenue(server);
  const item = await createMenuItem(venue);
  await getBody(venue.staff.delete(`/menu-items/${item.id}`));
  expect(await listItemNames(venue)).toEqual([]);
});

it('keeps the id of an option whose price changes', async () => {
  const venue = await createVenue(server);
  const item = await createMenuItem(venue, { options: [{ id: 'basil', name: 'Basil', price: 50 }] });
  const changedItem = await getBody(
    venue.staff.patch(`/menu-items/${item.id}`, { options: [{ name: 'Basil', price: 80 }] }),
  );
  expect(changedItem.options).toEqual([{ id: 'basil', name: 'Basil', price: 80, group: null }]);
});

it('refuses a required group without options', async () => {
  const venue = await createVenue(server);
  const item = await createMenuItem(venue);
  const response = await venue.staff.patch(`/menu-items/${item.id}`, {
    optionGroups: [{ name: 'Size', minSelections: 1, maxSelections: 1 }],
  });
  expect(response.body.errors).toMatchObject([{ field: 'optionGroups.0.minSelections' }]);
});

it('refuses a change by the staff of another venue', async () => {
  const item = await createMenuItem(await createVenue(server));
  const otherVenue = await createVenue(server);
  expect((await otherVenue.staff.patch(`/menu-items/${item.id}`, { price: 1 })).status).toBe(403);
});

it('hides the menu of an unpublished venue from customers', async () => {
  const venue = await createVenue(server, { isPublished: false });
  const customer = await createUser(server);
  expect((await customer.get(`/venues/${venue.id}/menu`)).status).toBe(404);
});
