const {defineConfig} = require('@playwright/test');
const {findChromiumPath} = require('./scripts/findChromiumPath');

const PORT = process.env.PORT ?? '8091';
const BASE_URL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: BASE_URL,
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    launchOptions: {executablePath: findChromiumPath()},
  },
  projects: [
    {name: 'e2e', testIgnore: 'screenshots/**'},
    {name: 'screenshots', testMatch: 'screenshots/*.spec.ts'},
  ],
  webServer: {
    command: 'npm run dev',
    env: {PORT},
    // Waiting for the bundle keeps the first build out of the test timeouts.
    url: `${BASE_URL}/dev/index.bundle?platform=web&dev=true`,
    timeout: 600_000,
  },
});
