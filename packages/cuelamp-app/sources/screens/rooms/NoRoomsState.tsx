import { roomCreateEdit } from '@cuelamp/core';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useMembership } from '@/sync/WorkspaceProvider';
import { roomsText } from '@/text/rooms';
import { RoomSheet } from './RoomSheet';

/** Offers to add the first room, or says who can. */
export function NoRoomsState() {
    const canAddRoom = roomCreateEdit.isAllowed(useMembership());
    const [isAdding, setIsAdding] = useState(false);
    const { title, managerMessage, staffMessage } = roomsText.empty;
    return (
        <>
            <EmptyState
                icon="mic-outline"
                title={title}
                message={canAddRoom ? managerMessage : staffMessage}
                action={canAddRoom && { label: roomsText.add, onPress: () => setIsAdding(true) }}
            />
            {isAdding && <RoomSheet onClose={() => setIsAdding(false)} />}
        </>
    );
}
