import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
    resolve: { alias: { '@': fileURLToPath(new URL('packages/cuelamp-app/sources', import.meta.url)) } },
    test: {
        include: ['{packages,dev,test}/**/*.test.ts'],
        setupFiles: ['test/support/vitestSetup.ts'],
        testTimeout: 90_000,
        hookTimeout: 90_000,
        maxWorkers: 3,
    },
});
