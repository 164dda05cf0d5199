import {
    addDays,
    getMonthEndDate,
    getMonthStartDate,
    getTimesheetFileName,
    timesheetExportDownload,
} from '@cuelamp/core';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ChipGroup } from '@/components/ChipGroup';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FieldPair } from '@/components/forms/FieldPair';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useNow';
import { useShareDownload } from '@/sync/useEndpoint';
import { timesheetsText } from '@/text/timesheets';
import { usePendingCorrections } from './useTimesheets';

const text = timesheetsText.export;
const LAYOUT_OPTIONS = Object.entries(text.layouts).map(([value, label]) => ({ value, label }));

function listPresets(weekStartDate: string, today: string): { label: string; from: string; to: string }[] {
    const weekEndDate = addDays(weekStartDate, 6);
    const lastMonthStartDate = getMonthStartDate(today, -1);
    return [
        { label: text.presets.week, from: weekStartDate, to: weekEndDate },
        { label: text.presets.twoWeeks, from: addDays(weekStartDate, -7), to: weekEndDate },
        { label: text.presets.month, from: getMonthStartDate(today), to: getMonthEndDate(today) },
        { label: text.presets.lastMonth, from: lastMonthStartDate, to: getMonthEndDate(lastMonthStartDate) },
    ];
}

export function ExportSheet({ weekStartDate, onClose }: { weekStartDate: string; onClose(): void }) {
    const shareDownload = useShareDownload();
    const pendingCount = usePendingCorrections().items.length;
    const presets = listPresets(weekStartDate, useToday());
    const { control, setValue, submit, isSubmitting, formError } = useSubmitForm({
        schema: timesheetExportDownload.input,
        defaultValues: { from: weekStartDate, to: addDays(weekStartDate, 6), layout: 'shifts' },
        async onSubmit(input) {
            await shareDownload(timesheetExportDownload, input, getTimesheetFileName(input));
            onClose();
        },
    });
    const [from, to] = useWatch({ control, name: ['from', 'to'] });

    function applyPreset(presetIndex: number): void {
        const preset = presets[presetIndex];
        if (!preset) return;
        setValue('from', preset.from, { shouldValidate: true });
        setValue('to', preset.to, { shouldValidate: true });
    }

    return (
        <Sheet title={text.title} onClose={onClose}>
            {pendingCount > 0 && <Callout tone="amber" message={text.pendingWarning(pendingCount)} />}
            <Section isPadded footer={text.footer}>
                <FieldFrame label={text.period}>
                    <ChipGroup
                        label={text.period}
                        options={presets.map(({ label }, index) => ({ value: index, label }))}
                        value={presets.findIndex((preset) => preset.from === from && preset.to === to)}
                        onChange={applyPreset}
                    />
                </FieldFrame>
                <FieldPair>
                    <DateTimeField control={control} name="from" mode="date" label={text.from} />
                    <DateTimeField control={control} name="to" mode="date" label={text.to} />
                </FieldPair>
                <ChoiceField control={control} name="layout" label={text.layout} options={LAYOUT_OPTIONS} />
            </Section>
            <Callout message={formError} />
            <Button icon="download-outline" label={text.submit} isBusy={isSubmitting} onPress={submit} />
        </Sheet>
    );
}
