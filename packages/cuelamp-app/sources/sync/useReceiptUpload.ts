import {
    buildRequest,
    errorBodySchema,
    MINUTE_MS,
    receiptType,
    receiptUploadEndpoint,
    toRefusal,
    type Receipt,
} from '@cuelamp/core';
import { useRef, useState } from 'react';
import type { PickedFile } from '@/device/filePicker';
import { uploadFile, type UploadResponse } from '@/device/fileUpload';
import { ConnectionError, ServerError } from './apiClient';
import { useMembership, useWorkspaceSync } from './WorkspaceProvider';

/** An upload is aborted after this long without progress or a response. */
const IDLE_TIMEOUT_MS = MINUTE_MS;

/** A file with the id that its receipt will have. Uploading one draft any number of times stores one receipt. */
export interface ReceiptDraft {
    id: string;
    file: PickedFile;
}

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

/** Unlike other requests, a 5xx keeps its message, which says when the file store is down. */
function readUploadResponse({ status, body }: UploadResponse): Receipt {
    const json = parseJson(body);
    const receipt = receiptUploadEndpoint.output.safeParse(json);
    if (receipt.success) return receipt.data;
    const errorBody = errorBodySchema.safeParse(json);
    if (errorBody.success) throw toRefusal(status, errorBody.data);
    const message = `The upload response with status ${status} is not from this API`;
    throw status >= 400 ? new ServerError(message) : new ConnectionError(message);
}

export function useReceiptUpload() {
    const { api, applyCommit } = useWorkspaceSync();
    const workspaceId = useMembership().id;
    const [progress, setProgress] = useState<number>();
    const abortController = useRef<AbortController>(undefined);

    async function sendDraft({ id, file }: ReceiptDraft, aiConsent: boolean): Promise<UploadResponse> {
        const controller = new AbortController();
        abortController.current = controller;
        let idleTimer: ReturnType<typeof setTimeout> | undefined;

        function handleProgress(fraction: number): void {
            setProgress(fraction);
            clearTimeout(idleTimer);
            idleTimer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
        }

        handleProgress(0);
        try {
            return await uploadFile({
                url: api.serverUrl + buildRequest(receiptUploadEndpoint, {}, workspaceId).path,
                headers: await api.getAuthHeaders(),
                fields: { id, aiConsent: String(aiConsent) },
                file,
                signal: controller.signal,
                onProgress: handleProgress,
            });
        } catch (cause) {
            throw new ConnectionError(`The upload of receipt ${id} got no response`, { cause });
        } finally {
            clearTimeout(idleTimer);
            setProgress(undefined);
        }
    }

    async function uploadReceipt(draft: ReceiptDraft, { aiConsent }: { aiConsent: boolean }): Promise<void> {
        const record = readUploadResponse(await sendDraft(draft, aiConsent));
        applyCommit({
            revision: record.revision,
            changes: [{ collection: receiptType.collection, id: record.id, record }],
        });
    }

    return {
        uploadReceipt,
        abortUpload: () => abortController.current?.abort(),
        /** From 0 to 1 during an upload, and otherwise undefined. */
        progress,
    };
}

export type ReceiptUpload = ReturnType<typeof useReceiptUpload>;
