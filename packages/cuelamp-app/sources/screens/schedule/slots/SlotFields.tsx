import {
    checkSlotDraft,
    formatDuration,
    getDurationMs,
    setDraftEnd,
    setDraftStart,
    toSlotDraft,
    type SlotDraft,
} from '@cuelamp/core';
import { ChipGroup } from '@/components/ChipGroup';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { sessionText } from '@/text/session';
import { useBookableRooms } from '../../rooms/useBookableRooms';
import { ConflictNotice, type ConflictNoticeProps } from './ConflictNotice';
import { WallClockField } from './WallClockField';

interface SlotFieldsProps extends Pick<ConflictNoticeProps, 'bookedSlots' | 'bounds'> {
    draft: SlotDraft;
    onChange(draft: SlotDraft): void;
}

/** The room, start and end of a session. Errors and conflicts show as the values change. */
export function SlotFields({ draft, onChange, ...conflictProps }: SlotFieldsProps) {
    const { timezone } = useMembership();
    const { zoneNote } = useTimeFormat();
    const rooms = useBookableRooms();
    const { slot, refusal } = checkSlotDraft(draft, timezone);
    const getError = (field: 'start' | 'end') => (refusal?.field?.startsWith(field) ? refusal.message : undefined);
    const duration = slot && sessionText.slot.duration(formatDuration(getDurationMs(slot.start, slot.end)));

    return (
        <>
            <FieldFrame label={sessionText.slot.room}>
                <ChipGroup
                    label={sessionText.slot.room}
                    options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
                    value={draft.roomId}
                    onChange={(roomId) => onChange({ ...draft, roomId })}
                />
            </FieldFrame>
            <WallClockField
                labels={sessionText.slot.start}
                value={draft.start}
                error={getError('start')}
                onChange={(start) => onChange(setDraftStart(draft, start))}
            />
            <WallClockField
                labels={sessionText.slot.end}
                value={draft.end}
                hint={joinDetails(duration, zoneNote)}
                error={getError('end')}
                onChange={(end) => onChange(setDraftEnd(draft, end))}
            />
            {slot && (
                <ConflictNotice
                    {...conflictProps}
                    slot={slot}
                    onSelect={(freeSlot) => onChange(toSlotDraft(freeSlot, timezone))}
                />
            )}
        </>
    );
}
