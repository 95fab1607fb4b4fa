import { writeCacheFile } from '../support/media_fakes';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { createScenario, signIn } from '../support/api_fixtures';
import { openApp, pressControl, server, typeText } from '../support/app_harness';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function openManagement(pathSuffix, overrides) {
  const scenario = await createScenario(server.url, overrides);
  await openApp(scenario.staff, `/manage/${scenario.venue.id}${pathSuffix}`);
  return scenario;
}

function expectSaved({ staff, venue }, pathSuffix, expected) {
  return waitFor(async () => expect(await staff.api.get(`/venues/${venue.id}${pathSuffix}`)).toMatchObject(expected));
}

async function chooseMenuFile(fileContent) {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: writeCacheFile(Buffer.from(fileContent)), name: 'menu.csv' }],
  });
  await pressControl('Choose a CSV file');
}

it('marks an item sold out in one tap', async () => {
  await openManagement('/menu');
  fireEvent(await screen.findByRole('switch', { name: 'Margherita is available' }), 'valueChange', false);
  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
});

it('saves a new item with a decimal comma and an option group', async () => {
  const scenario = await openManagement('/item');
  await typeText('Name', 'Diavola');
  await pressControl('Mains');
  await typeText('Price', '16,99');
  await pressControl('Add a group, such as sizes');
  await typeText('Group name', 'Size');
  await typeText('Option', 'Large');
  await typeText('Extra cost', '3');
  await pressControl('Save item');
  await expectSaved(scenario, '/menu', {
    items: [{}, { name: 'Diavola', price: 1699, options: [{ name: 'Large', price: 300, group: 'Size' }] }],
  });
});

it('saves hours past midnight as they were typed', async () => {
  const scenario = await openManagement('/hours', { venue: { openingHours: [] } });
  await pressControl(/^Friday, Closed/);
  await pressControl('Hours', 'radio');
  await typeText('Opens', '6pm');
  await typeText('Closes', '2:30');
  await pressControl('Save hours');
  await expectSaved(scenario, '', { openingHours: [{ day: 5, open: '18:00', close: '02:30' }] });
});

it('closes one day and keeps the others', async () => {
  const mondayHours = { day: 1, open: '09:00', close: '17:00' };
  const scenario = await openManagement('/hours', {
    venue: { openingHours: [mondayHours, { ...mondayHours, day: 2 }] },
  });
  await pressControl(/^Tuesday/);
  await pressControl('Closed', 'radio');
  await pressControl('Save hours');
  await expectSaved(scenario, '', { openingHours: [mondayHours] });
});

describe('closing a sheet', () => {
  async function closeEditedHours() {
    await openManagement('/hours', { venue: { openingHours: [{ day: 5, open: '09:00', close: '17:00' }] } });
    await pressControl(/^Friday/);
    await typeText('Closes', '23:15');
    await pressControl('Close');
  }

  it('keeps what was typed after "Keep editing"', async () => {
    await closeEditedHours();
    await pressControl('Keep editing');
    expect(await screen.findByLabelText('Closes')).toHaveDisplayValue('23:15');
  });

  it('closes after "Discard"', async () => {
    await closeEditedHours();
    await pressControl('Discard');
    await waitFor(() => expect(screen.queryByText('Save hours')).toBeNull());
  });

  it('closes without a question when nothing changed', async () => {
    await openManagement('/hours');
    await pressControl(/^Friday/);
    await pressControl('Close');
    await waitFor(() => expect(screen.queryByText('Save hours')).toBeNull());
  });
});

it('shows a refused time zone beside its field', async () => {
  await openManagement('/details');
  await typeText('Time zone', 'EST');
  await pressControl('Save details');
  expect(await screen.findByText('Enter a zone like Europe/London or America/New_York.')).toBeOnTheScreen();
});

it('pauses orders for a while', async () => {
  await openManagement('');
  fireEvent(await screen.findByRole('switch', { name: 'Taking orders' }), 'valueChange', false);
  await pressControl('For 30 minutes');
  expect(await screen.findByText(/^Paused until/)).toBeOnTheScreen();
});

it('imports a menu file after its preview', async () => {
  await openManagement('/import');
  await chooseMenuFile('category;name;price\nMains;Margherita;11,00\nMains;Calzone;12,50');
  await pressControl('Import 2 items');
  expect(await screen.findByText('1 item added, 1 updated.')).toBeOnTheScreen();
});

it('names the row and column of a problem in a menu file', async () => {
  await openManagement('/import');
  await chooseMenuFile('category,name,price\nMains,Calzone,ask');
  expect(await screen.findByText('Row 2 · price')).toBeOnTheScreen();
});

it('lets an admin create a promotion', async () => {
  const admin = await signIn(server.url, 'admin');
  await admin.api.patch('/me', { phone: '+15035550142' });
  await openApp(admin, '/admin/promotions');
  await pressControl('New promotion');
  await typeText('Title', 'Gold lunch');
  await typeText('Code', 'lunch');
  await typeText('Percent off', '15');
  await pressControl('Gold up', 'radio');
  await pressControl('Save promotion');
  await screen.findByText('Gold lunch');
  expect((await admin.api.get('/promotions/all')).items).toMatchObject([
    { code: 'LUNCH', discountPct: 15, minLevel: 'gold' },
  ]);
});
