import type { Settings } from '../../settings';

export type ReceiptReader = object;

export function createReceiptReader(_settings: NonNullable<Settings['reader']>): ReceiptReader {
    return {};
}
