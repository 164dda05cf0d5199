import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
    createReceiptFileRefusal,
    LIMITS,
    parseInput,
    receiptUploadFieldsSchema,
    type ReadContext,
    type Receipt,
} from '@cuelamp/core';
import type { FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../../context';
import { ORIGINAL_FILE_NAME, rethrowStorageError } from './receiptFiles';
import { runInUploadDirectory, storeReceipt } from './receiptStore';

const MULTIPART_LIMITS = { fileSize: LIMITS.receiptBytes, files: 1, fields: 10, fieldSize: 1024 };
/** The largest file, plus an allowance for the text fields and part headers. */
const MAX_BODY_BYTES = LIMITS.receiptBytes + 64 * 1024;

export const RECEIPT_UPLOAD_ROUTE_SCHEMA: FastifySchema = {
    consumes: ['multipart/form-data'],
    body: receiptUploadFieldsSchema.extend({ file: z.file().max(LIMITS.receiptBytes) }),
};

/** Streams the file part to `targetPath` and returns the text fields. The parts may come in any order. */
async function receiveParts(request: FastifyRequest, targetPath: string): Promise<Record<string, unknown>> {
    if (request.raw.destroyed) throw new Error('The client disconnected before the body was read');
    const fields = new Map<string, unknown>();
    let hasFile = false;
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
        if (part.type === 'field') {
            fields.set(part.fieldname, part.value);
        } else {
            // Unlike stream.pipeline, writeFile also settles when the parser destroys a part that has already ended.
            await writeFile(targetPath, part.file);
            if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
            hasFile = true;
        }
    }
    if (!hasFile) throw new Error('The multipart body has no file part');
    return Object.fromEntries(fields);
}

function rethrowReceiveError(error: NodeJS.ErrnoException, context: ServerContext): never {
    if (error.syscall === 'open' || error.syscall === 'write') rethrowStorageError(error, context);
    throw createReceiptFileRefusal(error.code === 'FST_REQ_FILE_TOO_LARGE' ? 'too_large' : 'invalid_upload');
}

export function handleReceiptUpload(
    context: ServerContext,
    request: FastifyRequest,
    { workspaceId, actor }: ReadContext,
): Promise<Receipt> {
    if (Number(request.headers['content-length']) > MAX_BODY_BYTES) throw createReceiptFileRefusal('too_large');
    return runInUploadDirectory(async (uploadDirectory) => {
        const fields = await receiveParts(request, join(uploadDirectory, ORIGINAL_FILE_NAME)).catch(
            (error: NodeJS.ErrnoException) => rethrowReceiveError(error, context),
        );
        const { id, aiConsent } = parseInput(receiptUploadFieldsSchema, fields);
        return storeReceipt(context, { id, aiConsent, workspaceId, uploadedBy: actor.memberId, uploadDirectory });
    });
}
