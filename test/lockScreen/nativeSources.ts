import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const APP_DIRECTORY = fileURLToPath(new URL('../../packages/cuelamp-app', import.meta.url));
export const MODULE_DIRECTORY = join(APP_DIRECTORY, 'modules/shift-lock-screen');
const SOURCE_DIRECTORIES = [
    join(MODULE_DIRECTORY, 'ios'),
    join(MODULE_DIRECTORY, 'android/src'),
    join(APP_DIRECTORY, 'targets'),
];

export function listNativeSourcePaths(): string[] {
    return SOURCE_DIRECTORIES.flatMap((directory) =>
        readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((relativePath) =>
            join(directory, relativePath),
        ),
    ).filter((path) => /\.(swift|kt)$/.test(path));
}

export function readNativeSource(fileName: string): string {
    const path = listNativeSourcePaths().find((candidate) => basename(candidate) === fileName);
    if (!path) throw new Error(`No native source file is named ${fileName}`);
    return readFileSync(path, 'utf8');
}
