import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { startServerProcess } from '../../test/support/server_process';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export async function signInThroughPicker(page, accountName) {
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByLabel('Or a new account').fill(accountName);
  await page.keyboard.press('Enter');
  // The account is stored a few timers after it shows, and a reload before that would sign out.
  await page.waitForFunction(() => localStorage.getItem('tuckin.account')?.includes('isOnboarded'));
  await expect(page).not.toHaveURL(/sign-in/);
}

function createTest(serverArguments) {
  return baseTest.extend({
    /** Each worker has a server of its own, which also serves the dev web export. */
    serverUrl: [
      async ({}, provideFixture) => {
        const server = await startServerProcess([...serverArguments, '--web-directory', path.resolve('dev/dist')]);
        await provideFixture(server.url);
        await server.stopServer();
      },
      { scope: 'worker', timeout: 120_000 },
    ],

    /** `openApp(user, path)` opens the app on a device of its own, signed in as `user` if there is one. */
    async openApp({ browser, serverUrl }, provideFixture) {
      const contexts = [];
      const pageErrors = [];
      await provideFixture(async (user, appPath = '/', contextOptions = {}) => {
        const context = await browser.newContext({
          baseURL: serverUrl,
          viewport: PHONE_VIEWPORT,
          locale: 'en-US',
          timezoneId: 'UTC',
          ...contextOptions,
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error.message));
        await page.goto(user ? '/sign-in' : appPath);
        if (user) await signInThroughPicker(page, user.accountName);
        if (user && appPath !== '/') await page.goto(appPath);
        return page;
      });
      await Promise.all(contexts.map((context) => context.close()));
      expect(pageErrors).toEqual([]);
    },
  });
}

/** Runs on an empty database. */
export const test = createTest([]);

/** Runs on the dev seed. */
export const seededTest = createTest(['--seed']);

export { expect };
