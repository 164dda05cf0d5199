import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from './fileStore';

export function createDirectoryFileStore(rootDirectory: string): FileStore {
    return {
        async saveFile(key, sourcePath) {
            const path = join(rootDirectory, key);
            await mkdir(dirname(path), { recursive: true, mode: 0o700 });
            await pipeline(createReadStream(sourcePath), createWriteStream(path, { mode: 0o600, flush: true }));
        },
        async openFile(key) {
            const fileHandle = await open(join(rootDirectory, key));
            return fileHandle.createReadStream();
        },
        deleteDirectory: (directoryKey) => rm(join(rootDirectory, directoryKey), { recursive: true, force: true }),
    };
}
