import type { ReceiptReadFailure } from '@cuelamp/core';

/** A read that produced no details. `message` is for the log and never holds the document's content. */
export class ReaderError extends Error {
    /** Only "unavailable" is worth retrying. */
    readonly failure: ReceiptReadFailure;
    /** The delay that the reader asked for. */
    readonly retryAfterMs: number | undefined;

    constructor(failure: ReceiptReadFailure, message: string, options: ErrorOptions & { retryAfterMs?: number } = {}) {
        super(message, options);
        this.failure = failure;
        this.retryAfterMs = options.retryAfterMs;
    }
}
