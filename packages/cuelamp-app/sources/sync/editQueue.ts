import { createStore } from 'zustand/vanilla';
import { createMutex } from './mutex';
import { listStoredKeys, readStoredEntries, writeStoredValue, type KeyValueStorage } from './storage';

export interface PendingEdit {
    /** The idempotency key. */
    id: string;
    /** The edit's name, "<entity>.<operation>". */
    name: string;
    payload: Record<string, unknown>;
    /** The time of the tap, on the server's clock. */
    createdAt: string;
    attempts: number;
    summary: string;
    /** Orders the queue. */
    sequence: number;
}

export const PARTLY_APPLIED_CODE = 'partly_applied';

/** A refused or partly applied edit, kept until the user dismisses it. */
export interface Notice {
    edit: PendingEdit;
    code: string;
    message: string;
}

export interface QueueScope {
    serverUrl: string;
    userId: string;
    workspaceId: string;
}

export interface QueueState {
    edits: PendingEdit[];
    notices: Notice[];
}

function getKeyPrefixes({ serverUrl, userId, workspaceId }: QueueScope) {
    const keyPrefix = `cuelamp/queue/${encodeURIComponent(serverUrl)}/${userId}/${workspaceId}/`;
    return { keyPrefix, editPrefix: `${keyPrefix}edit/`, noticePrefix: `${keyPrefix}notice/` };
}

export async function countStoredEdits(storage: KeyValueStorage, scopes: QueueScope[]): Promise<number> {
    const editPrefixes = scopes.map((scope) => getKeyPrefixes(scope).editPrefix);
    const keys = await storage.getAllKeys();
    return keys.filter((key) => editPrefixes.some((prefix) => key.startsWith(prefix))).length;
}

/** The durable queue of one user in one workspace. Every change reaches storage before it reaches `store`. */
export async function loadEditQueue(storage: KeyValueStorage, scope: QueueScope) {
    const { keyPrefix, editPrefix, noticePrefix } = getKeyPrefixes(scope);
    const store = createStore<QueueState>(() => ({ edits: [], notices: [] }));
    const runExclusively = createMutex();

    async function readValues<Value>(prefix: string): Promise<Value[]> {
        const entries = await readStoredEntries<Value>(storage, await listStoredKeys(storage, prefix));
        return entries.map(({ value }) => value);
    }

    function reloadFromStorage(): Promise<void> {
        return runExclusively(async () => {
            const [edits, notices] = await Promise.all([
                readValues<PendingEdit>(editPrefix),
                readValues<Notice>(noticePrefix),
            ]);
            store.setState({
                edits: edits.sort((left, right) => left.sequence - right.sequence),
                notices: notices.sort((left, right) => left.edit.createdAt.localeCompare(right.edit.createdAt)),
            });
        });
    }

    /** Does nothing when an edit with the same id is already queued. */
    function appendEdit(newEdit: Omit<PendingEdit, 'sequence' | 'attempts'>): Promise<void> {
        return runExclusively(async () => {
            const { edits } = store.getState();
            if (edits.some(({ id }) => id === newEdit.id)) return;
            const edit = { ...newEdit, attempts: 0, sequence: (edits.at(-1)?.sequence ?? 0) + 1 };
            await writeStoredValue(storage, editPrefix + edit.id, edit);
            store.setState({ edits: [...edits, edit] });
        });
    }

    function recordFailedAttempt(edit: PendingEdit): Promise<void> {
        return runExclusively(async () => {
            const updatedEdit = { ...edit, attempts: edit.attempts + 1 };
            await writeStoredValue(storage, editPrefix + edit.id, updatedEdit);
            store.setState(({ edits }) => ({
                edits: edits.map((queued) => (queued.id === edit.id ? updatedEdit : queued)),
            }));
        });
    }

    /** Removes an answered edit. Pass `notice` when the answer was a refusal. */
    function removeEdit(editId: string, notice?: Notice): Promise<void> {
        return runExclusively(async () => {
            if (notice) await writeStoredValue(storage, noticePrefix + editId, notice);
            await storage.multiRemove([editPrefix + editId]);
            store.setState(({ edits, notices }) => ({
                edits: edits.filter(({ id }) => id !== editId),
                notices: notice ? [...notices.filter(({ edit }) => edit.id !== editId), notice] : notices,
            }));
        });
    }

    function dismissNotice(editId: string): Promise<void> {
        return runExclusively(async () => {
            await storage.multiRemove([noticePrefix + editId]);
            store.setState(({ notices }) => ({ notices: notices.filter(({ edit }) => edit.id !== editId) }));
        });
    }

    await reloadFromStorage();
    return { keyPrefix, store, reloadFromStorage, appendEdit, recordFailedAttempt, removeEdit, dismissNotice };
}

export type EditQueue = Awaited<ReturnType<typeof loadEditQueue>>;
