import {
    allowEveryMember,
    commitSchema,
    createHistoryEndpoint,
    createPageSchema,
    EDITS,
    HEADERS,
    idSchema,
    instantSchema,
    LISTS,
    pageParamsSchema,
    parseInput,
    readPage,
    readVisibleRecord,
    RECORD_TYPES,
    type EditDefinition,
    type ListDefinition,
    type RecordType,
} from '@cuelamp/core';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { findEditEffect } from '../domains/domains';
import { applyEdit } from '../edits/editApply';
import { readHistory } from '../edits/historyRead';
import { readWorkspace } from '../storage/recordRead';
import { readCredential } from './credentials';
import { readRawInput, readWorkspaceId, WORKSPACE_PREFIX, type Router } from './router';

const editHeadersSchema = z.object({
    [HEADERS.idempotencyKey]: idSchema,
    [HEADERS.editedAt]: instantSchema.optional(),
});

function addEditRoute(router: Router, context: ServerContext, edit: EditDefinition): void {
    const effect = findEditEffect(edit);
    router.addRoute(
        edit,
        { prefix: WORKSPACE_PREFIX, output: commitSchema, schema: { headers: editHeadersSchema } },
        async ({ request }) => {
            const credential = readCredential(request.headers, context.settings.PUBLIC_URL);
            const headers = parseInput(editHeadersSchema, request.headers);
            return applyEdit(context, {
                edit,
                effect,
                credential,
                workspaceId: readWorkspaceId(request),
                idempotencyKey: headers[HEADERS.idempotencyKey],
                editedAt: headers[HEADERS.editedAt],
                input: readRawInput(request),
            });
        },
    );
}

function addListRoute(router: Router, { database }: ServerContext, list: ListDefinition): void {
    const { collection, schema } = list.recordType;
    router.addWorkspaceEndpoint(
        {
            title: `List ${collection.replaceAll('-', ' ')}`,
            method: 'GET',
            path: collection,
            input: list.params.safeExtend(pageParamsSchema.shape) as typeof pageParamsSchema,
            output: createPageSchema(schema),
            isAllowed: allowEveryMember,
        },
        (params, { readContext }) =>
            readWorkspace(database, readContext.workspaceId, readPage(list, params, readContext)),
    );
}

function addRecordRoutes(router: Router, { database }: ServerContext, recordType: RecordType): void {
    router.addWorkspaceEndpoint(
        {
            title: `Read one ${recordType.label}`,
            method: 'GET',
            path: `${recordType.collection}/:id`,
            input: z.object({ id: idSchema }),
            output: recordType.schema,
            isAllowed: allowEveryMember,
        },
        ({ id }, { readContext }) =>
            readWorkspace(database, readContext.workspaceId, readVisibleRecord(recordType, id, readContext)),
    );
    if (recordType.canReadHistory) {
        router.addWorkspaceEndpoint(createHistoryEndpoint(recordType), (input, { readContext }) =>
            readHistory(database, recordType, input, readContext),
        );
    }
}

/** Adds a route for every edit, list and record type in core's catalog. Reads are authorized by each type's read filter. */
export function registerCatalogRoutes(router: Router, context: ServerContext): void {
    for (const edit of EDITS) addEditRoute(router, context, edit);
    for (const list of LISTS) addListRoute(router, context, list);
    for (const recordType of RECORD_TYPES) addRecordRoutes(router, context, recordType);
}
