import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useUnistyles } from 'react-native-unistyles';
import { useAuthState } from '@/runtime';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { WorkspacePickerScreen } from '@/screens/auth/WorkspacePickerScreen';
import { selectMembership } from '@/auth/authSession';
import { WorkspaceProvider } from '@/sync/WorkspaceProvider';
import { loadDeferredComponents } from './deferComponent';
import { linking } from './linking';
import { MAIN_ROUTE, navigationRef } from './navigate';
import { SCREENS } from './screenRegistry';
import { useWindowTitle } from './windowTitle';
import { WorkspaceNavigator } from './WorkspaceNavigator';

const RootStack = createNativeStackNavigator();
const PUBLIC_SCREENS = Object.entries(SCREENS).filter(([, screen]) => !screen.tab);

function MainScreen() {
    const userId = useAuthState((state) => state.user?.id);
    const membership = useAuthState(selectMembership);
    if (!userId) return <SignInScreen />;
    if (!membership) return <WorkspacePickerScreen />;
    return (
        <WorkspaceProvider key={membership.memberId} userId={userId} membership={membership}>
            <WorkspaceNavigator />
        </WorkspaceProvider>
    );
}

export function RootNavigator() {
    const { theme } = useUnistyles();
    useWindowTitle();
    const navigationTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: theme.colors.page } };
    return (
        <NavigationContainer
            ref={navigationRef}
            linking={linking}
            theme={navigationTheme}
            onReady={loadDeferredComponents}
            documentTitle={{ enabled: false }}
        >
            <RootStack.Navigator screenOptions={{ headerShown: false }}>
                <RootStack.Screen name={MAIN_ROUTE} component={MainScreen} />
                {PUBLIC_SCREENS.map(([name, { Component }]) => (
                    <RootStack.Screen key={name} name={name}>
                        {({ route }) => <Component {...route.params} />}
                    </RootStack.Screen>
                ))}
            </RootStack.Navigator>
        </NavigationContainer>
    );
}
