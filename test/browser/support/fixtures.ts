import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

/** Every test refuses requests that leave the preview, and fails on one or on an uncaught error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(String(error.stack)));
    await page.context().route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
