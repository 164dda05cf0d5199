import { z } from 'zod';
import { defineEdit } from '../../edits/edit';
import { updateRecord } from '../../records/changes';
import { getRecord } from '../../records/reads';
import { Refusal } from '../../refusal';
import { BANK_CONNECTION_ID, bankConnectionType, canManageIntegrations, needsReconnecting } from './bankConnection';

export const bankImportRequestEdit = defineEdit({
    name: 'bank.requestImport',
    title: 'Import from the bank now',
    method: 'POST',
    path: 'bank/import',
    input: z.object({}),
    isAllowed: canManageIntegrations,
    requiresConnection: true,
    *decide() {
        const connection = yield* getRecord(bankConnectionType, BANK_CONNECTION_ID);
        if (needsReconnecting(connection)) throw new Refusal('bank_not_connected', 'Reconnect the bank first.');
        const isImporting = connection.status === 'importing';
        return {
            changes: isImporting ? [] : [updateRecord(bankConnectionType, connection, { status: 'importing' })],
            summary: 'Import from the bank',
        };
    },
});
