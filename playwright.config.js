const { defineConfig } = require('@playwright/test')
const { launchOptions } = require('./scripts/chromium')

const PORT = Number(process.env.E2E_PORT ?? 4173)

module.exports = defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
  webServer: { command: `serve dist --listen tcp://127.0.0.1:${PORT}`, port: PORT, env: { NO_UPDATE_CHECK: '1' } },
})
