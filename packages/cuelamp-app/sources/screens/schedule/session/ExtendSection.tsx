import {
    addMinutes,
    findSlotConflict,
    formatDuration,
    getDurationMs,
    sessionExtendEdit,
    sessionRescheduleEdit,
    type Session,
    type Slot,
} from '@cuelamp/core';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { commonText } from '@/text/common';
import { sessionText } from '@/text/session';
import { ConflictNotice } from '../slots/ConflictNotice';
import { useAvailability } from '../slots/useAvailability';
import { useSessionLabels } from '../useSessionLabels';
import { CustomEndForm } from './CustomEndForm';

const PRESET_MINUTES = [15, 30, 60];
const extendText = sessionText.extend;

type ExtendOutcome = { kind: 'conflict'; end: string } | { kind: 'applied'; previous: Slot; current: Slot };

export function ExtendSection({ session }: { session: Session }) {
    const { id, roomId, start, end } = session;
    const slot = { roomId, start, end };
    const now = useNow();
    const { formatTime } = useTimeFormat();
    const { formatSlot } = useSessionLabels();
    const submitEdit = useSubmitEdit();
    const [outcome, setOutcome] = useState<ExtendOutcome>();
    const [isCustomOpen, setIsCustomOpen] = useState(false);

    const { sessions, bounds } = useAvailability([session], id);
    const nextStart = sessions.find((other) => other.roomId === roomId && other.start >= end)?.start;

    function showAppliedSlot(current: Slot): void {
        setOutcome({ kind: 'applied', previous: slot, current });
        setIsCustomOpen(false);
    }

    async function extendSession(newEnd: string): Promise<void> {
        const extendedSlot = { ...slot, end: newEnd };
        if (findSlotConflict(extendedSlot, sessions)) return setOutcome({ kind: 'conflict', end: newEnd });
        await submitEdit(sessionExtendEdit, { id, end: newEnd, expectedStart: start });
        showAppliedSlot(extendedSlot);
    }

    const [runExtend] = useAction(extendSession);
    const [moveSession] = useAction(async (freeSlot: Slot) => {
        await submitEdit(sessionRescheduleEdit, { id, ...freeSlot });
        showAppliedSlot(freeSlot);
    });
    const [restoreSlot] = useAction(async (previous: Slot) => {
        await submitEdit(sessionRescheduleEdit, { id, ...previous });
        setOutcome(undefined);
    });

    function describeFreeTime(): string {
        if (!nextStart) return extendText.freeAfter(formatTime(end));
        if (nextStart === end) return extendText.nextStartsAtEnd(formatTime(end));
        return extendText.freeFor(formatDuration(getDurationMs(end, nextStart)));
    }

    return (
        <Section title={extendText.title} accessory={describeFreeTime()} isPadded>
            <View style={styles.options}>
                {PRESET_MINUTES.map((minutes) => (
                    <View key={minutes} style={styles.option}>
                        <Button
                            variant="secondary"
                            size="small"
                            label={extendText.preset(minutes)}
                            accessibilityLabel={extendText.presetLabel(minutes)}
                            onPress={() => runExtend(addMinutes(end, minutes))}
                        />
                    </View>
                ))}
                <View style={styles.option}>
                    <Button
                        variant={isCustomOpen ? 'primary' : 'secondary'}
                        size="small"
                        label={extendText.custom}
                        onPress={() => setIsCustomOpen(!isCustomOpen)}
                    />
                </View>
            </View>
            {isCustomOpen && <CustomEndForm currentEnd={end} onSubmit={extendSession} />}
            {outcome?.kind === 'conflict' && (
                <ConflictNotice
                    slot={{ ...slot, end: outcome.end }}
                    bookedSlots={sessions}
                    bounds={bounds}
                    hasFixedStart={start <= now}
                    onSelect={moveSession}
                >
                    {nextStart !== undefined && nextStart > end && (
                        <Button
                            variant="secondary"
                            size="small"
                            icon="arrow-forward"
                            label={extendText.extendTo(formatTime(nextStart))}
                            onPress={() => runExtend(nextStart)}
                        />
                    )}
                </ConflictNotice>
            )}
            {outcome?.kind === 'applied' && outcome.current.end === end && outcome.current.roomId === roomId && (
                <Callout
                    tone="green"
                    icon="checkmark-circle"
                    message={extendText.result(formatSlot(slot))}
                    action={
                        <Button variant="link" label={commonText.undo} onPress={() => restoreSlot(outcome.previous)} />
                    }
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, margin: -4 },
    option: { flexGrow: 1 },
});
