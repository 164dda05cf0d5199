import type { AccessRule } from '@cuelamp/core';
import type { ComponentType } from 'react';
import type { IconName } from '@/components/Icon';
import type { navigationText } from '@/text/navigation';
import type { ColorName } from '@/theme';

export type TabName = keyof typeof navigationText.tabs;
export type MenuSectionName = keyof typeof navigationText.sections;
export type NoParams = Record<never, never>;

/** The params of each screen, which are strings because they appear in its address. Each area adds its screens by declaration merging. */
export interface ScreenParams {
    More: NoParams;
}

export type ScreenName = keyof ScreenParams;

export interface ScreenDefinition<Params = object> {
    /** The address, such as "invoices/:id". Other params go in the query string. */
    path: string;
    /** Receives the params as props. */
    Component: ComponentType<Params>;
    /** The tab in which the address opens. A screen named after its tab is that tab's root. Without a tab, the screen needs no sign-in. */
    tab?: TabName;
    isAllowed?: AccessRule;
    /** Lists the screen under More and in the sidebar. */
    menu?: { section: MenuSectionName; title: string; icon: IconName; color: ColorName };
}

/** What one folder of `screens/` contributes to the app. */
export interface AppArea {
    screens: { [Name in ScreenName]?: ScreenDefinition<ScreenParams[Name]> };
    /** Mounted while a workspace is open, for example to keep reads cached for offline use. */
    Background?: ComponentType;
}
