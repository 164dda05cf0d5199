import {
    BANK_CONNECTION_ID,
    bankConnectionType,
    getRecord,
    updateRecord,
    workspaceProfileType,
    type Change,
    type Reading,
} from '@cuelamp/core';
import type { ServerContext } from '../../../context';
import { runTransaction } from '../../../edits/transaction';
import { decryptText } from '../../../security/encryption';
import type { AccountSet } from '../../../services/bank/accountSet';
import { BankError } from '../../../services/bank/bankError';
import { findConnectionState, updateConnectionState } from './connectionState';
import { listImportChanges } from './importChanges';
import { listImportRanges } from './importRanges';
import { reserveRequests } from './requestBudget';

const MAX_MESSAGE_COUNT = 20;

interface ImportRun {
    workspaceId: string;
    encryptedAccessUrl: string;
    completeThrough: string;
    startedAt: string;
}

function decryptAccessUrl(encryptedAccessUrl: string, secretKey: string): string {
    try {
        return decryptText(encryptedAccessUrl, secretKey);
    } catch {
        throw new BankError('revoked', 'The access URL was encrypted with a different SECRET_KEY');
    }
}

async function fetchAccountSets(context: ServerContext, run: ImportRun): Promise<AccountSet[]> {
    const { bank } = context.services;
    if (!bank) throw new BankError('unavailable', 'BANK_URL is not set');
    const accessUrl = decryptAccessUrl(run.encryptedAccessUrl, context.settings.SECRET_KEY);
    const ranges = listImportRanges(run.completeThrough, run.startedAt);
    await reserveRequests(context, run.workspaceId, ranges.length);

    const accountSets: AccountSet[] = [];
    for (const range of ranges) accountSets.push(await bank.fetchAccountSet(accessUrl, range));
    return accountSets;
}

function listMessages(accountSets: AccountSet[]): string[] {
    const messages = accountSets.flatMap(({ errors, otherCurrencyAccountNames }) => [
        ...errors,
        ...otherCurrencyAccountNames.map((name) => `${name} was skipped, because it isn’t in US dollars.`),
    ]);
    return [...new Set(messages)].slice(0, MAX_MESSAGE_COUNT);
}

function* listSuccessChanges(run: ImportRun, accountSets: AccountSet[]): Reading<Change[]> {
    const { timezone } = yield* getRecord(workspaceProfileType, run.workspaceId);
    const connection = yield* getRecord(bankConnectionType, BANK_CONNECTION_ID);
    const accounts = accountSets.flatMap((accountSet) => accountSet.accounts);
    const messages = listMessages(accountSets);
    return [
        updateRecord(bankConnectionType, connection, { status: 'connected', messages, lastSync: run.startedAt }),
        ...(yield* listImportChanges(accounts, timezone)),
    ];
}

function* listFailureChanges(error: unknown): Reading<Change[]> {
    const connection = yield* getRecord(bankConnectionType, BANK_CONNECTION_ID);
    const status = error instanceof BankError ? error.failure : 'unavailable';
    return [updateRecord(bankConnectionType, connection, { status })];
}

/** Writes nothing when the bank was disconnected or reconnected during `run`. */
function saveImportResult(context: ServerContext, run: ImportRun, changes: Reading<Change[]>): Promise<void> {
    const { workspaceId, encryptedAccessUrl, completeThrough } = run;
    return runTransaction(context, async ({ database, lockWorkspace }) => {
        const workspace = await lockWorkspace(workspaceId);
        const state = await findConnectionState(database, workspaceId);
        if (state?.encryptedAccessUrl !== encryptedAccessUrl) return;
        const decision = { changes: await workspace.read(changes), summary: 'Import from the bank' };
        await workspace.writeDecision('bank.import', decision);
        await updateConnectionState(database, workspaceId, { completeThrough });
    });
}

/** Imports balances and transactions atomically. A failure becomes the connection's status. */
export async function importBankData(context: ServerContext, workspaceId: string): Promise<void> {
    const { encryptedAccessUrl, completeThrough } = (await findConnectionState(context.database, workspaceId)) ?? {};
    if (!encryptedAccessUrl || !completeThrough) return;
    const run = { workspaceId, encryptedAccessUrl, completeThrough, startedAt: context.services.clock.getNow() };

    try {
        const accountSets = await fetchAccountSets(context, run);
        // After a provider error the data may be incomplete, so the next import requests the same period again.
        const isComplete = accountSets.every(({ errors }) => errors.length === 0);
        const finishedRun = isComplete ? { ...run, completeThrough: run.startedAt } : run;
        await saveImportResult(context, finishedRun, listSuccessChanges(run, accountSets));
    } catch (error) {
        await saveImportResult(context, run, listFailureChanges(error));
        if (!(error instanceof BankError)) throw error;
        context.logger.warn({ err: error, workspaceId }, 'Bank import failed');
    }
}
