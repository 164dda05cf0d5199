import { formatLocalTime, toLocalTime } from '@cuelamp/core';
import { useState } from 'react';
import { ChoiceRow } from '@/components/ChoiceRow';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/overlays/Sheet';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { teamText } from '@/text/team';
import { getTimezoneCity, searchTimezones } from './timezones';

const text = teamText.studio;

interface TimezoneRowProps {
    value: string;
    onChange(timezone: string): void;
}

function TimezoneSheet({ value, onChange, onClose }: TimezoneRowProps & { onClose(): void }) {
    const [search, setSearch] = useState('');
    const now = useNow();
    const { uses24HourClock } = useTimeFormat();
    const timezones = searchTimezones(search);

    function selectTimezone(timezone: string): void {
        onChange(timezone);
        onClose();
    }

    return (
        <Sheet title={text.timezone} onClose={onClose}>
            <SearchField label={text.timezoneSearch} value={search} onChange={setSearch} />
            <Section>
                {timezones.length === 0 && <EmptyState icon="globe-outline" {...text.noTimezone} />}
                {timezones.map((timezone) => (
                    <ChoiceRow
                        key={timezone}
                        title={getTimezoneCity(timezone)}
                        subtitle={text.currentTime(formatLocalTime(toLocalTime(now, timezone), uses24HourClock))}
                        isSelected={timezone === value}
                        onPress={() => selectTimezone(timezone)}
                    />
                ))}
            </Section>
        </Sheet>
    );
}

export function TimezoneRow(props: TimezoneRowProps) {
    const [isChoosing, setIsChoosing] = useState(false);
    return (
        <>
            <Row title={text.timezone} value={getTimezoneCity(props.value)} onPress={() => setIsChoosing(true)} />
            {isChoosing && <TimezoneSheet {...props} onClose={() => setIsChoosing(false)} />}
        </>
    );
}
