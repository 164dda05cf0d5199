import type { BankAccount, BankConnection, BankTransaction } from '@cuelamp/core';
import type { JSONColumnType } from 'kysely';

declare module '../../../storage/database' {
    interface Tables {
        bankConnections: RecordRow<BankConnection> & {
            /** Null while disconnected. */
            encryptedAccessUrl: string | null;
            /** Imports start before this instant. It advances when the provider reports no error. */
            completeThrough: string | null;
            /** The instants of recent requests to the provider. */
            requestTimes: JSONColumnType<string[]>;
        };
        bankAccounts: RecordRow<BankAccount>;
        bankTransactions: RecordRow<BankTransaction>;
    }
}
