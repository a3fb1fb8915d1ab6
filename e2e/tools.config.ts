import { defineConfig } from '@playwright/test';
import baseConfig, { APP_SERVERS, EMULATOR_SERVER } from '../playwright.config';
import { SCREEN_SIZES } from '../scripts/screenSizes';

// Playwright starts every server whatever the project, and only the benchmark calls the emulator.
const isBenchmarkRun = process.argv.some((argument) => argument.includes('benchmark'));
const servers = isBenchmarkRun ? [...APP_SERVERS, EMULATOR_SERVER] : APP_SERVERS;

/** Browser runs that are not part of `npm test`. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../test-results',
  webServer: servers.map((server) => ({ ...server, cwd: '..' })),
  projects: [
    {
      name: 'activities',
      testMatch: 'activities/*.play.ts',
      use: { viewport: { width: 360, height: 640 }, contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'fuzz', testMatch: 'fuzz/*.fuzz.ts', timeout: 300_000 },
    { name: 'benchmark', testMatch: 'benchmark/*.benchmark.ts', timeout: 600_000 },
    ...SCREEN_SIZES.map((viewport) => ({
      name: `screenshots-${viewport.width}x${viewport.height}`,
      testMatch: 'screenshots/*.capture.ts',
      use: { viewport, deviceScaleFactor: viewport.width < 600 ? 2 : 1 },
    })),
  ],
});
