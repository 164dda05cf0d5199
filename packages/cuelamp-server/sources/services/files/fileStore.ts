import type { Readable } from 'node:stream';
import type { Settings } from '../../settings';
import { createDirectoryFileStore } from './directoryFileStore';
import { createS3FileStore } from './s3FileStore';

/** Keys are slash-separated paths that start with a workspace id. The server builds them; they never hold user input. */
export interface FileStore {
    /** Stores a copy of the local file at `sourcePath`. It is durable when the promise resolves. */
    saveFile(key: string, sourcePath: string): Promise<void>;
    /** Rejects when `key` does not exist. */
    openFile(key: string): Promise<Readable>;
    /** Deletes every file under `directoryKey`. It succeeds when there are none. */
    deleteDirectory(directoryKey: string): Promise<void>;
}

export function createFileStore(settings: Pick<Settings, 's3' | 'FILES_DIR'>): FileStore {
    return settings.s3 ? createS3FileStore(settings.s3) : createDirectoryFileStore(settings.FILES_DIR);
}
