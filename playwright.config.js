const { defineConfig } = require('@playwright/test');
const which = require('which');

const port = process.env.PORT ?? '8319';
const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome'].map(name => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath) {
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 30000,
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    timezoneId: 'Europe/Minsk',
    launchOptions: {
      executablePath,
      args: ['--disable-quic', '--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream']
    }
  },
  webServer: { command: 'npm run dev', env: { PORT: port }, url: `http://127.0.0.1:${port}`, timeout: 180000 }
});
