import {
    checkSlotDraft,
    findSlotConflict,
    formatRoomConflict,
    type Interval,
    type Slot,
    type SlotDraft,
} from '@cuelamp/core';
import { useMembership } from '@/sync/WorkspaceProvider';
import { useAvailability } from '../slots/useAvailability';

export interface CheckedDraft {
    draft: SlotDraft;
    /** Undefined while the draft's times are invalid. */
    slot: Slot | undefined;
    /** The studio's sessions and the booking's other slots. */
    bookedSlots: Slot[];
    bounds: Interval;
    /** Why the draft cannot be booked. */
    error: string | undefined;
}

/** Checks each draft of a booking against the studio's sessions and against the other drafts. */
export function useCheckedDrafts(drafts: SlotDraft[]): CheckedDraft[] {
    const { timezone } = useMembership();
    const checks = drafts.map((draft) => ({ draft, ...checkSlotDraft(draft, timezone) }));
    const slots = checks.flatMap(({ slot }) => slot ?? []);
    const { sessions, bounds } = useAvailability(slots);

    return checks.map(({ draft, slot, refusal }) => {
        const bookedSlots = [...sessions, ...slots.filter((other) => other !== slot)];
        const conflict = slot && findSlotConflict(slot, bookedSlots);
        const error = conflict ? formatRoomConflict(conflict, timezone) : refusal?.message;
        return { draft, slot, bookedSlots, bounds, error };
    });
}
