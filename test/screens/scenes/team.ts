import type { Scene } from '../scene';

export const scenes: Scene[] = [
    { name: 'list', viewer: 'manager', path: '/team' },
    { name: 'empty', viewer: 'emptyStudioOwner', path: '/team' },
    {
        name: 'invite',
        viewer: 'owner',
        path: '/team',
        prepare: (page) => page.getByRole('button', { name: 'Invite someone' }).click(),
    },
    { name: 'member', viewer: 'owner', path: async ({ staff }) => `/team/${staff.frontdesk.memberId}` },
    { name: 'permissions', viewer: 'owner', path: '/permissions' },
    { name: 'studio-details', viewer: 'owner', path: '/studio' },
];
