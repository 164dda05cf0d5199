import type { FileUpload, UploadResponse } from './fileUpload';

/** Uses XMLHttpRequest because fetch does not report upload progress. */
export async function uploadFile({
    url,
    headers,
    fields,
    file,
    signal,
    onProgress,
}: FileUpload): Promise<UploadResponse> {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', await (await fetch(file.uri)).blob());
    signal.throwIfAborted();

    return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('POST', url);
        for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
        request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
        request.onload = () => resolve({ status: request.status, body: request.responseText });
        request.onerror = () => reject(new Error('XMLHttpRequest reported a network error'));
        request.onabort = () => reject(signal.reason);
        signal.addEventListener('abort', () => request.abort());
        request.send(form);
    });
}
