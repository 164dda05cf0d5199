import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { createTextSchema, emailSchema, idSchema, nameSchema } from '../fields';

const passwordSchema = z.string().max(200, 'Use at most 200 characters.');
export const currentPasswordSchema = passwordSchema.min(1, 'Enter your password.');
export const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters.');

export const mailedLinkSchema = createTextSchema(2000).min(1, 'Paste the link or code from your email.');

/** A code from a mail. Also accepts the whole link that contains it. */
export const mailedCodeSchema = mailedLinkSchema.overwrite((text) => /[?&]code=([\w-]+)/.exec(text)?.[1] ?? text);

export const userSchema = z.object({ id: idSchema, email: z.string(), name: z.string() });
export type User = z.infer<typeof userSchema>;

export const tokenRequestSchema = z.object({
    /** With "cookie" the token is set as an HttpOnly cookie and left out of the response. */
    transport: z.enum(['bearer', 'cookie']).default('bearer'),
    deviceName: nameSchema.default('Unknown device'),
});
export type TokenRequest = z.infer<typeof tokenRequestSchema>;

export const signInResultSchema = z.object({
    token: z.string().optional(),
    user: userSchema,
    /** The workspace that the user joined with this request. */
    workspaceId: idSchema.optional(),
});
export type SignInResult = z.infer<typeof signInResultSchema>;

export const signInEndpoint = defineEndpoint({
    title: 'Sign in with email and password',
    method: 'POST',
    path: 'auth/sign-in',
    input: tokenRequestSchema.extend({ email: emailSchema, password: currentPasswordSchema }),
    output: signInResultSchema,
});

export const signOutEndpoint = defineEndpoint({
    title: 'Sign out',
    method: 'POST',
    path: 'auth/sign-out',
    input: z.object({}),
    output: z.object({}),
});
