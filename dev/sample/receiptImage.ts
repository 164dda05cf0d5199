import { formatDate, formatDecimalAmount } from '@cuelamp/core';
import escapeHtml from 'escape-html';

const WIDTH = 600;
const MARGIN = 48;
const LINE_HEIGHT = 40;
const HEADER_HEIGHT = 210;
const SEPARATOR: PrintedLine = ['- '.repeat(18), ''];

type PrintedLine = [left: string, right: string];

export interface PrintedReceipt {
    vendor: string;
    date: string;
    items: [description: string, cents: number][];
    tax: number;
}

export function getPrintedTotal({ items, tax }: Pick<PrintedReceipt, 'items' | 'tax'>): number {
    return items.reduce((total, [, cents]) => total + cents, tax);
}

function drawLine([left, right]: PrintedLine, index: number): string {
    const y = HEADER_HEIGHT + index * LINE_HEIGHT;
    return `<g font-weight="${left === 'TOTAL' ? 'bold' : 'normal'}">
        <text x="${MARGIN}" y="${y}">${escapeHtml(left)}</text>
        <text x="${WIDTH - MARGIN}" y="${y}" text-anchor="end">${right}</text>
    </g>`;
}

/** Draws a cash register receipt as a PNG. */
export async function drawReceiptImage(receipt: PrintedReceipt): Promise<Buffer> {
    const total = getPrintedTotal(receipt);
    const lines: PrintedLine[] = [
        SEPARATOR,
        ...receipt.items.map(([description, cents]): PrintedLine => [description, formatDecimalAmount(cents)]),
        SEPARATOR,
        ['Subtotal', formatDecimalAmount(total - receipt.tax)],
        ['Sales tax', formatDecimalAmount(receipt.tax)],
        ['TOTAL', `$${formatDecimalAmount(total)}`],
        SEPARATOR,
        ['Card ending 0087', 'Approved'],
    ];
    const height = HEADER_HEIGHT + (lines.length + 3) * LINE_HEIGHT;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}">
        <rect width="100%" height="100%" fill="#FBFAF5"/>
        <g font-family="monospace" font-size="24" fill="#26262B">
            <g text-anchor="middle">
                <text x="50%" y="100" font-size="38" font-weight="bold">${escapeHtml(receipt.vendor.toUpperCase())}</text>
                <text x="50%" y="150">${formatDate(receipt.date, 'withYear')}</text>
                <text x="50%" y="${height - 70}">Thank you</text>
            </g>
            ${lines.map(drawLine).join('')}
        </g>
    </svg>`;
    const { default: sharp } = await import('sharp');
    return sharp(Buffer.from(svg)).png().toBuffer();
}
