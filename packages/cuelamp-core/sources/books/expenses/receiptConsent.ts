import { z } from 'zod';
import { defineEndpoint } from '../../api/endpoint';
import { instantSchema, nameSchema } from '../../fields';

const CONSENT_PATH = 'account/receipt-consent';

const receiptConsentSchema = z.object({
    /** Who receives the documents, or null when no reader is set up. */
    readerName: z.string().nullable(),
    /** Null unless the user has consented to this recipient. */
    grantedAt: instantSchema.nullable(),
});
export type ReceiptConsent = z.infer<typeof receiptConsentSchema>;

export const receiptConsentEndpoint = defineEndpoint({
    title: 'Read your consent to receipt reading',
    method: 'GET',
    path: CONSENT_PATH,
    input: z.object({}),
    output: receiptConsentSchema,
});

/** `readerName` is the recipient that the dialog showed. Consent holds only while the server uses that name. */
export const receiptConsentGrantEndpoint = defineEndpoint({
    title: 'Allow receipt reading',
    method: 'PUT',
    path: CONSENT_PATH,
    input: z.object({ readerName: nameSchema }),
    output: receiptConsentSchema,
});

export const receiptConsentRevokeEndpoint = defineEndpoint({
    title: 'Stop allowing receipt reading',
    method: 'DELETE',
    path: CONSENT_PATH,
    input: z.object({}),
    output: receiptConsentSchema,
});
