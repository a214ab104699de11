import { test as baseTest, expect } from '@playwright/test';
import { PreviewApp } from './PreviewApp';
import { callApi } from './server';

/** `secondApp` is another person's phone. */
export const test = baseTest.extend<{ app: PreviewApp; secondApp: PreviewApp }>({
  app: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await runTest(new PreviewApp(page));
    await callApi(null, 'DELETE', '/dev/clock');
    expect(uncaughtErrors).toEqual([]);
  },
  secondApp: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(new PreviewApp(await context.newPage()));
    await context.close();
  },
});

export { expect };
