import { test as baseTest, expect } from '@playwright/test';

export { expect };

export async function waitForApp(page) {
  await page.waitForFunction(() => window.cueline?.navigationRef.isReady());
}

/** Opens the app, and fails any test that logs a problem or sends a request to another origin. */
export const test = baseTest.extend({
  async page({ page, baseURL }, runTest) {
    const consoleProblems = [];
    const foreignUrls = [];
    page.on('pageerror', (error) => consoleProblems.push(error.stack));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
    });
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) foreignUrls.push(url.href);
    });

    await page.goto('/');
    await waitForApp(page);
    await runTest(page);

    expect(consoleProblems, 'console errors and warnings').toEqual([]);
    expect(foreignUrls, 'requests to other origins').toEqual([]);
  },
});
