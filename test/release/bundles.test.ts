import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../dev/sample/studioBuilder';
import { SAMPLE_STAFF } from '../../dev/sample/team';

/** Text from each file of dev/app that survives minification: a string literal, or a property or export name. */
const MARKERS_BY_DEVELOPMENT_FILE = {
    'ActivityViews.tsx': 'markRing',
    'LockScreenPreview.tsx': 'Preview Lock Screen',
    'index.tsx': 'cuelamp-dev/lock-screen',
    'memoryLockScreen.ts': 'tapEnd',
    'memoryNotifier.ts': 'createMemoryNotifier',
};

const DEVELOPMENT_ONLY_TEXTS = [
    ...Object.values(MARKERS_BY_DEVELOPMENT_FILE),
    TEST_PASSWORD,
    'Harbor Lane',
    ...Object.values(SAMPLE_STAFF).flatMap(({ name, email }) => [name, email]),
];

test.for(readdirSync('dev/app'))('dev/app/%s has a marker to search the bundles for', (fileName) => {
    expect(MARKERS_BY_DEVELOPMENT_FILE).toHaveProperty([fileName]);
    expect(readFileSync(join('dev/app', fileName), 'utf8')).toContain(MARKERS_BY_DEVELOPMENT_FILE[fileName]);
});

test.for([
    ['web', 'web'],
    ['ios', 'phones'],
    ['android', 'phones'],
])('the %s bundle holds the app and no test login or stand-in', ([platform, exportName]) => {
    const directory = `packages/cuelamp-app/dist/${exportName}/_expo/static/js/${platform}`;
    const code = readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.js'))
        .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
        .join();

    expect(code.includes('Sign-in needs internet')).toBe(true);
    expect(DEVELOPMENT_ONLY_TEXTS.filter((text) => code.includes(text))).toEqual([]);
});
