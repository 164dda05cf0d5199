import { buffer as readToBuffer } from 'node:stream/consumers';
import {
    findRecord,
    getRecord,
    memberType,
    MINUTE_MS,
    receiptType,
    SECOND_MS,
    toInstant,
    updateRecord,
    type ExtractedDetails,
    type Receipt,
    type RecordPatch,
} from '@cuelamp/core';
import type { ServerContext } from '../../../context';
import { runTransaction } from '../../../edits/transaction';
import { defineJob, enqueueJob, type Job } from '../../../jobs/job';
import { ReaderError } from '../../../services/reader/readerError';
import { readWorkspace } from '../../../storage/recordRead';
import { getPageFileName } from './documents/pageImage';
import { readReceiptConsent } from './receiptConsent';
import { openReceiptFile } from './receiptFiles';

/** The delay before each retry when the reader sends no Retry-After header. */
const RETRY_DELAYS_MS = [0, 4 * SECOND_MS, 15 * SECOND_MS];
/** A longer Retry-After fails the read, because the user is waiting for it. */
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

interface ReadPayload {
    workspaceId: string;
    receiptId: string;
    /** The member who asked for the read. Their consent is checked before every request. */
    memberId: string;
    retryCount?: number;
}

async function hasConsent(context: ServerContext, { workspaceId, memberId }: ReadPayload): Promise<boolean> {
    const { userId } = await readWorkspace(context.database, workspaceId, getRecord(memberType, memberId));
    return userId !== null && (await readReceiptConsent(context, userId)).grantedAt !== null;
}

async function extractDetails(
    context: ServerContext,
    payload: ReadPayload,
    receipt: Receipt,
): Promise<ExtractedDetails> {
    const { reader } = context.services;
    if (!reader) throw new ReaderError('no_reader', 'READER_URL is not set');
    const jpegPages: Buffer[] = [];
    for (const pageNumber of receipt.pageNumbers) {
        jpegPages.push(await readToBuffer(await openReceiptFile(context, receipt, getPageFileName(pageNumber))));
    }
    if (!(await hasConsent(context, payload))) {
        throw new ReaderError('no_consent', `Member ${payload.memberId} has no stored consent`);
    }
    return reader.readReceipt(jpegPages);
}

/** Discards the result when the receipt was matched or deleted during the read. */
function finishRead(
    context: ServerContext,
    { workspaceId, receiptId }: ReadPayload,
    result: RecordPatch<Receipt>,
): Promise<void> {
    return runTransaction(context, async (transaction) => {
        const workspace = await transaction.lockWorkspace(workspaceId);
        const receipt = await workspace.read(findRecord(receiptType, receiptId));
        if (receipt?.status !== 'reading') return;
        await workspace.writeDecision('receipt.finishRead', {
            changes: [updateRecord(receiptType, receipt, result)],
            summary: 'Read a receipt',
        });
    });
}

/** Returns undefined when the read must not be retried. */
function getRetryDelayMs({ failure, retryAfterMs }: ReaderError, retryCount: number): number | undefined {
    const defaultDelayMs = RETRY_DELAYS_MS[retryCount];
    if (failure !== 'unavailable' || defaultDelayMs === undefined) return undefined;
    const delayMs = retryAfterMs ?? defaultDelayMs;
    return delayMs <= MAX_RETRY_DELAY_MS ? delayMs : undefined;
}

async function handleReaderError(context: ServerContext, payload: ReadPayload, error: ReaderError): Promise<void> {
    const { receiptId, retryCount = 0 } = payload;
    const retryDelayMs = getRetryDelayMs(error, retryCount);
    context.logger.warn({ err: error, receiptId, retryDelayMs }, 'Receipt read failed');
    if (retryDelayMs === undefined) return finishRead(context, payload, { status: 'failed', failure: error.failure });
    // The queue compares runAt with real time, not with services.clock.
    const runAt = retryDelayMs > 0 ? toInstant(Date.now() + retryDelayMs) : undefined;
    await enqueueJob(context, receiptReadJob, { ...payload, retryCount: retryCount + 1 }, { runAt });
}

/** The queue's own attempts cover a failed file store and a crashed server. */
export const receiptReadJob: Job<ReadPayload> = defineJob({
    name: 'receipt_read',
    maxAttempts: 4,
    async run(payload, context, { isLastAttempt }) {
        const receipt = await readWorkspace(
            context.database,
            payload.workspaceId,
            findRecord(receiptType, payload.receiptId),
        );
        if (receipt?.status !== 'reading') return;
        try {
            const extracted = await extractDetails(context, payload, receipt);
            await finishRead(context, payload, { status: 'review', extracted });
        } catch (error) {
            if (error instanceof ReaderError) return handleReaderError(context, payload, error);
            if (isLastAttempt) await finishRead(context, payload, { status: 'failed', failure: 'unavailable' });
            throw error;
        }
    },
});
