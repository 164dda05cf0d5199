import { formatCount } from '@cuelamp/core';

export const patchText = {
    sessionPatch: 'Saved patch',
    cableCount: (count: number) => formatCount(count, 'cable'),
};
