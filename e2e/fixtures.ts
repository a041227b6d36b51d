import {test as baseTest, expect} from '@playwright/test';
import {AppDriver} from './appDriver';

const isLocalUrl = (url: URL) => url.hostname === '127.0.0.1';

/** Every test fails on a console error or on a request that would leave loopback. */
export const test = baseTest.extend<{app: AppDriver}>({
  async app({page}, runTest) {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(message.text());
      }
    });
    await page.route(
      url => !isLocalUrl(url),
      route => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(new AppDriver(page));

    expect(problems).toEqual([]);
  },
});

export {expect};
