import { fileURLToPath } from 'node:url';

export type PdfDocument = PDFKit.PDFDocument;

// US Letter, in points.
export const PAGE_MARGIN = 54;
export const CONTENT_WIDTH = 612 - 2 * PAGE_MARGIN;

export const PDF_COLORS = {
    text: '#111114',
    secondary: '#66666C',
    divider: '#E6E6EA',
    fill: '#F2F2F7',
    red: '#CE2418',
    green: '#1B7A36',
};
export type PdfColor = keyof typeof PDF_COLORS;

// The figures of IBM Plex Sans are tabular, so columns of amounts align without a monospaced font.
const REGULAR_FONT = fileURLToPath(new URL('fonts/IBMPlexSans_400Regular.ttf', import.meta.url));
const SEMIBOLD_FONT = fileURLToPath(new URL('fonts/IBMPlexSans_600SemiBold.ttf', import.meta.url));

const TEXT_STYLES = {
    title: { font: SEMIBOLD_FONT, size: 22, color: 'text' },
    heading: { font: SEMIBOLD_FONT, size: 13, color: 'text' },
    body: { font: REGULAR_FONT, size: 10, color: 'text' },
    strong: { font: SEMIBOLD_FONT, size: 10, color: 'text' },
    detail: { font: REGULAR_FONT, size: 10, color: 'secondary' },
    label: { font: SEMIBOLD_FONT, size: 8, color: 'secondary' },
    footer: { font: REGULAR_FONT, size: 8, color: 'secondary' },
} as const;
export type PdfTextStyle = keyof typeof TEXT_STYLES;

export function applyTextStyle(document: PdfDocument, styleName: PdfTextStyle, color?: PdfColor): PdfDocument {
    const style = TEXT_STYLES[styleName];
    return document
        .font(style.font)
        .fontSize(style.size)
        .fillColor(PDF_COLORS[color ?? style.color]);
}

/** Replaces each run of whitespace and control characters with one space. */
export function toSingleLine(text: string): string {
    return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

/** Starts a new page unless `height` points fit below the cursor. Returns whether it did. */
export function ensureSpace(document: PdfDocument, height: number): boolean {
    if (document.y + height <= document.page.maxY()) return false;
    document.addPage();
    return true;
}
