import { randomUUID } from 'node:crypto';
import { createSignInRefusal, Refusal } from '@cuelamp/core';
import type { Transaction } from '../../edits/transaction';
import type { Database } from '../../storage/database';
import type { UserRow } from './tables';

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
    return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

function selectUser(database: Database, userId: string) {
    return database.selectFrom('users').selectAll().where('id', '=', userId);
}

export function getUser(database: Database, userId: string): Promise<UserRow> {
    return selectUser(database, userId).executeTakeFirstOrThrow(() => createSignInRefusal());
}

/** Orders the sign-ins, joins, password changes and deletion of one user. Take it before any workspace lock. */
export function lockUser({ database }: Transaction, userId: string): Promise<UserRow> {
    return selectUser(database, userId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => createSignInRefusal());
}

export function insertUser({ database }: Transaction, fields: Omit<UserRow, 'id'>): Promise<UserRow> {
    return database
        .insertInto('users')
        .values({ ...fields, id: randomUUID() })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(
            () => new Refusal('account_exists', 'This email already has an account. Sign in to continue.'),
        );
}
