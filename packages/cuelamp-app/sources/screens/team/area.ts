import { isOwner, isOwnerOrManager } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { teamText } from '@/text/team';
import { MemberScreen } from './MemberScreen';
import { PermissionsScreen } from './PermissionsScreen';
import { StudioDetailsScreen } from './StudioDetailsScreen';
import { TeamScreen } from './TeamScreen';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Team: NoParams;
        TeamMember: { id: string };
        Permissions: NoParams;
        StudioDetails: NoParams;
    }
}

export const teamArea: AppArea = {
    screens: {
        Team: {
            path: 'team',
            tab: 'More',
            Component: TeamScreen,
            isAllowed: isOwnerOrManager,
            menu: { section: 'people', title: teamText.title, icon: 'people-outline', color: 'blue' },
        },
        TeamMember: { path: 'team/:id', tab: 'More', Component: MemberScreen, isAllowed: isOwnerOrManager },
        Permissions: {
            path: 'permissions',
            tab: 'More',
            Component: PermissionsScreen,
            isAllowed: isOwner,
            menu: { section: 'people', title: teamText.permissionGrid.title, icon: 'key-outline', color: 'amber' },
        },
        StudioDetails: {
            path: 'studio',
            tab: 'More',
            Component: StudioDetailsScreen,
            isAllowed: isOwner,
            menu: { section: 'studio', title: teamText.studio.title, icon: 'business-outline', color: 'secondary' },
        },
    },
};
