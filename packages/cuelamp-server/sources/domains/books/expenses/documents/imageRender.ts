import { createReceiptFileRefusal, LIMITS } from '@cuelamp/core';
import { writePageImage } from './pageImage';

function rethrowAsRefusal(error: Error): never {
    throw createReceiptFileRefusal(error.message.includes('timeout') ? 'complex_file' : 'damaged_file');
}

/** Renders a JPEG or PNG upright as page 1, on sharp's thread pool. Returns the page numbers. */
export async function renderImage(sourcePath: string, outputDirectory: string): Promise<number[]> {
    const { default: sharp } = await import('sharp');
    // Each image is decoded once, so libvips's cache would only hold memory and file handles.
    sharp.cache(false);
    // The default of failOn rejects the harmless warnings that some phone cameras cause.
    const image = sharp(sourcePath, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { width, height } = await image.metadata().catch(rethrowAsRefusal);
    if (width * height > LIMITS.receiptPixels) throw createReceiptFileRefusal('too_many_pixels');
    await writePageImage(image, outputDirectory, 1).catch(rethrowAsRefusal);
    return [1];
}
