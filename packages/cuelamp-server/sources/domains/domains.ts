import type { EditDefinition } from '@cuelamp/core';
import { defineEditEffect, type EditEffect } from '../edits/editEffect';
import { authDomain } from './auth';
import { bankDomain } from './books/bank';
import { expensesDomain } from './books/expenses';
import { reportsDomain } from './books/reports';
import type { Domain } from './domain';
import { moneyDomain } from './money';
import { patchDomain } from './patch';
import { shiftsDomain } from './shifts';
import { teamDomain } from './team';

export const DOMAINS: Domain[] = [
    authDomain,
    teamDomain,
    shiftsDomain,
    patchDomain,
    moneyDomain,
    expensesDomain,
    bankDomain,
    reportsDomain,
];

/** Returns one effect that runs every domain's effects for `edit` in order, or undefined when there are none. */
export function findEditEffect(edit: EditDefinition): EditEffect | undefined {
    const effects = DOMAINS.flatMap((domain) => domain.editEffects ?? []).filter((effect) => effect.edit === edit);
    if (effects.length === 0) return undefined;
    return defineEditEffect(edit, async (effectArguments) => {
        for (const effect of effects) await effect.run(effectArguments);
    });
}
