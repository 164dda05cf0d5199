import { LIMITS } from '@cuelamp/core';
import { decodeImage, openImage } from './imageDecode';
import type { RenderResult } from './pageImage';
import { runRenderProcess } from './renderProcessRun';

const MAX_IN_PROCESS_PROGRESSIVE_PIXELS = 8_000_000;

/**
 * Renders a JPEG or PNG as page 1. A progressive JPEG or an interlaced PNG is held in memory whole while it is
 * decoded, so a large one is rendered in a child process. Other images are streamed.
 */
export async function renderImage(sourcePath: string, outputDirectory: string): Promise<RenderResult> {
    const image = await openImage(sourcePath);
    const metadata = await image.metadata().catch(() => undefined);
    if (!metadata) return { errorCode: 'damaged_file' };

    const pixelCount = metadata.width * metadata.height;
    if (pixelCount > LIMITS.receiptPixels) return { errorCode: 'too_many_pixels' };

    const request = { sourcePath, outputDirectory };
    const needsChildProcess = metadata.isProgressive && pixelCount > MAX_IN_PROCESS_PROGRESSIVE_PIXELS;
    return needsChildProcess ? runRenderProcess('imageRenderProcess.ts', request) : decodeImage(request);
}
