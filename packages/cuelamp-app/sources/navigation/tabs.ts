import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { IconName } from '@/components/Icon';
import { navigationText } from '@/text/navigation';
import type { TabName } from './appArea';

const TAB_ICONS: Record<TabName, { idle: IconName; selected: IconName }> = {
    Today: { idle: 'radio-button-on-outline', selected: 'radio-button-on' },
    Schedule: { idle: 'calendar-outline', selected: 'calendar' },
    Patch: { idle: 'git-network-outline', selected: 'git-network' },
    Prep: { idle: 'checkbox-outline', selected: 'checkbox' },
    More: { idle: 'ellipsis-horizontal-circle-outline', selected: 'ellipsis-horizontal-circle' },
};

export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

export function getTabRouteName(tab: TabName): string {
    return `${tab}Tab`;
}

/** Describes each tab's button. Selecting the current tab returns its stack to the root. */
export function listTabButtons({ state, navigation }: BottomTabBarProps) {
    return TAB_NAMES.flatMap((name) => {
        const route = state.routes.find((candidate) => candidate.name === getTabRouteName(name));
        if (!route) return [];
        const isSelected = state.routes[state.index] === route;
        const selectTab = () => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(route.name);
        };
        return [
            {
                name,
                isSelected,
                selectTab,
                title: navigationText.tabs[name],
                icon: TAB_ICONS[name][isSelected ? 'selected' : 'idle'],
            },
        ];
    });
}
