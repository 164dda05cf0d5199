import { MAX_SESSIONS_PER_BOOKING, shiftDraftByDays, type SlotDraft } from '@cuelamp/core';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { bookingText } from '@/text/booking';
import { joinDetails } from '@/text/joinDetails';
import { SlotFields } from '../slots/SlotFields';
import { useSessionLabels } from '../useSessionLabels';
import { RepeatWeeklySheet } from './RepeatWeeklySheet';
import type { CheckedDraft } from './useCheckedDrafts';

interface BookingSessionsSectionProps {
    checkedDrafts: CheckedDraft[];
    /** The draft whose fields are shown. The others are summary rows. */
    expandedIndex: number;
    onExpand(index: number): void;
    onChange(drafts: SlotDraft[]): void;
}

export function BookingSessionsSection({
    checkedDrafts,
    expandedIndex,
    onExpand,
    onChange,
}: BookingSessionsSectionProps) {
    const { formatDay, formatTimeRange } = useTimeFormat();
    const { getRoomName } = useSessionLabels();
    const [isRepeatOpen, setIsRepeatOpen] = useState(false);
    const drafts = checkedDrafts.map(({ draft }) => draft);
    const hasValidTimes = checkedDrafts.every(({ slot }) => slot);

    function addNextDay(): void {
        onChange([...drafts, ...drafts.slice(-1).map((lastDraft) => shiftDraftByDays(lastDraft, 1))]);
        onExpand(drafts.length);
    }

    function removeDraft(index: number): void {
        onChange(drafts.filter((_, otherIndex) => otherIndex !== index));
        if (index <= expandedIndex) onExpand(Math.max(0, expandedIndex - 1));
    }

    function renderSummary({ draft, slot, error }: CheckedDraft, index: number) {
        const isExpanded = index === expandedIndex;
        const details = slot && joinDetails(formatTimeRange(slot.start, slot.end), getRoomName(slot));
        return (
            <Row
                icon={error ? 'alert-circle' : 'calendar-clear-outline'}
                iconColor={error ? 'red' : 'blue'}
                title={slot ? formatDay(draft.start.date) : bookingText.sessionNumber(index + 1)}
                subtitle={error && !isExpanded ? error : details}
                trailing={!isExpanded && <Icon name="chevron-down" size={18} color="secondary" />}
                onPress={() => onExpand(index)}
                action={
                    <IconButton
                        icon="close"
                        size={20}
                        color="secondary"
                        label={bookingText.removeSession(index + 1)}
                        onPress={() => removeDraft(index)}
                    />
                }
            />
        );
    }

    return (
        <Section title={bookingText.sessionsTitle(drafts.length)}>
            {checkedDrafts.map((checkedDraft, index) => (
                <Fragment key={index}>
                    {drafts.length > 1 && renderSummary(checkedDraft, index)}
                    {index === expandedIndex && (
                        <Stack style={styles.fields(drafts.length > 1)}>
                            <SlotFields
                                draft={checkedDraft.draft}
                                bookedSlots={checkedDraft.bookedSlots}
                                bounds={checkedDraft.bounds}
                                onChange={(draft) =>
                                    onChange(drafts.map((other, otherIndex) => (otherIndex === index ? draft : other)))
                                }
                            />
                        </Stack>
                    )}
                </Fragment>
            ))}
            {hasValidTimes && drafts.length < MAX_SESSIONS_PER_BOOKING && (
                <Row icon="add" title={bookingText.addDay} titleColor="blue" onPress={addNextDay} />
            )}
            {hasValidTimes && drafts.length * 2 <= MAX_SESSIONS_PER_BOOKING && (
                <Row
                    icon="repeat"
                    title={bookingText.repeat.title}
                    titleColor="blue"
                    onPress={() => setIsRepeatOpen(true)}
                />
            )}
            {isRepeatOpen && (
                <RepeatWeeklySheet drafts={drafts} onChange={onChange} onClose={() => setIsRepeatOpen(false)} />
            )}
        </Section>
    );
}

const styles = StyleSheet.create((theme) => ({
    fields: (followsSummary: boolean) => ({
        padding: theme.space.lg,
        paddingTop: followsSummary ? theme.space.xs : theme.space.lg,
    }),
}));
