import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createReceiptFileRefusal, SECOND_MS } from '@cuelamp/core';
import { RENDER_TIMEOUT_SECONDS, type RenderRequest, type RenderResult } from './pageImage';

const MODULE_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
/** Limits PDFium's heap to 512 MB, in pages of 64 kB. */
const MEMORY_LIMIT_FLAG = '--wasm-max-mem-pages=8192';

/** Runs `entryFileName` in a child process, which reads `request` from its argument and prints its result as JSON. */
export async function runRenderProcess(
    entryFileName: 'pdfRenderProcess.ts' | 'imageRenderProcess.ts',
    request: RenderRequest,
    timeoutMs = RENDER_TIMEOUT_SECONDS * SECOND_MS,
): Promise<RenderResult> {
    const { stdout } = await promisify(execFile)(
        process.execPath,
        [MEMORY_LIMIT_FLAG, '--import', 'tsx', entryFileName, JSON.stringify(request)],
        { cwd: MODULE_DIRECTORY, timeout: timeoutMs, killSignal: 'SIGKILL' },
    ).catch((error: ExecFileException) => {
        // SIGKILL comes from `timeoutMs` or from the kernel's out-of-memory killer.
        throw error.signal === 'SIGKILL' ? createReceiptFileRefusal('complex_file') : error;
    });
    return JSON.parse(stdout);
}
