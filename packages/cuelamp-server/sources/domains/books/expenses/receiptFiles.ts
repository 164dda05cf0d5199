import type { Readable } from 'node:stream';
import { createReceiptFileRefusal, type Receipt } from '@cuelamp/core';
import type { ServerContext } from '../../../context';

export const ORIGINAL_FILE_NAME = 'original';

export function rethrowStorageError(error: unknown, { logger }: ServerContext): never {
    logger.error({ err: error }, 'File storage failed');
    throw createReceiptFileRefusal('storage_unavailable');
}

export function saveReceiptFile(
    context: ServerContext,
    fileKey: string,
    fileName: string,
    sourcePath: string,
): Promise<void> {
    return context.services.files
        .saveFile(`${fileKey}/${fileName}`, sourcePath)
        .catch((error: unknown) => rethrowStorageError(error, context));
}

export function openReceiptFile(context: ServerContext, { fileKey }: Receipt, fileName: string): Promise<Readable> {
    return context.services.files
        .openFile(`${fileKey}/${fileName}`)
        .catch((error: unknown) => rethrowStorageError(error, context));
}
