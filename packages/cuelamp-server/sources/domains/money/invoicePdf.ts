import {
    formatAmount,
    formatDate,
    formatLineDuration,
    getInvoiceBalance,
    getLineAmount,
    type Invoice,
    type InvoiceStatus,
    type WorkspaceProfile,
} from '@cuelamp/core';
import { drawParagraph, drawTable, renderPdf, type PdfColumn, type PdfDocument } from '../../documents/pdf';
import {
    applyTextStyle,
    CONTENT_WIDTH,
    ensureSpace,
    PAGE_MARGIN,
    PDF_COLORS,
    toSingleLine,
    type PdfColor,
    type PdfTextStyle,
} from '../../documents/pdfStyle';

const BLOCK_GAP = 28;
const TOTALS_WIDTH = 250;
const TOTALS_ROW_HEIGHT = 20;
const BALANCE_ROW_HEIGHT = 32;
const NOTE_MIN_HEIGHT = 40;
/** An address with more lines than this is joined with commas, so that the letterhead fits on the first page. */
const MAX_ADDRESS_LINES = 6;

const LINE_COLUMNS: PdfColumn[] = [
    { title: 'Description', weight: 14 },
    { title: 'Quantity', weight: 4, align: 'right' },
    { title: 'Price', weight: 5, align: 'right' },
    { title: 'Amount', weight: 5, align: 'right' },
];

interface TextLine {
    text: string;
    style: PdfTextStyle;
    color?: PdfColor;
}

interface TextColumn {
    /** From the left margin, in points. */
    offset: number;
    width: number;
    align?: 'right';
    lines: TextLine[];
}

const STATUS_LINES: Partial<Record<InvoiceStatus, TextLine[]>> = {
    draft: [{ text: 'Draft', style: 'heading', color: 'secondary' }],
    paid: [{ text: 'Paid in full', style: 'heading', color: 'green' }],
    void: [{ text: 'Void', style: 'heading', color: 'red' }],
};

export type StudioDetails = Pick<WorkspaceProfile, 'name' | 'address' | 'phone' | 'email'>;

function getBalanceDue(invoice: Invoice): number {
    return invoice.status === 'void' ? 0 : getInvoiceBalance(invoice);
}

/** Draws columns side by side and leaves the cursor under the tallest. */
function drawColumns(document: PdfDocument, columns: TextColumn[]): void {
    const top = document.y;
    let bottom = top;
    for (const { offset, width, align, lines } of columns) {
        document.y = top;
        for (const { text, style, color } of lines) {
            applyTextStyle(document, style, color).text(toSingleLine(text), PAGE_MARGIN + offset, document.y, {
                width,
                align,
                lineGap: 2,
            });
        }
        bottom = Math.max(bottom, document.y);
    }
    document.y = bottom + BLOCK_GAP;
}

function listContactLines({ address, phone, email }: StudioDetails): TextLine[] {
    const addressLines = address.split(/\s*\n\s*/);
    const fittedLines = addressLines.length > MAX_ADDRESS_LINES ? [addressLines.join(', ')] : addressLines;
    return [...fittedLines, phone, email].flatMap((text) => (text ? [{ text, style: 'detail' }] : []));
}

function drawLetterhead(document: PdfDocument, invoice: Invoice, studio: StudioDetails): void {
    drawColumns(document, [
        { offset: 0, width: 290, lines: [{ text: studio.name, style: 'heading' }, ...listContactLines(studio)] },
        {
            offset: 304,
            width: 200,
            align: 'right',
            lines: [{ text: `Invoice ${invoice.number}`, style: 'title' }, ...(STATUS_LINES[invoice.status] ?? [])],
        },
    ]);
}

function buildField(label: string, value: string): TextLine[] {
    return [
        { text: label.toUpperCase(), style: 'label' },
        { text: value, style: 'strong' },
    ];
}

function drawTerms(document: PdfDocument, invoice: Invoice): void {
    const issueDate = invoice.issueDate ? formatDate(invoice.issueDate, 'withYear') : 'Not yet';
    drawColumns(document, [
        { offset: 0, width: 210, lines: buildField('Billed to', invoice.clientName) },
        { offset: 234, width: 85, lines: buildField('Issued', issueDate) },
        { offset: 324, width: 85, lines: buildField('Due', formatDate(invoice.dueDate, 'withYear')) },
        {
            offset: 414,
            width: 90,
            align: 'right',
            lines: buildField('Balance due', formatAmount(getBalanceDue(invoice))),
        },
    ]);
}

function drawTotals(document: PdfDocument, invoice: Invoice): void {
    const rows = [
        { label: 'Subtotal', cents: invoice.subtotal, isShown: invoice.taxPercent > 0 },
        { label: `Sales tax, ${invoice.taxPercent}%`, cents: invoice.tax, isShown: invoice.taxPercent > 0 },
        { label: 'Total', cents: invoice.total, isShown: true },
        { label: 'Paid', cents: -invoice.paid, isShown: invoice.paid > 0 },
    ].filter(({ isShown }) => isShown);
    const left = PAGE_MARGIN + CONTENT_WIDTH - TOTALS_WIDTH;

    function drawRow(label: string, cents: number, style: PdfTextStyle, top: number): void {
        applyTextStyle(document, style).text(label, left, top, { width: TOTALS_WIDTH });
        document.text(formatAmount(cents), left, top, { width: TOTALS_WIDTH, align: 'right' });
    }

    ensureSpace(document, rows.length * TOTALS_ROW_HEIGHT + BALANCE_ROW_HEIGHT);
    const top = document.y;
    rows.forEach(({ label, cents }, index) => drawRow(label, cents, 'body', top + index * TOTALS_ROW_HEIGHT));
    const ruleY = top + rows.length * TOTALS_ROW_HEIGHT;
    document
        .moveTo(left, ruleY)
        .lineTo(left + TOTALS_WIDTH, ruleY)
        .lineWidth(0.75)
        .stroke(PDF_COLORS.text);
    drawRow('Balance due', getBalanceDue(invoice), 'heading', ruleY + 8);
    document.y += BLOCK_GAP;
}

export function renderInvoicePdf(invoice: Invoice, studio: StudioDetails): Promise<Buffer> {
    const title = `Invoice ${invoice.number}`;
    return renderPdf({ title, footer: `${title} · ${studio.name}` }, (document) => {
        drawLetterhead(document, invoice, studio);
        drawTerms(document, invoice);
        drawTable(document, {
            columns: LINE_COLUMNS,
            rows: invoice.lines.map((line) => [
                line.description,
                formatLineDuration(line) ?? String(line.quantity),
                formatAmount(line.unitPrice),
                formatAmount(getLineAmount(line)),
            ]),
        });
        drawTotals(document, invoice);
        if (invoice.note) {
            ensureSpace(document, NOTE_MIN_HEIGHT);
            applyTextStyle(document, 'label').text('NOTE', PAGE_MARGIN, document.y, { lineGap: 2 });
            drawParagraph(document, invoice.note);
        }
    });
}
