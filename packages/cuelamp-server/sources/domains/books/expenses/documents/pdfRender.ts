import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createReceiptFileRefusal, LIMITS, SECOND_MS } from '@cuelamp/core';
import { RENDER_TIMEOUT_SECONDS } from './pageImage';
import type { PdfRenderRequest, PdfRenderResult } from './pdfRenderProcess';

const MODULE_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
/** Limits PDFium's heap to 512 MB, in pages of 64 kB. */
const MEMORY_LIMIT_FLAG = '--wasm-max-mem-pages=8192';

/**
 * Renders the first pages and the last one, and returns their numbers. PDFium is synchronous and its heap never
 * shrinks, so it runs in a child process that can be killed.
 */
export async function renderPdf(
    sourcePath: string,
    outputDirectory: string,
    timeoutMs = RENDER_TIMEOUT_SECONDS * SECOND_MS,
): Promise<number[]> {
    const request: PdfRenderRequest = { sourcePath, outputDirectory, maxPageCount: LIMITS.receiptPages };
    const { stdout } = await promisify(execFile)(
        process.execPath,
        [MEMORY_LIMIT_FLAG, '--import', 'tsx', 'pdfRenderProcess.ts', JSON.stringify(request)],
        { cwd: MODULE_DIRECTORY, timeout: timeoutMs, killSignal: 'SIGKILL' },
    ).catch((error: ExecFileException) => {
        throw error.killed ? createReceiptFileRefusal('complex_file') : error;
    });
    const result: PdfRenderResult = JSON.parse(stdout);
    if ('errorCode' in result) throw createReceiptFileRefusal(result.errorCode);
    return result.pageNumbers;
}
