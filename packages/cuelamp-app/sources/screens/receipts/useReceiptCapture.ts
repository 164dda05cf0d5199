import { Refusal } from '@cuelamp/core';
import { useRef, useState } from 'react';
import { pickFile, type FileSource, type PhotoSource } from '@/device/filePicker';
import { createId } from '@/device/ids';
import { prepareReceiptFile } from '@/device/receiptFilePrepare';
import { useAction } from '@/hooks/useAction';
import type { ReceiptDraft, ReceiptUpload } from '@/sync/useReceiptUpload';
import { describeError } from '@/text/errors';

export type CaptureState =
    | { status: 'idle' | 'processing' }
    | { status: 'denied'; source: PhotoSource }
    /** `retryDraft` is set when the same file can succeed later. */
    | { status: 'failed'; message: string; retryDraft?: ReceiptDraft };

/** Picks and prepares a file, then passes it to `processDraft`, which decides whether to send it with `upload`. */
export function useReceiptCapture(upload: ReceiptUpload, processDraft: (draft: ReceiptDraft) => Promise<void>) {
    const [state, setState] = useState<CaptureState>({ status: 'idle' });
    const isCanceled = useRef(false);

    async function submitDraft(draft: ReceiptDraft): Promise<void> {
        isCanceled.current = false;
        setState({ status: 'processing' });
        try {
            await processDraft(draft);
            setState({ status: 'idle' });
        } catch (error) {
            if (isCanceled.current) return setState({ status: 'idle' });
            const isPermanent = error instanceof Refusal && error.status < 500;
            setState({ status: 'failed', message: describeError(error), retryDraft: isPermanent ? undefined : draft });
        }
    }

    const [captureFile] = useAction(async (source: FileSource) => {
        try {
            const result = await pickFile(source);
            if (result.status === 'canceled') return;
            if (result.status === 'denied') return setState(result);
            setState({ status: 'processing' });
            await submitDraft({ id: createId(), file: await prepareReceiptFile(result.file) });
        } catch (error) {
            setState({ status: 'failed', message: describeError(error) });
        }
    });
    const [resubmitDraft] = useAction(submitDraft);

    function cancelUpload(): void {
        isCanceled.current = true;
        upload.abortUpload();
    }

    return {
        state,
        progress: upload.progress,
        captureFile,
        resubmitDraft,
        cancelUpload,
        resetCapture: () => setState({ status: 'idle' }),
    };
}

export type ReceiptCapture = ReturnType<typeof useReceiptCapture>;
