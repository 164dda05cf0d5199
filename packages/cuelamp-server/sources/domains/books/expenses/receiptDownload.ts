import {
    createNotFoundRefusal,
    readVisibleRecord,
    receiptType,
    getReceiptFileName,
    type ReadContext,
    type Receipt,
} from '@cuelamp/core';
import type { ServerContext } from '../../../context';
import { readWorkspace } from '../../../storage/recordRead';
import { getPageFileName } from './documents/pageImage';
import { openReceiptFile, ORIGINAL_FILE_NAME } from './receiptFiles';

function readVisibleReceipt({ database }: ServerContext, readContext: ReadContext, id: string): Promise<Receipt> {
    return readWorkspace(database, readContext.workspaceId, readVisibleRecord(receiptType, id, readContext));
}

export async function downloadReceiptFile(context: ServerContext, readContext: ReadContext, id: string) {
    const receipt = await readVisibleReceipt(context, readContext, id);
    const body = await openReceiptFile(context, receipt, ORIGINAL_FILE_NAME);
    return { fileName: getReceiptFileName(receipt), contentType: receipt.mime, body };
}

export async function downloadReceiptPage(
    context: ServerContext,
    readContext: ReadContext,
    id: string,
    pageNumber: number,
) {
    const receipt = await readVisibleReceipt(context, readContext, id);
    if (!receipt.pageNumbers.includes(pageNumber)) throw createNotFoundRefusal('page');
    const fileName = getPageFileName(pageNumber);
    return { fileName, contentType: 'image/jpeg', body: await openReceiptFile(context, receipt, fileName) };
}
