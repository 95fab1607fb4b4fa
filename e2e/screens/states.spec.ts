import { createUser, signIn } from '../../test/support/api_fixtures';
import { seededTest as test } from '../support/fixtures';
import { captureScreen } from '../support/screen_capture';

const UNKNOWN_ID = '00000000-0000-7000-8000-000000000000';

/** The screens that load data. A state that a shared part draws, such as the error, is the same on each. */
const PATH_BY_SCREEN = {
  social: '/social',
  wallet: '/wallet',
  orders: '/orders',
  bookings: '/bookings',
  chats: '/chats',
  notifications: '/notifications',
  profile: '/profile',
  student: '/student',
  staff: '/staff',
  courier: '/courier',
  agent: '/agent',
  admin: '/admin',
};

const DETAIL_PATH_BY_SCREEN = {
  venue: `/venues/${UNKNOWN_ID}`,
  booking_form: `/venues/${UNKNOWN_ID}/book`,
  booking: `/bookings/${UNKNOWN_ID}`,
  tracking: `/orders/${UNKNOWN_ID}`,
  payment: `/payments/${UNKNOWN_ID}`,
  chat: `/chats/${UNKNOWN_ID}`,
  group_order: `/group-orders/${UNKNOWN_ID}`,
  user: `/users/${UNKNOWN_ID}`,
  post: `/posts/${UNKNOWN_ID}`,
  ticket: `/agent/tickets/${UNKNOWN_ID}`,
};

function interceptApi(page, handleRoute) {
  return page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? handleRoute(route) : route.fallback(),
  );
}

async function captureState({ serverUrl, openApp }, stateName, pathByScreen, handleRoute) {
  const page = await openApp(await createUser(serverUrl, { roles: ['staff', 'courier', 'agent', 'admin'] }));
  if (handleRoute) await interceptApi(page, handleRoute);
  for (const [screenName, path] of Object.entries(pathByScreen)) {
    await page.goto(path);
    await captureScreen(page, `${stateName}_${screenName}`);
  }
}

test('loading', ({ serverUrl, openApp }) =>
  captureState({ serverUrl, openApp }, 'loading', { ...PATH_BY_SCREEN, ...DETAIL_PATH_BY_SCREEN }, () => undefined));

test('error', ({ serverUrl, openApp }) =>
  captureState({ serverUrl, openApp }, 'error', { ...PATH_BY_SCREEN, ...DETAIL_PATH_BY_SCREEN }, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', detail: 'The request failed on the server' } }),
  ));

test('not found', ({ serverUrl, openApp }) =>
  captureState({ serverUrl, openApp }, 'missing', { ...DETAIL_PATH_BY_SCREEN, page: '/no-such-page' }));

test('empty', ({ serverUrl, openApp }) =>
  captureState({ serverUrl, openApp }, 'empty', {
    checkout: '/checkout',
    addresses: '/addresses',
    requests: '/social?tab=requests',
    blocked: '/settings/blocked',
    staff: '/staff',
    courier: '/courier',
    refunds: '/agent/refunds',
  }));

test('offline', async ({ serverUrl, openApp }) => {
  const page = await openApp(await signIn(serverUrl, 'customer'));
  for (const screenName of ['social', 'wallet', 'orders', 'chats']) {
    await page.goto(PATH_BY_SCREEN[screenName], { waitUntil: 'networkidle' });
    await page.context().setOffline(true);
    await captureScreen(page, `offline_${screenName}`);
    await page.context().setOffline(false);
  }
});
