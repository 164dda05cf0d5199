import { addDays, getDayRange, shiftCorrectEdit, shiftList, toLocalDate } from '@cuelamp/core';
import { useState } from 'react';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { deferComponent } from '@/navigation/deferComponent';
import { useRecords } from '@/sync/useRecords';
import { useQueueState } from '@/sync/useSyncState';
import { useMembership, useWorkspaceSync } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { timesheetsText } from '@/text/timesheets';
import { listRefusedClockIns, proposeCorrection, type RefusedClockIn } from './refusedClockIns';
import { useShiftFormat } from './useShiftFormat';

const ShiftAddSheet = deferComponent('ShiftAddSheet');
const ShiftEditSheet = deferComponent('ShiftEditSheet');

/** How many days before and after a refused clock-in are searched for the shift that it overlaps. */
const SEARCH_RADIUS_DAYS = 3;

function RefusedClockInRow({ refused }: { refused: RefusedClockIn }) {
    const membership = useMembership();
    const { memberId, timezone } = membership;
    const { queue } = useWorkspaceSync();
    const now = useNow();
    const { formatShiftDay, formatShiftTimes } = useShiftFormat();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    const firstDate = addDays(toLocalDate(refused.clockIn, timezone), -SEARCH_RADIUS_DAYS);
    const nearbyShifts = useRecords(shiftList, {
        memberId,
        ...getDayRange(firstDate, 2 * SEARCH_RADIUS_DAYS + 1, timezone),
    });
    const { shift, times } = proposeCorrection(refused, nearbyShifts.items, now);
    const sheetProps = {
        initialTimes: times,
        onSaved: () => Promise.all(refused.noticeIds.map(queue.dismissNotice)),
        onClose: () => setIsSheetOpen(false),
    };
    return (
        <>
            <Row
                icon="create-outline"
                iconColor="amber"
                title={
                    shiftCorrectEdit.isAllowed(membership)
                        ? timesheetsText.refusedClockIns.correct
                        : timesheetsText.shift.requestCorrection
                }
                subtitle={joinDetails(formatShiftDay(refused.clockIn), formatShiftTimes(refused))}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen &&
                (shift ? (
                    <ShiftEditSheet shift={shift} {...sheetProps} />
                ) : (
                    <ShiftAddSheet memberId={memberId} {...sheetProps} />
                ))}
        </>
    );
}

/** Offers a correction for each clock-in that the server refused. Renders nothing when there is none. */
export function RefusedClockInsSection() {
    const refusedClockIns = listRefusedClockIns(useQueueState((state) => state.notices));
    if (refusedClockIns.length === 0) return null;
    return (
        <Section title={timesheetsText.refusedClockIns.title} footer={timesheetsText.refusedClockIns.footer}>
            {refusedClockIns.map((refused) => (
                <RefusedClockInRow key={refused.noticeIds[0]} refused={refused} />
            ))}
        </Section>
    );
}
