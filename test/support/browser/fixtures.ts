import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './appDriver';
import { serveBuild } from './serveBuild';

/** `app` is the production build on a fresh profile. Any foreign request or page error fails the test. */
export const test = baseTest.extend({
  async app({ page, context }, provideFixture) {
    const origin = await serveBuild();
    const violations = [];
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== origin)
        violations.push(request.url());
    });
    page.on('pageerror', (error) => violations.push(error.message));

    await page.goto(origin);
    await provideFixture(createAppDriver(page));
    expect(violations).toEqual([]);
  },
});

export { expect };
