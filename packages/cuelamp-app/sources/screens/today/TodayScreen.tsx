import { formatDate, isOwnerOrManager, toLocalDate } from '@cuelamp/core';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { deferComponent } from '@/navigation/deferComponent';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { navigationText } from '@/text/navigation';
import { todayText } from '@/text/today';
import { RoomBoard } from '../schedule/RoomBoard';
import { RefusedClockInsSection } from '../timesheets/RefusedClockInsSection';
import { AttentionSection } from './AttentionSection';
import { ClockCard } from './ClockCard';
import { DueLaterSection } from './DueLaterSection';
import { FirstStepsSection } from './FirstStepsSection';
import { OnShiftSection } from './OnShiftSection';
import { RoomsSection } from './RoomsSection';
import type { SheetTarget, TodaySectionProps } from './TodaySheet';
import { UpNextSection } from './UpNextSection';

const TodaySheet = deferComponent('TodaySheet');

type LayoutProps = TodaySectionProps & { isManager: boolean };

function CompactLayout({ isManager, ...sectionProps }: LayoutProps) {
    return (
        <>
            <ClockCard {...sectionProps} />
            <RefusedClockInsSection />
            {isManager && <FirstStepsSection {...sectionProps} />}
            {isManager && <AttentionSection {...sectionProps} />}
            <OnShiftSection {...sectionProps} />
            {isManager && <DueLaterSection {...sectionProps} />}
            <UpNextSection {...sectionProps} />
            <RoomsSection {...sectionProps} />
        </>
    );
}

function WideLayout({ isManager, ...sectionProps }: LayoutProps) {
    return (
        <>
            <View style={styles.columns}>
                <Stack gap="lg" style={styles.column}>
                    <ClockCard title={todayText.yourShift} {...sectionProps} />
                    <RefusedClockInsSection />
                    <UpNextSection {...sectionProps} />
                    {isManager && <DueLaterSection {...sectionProps} />}
                </Stack>
                <Stack gap="lg" style={styles.column}>
                    {isManager && <FirstStepsSection {...sectionProps} />}
                    {isManager && <AttentionSection {...sectionProps} />}
                    <OnShiftSection {...sectionProps} />
                </Stack>
            </View>
            <RoomBoard onSelectSession={(sessionId) => sectionProps.onOpenSheet({ kind: 'session', sessionId })} />
        </>
    );
}

export function TodayScreen() {
    const membership = useMembership();
    const isWide = useIsWideLayout();
    const now = useNow();
    const { formatTime } = useTimeFormat();
    const [sheetTarget, setSheetTarget] = useState<SheetTarget>();
    const Layout = isWide ? WideLayout : CompactLayout;
    const dateAndTime = joinDetails(formatDate(toLocalDate(now, membership.timezone), 'long'), formatTime(now));
    return (
        <Screen
            title={isWide ? navigationText.tabs.Today : membership.name}
            subtitle={isWide ? dateAndTime : undefined}
            isFullWidth={isWide}
        >
            <Layout isManager={isOwnerOrManager(membership)} onOpenSheet={setSheetTarget} />
            {sheetTarget && <TodaySheet target={sheetTarget} onClose={() => setSheetTarget(undefined)} />}
        </Screen>
    );
}

const styles = StyleSheet.create((theme) => ({
    columns: { flexDirection: 'row', gap: theme.space.lg },
    column: { flex: 1 },
}));
