import type { ReactNode } from 'react';
import { Callout } from '@/components/Callout';
import { ReadState } from '@/components/ReadState';
import { useConnectionState } from '@/sync/useSyncState';
import { timesheetsText } from '@/text/timesheets';
import type { WeekResult } from './useTimesheets';

/** Like `ReadState`, and warns when an offline week's totals come from a partial cache. */
export function WeekReadState({
    reads,
    isComplete,
    children,
}: Pick<WeekResult, 'reads' | 'isComplete'> & { children: ReactNode }) {
    const isOffline = useConnectionState().status === 'offline';
    return (
        <ReadState reads={reads}>
            {isOffline && !isComplete && (
                <Callout tone="amber" icon="cloud-offline-outline" message={timesheetsText.week.incomplete} />
            )}
            {children}
        </ReadState>
    );
}
