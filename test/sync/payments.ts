import { randomUUID } from 'node:crypto';

export function buildCashPayment(invoiceId: string, amount: number) {
    return { id: randomUUID(), invoiceId, amount, method: 'cash', date: '2026-12-01' } as const;
}
