import { createScenario, createUniqueName, createUser, signIn } from '../../test/support/api_fixtures';
import { generateCardPhoto } from '../../test/support/generated_files';
import { createStudentClaim } from '../../test/support/post_fixtures';
import { expect, test } from '../support/fixtures';
import { chooseFile } from '../support/media_actions';
import { getButton, getText } from '../support/page_actions';

/** Has an agent verify a scanned card that expires `yearOffset` years from now, and opens the student's Home. */
async function verifyScannedCard({ serverUrl, openApp }, yearOffset) {
  const { customer, venue } = await createScenario(serverUrl);
  const admin = await signIn(serverUrl, 'admin');
  for (const [audience, studentOnly] of [
    ['Students', true],
    ['Everyone', false],
  ]) {
    await admin.api.post('/promotions', {
      code: createUniqueName(),
      title: `${audience} ${customer.username}`,
      discountPct: 10,
      studentOnly,
      venueId: venue.id,
    });
  }
  const { name } = await customer.api.patch('/me', { name: createUniqueName() });
  const expiryYear = new Date().getFullYear() + yearOffset;

  const page = await openApp(customer, '/student');
  await chooseFile(page, 'Choose a photo', await generateCardPhoto({ printedExpiry: `30/06/${expiryYear}` }));
  await expect(page.getByLabel('Expiry date', { exact: true })).toHaveValue(`${expiryYear}-06-30`, { timeout: 60_000 });
  await getButton(page, 'Send for review').click();

  const agentPage = await openApp(await createUser(serverUrl, { roles: ['agent'] }), '/agent/student-claims');
  await getButton(agentPage, `Verify ${name}`).click();
  await expect(getButton(agentPage, `Verify ${name}`)).toHaveCount(0);
  await page.goto('/');
  await expect(getText(page, `Everyone ${customer.username}`)).toBeVisible();
  return { customer, studentOffer: getText(page, `Students ${customer.username}`) };
}

test('acceptance check 11: a verified card with a past expiry is offered no student promotion', async ({
  serverUrl,
  openApp,
}) => {
  const { customer, studentOffer } = await verifyScannedCard({ serverUrl, openApp }, -1);
  expect((await customer.api.get('/me')).studentStatus).toBe('verified');
  await expect(studentOffer).toHaveCount(0);
});

test('a verified card with a future expiry is offered the student promotion', async ({ serverUrl, openApp }) => {
  const { studentOffer } = await verifyScannedCard({ serverUrl, openApp }, 2);
  await expect(studentOffer).toBeVisible();
});

test("a student sees the agent's reason for a rejection live", async ({ serverUrl, openApp }) => {
  const student = await createUser(serverUrl, { name: 'Rita Rejected' });
  await createStudentClaim(student);
  const studentPage = await openApp(student, '/student');
  const agentPage = await openApp(await createUser(serverUrl, { roles: ['agent'] }), '/agent/student-claims');
  await getButton(agentPage, 'Reject Rita Rejected').click();
  await agentPage.getByRole('radio', { name: "The photo isn't readable" }).click();
  await getButton(agentPage, 'Reject card').click();
  await expect(getText(studentPage, "The photo isn't readable")).toBeVisible();
});
