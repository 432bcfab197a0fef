const { execFileSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

const SPANISH = { language: 'es', locale: 'es-US' };

const buildScreenshotProject = (name, use) => ({
  name,
  testMatch: '*.screens.js',
  metadata: { savesScreenshots: true },
  use,
});

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'artifacts/playwright',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'features', testMatch: ['*.spec.js', '*.screens.js'] },
    // These tests change the agency's availability, which is global, or inspect what the whole run left behind.
    {
      name: 'serial',
      testMatch: '*.serial.js',
      dependencies: ['features'],
      workers: 1,
    },
    buildScreenshotProject('english-light', {}),
    buildScreenshotProject('spanish-dark', { ...SPANISH, colorScheme: 'dark' }),
    buildScreenshotProject('spanish-large-text', {
      ...SPANISH,
      fontScale: 2,
      viewport: { width: 320, height: 568 },
    }),
  ],
});
