import { stringify } from 'csv-stringify/sync';

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

export type CsvRow = (string | number | null)[];

/**
 * Renders `rows`, header first, for a spreadsheet. A string never becomes a formula. A number is written with
 * two decimals and stays numeric when negative, so pass an amount as `cents / 100`. Null is an empty cell.
 */
export function renderCsv(rows: CsvRow[]): string {
    return stringify(rows, {
        bom: true,
        record_delimiter: 'windows',
        quoted_match: /[\r\n]/,
        escape_formulas: true,
        cast: { number: (value) => value.toFixed(2) },
    });
}
