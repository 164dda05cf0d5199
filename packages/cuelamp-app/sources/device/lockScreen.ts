import type { QueueScope } from '@/sync/editQueue';

/** A POST request. Native code adds the `authorization` and `edited-at` headers. */
export interface ClockOutRequest {
    url: string;
    headers: Record<string, string>;
    body: string;
}

/** Times are epoch milliseconds on the device's clock, which the operating system's timers follow. */
export interface ShiftContent {
    studioName: string;
    clockInMs: number;
    /** Shown when there is no next session, and from `nextStartMs` on. */
    statusText: string;
    sinceText: string;
    nextText: string | null;
    nextStartMs: number | null;
    endLabel: string;
    /** Shown from a tap on End until the clock-out has synced. */
    savedText: string;
}

/** Everything that native code needs to show a shift and to end it without JavaScript. */
export interface ShiftDisplay {
    shiftId: string;
    scope: QueueScope;
    content: ShiftContent;
    /** Server time minus device time. */
    clockOffsetMs: number;
    request: ClockOutRequest;
    /** The scheduled reminders that End cancels. */
    reminderIds: string[];
}

export interface DisplayStatus {
    shiftId: string;
    scope: QueueScope;
    /** Device time of the last `startDisplay`. */
    startedAtMs: number;
    /** "dismissed": the user removed it. "missing": the system did. "clockedOut": End was tapped. */
    state: 'visible' | 'dismissed' | 'missing' | 'clockedOut';
}

/** A tap on End. It stays in the outbox until JavaScript removes it, also after it has been sent. */
export interface OutboxEntry {
    shiftId: string;
    scope: QueueScope;
    /** On the server's clock. */
    tappedAt: string;
    isSent: boolean;
}

/** A Live Activity on iOS and an ongoing notification on Android, one for each running shift. */
export interface LockScreen {
    /** How long the system keeps a display after it starts. Absent when there is no limit. */
    displayLifetimeMs?: number;
    isEnabled(): Promise<boolean>;
    listDisplays(): Promise<DisplayStatus[]>;
    /** Replaces the shift's display, if any. Needs the foreground. Does nothing for a shift that is in the outbox. */
    startDisplay(display: ShiftDisplay): Promise<void>;
    updateDisplay(display: ShiftDisplay): Promise<void>;
    removeDisplay(shiftId: string): Promise<void>;
    listOutbox(): Promise<OutboxEntry[]>;
    removeOutboxEntry(shiftId: string): Promise<void>;
    /** Calls `listener` after End has written to the outbox. Returns the unsubscribe function. */
    watchOutbox(listener: () => void): () => void;
}
