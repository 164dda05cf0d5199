import type { Settings } from '../../settings';

export type FileStore = object;

export function createFileStore(_settings: Settings): FileStore {
    return {};
}
