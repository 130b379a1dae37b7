const { expect, test: baseTest } = require('@playwright/test');

/** Wide enough for the preview's side panel, which has the widgets and the date control. */
const WIDE_VIEWPORT = { width: 1000, height: 800 };

/**
 * `page` is the empty app on 2027-01-07. The test fails on an uncaught error, a console error, or a
 * request to any origin but the dev server's.
 */
const test = baseTest.extend({
  openApp: async ({ baseURL }, provideFixture) => {
    const problems = [];
    const isExternalUrl = (url) => url.origin !== baseURL;

    await provideFixture(async (context) => {
      context.on('weberror', (webError) => problems.push(`Uncaught ${webError.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error') problems.push(`console.error: ${message.text()}`);
      });
      await context.route(isExternalUrl, (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      });
      await context.clock.setSystemTime('2027-01-07T12:00:00Z');
      const page = await context.newPage();
      await page.goto('/');
      await expect(page.getByText('No D-days yet')).toBeVisible();
      return page;
    });

    expect(problems).toEqual([]);
  },
  page: async ({ context, openApp }, provideFixture) => provideFixture(await openApp(context)),
});

module.exports = { expect, test, WIDE_VIEWPORT };
