import {
    addDays,
    getDayRange,
    matchesFilter,
    plannedShiftList,
    roomList,
    sessionList,
    shiftList,
    toLocalDate,
    type BaseRecord,
    type ListDefinition,
    type Membership,
    type PlannedShift,
    type Room,
    type Session,
    type Shift,
} from '@cuelamp/core';
import { QueryObserver } from '@tanstack/react-query';
import type { z } from 'zod';
import { mergeOverlay } from '@/sync/overlay';
import { createListSource, type CachedRecords } from '@/sync/recordSource';
import type { WorkspaceSync } from '@/sync/workspaceSync';

const SESSION_DAY_COUNT = 7;
const PLAN_DAY_COUNT = 14;
const WATCHED_COLLECTIONS = [shiftList, plannedShiftList, sessionList, roomList].map(
    (list) => list.recordType.collection,
);

/** What the Lock Screen display and the reminders are derived from, with queued edits applied. */
export interface Agenda {
    membership: Pick<Membership, 'memberId' | 'name' | 'timezone'>;
    now: string;
    openShift: Shift | undefined;
    /** False until open shifts have been read, when an undefined `openShift` does not mean off shift. */
    isOpenShiftKnown: boolean;
    /** The member's own shifts since yesterday. */
    recentShifts: Shift[];
    /** The member's own, ordered by start. */
    plannedShifts: PlannedShift[];
    /** The whole studio's, ordered by start. */
    sessions: Session[];
    rooms: Room[];
}

export interface TimeFormatter {
    formatTime(instant: string): string;
    formatDayAndTime(instant: string): string;
}

/** Reads a list as `useRecords` does, without React. The params of the latest read stay fetched until `close`. */
function createListReader<R extends BaseRecord, Params extends z.ZodObject>(
    sync: WorkspaceSync,
    list: ListDefinition<R, Params>,
) {
    const { queryClient, cache, view } = sync;
    const { collection } = list.recordType;
    let observer: QueryObserver<CachedRecords> | undefined;

    function readRecords(params: z.input<Params>): { items: R[]; isComplete: boolean } {
        const context = sync.getReadContext();
        const source = createListSource(list, params, context);
        const options = { queryKey: [...source.queryKey], queryFn: () => cache.fetchSource(source) };
        if (observer) {
            observer.setOptions(options);
        } else {
            observer = new QueryObserver<CachedRecords>(queryClient, options);
            // An observer fetches only while it has a subscriber.
            observer.subscribe(() => undefined);
        }

        const cachedRead = queryClient.getQueryData<CachedRecords>(source.queryKey);
        const page = cachedRead ?? {
            items: cache.listKnownRecords(collection).filter((record) => matchesFilter(record, source.query.where)),
            nextCursor: null,
        };
        const items = mergeOverlay(source, page, view.store.getState().overlay.get(collection), context) as R[];
        return { items, isComplete: cachedRead !== undefined };
    }

    return { readRecords, close: () => observer?.destroy() };
}

/** Calls `onChange` whenever a record of the agenda may have changed. */
export function watchAgenda(sync: WorkspaceSync, onChange: () => void) {
    const readers = {
        openShifts: createListReader(sync, shiftList),
        recentShifts: createListReader(sync, shiftList),
        plannedShifts: createListReader(sync, plannedShiftList),
        sessions: createListReader(sync, sessionList),
        rooms: createListReader(sync, roomList),
    };
    const unsubscribe = sync.view.store.subscribe((current, previous) => {
        const hasChanged = (collection: string) =>
            current.collectionVersions[collection] !== previous.collectionVersions[collection] ||
            current.overlay.get(collection) !== previous.overlay.get(collection);
        if (WATCHED_COLLECTIONS.some(hasChanged)) onChange();
    });

    function readAgenda(membership: Agenda['membership']): Agenda {
        const { memberId, timezone } = membership;
        const { now } = sync.getReadContext();
        const today = toLocalDate(now, timezone);
        const planRange = getDayRange(addDays(today, -1), PLAN_DAY_COUNT + 1, timezone);
        const openShifts = readers.openShifts.readRecords({ open: true });
        return {
            membership,
            now,
            openShift: openShifts.items.find((shift) => shift.memberId === memberId),
            isOpenShiftKnown: openShifts.isComplete,
            recentShifts: readers.recentShifts.readRecords({ memberId, from: planRange.from }).items,
            plannedShifts: readers.plannedShifts.readRecords({ memberId, ...planRange }).items,
            sessions: readers.sessions.readRecords(getDayRange(today, SESSION_DAY_COUNT, timezone)).items,
            rooms: readers.rooms.readRecords({}).items,
        };
    }

    function close(): void {
        unsubscribe();
        for (const reader of Object.values(readers)) reader.close();
    }

    return { readAgenda, close };
}
