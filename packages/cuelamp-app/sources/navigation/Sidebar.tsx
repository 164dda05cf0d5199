import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useMenuSections } from './menu';
import { SidebarHeader } from './SidebarHeader';
import { getTabRouteName, listTabButtons } from './tabs';

const MORE_ROUTE = getTabRouteName('More');

function SidebarLink({
    title,
    icon,
    isSelected,
    onPress,
}: {
    title: string;
    icon: IconName;
    isSelected: boolean;
    onPress(): void;
}) {
    return (
        <Tappable
            aria-label={title}
            aria-current={isSelected ? 'page' : undefined}
            onPress={onPress}
            style={[styles.link, isSelected && styles.selectedLink]}
        >
            <Icon name={icon} size={20} />
            <AppText variant={isSelected ? 'detailStrong' : 'detail'} style={styles.linkText}>
                {title}
            </AppText>
        </Tappable>
    );
}

export function Sidebar(props: BottomTabBarProps) {
    const { state, navigation } = props;
    const menuSections = useMenuSections();
    const currentTab = state.routes[state.index];
    const moreRoutes =
        currentTab?.name === MORE_ROUTE
            ? (currentTab.state?.routes ?? [{ name: getFocusedRouteNameFromRoute(currentTab) }])
            : [];
    const menuNames: (string | undefined)[] = menuSections.flatMap(({ entries }) => entries.map(({ name }) => name));
    const selectedMenuScreen = moreRoutes.map(({ name }) => name).findLast((name) => menuNames.includes(name));

    function openMenuScreen(name: string): void {
        navigation.navigate(MORE_ROUTE, { screen: name, initial: false, pop: true });
    }

    return (
        <View role="navigation" style={styles.sidebar}>
            <SidebarHeader />
            <ScrollView>
                {listTabButtons(props)
                    .filter(({ name }) => name !== 'More')
                    .map(({ name, selectTab, ...link }) => (
                        <SidebarLink key={name} {...link} onPress={selectTab} />
                    ))}
                {menuSections.map((section) => (
                    <View key={section.title}>
                        <AppText variant="section" color="secondary" style={styles.heading}>
                            {section.title}
                        </AppText>
                        {section.entries.map(({ name, title, icon }) => (
                            <SidebarLink
                                key={name}
                                title={title}
                                icon={icon}
                                isSelected={name === selectedMenuScreen}
                                onPress={() => openMenuScreen(name)}
                            />
                        ))}
                    </View>
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    sidebar: {
        width: 250 + runtime.insets.left,
        paddingTop: runtime.insets.top,
        paddingLeft: runtime.insets.left,
        paddingBottom: runtime.insets.bottom,
        borderRightWidth: 1,
        borderColor: theme.colors.divider,
        backgroundColor: theme.colors.card,
    },
    heading: { paddingTop: theme.space.md, paddingBottom: theme.space.xs, paddingHorizontal: theme.space.xxl },
    link: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space.md,
        marginHorizontal: theme.space.md,
        paddingHorizontal: theme.space.md,
        borderRadius: theme.radius.field,
        _web: { _hover: { backgroundColor: theme.colors.fill } },
    },
    selectedLink: { backgroundColor: theme.colors.fill },
    linkText: { fontSize: 15 },
}));
