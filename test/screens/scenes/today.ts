import type { Scene } from '../scene';

export const scenes: Scene[] = [
    { name: 'off-shift', viewer: 'engineer', path: '/' },
    { name: 'on-shift', viewer: 'secondEngineer', path: '/' },
    { name: 'manager', viewer: 'manager', path: '/' },
    {
        name: 'flagged-shift',
        viewer: 'manager',
        path: '/',
        prepare: (page) => page.getByRole('button', { name: /^Review: Sam Ferreira has been on/ }).click(),
    },
    { name: 'empty', viewer: 'emptyStudioOwner', path: '/' },
];
