import { Refusal, type ReceiptConsent } from '@cuelamp/core';
import type { ServerContext } from '../../../context';

export async function readReceiptConsent(
    { database, settings }: ServerContext,
    userId: string,
): Promise<ReceiptConsent> {
    const readerName = settings.reader?.READER_NAME ?? null;
    const consent = await database
        .selectFrom('receiptConsents')
        .selectAll()
        .where('userId', '=', userId)
        .executeTakeFirst();
    return { readerName, grantedAt: consent?.readerName === readerName ? consent.grantedAt : null };
}

export async function grantReceiptConsent(
    { database, settings, services }: ServerContext,
    userId: string,
    readerName: string,
): Promise<ReceiptConsent> {
    if (readerName !== settings.reader?.READER_NAME) {
        throw new Refusal('reader_changed', `This server doesn’t send receipts to ${readerName}.`, {
            field: 'readerName',
        });
    }
    const consent = { readerName, grantedAt: services.clock.getNow() };
    await database
        .insertInto('receiptConsents')
        .values({ userId, ...consent })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(consent))
        .execute();
    return consent;
}

export async function revokeReceiptConsent(context: ServerContext, userId: string): Promise<ReceiptConsent> {
    await context.database.deleteFrom('receiptConsents').where('userId', '=', userId).execute();
    return readReceiptConsent(context, userId);
}
