import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium';

export default defineConfig({
    fullyParallel: true,
    workers: 3,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 20_000 },
    projects: [
        { name: 'browser', testDir: 'test/browser' },
        { name: 'screens', testDir: 'test/screens' },
    ],
});
