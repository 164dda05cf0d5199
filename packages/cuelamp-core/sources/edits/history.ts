import { z } from 'zod';
import { defineWorkspaceEndpoint } from '../api/endpoint';
import { idSchema, instantSchema } from '../fields';
import { createPageSchema } from '../records/list';
import type { BaseRecord, RecordType } from '../records/recordType';
import { allowEveryMember } from '../team/permissions';

/** `GET <collection>/:id/history`, newest first. It exists for record types that define `canReadHistory`. */
export function createHistoryEndpoint<R extends BaseRecord>(recordType: RecordType<R>) {
    const recordSchema: z.ZodType<R> = recordType.schema;
    const entrySchema = z.object({
        revision: z.int(),
        editName: z.string(),
        /** Null for a change made by the server. */
        memberId: idSchema.nullable(),
        /** Null when the edit also changed records that the reader may not see. */
        summary: z.string().nullable(),
        editedAt: instantSchema,
        receivedAt: instantSchema,
        before: recordSchema.nullable(),
        after: recordSchema.nullable(),
    });
    return defineWorkspaceEndpoint({
        title: `Read the history of one ${recordType.label}`,
        method: 'GET',
        path: `${recordType.collection}/:id/history`,
        input: z.object({
            id: idSchema,
            cursor: z
                .string()
                .regex(/^\d{1,15}$/)
                .optional(),
        }),
        output: createPageSchema(entrySchema),
        isAllowed: allowEveryMember,
        dependsOn: [recordType],
    });
}

export type HistoryEntry<R extends BaseRecord> = z.output<
    ReturnType<typeof createHistoryEndpoint<R>>['output']
>['items'][number];
