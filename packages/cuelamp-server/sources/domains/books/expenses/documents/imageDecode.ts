import type { Sharp } from 'sharp';
import { writePageImage, type RenderRequest, type RenderResult } from './pageImage';

export async function openImage(sourcePath: string): Promise<Sharp> {
    const { default: sharp } = await import('sharp');
    // Each image is decoded once, so libvips's cache would only hold memory and file handles.
    sharp.cache(false);
    // The default of failOn rejects the harmless warnings that some phone cameras cause.
    return sharp(sourcePath, { autoOrient: true, failOn: 'error', limitInputPixels: false });
}

/** Writes a JPEG or PNG upright as page 1, on sharp's thread pool. */
export async function decodeImage({ sourcePath, outputDirectory }: RenderRequest): Promise<RenderResult> {
    const image = await openImage(sourcePath);
    try {
        await writePageImage(image, outputDirectory, 1);
        return { pageNumbers: [1] };
    } catch (error) {
        return { errorCode: String(error).includes('timeout') ? 'complex_file' : 'damaged_file' };
    }
}
