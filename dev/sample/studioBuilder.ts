import { randomUUID } from 'node:crypto';
import {
    createRecord,
    DEFAULT_PERMISSIONS,
    memberType,
    type Change,
    type Commit,
    type EditDefinition,
    type Reading,
    type Role,
} from '@cuelamp/core';
import type { ServerContext } from '@cuelamp/server/context';
import { hashPassword } from '@cuelamp/server/domains/auth/passwords';
import { issueToken } from '@cuelamp/server/domains/auth/tokenIssue';
import { findEditEffect } from '@cuelamp/server/domains/domains';
import { insertWorkspace } from '@cuelamp/server/domains/team/workspaceCreate';
import { applyEdit } from '@cuelamp/server/edits/editApply';
import { runTransaction } from '@cuelamp/server/edits/transaction';
import { readWorkspace } from '@cuelamp/server/storage/recordRead';
import type { z } from 'zod';

export const TEST_PASSWORD = 'red light on';

export interface StudioUser {
    userId: string;
    name: string;
    email: string;
    token: string;
}

export interface StudioMember extends StudioUser {
    workspaceId: string;
    memberId: string;
    role: Role;
}

let testPasswordHash: Promise<string> | undefined;

export async function createUser(
    { database, services }: ServerContext,
    name: string,
    email: string,
): Promise<StudioUser> {
    const userId = randomUUID();
    testPasswordHash ??= hashPassword(TEST_PASSWORD);
    await database
        .insertInto('users')
        .values({ id: userId, name, email, passwordHash: await testPasswordHash })
        .execute();
    return { userId, name, email, token: await issueToken(database, userId, 'Studio iPad', services.clock.getNow()) };
}

/** Creates a workspace and returns functions that fill it in process, without HTTP. */
export async function createStudioBuilder(context: ServerContext, name: string, timezone = 'America/New_York') {
    const workspaceId = await runTransaction(context, (transaction) =>
        insertWorkspace(transaction, { name, timezone }),
    );

    /** Writes records without running any rule. */
    function writeChanges(changes: Change[]): Promise<void> {
        return runTransaction(context, async (transaction) => {
            const workspace = await transaction.lockWorkspace(workspaceId);
            await workspace.writeDecision('records.import', { changes, summary: 'Imported' });
        });
    }

    async function addMember(user: StudioUser, role: Role): Promise<StudioMember> {
        const memberId = randomUUID();
        await writeChanges([
            createRecord(memberType, {
                id: memberId,
                userId: user.userId,
                displayName: user.name,
                role,
                permissions: DEFAULT_PERMISSIONS[role],
                hasCustomPermissions: false,
                active: true,
            }),
        ]);
        return { ...user, workspaceId, memberId, role };
    }

    /** Runs an edit through the server's pipeline, as if it had been made and received at `instant`. */
    function runEdit<Input extends z.ZodObject>(
        member: StudioUser,
        edit: EditDefinition<Input>,
        input: z.input<Input>,
        instant = context.services.clock.getNow(),
    ): Promise<Commit> {
        const backdatedContext = { ...context, services: { ...context.services, clock: { getNow: () => instant } } };
        return applyEdit(backdatedContext, {
            edit,
            input,
            workspaceId,
            effect: findEditEffect(edit),
            credential: { token: member.token },
            idempotencyKey: randomUUID(),
        });
    }

    function read<Result>(reading: Reading<Result>): Promise<Result> {
        return readWorkspace(context.database, workspaceId, reading);
    }

    return { context, workspaceId, timezone, writeChanges, addMember, runEdit, read };
}

export type StudioBuilder = Awaited<ReturnType<typeof createStudioBuilder>>;
