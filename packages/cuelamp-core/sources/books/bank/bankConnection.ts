import { z } from 'zod';
import { defineWorkspaceEndpoint } from '../../api/endpoint';
import { instantSchema } from '../../fields';
import { deriveId } from '../../ids';
import { defineList } from '../../records/list';
import { baseRecordSchema, defineRecordType } from '../../records/recordType';
import { requirePermissions } from '../../team/permissions';

/** A workspace has one connection, because one SimpleFIN token covers any number of banks. */
export const BANK_CONNECTION_ID = deriveId('bank-connection');

export const canManageIntegrations = requirePermissions('integrations.manage');

export const bankFailureSchema = z.enum(['revoked', 'unpaid', 'rate_limited', 'unavailable', 'invalid_response']);
export type BankFailure = z.infer<typeof bankFailureSchema>;

/** The encrypted access URL is in a server-only column. */
const bankConnectionSchema = baseRecordSchema.extend({
    status: z.enum(['importing', 'connected', 'disconnected', ...bankFailureSchema.options]),
    /** The provider's error messages from the latest import, and a note for each skipped account. */
    messages: z.array(z.string()),
    /** When an import last succeeded. */
    lastSync: instantSchema.nullable(),
});
export type BankConnection = z.infer<typeof bankConnectionSchema>;

export const bankConnectionType = defineRecordType({
    collection: 'bank-connections',
    label: 'bank connection',
    schema: bankConnectionSchema,
    getReadFilter: ({ actor }) => (canManageIntegrations(actor) ? {} : null),
});

export const bankConnectionList = defineList({
    recordType: bankConnectionType,
    params: z.object({}),
    buildQuery: () => ({ where: {} }),
});

export function needsReconnecting({ status }: Pick<BankConnection, 'status'>): boolean {
    return status === 'revoked' || status === 'disconnected';
}

export const bankSetupEndpoint = defineWorkspaceEndpoint({
    title: 'Start connecting a bank',
    method: 'GET',
    path: 'bank/setup',
    input: z.object({}),
    /** `url` is the page that issues a setup token, or null when the server has no bank settings. */
    output: z.object({ url: z.string().nullable() }),
    isAllowed: canManageIntegrations,
});

/** Not an edit: the token is a secret, so it stays out of the queue and the edit log. */
export const bankConnectEndpoint = defineWorkspaceEndpoint({
    title: 'Connect or reconnect a bank',
    method: 'POST',
    path: 'bank/connect',
    input: z.object({
        setupToken: z
            .string()
            .trim()
            .min(1, 'Paste the setup token.')
            .max(4000, 'That’s too long to be a setup token. Copy only the token.'),
    }),
    output: bankConnectionSchema,
    isAllowed: canManageIntegrations,
});
