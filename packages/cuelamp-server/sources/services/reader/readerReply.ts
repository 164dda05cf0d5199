import {
    amountTextSchema,
    createTextSchema,
    dateSchema,
    nameSchema,
    normalizeCategory,
    SUGGESTED_EXPENSE_CATEGORIES,
    type ExtractedDetails,
} from '@cuelamp/core';
import { z } from 'zod';
import { ReaderError } from './readerError';

const MAX_CURRENCY_LENGTH = 20;
const DOLLAR_SYMBOLS = ['$', 'US$'];

const choiceSchema = z.object({
    finish_reason: z.string().nullish(),
    message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

/** One invalid field does not discard the others: the user fills it in during review. */
function nullIfInvalid<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
    return schema.nullable().catch(null);
}

const amountSchema = z.union([z.string(), z.number().transform(String)]).pipe(amountTextSchema);
const currencySchema = createTextSchema(MAX_CURRENCY_LENGTH)
    .min(1)
    .toUpperCase()
    .transform((currency) => (DOLLAR_SYMBOLS.includes(currency) ? 'USD' : currency));
const categorySchema = nameSchema
    .transform((text) => normalizeCategory(text))
    .pipe(z.enum(SUGGESTED_EXPENSE_CATEGORIES));

const detailsSchema = z.object({
    vendor: nullIfInvalid(nameSchema.transform((vendor) => vendor.replace(/\s+/g, ' '))),
    date: nullIfInvalid(dateSchema),
    total: nullIfInvalid(amountSchema),
    tax: nullIfInvalid(amountSchema),
    category: nullIfInvalid(categorySchema),
    currency: nullIfInvalid(currencySchema),
});

function parseJson<Output>(schema: z.ZodType<Output>, text: string, sourceName: string): Output {
    try {
        return schema.parse(JSON.parse(text));
    } catch {
        throw new ReaderError('invalid_reply', `The ${sourceName} is not JSON of the expected shape`);
    }
}

/** Parses the untrusted body of a chat completion, or throws a `ReaderError`. */
export function parseReaderReply(body: string): ExtractedDetails {
    const [{ finish_reason: finishReason, message }] = parseJson(completionSchema, body, 'response body').choices;
    if (message.refusal) throw new ReaderError('refused', 'message.refusal is set');
    if (finishReason === 'content_filter') throw new ReaderError('refused', 'finish_reason is "content_filter"');
    if (finishReason === 'length') throw new ReaderError('invalid_reply', 'finish_reason is "length"');

    // A server that ignores response_format may wrap the object in a Markdown code block.
    const content = (message.content ?? '').trim().replace(/^```(?:json)?|```$/g, '');
    const details = parseJson(detailsSchema, content, 'message content');
    if (details.vendor === null && details.total === null) {
        throw new ReaderError('unreadable', 'The message content has neither a vendor nor a total');
    }
    return details;
}
