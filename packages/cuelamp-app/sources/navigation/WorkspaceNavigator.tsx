import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { SheetHost } from '@/components/overlays/Sheet';
import { ToastHost } from '@/components/overlays/toast';
import { Screen } from '@/components/Screen';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useMembership } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';
import type { ScreenDefinition, TabName } from './appArea';
import { BottomTabs } from './BottomTabs';
import { ScreensContext } from './menu';
import { APP_AREAS, SCREENS } from './screenRegistry';
import { Sidebar } from './Sidebar';
import { getTabRouteName, TAB_NAMES } from './tabs';

const Tabs = createBottomTabNavigator();
const TabStack = createNativeStackNavigator();
const WORKSPACE_SCREENS = Object.entries(SCREENS).filter(([, screen]) => screen.tab);

/** Memoized, because a navigator renders all of its mounted screens on every navigation. */
const GuardedScreen = memo(function GuardedScreen({
    screen,
    params,
}: {
    screen: ScreenDefinition;
    params: object | undefined;
}) {
    const membership = useMembership();
    if (screen.isAllowed?.(membership) ?? true) return <screen.Component {...params} />;
    return (
        <Screen title={screen.menu?.title ?? membership.name}>
            <EmptyState icon="lock-closed-outline" {...commonText.noAccess} />
        </Screen>
    );
});

/** Every tab can open every screen, so Back always returns to where the user came from. */
function TabStackNavigator({ tab }: { tab: TabName }) {
    return (
        <TabStack.Navigator initialRouteName={tab} screenOptions={{ headerShown: false }}>
            {WORKSPACE_SCREENS.map(([name, screen]) => (
                <TabStack.Screen key={name} name={name}>
                    {({ route }) => (
                        <ErrorBoundary>
                            <GuardedScreen screen={screen} params={route.params} />
                        </ErrorBoundary>
                    )}
                </TabStack.Screen>
            ))}
        </TabStack.Navigator>
    );
}

export function WorkspaceNavigator() {
    const isWide = useIsWideLayout();
    return (
        <ScreensContext value={SCREENS}>
            <View style={styles.container}>
                <SheetHost>
                    <Tabs.Navigator
                        backBehavior="fullHistory"
                        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
                        tabBar={(props) => (isWide ? <Sidebar {...props} /> : <BottomTabs {...props} />)}
                    >
                        {TAB_NAMES.filter((tab) => tab in SCREENS).map((tab) => (
                            <Tabs.Screen key={tab} name={getTabRouteName(tab)}>
                                {() => <TabStackNavigator tab={tab} />}
                            </Tabs.Screen>
                        ))}
                    </Tabs.Navigator>
                    {APP_AREAS.map(({ Background }, index) => Background && <Background key={index} />)}
                </SheetHost>
                <ToastHost />
            </View>
        </ScreensContext>
    );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
