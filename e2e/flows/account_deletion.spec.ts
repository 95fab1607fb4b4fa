import { createUser } from '../../test/support/api_fixtures';
import { expect, signInThroughPicker, test } from '../support/fixtures';
import { getButton, getText } from '../support/page_actions';

test('an account is deleted on the web, from a link opened while signed out', async ({ serverUrl, openApp }) => {
  const user = await createUser(serverUrl);
  const page = await openApp(undefined, '/delete-account');
  await signInThroughPicker(page, user.accountName);
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getText(page, 'Food, groceries and friends, all at one table.')).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow('no valid bearer token');
});
