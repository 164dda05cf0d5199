import type { Scene } from '../scene';

export const scenes: Scene[] = [
    { name: 'more', viewer: 'owner', path: '/more' },
    { name: 'main', viewer: 'engineer', path: '/settings' },
    { name: 'privacy', viewer: 'engineer', path: '/settings/privacy' },
];
