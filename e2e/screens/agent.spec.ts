import { signIn } from '../../test/support/api_fixtures';
import { sendMessage } from '../support/chat_actions';
import { expect, seededTest as test } from '../support/fixtures';
import { getButton, getText } from '../support/page_actions';
import { captureScreen } from '../support/screen_capture';

const FAILING_REFUND = {
  amount: 1840,
  payerName: 'Kenji Sato',
  orderId: null,
  failureCount: 3,
  createdAt: new Date().toISOString(),
};

test('tickets', async ({ serverUrl, openApp }) => {
  const page = await openApp(await signIn(serverUrl, 'agent'), '/agent');
  await captureScreen(page, 'agent_queue');

  await getButton(page, /^Priya Raman/).click();
  await sendMessage(page, "I'm sorry about that, Priya. Let me check the order.");
  await captureScreen(page, 'agent_ticket');

  await page.getByRole('tab', { name: 'Order and customer' }).click();
  await getButton(page, 'Refund Priya Raman').click();
  await page.getByRole('radio').nth(1).click();
  await page.getByLabel('Reason').fill('A dish was missing');
  await captureScreen(page, 'agent_refund');

  await getButton(page, /^Issue refund/).click();
  await expect(getText(page, /^\$[\d.]+ refunded$/)).toBeVisible();
  await captureScreen(page, 'agent_ticket_order');

  await getButton(page, 'Customer').click();
  await captureScreen(page, 'agent_customer');
  await page.goto('/agent/audit');
  await captureScreen(page, 'agent_audit');
});

test('queues and search', async ({ serverUrl, openApp }) => {
  const page = await openApp(await signIn(serverUrl, 'agent'), '/agent/reports');
  await captureScreen(page, 'agent_reports');

  await page.goto('/agent/search');
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('searchbox').fill('maya');
  await captureScreen(page, 'agent_search');

  const items = [
    { ...FAILING_REFUND, id: 'refused', lastFailure: 'REFUND_TIME_LIMIT_EXCEEDED', canSettle: true },
    { ...FAILING_REFUND, id: 'unknown', lastFailure: null, canSettle: false },
  ];
  await page.route('**/refunds/failing*', (route) => route.fulfill({ json: { items, nextCursor: null } }));
  await page.goto('/agent/refunds');
  await captureScreen(page, 'agent_failing_refunds');
});
