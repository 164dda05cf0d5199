import {
    findFocusedRoute,
    getPathFromState,
    getStateFromPath,
    type LinkingOptions,
    type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { ScreenName } from './appArea';
import { MAIN_ROUTE } from './navigate';
import { SCREENS } from './screenRegistry';
import { getTabRouteName, TAB_NAMES } from './tabs';

// A screen has one address whichever tab shows it, so addresses are matched against a flat list of screens.
const FLAT_CONFIG = { screens: Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])) };

export const linking: LinkingOptions<ParamListBase> = {
    prefixes: [createURL('/')],

    getStateFromPath(path) {
        const route = getStateFromPath(path, FLAT_CONFIG)?.routes[0] ?? { name: 'Today' };
        const { tab } = SCREENS[route.name as ScreenName];
        if (!tab) return { index: 1, routes: [{ name: MAIN_ROUTE }, route] };

        const routes = route.name === tab ? [route] : [{ name: tab }, route];
        const tabRoute = { name: getTabRouteName(tab), state: { index: routes.length - 1, routes } };
        return { routes: [{ name: MAIN_ROUTE, state: { routes: [tabRoute] } }] };
    },

    getPathFromState(state) {
        const route = findFocusedRoute(state);
        // A tab has no nested state until its stack first changes.
        const rootScreen = TAB_NAMES.find((tab) => getTabRouteName(tab) === route?.name);
        if (rootScreen) return getPathFromState({ routes: [{ name: rootScreen }] }, FLAT_CONFIG);
        return route && route.name in SCREENS
            ? getPathFromState({ routes: [{ name: route.name, params: route.params }] }, FLAT_CONFIG)
            : '/';
    },
};
