import { z } from 'zod';
import { defineDownload, defineWorkspaceEndpoint } from '../../api/endpoint';
import { idSchema, LIMITS } from '../../fields';
import { Refusal } from '../../refusal';
import { canEditExpenses } from './expense';
import { receiptSchema, type Receipt } from './receipt';

/** The text parts of an upload. The document is the part named "file". */
export const receiptUploadFieldsSchema = z.object({
    id: idSchema,
    aiConsent: z.stringbool('Expected true or false.'),
});

/** The body is multipart. Sending the same id and file again returns the receipt that was already stored. */
export const receiptUploadEndpoint = defineWorkspaceEndpoint({
    title: 'Upload a receipt',
    method: 'POST',
    path: 'receipts',
    input: z.object({}),
    output: receiptSchema,
    isAllowed: canEditExpenses,
});

export const receiptFileDownload = defineDownload({
    title: 'Download a receipt as it was uploaded',
    path: 'receipts/:id/file',
    input: z.object({ id: idSchema }),
    isAllowed: canEditExpenses,
});

export const receiptPageDownload = defineDownload({
    title: 'Download one page of a receipt as a JPEG',
    path: 'receipts/:id/preview',
    input: z.object({ id: idSchema, page: z.coerce.number().int().min(1).max(LIMITS.receiptPages).default(1) }),
    isAllowed: canEditExpenses,
});

const FILE_EXTENSIONS: Record<Receipt['mime'], string> = {
    'image/jpeg': 'jpg',
    'image/png': 'png',
    'application/pdf': 'pdf',
};

export function getReceiptFileName({ id, mime }: Receipt): string {
    return `receipt-${id.slice(0, 8)}.${FILE_EXTENSIONS[mime]}`;
}

const RECEIPT_FILE_ERRORS = {
    invalid_upload: [400, 'Send a complete multipart form with id, aiConsent and one file.'],
    empty_file: [400, 'This file is empty. Choose another.'],
    unsupported_file: [400, 'This file isn’t a JPEG, PNG or PDF. Choose another.'],
    damaged_file: [400, 'This file is damaged or incomplete. Save or photograph it again.'],
    protected_file: [400, 'This PDF needs a password. Save a copy without one and choose that.'],
    complex_file: [400, 'This file took too long to open. Try a photo or a screenshot of it.'],
    too_large: [413, 'A receipt can be at most 10 MB.'],
    too_many_pixels: [413, 'A receipt can be at most 100 megapixels.'],
    too_many_pages: [413, `A receipt can have at most ${LIMITS.receiptPages} pages.`],
    storage_unavailable: [503, 'The studio’s file storage isn’t working right now. Try again in a moment.'],
} as const;
export type ReceiptFileErrorCode = keyof typeof RECEIPT_FILE_ERRORS;

export function createReceiptFileRefusal(code: ReceiptFileErrorCode): Refusal {
    const [status, message] = RECEIPT_FILE_ERRORS[code];
    return new Refusal(code, message, { status, field: 'file' });
}
