import { randomUUID } from 'node:crypto';
import { createRecord, getInvitationExpiry, invitationType, workspaceProfileType } from '@cuelamp/core';
import { runTransaction, type Transaction, type TransactionContext } from '../../edits/transaction';
import { sendInvitation } from './invitationSend';

const MONDAY = 1;

interface WorkspaceDetails {
    name: string;
    timezone: string;
}

/** Inserts a workspace without members and returns its id. */
export async function insertWorkspace(transaction: Transaction, { name, timezone }: WorkspaceDetails): Promise<string> {
    const id = randomUUID();
    await transaction.database.insertInto('workspaces').values({ id, revision: 0 }).execute();
    const workspace = await transaction.lockWorkspace(id);
    await workspace.writeDecision('workspace.create', {
        changes: [
            createRecord(workspaceProfileType, {
                id,
                name,
                timezone,
                currency: 'USD',
                weekStart: MONDAY,
                email: null,
                phone: '',
                address: '',
                rolePermissions: {},
            }),
        ],
        summary: `Open ${name}`,
    });
    return id;
}

/** Opens a studio account and enqueues the invitation of its first owner. Returns the workspace id. */
export function createWorkspace(
    context: TransactionContext,
    details: WorkspaceDetails,
    ownerEmail: string,
): Promise<string> {
    return runTransaction(context, async (transaction) => {
        const workspaceId = await insertWorkspace(transaction, details);
        const workspace = await transaction.lockWorkspace(workspaceId);
        const expiresAt = getInvitationExpiry(context.services.clock.getNow());
        const invitation = { id: randomUUID(), email: ownerEmail, role: 'owner' as const, invitedBy: null, expiresAt };
        await workspace.writeDecision('invitation.create', {
            changes: [createRecord(invitationType, invitation)],
            summary: 'Invite the owner',
        });
        await sendInvitation(transaction, workspaceId, invitation);
        return workspaceId;
    });
}
