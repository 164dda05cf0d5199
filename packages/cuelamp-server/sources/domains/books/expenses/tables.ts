import type { Expense, Receipt } from '@cuelamp/core';

declare module '../../../storage/database' {
    interface Tables {
        expenses: RecordRow<Expense>;
        receipts: RecordRow<Receipt>;
        receiptConsents: { userId: string; readerName: string; grantedAt: string };
    }
}
