import { isEligibleEngineer } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { IconButton } from '@/components/IconButton';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { setScreenParams } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';
import { scheduleText } from '@/text/schedule';

const FILTER_OPTIONS = [
    { value: false, label: scheduleText.filter.all },
    { value: true, label: scheduleText.filter.mine },
];

interface ScheduleControlsProps {
    /** Stands where the filter would, for a member who cannot be assigned sessions. */
    dateLabel: string;
    showsOwnOnly: boolean;
    onChangeWeek(weekCount: number): void;
    /** Absent while today is selected. */
    onSelectToday?(): void;
}

export function ScheduleControls({ dateLabel, showsOwnOnly, onChangeWeek, onSelectToday }: ScheduleControlsProps) {
    const { role } = useMembership();
    const { zoneNote } = useTimeFormat();
    return (
        <View style={styles.container}>
            <View style={styles.controls}>
                {showsOwnOnly || isEligibleEngineer({ role, active: true }) ? (
                    <ChipGroup
                        label={scheduleText.filter.label}
                        options={FILTER_OPTIONS}
                        value={showsOwnOnly}
                        onChange={(isOwnOnly) =>
                            setScreenParams<'Schedule'>({ filter: isOwnOnly ? 'mine' : undefined })
                        }
                    />
                ) : (
                    <AppText variant="detailStrong">{dateLabel}</AppText>
                )}
                <View style={styles.paging}>
                    {onSelectToday && (
                        <Button
                            variant="link"
                            label={commonText.today}
                            accessibilityLabel={scheduleText.backToToday}
                            onPress={onSelectToday}
                        />
                    )}
                    <IconButton
                        icon="chevron-back"
                        size={20}
                        label={scheduleText.previousWeek}
                        onPress={() => onChangeWeek(-1)}
                    />
                    <IconButton
                        icon="chevron-forward"
                        size={20}
                        label={scheduleText.nextWeek}
                        onPress={() => onChangeWeek(1)}
                    />
                </View>
            </View>
            {zoneNote ? (
                <AppText variant="detail" color="secondary" style={styles.zoneNote}>
                    {zoneNote}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { marginVertical: -theme.space.sm },
    controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -theme.space.md },
    paging: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
    zoneNote: { paddingVertical: theme.space.xs },
}));
