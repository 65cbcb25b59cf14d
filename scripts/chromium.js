const { existsSync } = require('node:fs')
const { chromium } = require('@playwright/test')
const which = require('which')

/** The browser to test in: `CHROMIUM_PATH`, one on the PATH, or Playwright's own. */
function findChromium() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map(name => which.sync(name, { nothrow: true }))
  return [process.env.CHROMIUM_PATH, ...onPath, chromium.executablePath()].find(path => path && existsSync(path))
}

const QUIET_FLAGS = ['--disable-quic', '--disable-background-networking', '--disable-component-update', '--disable-sync']

module.exports = { findChromium, launchOptions: () => ({ executablePath: findChromium(), args: QUIET_FLAGS }) }
