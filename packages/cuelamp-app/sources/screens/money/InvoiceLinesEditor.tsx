import { LIMITS, type InvoiceLine } from '@cuelamp/core';
import { useState } from 'react';
import { Callout } from '@/components/Callout';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { moneyText } from '@/text/money';
import { InvoiceLineRow } from './InvoiceLineRows';
import { InvoiceLineSheet } from './InvoiceLineSheet';

const text = moneyText.editor;

interface InvoiceLinesEditorProps {
    lines: InvoiceLine[];
    error: string | undefined;
    onChange(lines: InvoiceLine[]): void;
}

export function InvoiceLinesEditor({ lines, error, onChange }: InvoiceLinesEditorProps) {
    // An index equal to `lines.length` stands for a new line.
    const [editedIndex, setEditedIndex] = useState<number>();
    const closeSheet = () => setEditedIndex(undefined);

    function saveLine(index: number, line: InvoiceLine): void {
        onChange([...lines.slice(0, index), line, ...lines.slice(index + 1)]);
        closeSheet();
    }

    const [removeEditedLine] = useAction(async () => {
        if (
            !(await requestConfirmation({
                title: text.removeLineTitle,
                confirmLabel: text.removeLineConfirm,
                isDestructive: true,
            }))
        )
            return;
        onChange(lines.filter((_, index) => index !== editedIndex));
        closeSheet();
    });

    return (
        <>
            <Section
                title={text.lines}
                footer={lines.some(({ unitPrice }) => unitPrice === 0) ? text.unpricedLine : undefined}
            >
                {lines.map((line, index) => (
                    <InvoiceLineRow key={index} line={line} onPress={() => setEditedIndex(index)} />
                ))}
                {lines.length < LIMITS.linesPerInvoice && (
                    <Row
                        icon="add-circle-outline"
                        title={text.addLine}
                        titleColor="blue"
                        onPress={() => setEditedIndex(lines.length)}
                    />
                )}
            </Section>
            <Callout message={error} />
            {editedIndex !== undefined && (
                <InvoiceLineSheet
                    line={lines[editedIndex]}
                    onSave={(line) => saveLine(editedIndex, line)}
                    onRemove={removeEditedLine}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
