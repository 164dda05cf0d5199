import { HEADERS, toInstant } from '@cuelamp/core';
import { createStore } from 'zustand/vanilla';
import type { ClockOutRequest, DisplayStatus, LockScreen, OutboxEntry, ShiftDisplay } from '@/device/lockScreen';

export interface StoredDisplay extends DisplayStatus {
    display: ShiftDisplay;
}

export interface MemoryLockScreenState {
    isEnabled: boolean;
    displays: StoredDisplay[];
    outbox: OutboxEntry[];
}

interface MemoryLockScreenOptions {
    displayLifetimeMs?: number;
    getDeviceTimeMs?(): number;
    /** Absent in a browser, which sends its cookie. */
    readToken?(): Promise<string | null>;
}

/** Sends the prepared request with the two headers that native code adds. */
export function sendClockOutRequest(
    { url, headers, body }: ClockOutRequest,
    tappedAt: string,
    token?: string | null,
): Promise<Response> {
    return fetch(url, {
        method: 'POST',
        headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }), [HEADERS.editedAt]: tappedAt },
        body,
    });
}

function omitShift<Value extends { shiftId: string }>(values: Value[], shiftId: string): Value[] {
    return values.filter((value) => value.shiftId !== shiftId);
}

function patchShift<Value extends { shiftId: string }>(
    values: Value[],
    shiftId: string,
    patch: Partial<Value>,
): Value[] {
    return values.map((value) => (value.shiftId === shiftId ? { ...value, ...patch } : value));
}

/** Stands in for the native module, following the steps of its ShiftDisplayCoordinator. */
export function createMemoryLockScreen(options: MemoryLockScreenOptions = {}) {
    const { displayLifetimeMs, getDeviceTimeMs = () => Date.now(), readToken } = options;
    const store = createStore<MemoryLockScreenState>(() => ({ isEnabled: true, displays: [], outbox: [] }));
    const { getState, setState } = store;

    const lockScreen: LockScreen = {
        displayLifetimeMs,
        isEnabled: async () => getState().isEnabled,
        listDisplays: async () => getState().displays,
        async startDisplay(display) {
            const { shiftId, scope } = display;
            if (getState().outbox.some((entry) => entry.shiftId === shiftId)) return;
            const stored: StoredDisplay = { shiftId, scope, display, startedAtMs: getDeviceTimeMs(), state: 'visible' };
            setState({ displays: [...omitShift(getState().displays, shiftId), stored] });
        },
        updateDisplay: async (display) =>
            setState({ displays: patchShift(getState().displays, display.shiftId, { display }) }),
        removeDisplay: async (shiftId) => setState({ displays: omitShift(getState().displays, shiftId) }),
        listOutbox: async () => getState().outbox,
        removeOutboxEntry: async (shiftId) => setState({ outbox: omitShift(getState().outbox, shiftId) }),
        watchOutbox: (listener) =>
            store.subscribe(({ outbox }, previous) => outbox.length > previous.outbox.length && listener()),
    };

    function setDisplayState(shiftId: string, state: DisplayStatus['state']): void {
        setState({ displays: patchShift(getState().displays, shiftId, { state }) });
    }

    async function tapEnd(shiftId: string): Promise<void> {
        const stored = getState().displays.find((candidate) => candidate.shiftId === shiftId);
        if (!stored || stored.state === 'clockedOut') return;
        const { scope, request, clockOffsetMs } = stored.display;
        const tappedAt = toInstant(getDeviceTimeMs() + clockOffsetMs);
        setState({ outbox: [...getState().outbox, { shiftId, scope, tappedAt, isSent: false }] });
        setDisplayState(shiftId, 'clockedOut');

        const response = await sendClockOutRequest(request, tappedAt, await readToken?.()).catch(() => undefined);
        if (!response?.ok || !response.headers.has(HEADERS.serverTime)) return;
        setState({ outbox: patchShift(getState().outbox, shiftId, { isSent: true }) });
        await lockScreen.removeDisplay(shiftId);
    }

    return { ...lockScreen, store, setDisplayState, tapEnd };
}

export type MemoryLockScreen = ReturnType<typeof createMemoryLockScreen>;
