import { isOwner, isOwnerOrManager } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { deferComponent } from '@/navigation/deferComponent';
import { teamText } from '@/text/team';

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
            Component: deferComponent('TeamScreen'),
            isAllowed: isOwnerOrManager,
            menu: { section: 'people', title: teamText.title, icon: 'people-outline', color: 'blue' },
        },
        TeamMember: {
            path: 'team/:id',
            tab: 'More',
            Component: deferComponent('MemberScreen'),
            isAllowed: isOwnerOrManager,
        },
        Permissions: {
            path: 'permissions',
            tab: 'More',
            Component: deferComponent('PermissionsScreen'),
            isAllowed: isOwner,
            menu: { section: 'people', title: teamText.permissionGrid.title, icon: 'key-outline', color: 'amber' },
        },
        StudioDetails: {
            path: 'studio',
            tab: 'More',
            Component: deferComponent('StudioDetailsScreen'),
            isAllowed: isOwner,
            menu: { section: 'studio', title: teamText.studio.title, icon: 'business-outline', color: 'secondary' },
        },
    },
};
