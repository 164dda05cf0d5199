import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { idSchema, instantSchema, nameSchema } from '../fields';
import { createPageSchema } from '../records/list';
import { userSchema } from './signIn';

export const DELETE_CONFIRMATION = 'DELETE';

export const deleteConfirmationSchema = z.object({
    confirm: z
        .string()
        .trim()
        .refine((text): boolean => text === DELETE_CONFIRMATION, `Type ${DELETE_CONFIRMATION} in capital letters.`),
});

export const accountEndpoint = defineEndpoint({
    title: 'Read your account',
    method: 'GET',
    path: 'account',
    input: z.object({}),
    output: userSchema.extend({
        hasPassword: z.boolean(),
        /** The workspaces that block deleting the account. */
        soleOwnedWorkspaces: z.array(z.object({ id: idSchema, name: z.string() })),
    }),
});
export type Account = z.infer<typeof accountEndpoint.output>;

export const accountRenameEndpoint = defineEndpoint({
    title: 'Change your name in all of your studios',
    method: 'PATCH',
    path: 'account',
    input: z.object({ name: nameSchema }),
    output: userSchema,
});

export const accountDeleteEndpoint = defineEndpoint({
    title: 'Delete your account',
    method: 'DELETE',
    path: 'account',
    input: deleteConfirmationSchema,
    output: z.object({}),
});

const signedInDeviceSchema = z.object({
    id: idSchema,
    deviceName: z.string(),
    createdAt: instantSchema,
    lastUsedAt: instantSchema,
    isCurrent: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

export const signedInDeviceListEndpoint = defineEndpoint({
    title: 'List your signed-in devices',
    method: 'GET',
    path: 'account/devices',
    input: z.object({}),
    output: createPageSchema(signedInDeviceSchema),
});

export const deviceSignOutEndpoint = defineEndpoint({
    title: 'Sign out one of your devices',
    method: 'DELETE',
    path: 'account/devices/:id',
    input: z.object({ id: idSchema }),
    output: z.object({}),
});
