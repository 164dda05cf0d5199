import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { idSchema, nameSchema } from '../fields';
import { roleSchema } from '../team/permissions';
import {
    currentPasswordSchema,
    mailedCodeSchema,
    newPasswordSchema,
    signInResultSchema,
    tokenRequestSchema,
} from './signIn';

export const newAccountSchema = z.object({ name: nameSchema, password: newPasswordSchema });

export const invitationPreviewEndpoint = defineEndpoint({
    title: 'Read an invitation by its code',
    // POST keeps the code out of proxy logs.
    method: 'POST',
    path: 'auth/preview-invitation',
    input: z.object({ code: mailedCodeSchema }),
    output: z.object({ workspaceName: z.string(), email: z.string(), role: roleSchema, hasAccount: z.boolean() }),
});
export type InvitationPreview = z.infer<typeof invitationPreviewEndpoint.output>;

/** Without an account, `name` and `password` must match `newAccountSchema`. With one, `password` is its password. */
export const invitationAcceptEndpoint = defineEndpoint({
    title: 'Accept an invitation',
    method: 'POST',
    path: 'auth/accept-invitation',
    input: tokenRequestSchema.extend({
        code: mailedCodeSchema,
        name: nameSchema.optional(),
        password: currentPasswordSchema,
    }),
    output: signInResultSchema.extend({ workspaceId: idSchema }),
});

export const workspaceJoinEndpoint = defineEndpoint({
    title: 'Accept an invitation as the signed-in user',
    method: 'POST',
    path: 'account/memberships',
    input: z.object({ code: mailedCodeSchema }),
    output: z.object({ workspaceId: idSchema }),
});
