import { memberList } from '@cuelamp/core';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecordsById } from '@/sync/useRecords';
import { joinDetails } from '@/text/joinDetails';

/** Returns a function that says who did something and when: "Alex Reed · 13:05". */
export function useAttribution(): (memberId: string, instant: string) => string {
    const members = useRecordsById(memberList);
    const { formatDayAndTime } = useTimeFormat();
    return (memberId, instant) => joinDetails(members.get(memberId)?.displayName, formatDayAndTime(instant));
}
