import { z } from 'zod';
import { defineEdit } from '../../edits/edit';
import { updateRecord } from '../../records/changes';
import { getRecord } from '../../records/reads';
import { BANK_CONNECTION_ID, bankConnectionType, canManageIntegrations } from './bankConnection';

/** Accounts, transactions and matches are kept. The server also erases the access URL. */
export const bankDisconnectEdit = defineEdit({
    name: 'bank.disconnect',
    title: 'Disconnect the bank',
    method: 'POST',
    path: 'bank/disconnect',
    input: z.object({}),
    isAllowed: canManageIntegrations,
    requiresConnection: true,
    *decide() {
        const connection = yield* getRecord(bankConnectionType, BANK_CONNECTION_ID);
        return {
            changes: [updateRecord(bankConnectionType, connection, { status: 'disconnected', messages: [] })],
            summary: 'Disconnect the bank',
        };
    },
});
