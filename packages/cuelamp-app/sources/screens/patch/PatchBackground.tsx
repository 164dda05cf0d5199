import {
    addDays,
    buildPatchGraph,
    connectionList,
    deviceList,
    getDayStart,
    getWeekStartDate,
    portList,
    roomList,
    savedPatchList,
} from '@cuelamp/core';
import { useLayoutEffect, useMemo } from 'react';
import { useToday } from '@/hooks/useNow';
import { useRecords, useRecordsById } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { usePatch } from './usePatch';

/** A read with more ports or connections than this may exceed the size that the cache persists. */
const MAX_RECORDS_PER_STORED_READ = 3000;

/** Caches one room's reads. With `includesWiring`, they stand in offline for studio-wide reads that were too large to store. */
function RoomReads({ roomId, includesWiring }: { roomId: string; includesWiring: boolean }) {
    useRecords(savedPatchList, { roomId, isForSession: false });
    useRecords(portList, { roomId, direction: 'input' }, { isEnabled: includesWiring });
    useRecords(portList, { roomId, direction: 'output' }, { isEnabled: includesWiring });
    useRecords(connectionList, { roomId }, { isEnabled: includesWiring });
    return null;
}

/** Caches the session patches saved since the start of last week. */
function RecentSessionPatchReads() {
    const { timezone, weekStart } = useMembership();
    const previousWeekStart = addDays(getWeekStartDate(useToday(), weekStart), -7);
    useRecords(savedPatchList, { isForSession: true, savedFrom: getDayStart(previousWeekStart, timezone) });
    return null;
}

/** Keeps every room's patch cached for offline use, and publishes it through `usePatch`. */
export function PatchBackground() {
    const rooms = useRecords(roomList, {});
    const roomsById = useRecordsById(roomList);
    const devices = useRecords(deviceList, {});
    const inputs = useRecords(portList, { direction: 'input' });
    const outputs = useRecords(portList, { direction: 'output' });
    const connections = useRecords(connectionList, {});

    const reads = [rooms, devices, inputs, outputs, connections];
    // A graph built from some of the reads would show connected ports as free.
    const isLoaded = reads.every(({ isLoading, error }) => !isLoading && !error);
    const graph = useMemo(
        () => buildPatchGraph(isLoaded ? devices.items : [], [...inputs.items, ...outputs.items], connections.items),
        [isLoaded, devices.items, inputs.items, outputs.items, connections.items],
    );
    const activeRooms = useMemo(() => rooms.items.filter(({ archived }) => !archived), [rooms.items]);
    const isPending = (id: string) => reads.some((read) => read.isPending(id));

    useLayoutEffect(() => usePatch.setState({ graph, isLoaded, activeRooms, roomsById, reads, isPending }));
    useLayoutEffect(() => () => usePatch.setState(usePatch.getInitialState()), []);

    const isLargeStudio = reads.some(({ items }) => items.length > MAX_RECORDS_PER_STORED_READ);
    return (
        <>
            <RecentSessionPatchReads />
            {activeRooms.map(({ id }) => (
                <RoomReads key={id} roomId={id} includesWiring={isLargeStudio} />
            ))}
        </>
    );
}
