const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const DISPLAYS = {
  small: { viewport: { width: 320, height: 568 }, query: {} },
  phone: { viewport: { width: 390, height: 844 }, query: { insets: 1 } },
  tablet: { viewport: { width: 834, height: 1112 }, query: {} },
  'large-text': { viewport: { width: 390, height: 844 }, query: { insets: 1, textScale: 2 } },
};

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  reporter: 'dot',
  webServer: { ...baseConfig.webServer, cwd: '../..' },
  projects: Object.entries(DISPLAYS).map(([name, { viewport, query }]) => ({
    name,
    metadata: { query },
    use: { viewport, deviceScaleFactor: 2 },
  })),
});
