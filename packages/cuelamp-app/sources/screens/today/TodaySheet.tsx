import { RoomSheet } from '../rooms/RoomSheet';
import { SessionSheet } from '../schedule/SessionSheet';
import { InviteSheet } from '../team/InviteSheet';
import { CorrectionSheet } from '../timesheets/CorrectionSheet';
import { ShiftSheet } from '../timesheets/ShiftSheet';
import { ArrivalSheet } from './ArrivalSheet';
import type { Arrival } from './useArrivals';

export type SheetTarget =
    | { kind: 'newRoom' | 'invitation' }
    | { kind: 'shift'; shiftId: string }
    | { kind: 'correction'; correctionId: string }
    | { kind: 'arrival'; arrival: Arrival }
    | { kind: 'session'; sessionId: string; initialStep?: 'assign' };

export interface TodaySectionProps {
    /** The screen holds the sheet, so that it stays open when a live change removes the row that opened it. */
    onOpenSheet(target: SheetTarget): void;
}

export function TodaySheet({ target, onClose }: { target: SheetTarget; onClose(): void }) {
    switch (target.kind) {
        case 'newRoom':
            return <RoomSheet onClose={onClose} />;
        case 'invitation':
            return <InviteSheet onClose={onClose} />;
        case 'shift':
            return <ShiftSheet shiftId={target.shiftId} onClose={onClose} />;
        case 'correction':
            return <CorrectionSheet correctionId={target.correctionId} onClose={onClose} />;
        case 'arrival':
            return <ArrivalSheet arrival={target.arrival} onClose={onClose} />;
        case 'session':
            return <SessionSheet sessionId={target.sessionId} initialStep={target.initialStep} onClose={onClose} />;
    }
}
