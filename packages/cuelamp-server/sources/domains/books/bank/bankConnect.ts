import {
    BANK_CONNECTION_ID,
    bankConnectionType,
    createRecord,
    findRecord,
    getRecord,
    Refusal,
    updateRecord,
    type BankConnection,
    type Decision,
    type Reading,
} from '@cuelamp/core';
import type { ServerContext } from '../../../context';
import { runTransaction } from '../../../edits/transaction';
import { enqueueJob } from '../../../jobs/job';
import { encryptText } from '../../../security/encryption';
import { BankError } from '../../../services/bank/bankError';
import { findConnectionState, updateConnectionState } from './connectionState';
import { bankImportJob } from './importJobs';
import { getInitialCompleteThrough } from './importRanges';

async function claimAccessUrl({ services, logger }: ServerContext, setupToken: string): Promise<string> {
    if (!services.bank) throw new Refusal('bank_not_set_up', 'Bank connections aren’t set up on this server.');
    try {
        return await services.bank.claimAccessUrl(setupToken);
    } catch (error) {
        if (!(error instanceof BankError)) throw error;
        logger.warn({ err: error }, 'Failed to claim a bank setup token');
        if (error.failure === 'revoked') {
            // The protocol requires this warning.
            throw new Refusal(
                'setup_token_used',
                'This token is unknown or was already used. If that wasn’t you, it may be compromised: disable it in SimpleFIN. Then create a new one.',
                { field: 'setupToken' },
            );
        }
        throw new Refusal(
            'bank_unavailable',
            'SimpleFIN didn’t complete the connection. Try again in a few minutes, with a new token.',
        );
    }
}

function* decideConnect(): Reading<Decision> {
    const connection = yield* findRecord(bankConnectionType, BANK_CONNECTION_ID);
    const fields = { status: 'importing' as const, messages: [] };
    const change = connection
        ? updateRecord(bankConnectionType, connection, fields)
        : createRecord(bankConnectionType, { ...fields, id: BANK_CONNECTION_ID, lastSync: null });
    return { changes: [change], summary: 'Connect the bank' };
}

/** Claims `setupToken`, stores the access URL in place of any earlier one, and enqueues an import. */
export async function connectBank(
    context: ServerContext,
    { workspaceId, memberId }: { workspaceId: string; memberId: string },
    setupToken: string,
): Promise<BankConnection> {
    const accessUrl = await claimAccessUrl(context, setupToken);
    return runTransaction(context, async (transaction) => {
        const workspace = await transaction.lockWorkspace(workspaceId);
        const previousState = await findConnectionState(transaction.database, workspaceId);
        await workspace.writeDecision('bank.connect', await workspace.read(decideConnect()), memberId);
        await updateConnectionState(transaction.database, workspaceId, {
            encryptedAccessUrl: encryptText(accessUrl, context.settings.SECRET_KEY),
            completeThrough: getInitialCompleteThrough(previousState?.completeThrough, context.services.clock.getNow()),
        });
        await enqueueJob(transaction, bankImportJob, { workspaceId });
        return workspace.read(getRecord(bankConnectionType, BANK_CONNECTION_ID));
    });
}
