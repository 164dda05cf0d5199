import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import {
    receiptConsentEndpoint,
    receiptConsentGrantEndpoint,
    receiptType,
    toRefusal,
    type Receipt,
} from '@cuelamp/core';
import type { StudioMember } from '../../dev/sample/studioBuilder';
import { waitUntil } from './polling';
import type { TestServer } from './testServer';
import type { TestMember } from './testStudio';

interface UploadOptions {
    id?: string;
    aiConsent?: boolean;
    fileName?: string;
    mime?: string;
}

export function postReceiptBody(
    serverUrl: string,
    member: StudioMember,
    body: BodyInit,
    headers: Record<string, string> = {},
): Promise<Response> {
    return fetch(`${serverUrl}/v1/workspaces/${member.workspaceId}/receipts`, {
        method: 'POST',
        headers: { authorization: `Bearer ${member.token}`, ...headers },
        body,
    });
}

/** Rejects with a `Refusal` on an error status. */
export async function uploadReceipt(
    server: { url: string },
    member: StudioMember,
    content: Buffer,
    { id = randomUUID(), aiConsent = false, fileName = 'receipt', mime }: UploadOptions = {},
): Promise<Receipt> {
    const form = new FormData();
    form.set('id', id);
    form.set('aiConsent', String(aiConsent));
    form.set('file', new Blob([new Uint8Array(content)], { type: mime }), fileName);
    const response = await postReceiptBody(server.url, member, form);
    const body = await response.json();
    if (!response.ok) throw toRefusal(response.status, body);
    return body;
}

export async function grantConsent(member: TestMember): Promise<void> {
    const { readerName } = await member.callEndpoint(receiptConsentEndpoint, {});
    await member.callEndpoint(receiptConsentGrantEndpoint, { readerName: readerName ?? '' });
}

/** Polls until the receipt is no longer being read. */
export function waitForRead(member: TestMember, receiptId: string): Promise<Receipt> {
    return waitUntil(async () => {
        const receipt = await member.getRecord(receiptType, receiptId);
        return receipt.status === 'reading' ? undefined : receipt;
    });
}

/** Returns the sorted names of a workspace's files in the server's files directory. */
export async function listStoredFiles(server: TestServer, workspaceId: string): Promise<string[]> {
    const entries = await waitUntil(() =>
        // A job can remove a directory while it is being listed.
        readdir(server.context.settings.FILES_DIR, { recursive: true, withFileTypes: true }).catch(() => undefined),
    );
    return entries
        .filter((entry) => entry.isFile() && entry.parentPath.includes(workspaceId))
        .map(({ name }) => name)
        .sort();
}
