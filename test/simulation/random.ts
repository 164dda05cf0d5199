import { deriveId } from '@cuelamp/core';

/** Thrown by `pickElement` for an empty list. The simulation then tries another action. */
export class EmptyListError extends Error {}

export function createRandom(seed: number) {
    let drawCount = 0;
    const createId = () => deriveId(seed, drawCount++);
    /** Returns an integer from 0 to `limit` - 1. */
    const pickInteger = (limit: number) => Number.parseInt(createId().slice(0, 8), 16) % limit;

    function pickElement<const Element>(elements: readonly Element[]): Element {
        const element = elements[pickInteger(elements.length)];
        if (element === undefined) throw new EmptyListError();
        return element;
    }
    return { createId, pickInteger, pickElement };
}

export type Random = ReturnType<typeof createRandom>;
