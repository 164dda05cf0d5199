import { createNavigationContainerRef, StackActions, type ParamListBase } from '@react-navigation/native';
import type { NoParams, ScreenName, ScreenParams } from './appArea';

export const MAIN_ROUTE = 'Main';
export const navigationRef = createNavigationContainerRef<ParamListBase>();

type ParamsArgument<Name extends ScreenName> = NoParams extends ScreenParams[Name]
    ? [params?: ScreenParams[Name]]
    : [params: ScreenParams[Name]];

/** Opens a screen on top of the current one, in the current tab. Close any open sheet first. */
export function openScreen<Name extends ScreenName>(name: Name, ...[params]: ParamsArgument<Name>): void {
    const current = navigationRef.getCurrentRoute();
    const isAlreadyOpen = current?.name === name && JSON.stringify(current.params) === JSON.stringify(params);
    if (!isAlreadyOpen) navigationRef.dispatch(StackActions.push(name, params));
}

export function replaceScreen<Name extends ScreenName>(name: Name, ...[params]: ParamsArgument<Name>): void {
    navigationRef.dispatch(StackActions.replace(name, params));
}

/** Merges `params` into those of the current screen, so that its address keeps a filter or a date. */
export function setScreenParams<Name extends ScreenName>(params: Partial<ScreenParams[Name]>): void {
    navigationRef.setParams(params);
}

export function goBack(): void {
    if (navigationRef.canGoBack()) navigationRef.goBack();
}

/** Closes all screens that need no sign-in. */
export function returnToMain(): void {
    navigationRef.dispatch(StackActions.popTo(MAIN_ROUTE));
}
