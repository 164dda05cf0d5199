import { defineConfig } from 'vitest/config';
import rootConfig from '../../../vitest.config.mjs';

// These tests need the jar that .ci/kotlin compiles, so `npm test` does not include them.
export default defineConfig({
    ...rootConfig,
    test: { ...rootConfig.test, include: ['test/lockScreen/kotlin/*.spec.ts'] },
});
