import { createReceiptFileRefusal, LIMITS, receiptMimeSchema, Refusal } from '@cuelamp/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { receiptsText } from '@/text/receipts';
import type { PickedFile } from './filePicker';

/** At this size and quality even a photo of pure noise stays under the upload limit. */
const MAX_SIDE_PIXELS = 2800;
const JPEG_QUALITY = 0.8;
/** Some browsers report no MIME type for these files. */
const HEIC_FILE_NAME = /\.hei[cf]$/i;

async function convertToJpeg(uri: string): Promise<PickedFile> {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const scale = MAX_SIDE_PIXELS / Math.max(original.width, original.height);
    if (scale < 1) context.resize({ width: Math.round(original.width * scale) });
    const resized = await context.renderAsync();
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    for (const nativeObject of [original, resized, context]) nativeObject.release();
    return { uri: saved.uri, mimeType: 'image/jpeg' };
}

/** Converts a photo that is too large or in another format to JPEG. Throws a `Refusal` for a file that cannot be uploaded. */
export async function prepareReceiptFile(file: PickedFile): Promise<PickedFile> {
    const { uri, name = '', mimeType = '', byteCount } = file;
    if (byteCount === 0) throw createReceiptFileRefusal('empty_file');

    const isPhoto = mimeType.startsWith('image/') || HEIC_FILE_NAME.test(name);
    if (!isPhoto) {
        if (byteCount !== undefined && byteCount > LIMITS.receiptBytes) throw createReceiptFileRefusal('too_large');
        return file;
    }

    const isWithinLimit = byteCount !== undefined && byteCount <= LIMITS.receiptBytes;
    if (isWithinLimit && receiptMimeSchema.safeParse(mimeType).success) return file;
    return convertToJpeg(uri).catch(() => {
        throw new Refusal('conversion_failed', receiptsText.capture.conversionFailed, { status: 400 });
    });
}
