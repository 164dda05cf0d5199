import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../dev/sample/studioBuilder';
import { SAMPLE_STAFF } from '../../dev/sample/team';

const DEVELOPMENT_ONLY_TEXTS = [
    TEST_PASSWORD,
    'Harbor Lane',
    ...Object.values(SAMPLE_STAFF).flatMap(({ name, email }) => [name, email]),
];

test.for([
    ['web', 'web'],
    ['ios', 'phones'],
    ['android', 'phones'],
])('the %s bundle holds the app and no test login or stand-in', ([platform, exportName]) => {
    const directory = `packages/cuelamp-app/dist/${exportName}/_expo/static/js/${platform}`;
    const code = readdirSync(directory)
        .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
        .join();

    expect(code.includes('Sign-in needs internet')).toBe(true);
    expect(DEVELOPMENT_ONLY_TEXTS.filter((text) => code.includes(text))).toEqual([]);
});
