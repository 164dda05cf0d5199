import type { Scene } from '../scene';

export const scenes: Scene[] = [
    { name: 'off-shift', viewer: 'engineer', path: '/' },
    { name: 'on-shift', viewer: 'secondEngineer', path: '/' },
    { name: 'empty', viewer: 'emptyStudioOwner', path: '/' },
];
