import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
    createDuplicateIdRefusal,
    createRecord,
    findRecord,
    getRecord,
    receiptType,
    type Receipt,
} from '@cuelamp/core';
import type { ServerContext } from '../../../context';
import { runTransaction } from '../../../edits/transaction';
import { enqueueJob } from '../../../jobs/job';
import { readWorkspace } from '../../../storage/recordRead';
import { renderDocument } from './documents/documentRender';
import { getPageFileName } from './documents/pageImage';
import { ORIGINAL_FILE_NAME, saveReceiptFile } from './receiptFiles';
import { receiptFilesDeleteJob } from './receiptFilesDeleteJob';
import { receiptReadJob } from './receiptReadJob';

interface ReceiptUpload extends Pick<Receipt, 'id' | 'aiConsent' | 'uploadedBy'> {
    workspaceId: string;
    /** Holds the document as `ORIGINAL_FILE_NAME`, and receives its rendered pages. */
    uploadDirectory: string;
}

type StoredDocument = Pick<Receipt, 'fileKey' | 'fileHash' | 'mime' | 'pageNumbers'>;

/** Runs `work` with a temporary directory, which keeps uploads out of memory. */
export async function runInUploadDirectory<Result>(
    work: (uploadDirectory: string) => Promise<Result>,
): Promise<Result> {
    const uploadDirectory = await mkdtemp(join(tmpdir(), 'cuelamp-upload-'));
    try {
        return await work(uploadDirectory);
    } finally {
        await rm(uploadDirectory, { recursive: true, force: true });
    }
}

async function hashFile(path: string): Promise<string> {
    const hash = createHash('sha256');
    await pipeline(createReadStream(path), hash);
    return hash.digest('hex');
}

/** Returns the receipt of a concurrent upload with the same id, if that one committed first. */
function insertReceipt(context: ServerContext, upload: ReceiptUpload, document: StoredDocument): Promise<Receipt> {
    const { id, aiConsent, uploadedBy, workspaceId } = upload;
    return runTransaction(context, async (transaction) => {
        const workspace = await transaction.lockWorkspace(workspaceId);
        const existingReceipt = await workspace.read(findRecord(receiptType, id));
        if (existingReceipt) return existingReceipt;

        const change = createRecord(receiptType, {
            ...document,
            id,
            uploadedBy,
            uploadedAt: context.services.clock.getNow(),
            aiConsent,
            extracted: null,
            reviewed: null,
            status: aiConsent ? 'reading' : 'review',
            failure: null,
            expenseId: null,
        });
        await workspace.writeDecision('receipt.upload', { changes: [change], summary: 'Upload a receipt' }, uploadedBy);
        if (aiConsent)
            await enqueueJob(transaction, receiptReadJob, { workspaceId, receiptId: id, memberId: uploadedBy });
        return workspace.read(getRecord(receiptType, id));
    });
}

/** Files are saved before the record that refers to them, and removed when no record results. */
async function createReceipt(context: ServerContext, upload: ReceiptUpload, fileHash: string): Promise<Receipt> {
    const { uploadDirectory, workspaceId } = upload;
    const { mime, pageNumbers } = await renderDocument(join(uploadDirectory, ORIGINAL_FILE_NAME), uploadDirectory);
    const fileKey = `${workspaceId}/${randomUUID()}`;
    let receipt: Receipt | undefined;
    try {
        for (const fileName of [ORIGINAL_FILE_NAME, ...pageNumbers.map(getPageFileName)]) {
            await saveReceiptFile(context, fileKey, fileName, join(uploadDirectory, fileName));
        }
        receipt = await insertReceipt(context, upload, { fileKey, fileHash, mime, pageNumbers });
        return receipt;
    } finally {
        if (receipt?.fileKey !== fileKey) await enqueueJob(context, receiptFilesDeleteJob, { fileKey });
    }
}

/** Idempotent: the same id and file return the stored receipt. The same id with another file is refused. */
export async function storeReceipt(context: ServerContext, upload: ReceiptUpload): Promise<Receipt> {
    const fileHash = await hashFile(join(upload.uploadDirectory, ORIGINAL_FILE_NAME));
    const receipt =
        (await readWorkspace(context.database, upload.workspaceId, findRecord(receiptType, upload.id))) ??
        (await createReceipt(context, upload, fileHash));
    if (receipt.fileHash !== fileHash) throw createDuplicateIdRefusal();
    return receipt;
}
