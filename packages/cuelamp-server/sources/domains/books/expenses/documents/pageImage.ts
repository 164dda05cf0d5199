import { join } from 'node:path';
import type { ReceiptFileErrorCode } from '@cuelamp/core';
import type { Sharp } from 'sharp';

export const PAGE_IMAGE_MAX_PIXELS = 2000;
export const RENDER_TIMEOUT_SECONDS = 20;
const JPEG_QUALITY = 85;

export interface RenderRequest {
    sourcePath: string;
    outputDirectory: string;
}

export type RenderResult = { pageNumbers: number[] } | { errorCode: ReceiptFileErrorCode };

/** The name of a rendered page, both in the upload's temporary directory and in the file store. */
export function getPageFileName(pageNumber: number): string {
    return `page-${pageNumber}.jpg`;
}

/** Writes `image` as a JPEG on white. sharp drops all metadata, including EXIF. */
export async function writePageImage(image: Sharp, outputDirectory: string, pageNumber: number): Promise<void> {
    await image
        .resize(PAGE_IMAGE_MAX_PIXELS, PAGE_IMAGE_MAX_PIXELS, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: JPEG_QUALITY })
        .timeout({ seconds: RENDER_TIMEOUT_SECONDS })
        .toFile(join(outputDirectory, getPageFileName(pageNumber)));
}
