import { randomBytes } from 'node:crypto';
import { buffer as readToBuffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { drawReceiptImage } from '../../dev/sample/receiptImage';

/** A PNG of a purchase of $42.10. */
export function drawReceiptPng(vendor = 'Cable Barn'): Promise<Buffer> {
    return drawReceiptImage({ vendor, date: '2027-01-04', items: [['XLR cable 25 ft', 3867]], tax: 343 });
}

/** A PDF with one page per entry of `pageColors`, filled with that color. */
export function drawPdf(pageColors: string[], options: PDFKit.PDFDocumentOptions = {}): Promise<Buffer> {
    const document = new PDFDocument({ ...options, autoFirstPage: false });
    for (const color of pageColors) {
        document.addPage().rect(0, 0, document.page.width, document.page.height).fill(color);
    }
    document.end();
    return readToBuffer(document);
}

/** A one-page PDF that holds `jpeg`, as a scanner makes. */
export function drawScannedPdf(jpeg: Buffer): Promise<Buffer> {
    const document = new PDFDocument();
    document.image(jpeg, 0, 0, { width: document.page.width }).end();
    return readToBuffer(document);
}

/** A JPEG of noise, which takes about one byte per pixel. */
export function drawNoiseJpeg(width: number, height: number): Promise<Buffer> {
    return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
        .jpeg({ quality: 94 })
        .toBuffer();
}
