import { z } from 'zod';
import { LIMITS, noteSchema } from '../fields';
import { createInvalidInputRefusal, Refusal } from '../refusal';
import { PORT_LIMIT_MESSAGE } from './port';

const ENTRY_SEPARATOR = /[,;\n\t]/;
const DASH = String.raw` ?(?:[-\u2010-\u2015\u2212~…]+|\.{2,}|to|thru|through) ?`;
/** "1-24", "01 – 24" or "1 to 24". */
const RANGE = new RegExp(String.raw`(\d+)${DASH}(\d+)`, 'i');
/** The start of a range that repeats its name, such as "Line 1 – Line 24". */
const REPEATED_NAME = new RegExp(String.raw`^(.*\D)(\d+)${DASH}\1(?=\d)`, 'i');
/** The comma in "1-1,024", which separates digits and not entries. */
const THOUSANDS_COMMA = new RegExp(String.raw`(\d${DASH}\d{1,2}),(\d{3})(?!\d|${DASH})`, 'gi');

/** Expands one entry, such as "Line 1-24" or "Word clock". Leading zeros of the first number set the width. */
function expandEntry(entry: string): string[] {
    const shortEntry = entry.replace(REPEATED_NAME, '$1$2-');
    const [prefix = '', firstDigits, lastDigits, suffix = '', ...rest] = shortEntry.split(RANGE);
    if (!firstDigits || !lastDigits) return [entry];
    if (rest.length > 0) throw createInvalidInputRefusal(`“${entry}” has two ranges. Put a comma between them.`);

    const [first, last] = [Number(firstDigits), Number(lastDigits)];
    if (last < first) throw createInvalidInputRefusal(`“${entry}” runs backwards. Put the lower number first.`);
    if (last - first >= LIMITS.portsPerDevice)
        throw createInvalidInputRefusal(`“${entry}” is too many. ${PORT_LIMIT_MESSAGE}`);
    return Array.from(
        { length: last - first + 1 },
        (_, index) => prefix + String(first + index).padStart(firstDigits.length, '0') + suffix,
    );
}

function findDuplicateLabel(labels: string[]): string | undefined {
    const lowercaseLabels = labels.map((label) => label.toLowerCase());
    return labels.find((label, index) => lowercaseLabels.indexOf(label.toLowerCase()) < index);
}

/** Reads a list of names and ranges, such as "Line 1–24, Mix L, Mix R". Throws a `Refusal` that says what is wrong. */
export function parsePortLabels(text: string): string[] {
    const entries = text
        .replace(THOUSANDS_COMMA, '$1$2')
        .split(ENTRY_SEPARATOR)
        .map((entry) => entry.replace(/\s+/g, ' ').trim())
        .filter((entry) => entry !== '');
    const labels: string[] = [];
    for (const entry of entries) {
        if (entry.length > LIMITS.nameLength)
            throw createInvalidInputRefusal(`Use at most ${LIMITS.nameLength} characters for each name.`);
        labels.push(...expandEntry(entry));
        if (labels.length > LIMITS.portsPerDevice) throw createInvalidInputRefusal(PORT_LIMIT_MESSAGE);
    }
    const duplicateLabel = findDuplicateLabel(labels);
    if (duplicateLabel) throw createInvalidInputRefusal(`“${duplicateLabel}” is listed twice.`);
    return labels;
}

/** A form field that holds text for `parsePortLabels`. */
export const portLabelsSchema = noteSchema.transform((text, context) => {
    try {
        return parsePortLabels(text);
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        context.addIssue(error.message);
        return z.NEVER;
    }
});
