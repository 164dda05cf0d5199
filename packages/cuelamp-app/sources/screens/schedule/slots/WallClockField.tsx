import type { WallClock } from '@cuelamp/core';
import { DateTimeInput } from '@/components/forms/DateTimeInput';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FieldPair } from '@/components/forms/FieldPair';

interface WallClockFieldProps {
    labels: { label: string; date: string; time: string };
    value: WallClock;
    hint?: string;
    error?: string;
    onChange(value: WallClock): void;
}

/** A date picker and a time picker under one label. */
export function WallClockField({ labels, value, hint, error, onChange }: WallClockFieldProps) {
    return (
        <FieldFrame label={labels.label} hint={hint} error={error}>
            <FieldPair>
                <DateTimeInput
                    mode="date"
                    label={labels.date}
                    value={value.date}
                    onChange={(date) => onChange({ ...value, date })}
                />
                <DateTimeInput
                    mode="time"
                    label={labels.time}
                    value={value.time}
                    onChange={(time) => onChange({ ...value, time })}
                />
            </FieldPair>
        </FieldFrame>
    );
}
