import { z } from 'zod';
import { dateSchema, flagSchema, idSchema, instantSchema, nameSchema } from '../../fields';
import { centsSchema } from '../../money/amounts';
import { defineList } from '../../records/list';
import { buildIsSetCondition } from '../../records/query';
import { baseRecordSchema, defineRecordType } from '../../records/recordType';
import { canEditExpenses, expenseSchema } from './expense';

const RECEIPT_MIME_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;
export const receiptMimeSchema = z.enum(RECEIPT_MIME_TYPES);

/** What the reader found in a document. A field is null when it was missing or invalid. */
const extractedDetailsSchema = z.object({
    vendor: nameSchema.nullable(),
    date: dateSchema.nullable(),
    /** In hundredths of `currency`, like `tax`. */
    total: centsSchema.nullable(),
    tax: centsSchema.nullable(),
    category: nameSchema.nullable(),
    /** An ISO 4217 code. */
    currency: z.string().nullable(),
});
export type ExtractedDetails = z.infer<typeof extractedDetailsSchema>;

export const reviewedDetailsSchema = expenseSchema.pick({ vendor: true, date: true, amount: true, tax: true });
export type ReviewedDetails = z.infer<typeof reviewedDetailsSchema>;

const readFailureSchema = z.enum([
    'no_reader',
    'no_consent',
    'unavailable',
    'timeout',
    'rejected',
    'refused',
    'invalid_reply',
    'unreadable',
]);
export type ReceiptReadFailure = z.infer<typeof readFailureSchema>;

const fileHashSchema = z.hash('sha256');

export const receiptSchema = baseRecordSchema.extend({
    /** The directory in the file store that holds the original and its rendered pages. */
    fileKey: z.string(),
    fileHash: fileHashSchema,
    mime: receiptMimeSchema,
    /** The pages that were rendered for preview and reading, from 1. The last one is the document's last. */
    pageNumbers: z.array(z.int()),
    uploadedBy: idSchema,
    uploadedAt: instantSchema,
    aiConsent: z.boolean(),
    extracted: extractedDetailsSchema.nullable(),
    /** What a person confirmed when the receipt was last matched, in dollars. */
    reviewed: reviewedDetailsSchema.nullable(),
    /** "uploading" is never stored: the record is created once the whole file is. */
    status: z.enum(['uploading', 'reading', 'review', 'matched', 'failed']),
    /** Set while `status` is "failed". */
    failure: readFailureSchema.nullable(),
    expenseId: idSchema.nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const receiptType = defineRecordType({
    collection: 'receipts',
    label: 'receipt',
    schema: receiptSchema,
    getReadFilter: ({ actor }) => (canEditExpenses(actor) ? {} : null),
});

export const receiptList = defineList({
    recordType: receiptType,
    params: z.object({ matched: flagSchema, fileHash: fileHashSchema }).partial(),
    buildQuery: ({ matched, fileHash }) => ({
        where: { fileHash, expenseId: buildIsSetCondition(matched) },
        orderBy: { field: 'uploadedAt', direction: 'desc' },
    }),
});

/** What is known about a purchase so far. */
export interface ReceiptDetails {
    vendor: string | null;
    date: string | null;
    /** In dollar cents, like `tax`. */
    amount: number | null;
    tax: number | null;
}

/** Returns the currency of the document when it is not US dollars. */
export function getForeignCurrency({ extracted }: Pick<Receipt, 'extracted'>): string | undefined {
    return extracted?.currency && extracted.currency !== 'USD' ? extracted.currency : undefined;
}

/** Prefers reviewed values to extracted ones. Amounts in another currency are left out, so they never pass as dollars. */
export function getReceiptDetails({ extracted, reviewed }: Pick<Receipt, 'extracted' | 'reviewed'>): ReceiptDetails {
    if (reviewed) return reviewed;
    if (!extracted) return { vendor: null, date: null, amount: null, tax: null };
    const { vendor, date, total, tax } = extracted;
    if (getForeignCurrency({ extracted })) return { vendor, date, amount: null, tax: null };
    return { vendor, date, amount: total, tax };
}
