import {
    findNearestFreeSlot,
    findSlotConflict,
    formatRoomConflict,
    getLater,
    toLocalDate,
    type Interval,
    type Slot,
} from '@cuelamp/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Stack } from '@/components/Stack';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useMembership } from '@/sync/WorkspaceProvider';
import { sessionText } from '@/text/session';
import { useBookableRooms } from '../../rooms/useBookableRooms';

const MAX_SUGGESTED_ROOMS = 2;

export interface ConflictNoticeProps {
    slot: Slot;
    /** A slot without `clientName` belongs to the booking being drafted. */
    bookedSlots: (Slot & { clientName?: string })[];
    /** The interval for which `bookedSlots` is complete. */
    bounds: Interval;
    /** Suppresses the suggestion of another time, for a session that has begun. */
    hasFixedStart?: boolean;
    onSelect(freeSlot: Slot): void;
    /** Further suggestions, shown first. */
    children?: ReactNode;
}

/** Names the conflict of `slot` and suggests the nearest free time and free rooms. Renders nothing for a free slot. */
export function ConflictNotice({ slot, bookedSlots, bounds, hasFixedStart, onSelect, children }: ConflictNoticeProps) {
    const { timezone } = useMembership();
    const { formatDay, formatTimeRange, uses24HourClock } = useTimeFormat();
    const now = useNow();
    const rooms = useBookableRooms();
    const conflict = findSlotConflict(slot, bookedSlots);
    if (!conflict) return null;

    // The title always uses 24-hour times, so the message repeats them for a 12-hour device.
    const conflictTimes = uses24HourClock ? undefined : formatTimeRange(conflict.start, conflict.end);
    const futureBounds = { start: getLater(bounds.start, now), end: bounds.end };
    const nearestSlot = hasFixedStart ? undefined : findNearestFreeSlot(slot, bookedSlots, futureBounds);
    const freeRooms = rooms.filter(({ id }) => !findSlotConflict({ ...slot, roomId: id }, bookedSlots));

    function formatSuggestedTime({ start, end }: Slot): string {
        const date = toLocalDate(start, timezone);
        const timeRange = formatTimeRange(start, end);
        return date === toLocalDate(slot.start, timezone) ? timeRange : `${formatDay(date)}, ${timeRange}`;
    }

    return (
        <Stack gap="sm">
            <Callout
                title={formatRoomConflict(conflict, timezone)}
                message={
                    conflict.clientName
                        ? sessionText.conflict.bookedBy(conflict.clientName, conflictTimes)
                        : sessionText.conflict.withinBooking(conflictTimes)
                }
            />
            <View>
                {children}
                {nearestSlot && (
                    <Button
                        variant="secondary"
                        size="small"
                        icon="time-outline"
                        label={sessionText.conflict.moveTo(formatSuggestedTime(nearestSlot))}
                        onPress={() => onSelect(nearestSlot)}
                    />
                )}
                {freeRooms.slice(0, MAX_SUGGESTED_ROOMS).map(({ id, name }) => (
                    <Button
                        key={id}
                        variant="secondary"
                        size="small"
                        icon="swap-horizontal"
                        label={sessionText.conflict.moveTo(name)}
                        onPress={() => onSelect({ ...slot, roomId: id })}
                    />
                ))}
            </View>
        </Stack>
    );
}
