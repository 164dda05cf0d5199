import {
    applyTextStyle,
    CONTENT_WIDTH,
    ensureSpace,
    PAGE_MARGIN,
    PDF_COLORS,
    toSingleLine,
    type PdfDocument,
    type PdfTextStyle,
} from './pdfStyle';

const CELL_PADDING = 6;
const COLUMN_GAP = 12;
const TITLE_GAP = 2;
const TABLE_GAP = 20;

export interface PdfColumn {
    title: string;
    /** The column's share of the table's width, relative to the other columns. */
    weight: number;
    align?: 'left' | 'right';
}

export interface PdfTable {
    /** Drawn above the header, on every page of the table. */
    title?: string;
    columns: PdfColumn[];
    rows: string[][];
    /** Drawn in bold after `rows`. */
    totalRow?: string[];
}

function layOutCells(columns: PdfColumn[], texts: string[]) {
    const totalWeight = columns.reduce((sum, { weight }) => sum + weight, 0);
    const availableWidth = CONTENT_WIDTH - COLUMN_GAP * (columns.length - 1);
    let nextX = PAGE_MARGIN;
    return columns.map(({ weight, align }, index) => {
        const cell = {
            text: toSingleLine(texts[index] ?? ''),
            x: nextX,
            width: (availableWidth * weight) / totalWeight,
            align,
        };
        nextX += cell.width + COLUMN_GAP;
        return cell;
    });
}

function measureRow(document: PdfDocument, columns: PdfColumn[], texts: string[], style: PdfTextStyle) {
    applyTextStyle(document, style);
    const cells = layOutCells(columns, texts);
    const textHeight = Math.max(...cells.map(({ text, width }) => document.heightOfString(text, { width })));
    return { cells, style, height: textHeight + 2 * CELL_PADDING };
}

function drawRow(document: PdfDocument, { cells, style, height }: ReturnType<typeof measureRow>): void {
    const top = document.y;
    const bottom = top + height;
    applyTextStyle(document, style);
    for (const { text, x, width, align } of cells) document.text(text, x, top + CELL_PADDING, { width, align });
    document
        .moveTo(PAGE_MARGIN, bottom)
        .lineTo(PAGE_MARGIN + CONTENT_WIDTH, bottom)
        .lineWidth(0.75)
        .stroke(style === 'label' ? PDF_COLORS.text : PDF_COLORS.divider);
    document.x = PAGE_MARGIN;
    document.y = bottom;
}

/** Draws a full-width table at the cursor. Cells wrap, a row is never split, and each page repeats the header. */
export function drawTable(document: PdfDocument, { title = '', columns, rows, totalRow }: PdfTable): void {
    const header = measureRow(
        document,
        columns,
        columns.map((column) => column.title.toUpperCase()),
        'label',
    );
    const bodyRows = rows.map((texts) => measureRow(document, columns, texts, 'body'));
    if (totalRow) bodyRows.push(measureRow(document, columns, totalRow, 'strong'));
    const titleText = toSingleLine(title);
    const titleHeight =
        applyTextStyle(document, 'heading').heightOfString(titleText, { width: CONTENT_WIDTH }) + TITLE_GAP;

    function drawHeader(): void {
        const top = document.y;
        applyTextStyle(document, 'heading').text(titleText, PAGE_MARGIN, top, { width: CONTENT_WIDTH });
        document.y = top + titleHeight;
        drawRow(document, header);
    }

    ensureSpace(document, titleHeight + header.height + (bodyRows[0]?.height ?? 0));
    drawHeader();
    for (const row of bodyRows) {
        if (ensureSpace(document, row.height)) drawHeader();
        drawRow(document, row);
    }
    document.y += TABLE_GAP;
}
