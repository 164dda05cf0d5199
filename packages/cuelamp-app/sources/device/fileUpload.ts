import { File, UploadType } from 'expo-file-system';
import type { PickedFile } from './filePicker';

export interface FileUpload {
    url: string;
    headers: Record<string, string>;
    fields: Record<string, string>;
    file: PickedFile;
    signal: AbortSignal;
    /** Receives the sent fraction, from 0 to 1. */
    onProgress(fraction: number): void;
}

export interface UploadResponse {
    status: number;
    body: string;
}

/** Posts a multipart form whose file part is named "file". It resolves for any HTTP status. */
export function uploadFile({ url, headers, fields, file, signal, onProgress }: FileUpload): Promise<UploadResponse> {
    return new File(file.uri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: file.mimeType,
        parameters: fields,
        headers,
        signal,
        // A background session on iOS waits for a connection instead of failing.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    });
}
