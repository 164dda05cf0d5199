// Runs core's time tests again on the Intl polyfills that phones use.
import '@/device/intlPolyfills';
import { expect, test } from 'vitest';
import '../../packages/cuelamp-core/sources/time/zones.test';

test('Intl.DateTimeFormat is the polyfill', () => {
    expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});
