import type { BankFailure } from '@cuelamp/core';

/** A failed request to the provider. `message` never contains a URL or a response body, so it is safe to log. */
export class BankError extends Error {
    readonly failure: BankFailure;

    constructor(failure: BankFailure, message: string) {
        super(message);
        this.name = 'BankError';
        this.failure = failure;
    }
}
