import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {
    applyTextStyle,
    CONTENT_WIDTH,
    PAGE_MARGIN,
    toSingleLine,
    type PdfDocument,
    type PdfTextStyle,
} from './pdfStyle';

export type { PdfDocument } from './pdfStyle';
export { drawTable, type PdfColumn, type PdfTable } from './pdfTable';

const FOOTER_HEIGHT = 18;
const PAGE_NUMBER_WIDTH = 80;
const HEADING_GAP = 20;
const PARAGRAPH_GAP = 10;

interface PdfOptions {
    /** The title in the file's metadata. */
    title: string;
    /** Printed on every page, opposite the page number. */
    footer: string;
}

function drawFooters(document: PdfDocument, footer: string): void {
    const pageCount = document.bufferedPageRange().count;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        document.switchToPage(pageIndex);
        const top = document.page.height - PAGE_MARGIN;
        // An explicit height keeps pdfkit from starting a new page for text inside the bottom margin.
        const height = applyTextStyle(document, 'footer').currentLineHeight(true);
        document.text(toSingleLine(footer), PAGE_MARGIN, top, {
            width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
            height,
            ellipsis: true,
        });
        document.text(`Page ${pageIndex + 1} of ${pageCount}`, PAGE_MARGIN, top, {
            width: CONTENT_WIDTH,
            height,
            align: 'right',
        });
    }
}

/** Renders a US Letter document. `drawContent` draws from the top of the first page. */
export function renderPdf(
    { title, footer }: PdfOptions,
    drawContent: (document: PdfDocument) => void,
): Promise<Buffer> {
    const document = new PDFDocument({
        size: 'LETTER',
        margins: { top: PAGE_MARGIN, left: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN + FOOTER_HEIGHT },
        bufferPages: true,
        lang: 'en-US',
        displayTitle: true,
        info: { Title: toSingleLine(title), Creator: 'Cuelamp' },
    });
    drawContent(document);
    drawFooters(document, footer);
    document.end();
    return buffer(document);
}

export function drawHeading(document: PdfDocument, { title, subtitle }: { title: string; subtitle?: string }): void {
    applyTextStyle(document, 'title').text(toSingleLine(title), PAGE_MARGIN, document.y, { width: CONTENT_WIDTH });
    if (subtitle) applyTextStyle(document, 'detail').text(toSingleLine(subtitle), { width: CONTENT_WIDTH });
    document.y += HEADING_GAP;
}

/** Draws full-width text that keeps its line breaks and flows across pages. */
export function drawParagraph(document: PdfDocument, text: string, style: PdfTextStyle = 'body'): void {
    const printableText = text.split('\n').map(toSingleLine).join('\n');
    applyTextStyle(document, style).text(printableText, PAGE_MARGIN, document.y, { width: CONTENT_WIDTH });
    document.y += PARAGRAPH_GAP;
}
