import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../support/browser/site.js';

export default defineConfig({
    testDir: '.',
    outputDir: '../../.cache/e2e',
    globalSetup: './globalSetup.js',
    forbidOnly: true,
    workers: 2,
    reporter: 'list',
    // A function's first call starts its worker, which takes seconds on a busy two-core machine.
    timeout: 240_000,
    expect: { timeout: 40_000 },
    use: { launchOptions: getLaunchOptions(), actionTimeout: 40_000 },
});
