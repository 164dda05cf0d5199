import { z } from 'zod';
import { emailSchema, idSchema, instantSchema } from '../fields';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { addMilliseconds, DAY_MS } from '../time/instants';
import { isOwnerOrManager, roleSchema } from './permissions';

export const INVITATION_LIFETIME_DAYS = 7;

/** An invitation that has not been accepted. The hash of its code is in a server-only column. */
const invitationSchema = baseRecordSchema.extend({
    email: emailSchema,
    role: roleSchema,
    /** Null for the first owner, whom the operator invites. */
    invitedBy: idSchema.nullable(),
    expiresAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationType = defineRecordType({
    collection: 'invitations',
    label: 'invitation',
    schema: invitationSchema,
    getReadFilter: ({ actor }) => (isOwnerOrManager(actor) ? {} : null),
});

export const invitationList = defineList({
    recordType: invitationType,
    params: z.object({}),
    buildQuery: () => ({ where: {}, orderBy: { field: 'expiresAt', direction: 'desc' } }),
});

export function getInvitationExpiry(now: string): string {
    return addMilliseconds(now, INVITATION_LIFETIME_DAYS * DAY_MS);
}
