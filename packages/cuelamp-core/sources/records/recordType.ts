import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';
import type { Actor } from '../team/permissions';
import type { Filter } from './query';

export const baseRecordSchema = z.object({
    id: idSchema,
    /** The workspace revision that last wrote the record. */
    revision: z.int(),
    updatedAt: instantSchema,
    /** Edit time per field, for fields written with `updateRecordIfLatest`. */
    fieldEditedAt: z.record(z.string(), instantSchema),
});
export type BaseRecord = z.infer<typeof baseRecordSchema>;

/** The fields of a record that an edit supplies. */
export type RecordFields<R extends BaseRecord> = { id: string } & Omit<R, keyof BaseRecord>;

export interface ReadContext {
    actor: Actor;
    workspaceId: string;
    timezone: string;
    /** First day of the week: 0 is Sunday. */
    weekStart: number;
    now: string;
}

export interface RecordType<R extends BaseRecord = BaseRecord> {
    /** The URL segment, the name in live events and, with underscores for hyphens, the table. */
    collection: string;
    /** The singular noun that users read. */
    label: string;
    schema: z.ZodType<R> & { shape: z.ZodRawShape };
    /** Selects the records that the actor may read; null means none. Applies to reads and live events. */
    getReadFilter(context: ReadContext): Filter<NoInfer<R>> | null;
    /** Redacts fields and fills in clock-dependent values before a record leaves the server. */
    presentRecord?(record: NoInfer<R>, context: ReadContext): NoInfer<R>;
    /** When defined, `GET <collection>/:id/history` exists and this guards it. */
    canReadHistory?(record: NoInfer<R>, context: ReadContext): boolean;
}

export function defineRecordType<R extends BaseRecord>(recordType: RecordType<R>): RecordType<R> {
    return recordType;
}
