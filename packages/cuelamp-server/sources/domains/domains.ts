import type { EditDefinition } from '@cuelamp/core';
import type { EditEffect } from '../edits/editEffect';
import { authDomain } from './auth';
import { bankDomain } from './books/bank';
import { expensesDomain } from './books/expenses';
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
];

export function findEditEffect(edit: EditDefinition): EditEffect | undefined {
    return DOMAINS.flatMap((domain) => domain.editEffects ?? []).find((effect) => effect.edit === edit);
}
