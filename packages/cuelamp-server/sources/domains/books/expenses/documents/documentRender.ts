import { stat } from 'node:fs/promises';
import { createReceiptFileRefusal, receiptMimeSchema, type Receipt } from '@cuelamp/core';
import pLimit from 'p-limit';
import { renderImage } from './imageRender';
import { renderPdf } from './pdfRender';

// One render of each kind at a time bounds memory, and a slow PDF does not delay photos.
const limitImageRenders = pLimit(1);
const limitPdfRenders = pLimit(1);

async function detectMime(sourcePath: string): Promise<Receipt['mime']> {
    if ((await stat(sourcePath)).size === 0) throw createReceiptFileRefusal('empty_file');
    const { fileTypeFromFile } = await import('file-type');
    const fileType = await fileTypeFromFile(sourcePath).catch(() => {
        throw createReceiptFileRefusal('damaged_file');
    });
    const mime = receiptMimeSchema.safeParse(fileType?.mime);
    if (!mime.success) throw createReceiptFileRefusal('unsupported_file');
    return mime.data;
}

/** Types the file by its content and writes its page images to `outputDirectory`. Throws a `Refusal` for an unusable file. */
export async function renderDocument(
    sourcePath: string,
    outputDirectory: string,
): Promise<Pick<Receipt, 'mime' | 'pageNumbers'>> {
    const mime = await detectMime(sourcePath);
    const result =
        mime === 'application/pdf'
            ? await limitPdfRenders(() => renderPdf(sourcePath, outputDirectory))
            : await limitImageRenders(() => renderImage(sourcePath, outputDirectory));
    if ('errorCode' in result) throw createReceiptFileRefusal(result.errorCode);
    return { mime, pageNumbers: result.pageNumbers };
}
