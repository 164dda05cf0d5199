import { CHECKLIST_KINDS, checklistKindSchema, type ChecklistKind } from '@cuelamp/core';
import { SegmentedControl } from '@/components/SegmentedControl';
import { setScreenParams } from '@/navigation/navigate';
import { prepText } from '@/text/prep';

const KIND_OPTIONS = CHECKLIST_KINDS.map((kind) => ({ value: kind, label: prepText.kinds[kind] }));

export function parseKindParam(kind: string | undefined): ChecklistKind {
    return checklistKindSchema.safeParse(kind).data ?? 'arrival';
}

/** Sets the `kind` param of the current screen. */
export function ChecklistKindControl({ value }: { value: ChecklistKind }) {
    return (
        <SegmentedControl
            label={prepText.checklist}
            options={KIND_OPTIONS}
            value={value}
            onChange={(kind) => setScreenParams<'Checklist' | 'ChecklistTemplates'>({ kind })}
        />
    );
}
