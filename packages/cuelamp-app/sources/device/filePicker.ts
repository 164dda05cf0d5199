import { getDocumentAsync } from 'expo-document-picker';
import {
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
    requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';
export type FileSource = PhotoSource | 'files';

export interface PickedFile {
    uri: string;
    /** What the picker reports. Each value can be missing or wrong. */
    name?: string;
    mimeType?: string;
    byteCount?: number;
}

export type PickResult =
    { status: 'picked'; file: PickedFile } | { status: 'canceled' } | { status: 'denied'; source: PhotoSource };

const PHOTO_PICKERS = {
    camera: { requestPermission: requestCameraPermissionsAsync, launchPicker: launchCameraAsync },
    library: { requestPermission: requestMediaLibraryPermissionsAsync, launchPicker: launchImageLibraryAsync },
};
const PHOTO_QUALITY = 0.8;

async function pickPhoto(source: PhotoSource): Promise<PickResult> {
    const { requestPermission, launchPicker } = PHOTO_PICKERS[source];
    if (!(await requestPermission()).granted) return { status: 'denied', source };
    const asset = (await launchPicker({ mediaTypes: 'images', quality: PHOTO_QUALITY })).assets?.[0];
    if (!asset) return { status: 'canceled' };
    const { uri, fileName, mimeType, fileSize } = asset;
    return { status: 'picked', file: { uri, name: fileName ?? undefined, mimeType, byteCount: fileSize } };
}

async function pickDocument(): Promise<PickResult> {
    const asset = (await getDocumentAsync({ type: ['image/*', 'application/pdf'], base64: false })).assets?.[0];
    if (!asset) return { status: 'canceled' };
    const { uri, name, mimeType, size } = asset;
    return { status: 'picked', file: { uri, name, mimeType, byteCount: size } };
}

/** Picks one image or PDF. The source "files" needs no permission. */
export function pickFile(source: FileSource): Promise<PickResult> {
    return source === 'files' ? pickDocument() : pickPhoto(source);
}
