import { formatDuration, getWorkedMs, type ShiftCorrection } from '@cuelamp/core';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { joinDetails } from '@/text/joinDetails';
import { timesheetsText } from '@/text/timesheets';
import type { ShiftTimes } from './shiftTimesForm';
import { useCorrectionTimes } from './useCorrectionTimes';
import { useShiftFormat } from './useShiftFormat';

const text = timesheetsText.corrections;

function TimesRow({ label, times }: { label: string; times: ShiftTimes }) {
    const now = useNow();
    const { formatShiftDay, formatShiftTimes } = useShiftFormat();
    return (
        <Row
            title={formatShiftTimes(times)}
            subtitle={joinDetails(label, formatShiftDay(times.clockIn))}
            figure={formatDuration(getWorkedMs(times, now))}
        />
    );
}

function CommentRow({ memberId, comment, writtenAt }: { memberId: string; comment: string; writtenAt: string }) {
    const { formatDayAndTime } = useTimeFormat();
    const name = useShiftFormat().getMemberName(memberId);
    return (
        <Row
            leading={<Initials id={memberId} name={name} />}
            title={comment}
            subtitle={joinDetails(name, formatDayAndTime(writtenAt))}
        />
    );
}

/** The requested times beside the recorded ones, and the reasons of both sides. */
export function CorrectionDetails({ correction }: { correction: ShiftCorrection }) {
    const { memberId, status, reason, requestedAt, reviewedBy, reviewedAt, reviewReason } = correction;
    const { shift, requestedTimes } = useCorrectionTimes(correction);
    return (
        <>
            <Section>
                {shift && status !== 'approved' && <TimesRow label={text.recorded} times={shift} />}
                {requestedTimes && <TimesRow label={text.requested} times={requestedTimes} />}
            </Section>
            <Section>
                <CommentRow memberId={memberId} comment={text.quote(reason)} writtenAt={requestedAt} />
                {reviewedBy && reviewedAt ? (
                    <CommentRow
                        memberId={reviewedBy}
                        comment={reviewReason ? text.quote(reviewReason) : text.status[status]}
                        writtenAt={reviewedAt}
                    />
                ) : null}
            </Section>
        </>
    );
}
