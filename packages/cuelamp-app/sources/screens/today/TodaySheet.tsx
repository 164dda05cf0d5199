import { SessionSheet } from '../schedule/SessionSheet';
import { CorrectionSheet } from '../timesheets/CorrectionSheet';
import { ShiftSheet } from '../timesheets/ShiftSheet';
import { ArrivalSheet } from './ArrivalSheet';
import type { Arrival } from './useArrivals';

export type SheetTarget =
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
