// The entry point of the child process that `renderPdf` starts. It imports no value from core, to start quickly.
import { readFile } from 'node:fs/promises';
import { PDFiumLibrary, type PDFiumDocument, type PDFiumPage } from '@hyzyla/pdfium';
import sharp, { type Sharp } from 'sharp';
import { PAGE_IMAGE_MAX_PIXELS, writePageImage, type RenderRequest, type RenderResult } from './pageImage';

const LEADING_PAGE_COUNT = 3;
/** Matches PDFium's errors for a missing password and an unsupported security scheme. */
const ENCRYPTION_ERROR = /password|security/i;

export interface PdfRenderRequest extends RenderRequest {
    maxPageCount: number;
}

/** The first pages name the vendor and the last one holds the total. */
function selectPageNumbers(pageCount: number): number[] {
    const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 1);
    return pageNumbers.filter((pageNumber) => pageNumber <= LEADING_PAGE_COUNT || pageNumber === pageCount);
}

async function rasterizePage(page: PDFiumPage): Promise<Sharp> {
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = PAGE_IMAGE_MAX_PIXELS / Math.max(originalWidth, originalHeight);
    const [width, height] = [Math.round(originalWidth * scale), Math.round(originalHeight * scale)];
    const { data } = await page.render({ width, height, render: 'bitmap', renderFormFields: true });
    return sharp(data, { raw: { width, height, channels: 4 } });
}

async function renderPages(document: PDFiumDocument, request: PdfRenderRequest): Promise<RenderResult> {
    const pageCount = document.getPageCount();
    if (pageCount === 0) return { errorCode: 'damaged_file' };
    if (pageCount > request.maxPageCount) return { errorCode: 'too_many_pages' };

    const pageNumbers = selectPageNumbers(pageCount);
    for (const pageNumber of pageNumbers) {
        await writePageImage(
            await rasterizePage(document.getPage(pageNumber - 1)),
            request.outputDirectory,
            pageNumber,
        );
    }
    return { pageNumbers };
}

async function handleRequest(request: PdfRenderRequest): Promise<RenderResult> {
    const [library, bytes] = await Promise.all([PDFiumLibrary.init(), readFile(request.sourcePath)]);
    try {
        return await renderPages(await library.loadDocument(bytes), request);
    } catch (error) {
        return { errorCode: ENCRYPTION_ERROR.test(String(error)) ? 'protected_file' : 'damaged_file' };
    }
}

process.stdout.write(JSON.stringify(await handleRequest(JSON.parse(process.argv[2] ?? ''))));
