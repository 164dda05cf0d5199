import type { Scene } from '../scene';

export const scenes: Scene[] = [
    { name: 'sign-in', viewer: 'signedOut', path: '/' },
    { name: 'join', viewer: 'signedOut', path: '/join' },
    { name: 'account', viewer: 'engineer', path: '/account' },
];
