import { Screen } from '@/components/Screen';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useMembership } from '@/sync/WorkspaceProvider';
import { navigationText } from '@/text/navigation';
import { ClockCard } from './ClockCard';
import { OnShiftSection } from './OnShiftSection';
import { UpNextSection } from './UpNextSection';

export function TodayScreen() {
    const { name } = useMembership();
    return (
        <Screen title={useIsWideLayout() ? navigationText.tabs.Today : name}>
            <ClockCard />
            <OnShiftSection />
            <UpNextSection />
        </Screen>
    );
}
