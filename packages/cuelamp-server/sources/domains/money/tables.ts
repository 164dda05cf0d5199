import type { Invoice, Payment } from '@cuelamp/core';

declare module '../../storage/database' {
    interface Tables {
        invoices: RecordRow<Invoice>;
        payments: RecordRow<Payment>;
    }
}
