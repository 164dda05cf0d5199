import { randomUUID } from 'node:crypto';
import {
    bankAccountType,
    bankTransactionType,
    createRecord,
    deriveId,
    findRecords,
    formatBankAccountLabel,
    matchesFilter,
    toLocalDate,
    UNRECONCILED_FIELDS,
    updateRecord,
    type BankAccount,
    type BankTransaction,
    type Change,
    type Reading,
} from '@cuelamp/core';
import type { ProviderAccount, ProviderTransaction } from '../../../services/bank/accountSet';
import { parseAccountName } from './accountName';

type ImportedFields = Pick<BankTransaction, 'id' | 'accountId' | 'accountLabel' | 'date' | 'amount' | 'description'>;

/** Midnight UTC is how a bank without times reports a date, so it is not converted to `timezone`. */
function toPostedDate(postedAt: string, timezone: string): string {
    return postedAt.endsWith('T00:00:00.000Z') ? postedAt.slice(0, 10) : toLocalDate(postedAt, timezone);
}

function toImportedFields(
    { id, postedAt, amount, description }: ProviderTransaction,
    account: Pick<BankAccount, 'id' | 'name' | 'mask'>,
    timezone: string,
): ImportedFields {
    return {
        // A transaction id is unique only within its account.
        id: deriveId('bank-transaction', account.id, id),
        accountId: account.id,
        accountLabel: formatBankAccountLabel(account),
        date: toPostedDate(postedAt, timezone),
        amount,
        description,
    };
}

/** Merges the responses for several ranges. The last occurrence of an account or a transaction wins. */
function mergeAccounts(accounts: ProviderAccount[]): ProviderAccount[] {
    const accountsBySourceId = new Map<string, ProviderAccount>();
    for (const account of accounts) {
        const rows = [...(accountsBySourceId.get(account.sourceId)?.transactions ?? []), ...account.transactions];
        const transactions = [...new Map(rows.map((row) => [row.id, row])).values()];
        accountsBySourceId.set(account.sourceId, { ...account, transactions });
    }
    return [...accountsBySourceId.values()];
}

/** Removes the first element of `records` that has the values of `fields`, and returns it. */
function removeFirstMatch<R extends object>(records: R[], fields: Partial<R>): R | undefined {
    const index = records.findIndex((record) => matchesFilter(record, fields));
    return index === -1 ? undefined : records.splice(index, 1)[0];
}

function* listTransactionChanges(accountId: string, importedRows: ImportedFields[]): Reading<Change[]> {
    const storedRows = yield* findRecords(bankTransactionType, { id: { in: importedRows.map(({ id }) => id) } });
    const storedById = new Map(storedRows.map((row) => [row.id, row]));
    const dates = [...new Set(importedRows.map(({ date }) => date))];
    const sameDateRows = yield* findRecords(bankTransactionType, { accountId, date: { in: dates } });
    const unreportedRows = sameDateRows.filter(({ id }) => !storedById.has(id));

    const changes: Change[] = [];
    for (const fields of importedRows) {
        const { id, ...patch } = fields;
        const { date, amount, description } = fields;
        const stored = storedById.get(id) ?? removeFirstMatch(unreportedRows, { date, amount, description });
        if (!stored) {
            changes.push(createRecord(bankTransactionType, { ...fields, ...UNRECONCILED_FIELDS }));
        } else if (!matchesFilter(stored, patch)) {
            changes.push(updateRecord(bankTransactionType, stored, patch));
        }
    }
    return changes;
}

/**
 * Returns the inserts and updates that bring the stored records up to date. Nothing is deleted.
 * Linking a bank again at the provider gives everything new ids, so a record with an unknown id
 * is first compared with the stored records that the provider no longer reports.
 */
export function* listImportChanges(reportedAccounts: ProviderAccount[], timezone: string): Reading<Change[]> {
    const storedAccounts = yield* findRecords(bankAccountType, {});
    const reportedSourceIds = new Set(reportedAccounts.map(({ sourceId }) => sourceId));
    const unreportedAccounts = storedAccounts.filter(({ sourceId }) => !reportedSourceIds.has(sourceId));

    let changes: Change[] = [];
    for (const reported of mergeAccounts(reportedAccounts)) {
        const { sourceId, institution, balance } = reported;
        const identity = { institution, ...parseAccountName(reported.name) };
        const stored =
            storedAccounts.find((account) => account.sourceId === sourceId) ??
            removeFirstMatch(unreportedAccounts, identity);
        const account = {
            ...identity,
            id: stored?.id ?? randomUUID(),
            sourceId,
            balance,
            lastSync: reported.balanceAt,
        };
        const importedRows = reported.transactions.map((row) => toImportedFields(row, account, timezone));
        changes = changes.concat(
            stored ? updateRecord(bankAccountType, stored, account) : createRecord(bankAccountType, account),
            yield* listTransactionChanges(account.id, importedRows),
        );
    }
    return changes;
}
