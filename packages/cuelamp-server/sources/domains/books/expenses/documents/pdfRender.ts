import { LIMITS } from '@cuelamp/core';
import type { RenderResult } from './pageImage';
import type { PdfRenderRequest } from './pdfRenderProcess';
import { runRenderProcess } from './renderProcessRun';

/**
 * Renders the first pages and the last one. PDFium is synchronous and its heap never shrinks, so it runs in a
 * child process that can be killed.
 */
export function renderPdf(sourcePath: string, outputDirectory: string, timeoutMs?: number): Promise<RenderResult> {
    const request: PdfRenderRequest = { sourcePath, outputDirectory, maxPageCount: LIMITS.receiptPages };
    return runRenderProcess('pdfRenderProcess.ts', request, timeoutMs);
}
