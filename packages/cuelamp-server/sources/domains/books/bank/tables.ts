import type { BankAccount, BankConnection, BankTransaction } from '@cuelamp/core';
import type { JSONColumnType } from 'kysely';

declare module '../../../storage/database' {
    interface Tables {
        bankConnections: RecordRow<BankConnection> & {
            /** Null while disconnected. */
            encryptedAccessUrl: string | null;
            /** The time of the latest import for which the provider reported no error. */
            completeThrough: string | null;
            /** The instants of recent requests to the provider. */
            requestTimes: JSONColumnType<string[]>;
        };
        bankAccounts: RecordRow<BankAccount>;
        bankTransactions: RecordRow<BankTransaction>;
    }
}
