import { useState } from 'react';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Sheet } from '@/components/overlays/Sheet';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { teamText } from '@/text/team';

const text = teamText.studio;

/** `value` is the first day of the week: 0 is Sunday. */
export function WeekStartRow({ value, onChange }: { value: number; onChange(weekStart: number): void }) {
    const [isChoosing, setIsChoosing] = useState(false);

    function selectWeekStart(weekStart: number): void {
        onChange(weekStart);
        setIsChoosing(false);
    }

    return (
        <>
            <Row title={text.weekStart} value={text.weekdays[value]} onPress={() => setIsChoosing(true)} />
            {isChoosing && (
                <Sheet title={text.weekStart} onClose={() => setIsChoosing(false)}>
                    <Section>
                        {text.weekdays.map((weekday, index) => (
                            <ChoiceRow
                                key={weekday}
                                title={weekday}
                                isSelected={index === value}
                                onPress={() => selectWeekStart(index)}
                            />
                        ))}
                    </Section>
                </Sheet>
            )}
        </>
    );
}
