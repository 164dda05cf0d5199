import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { emailSchema } from '../fields';
import {
    currentPasswordSchema,
    mailedCodeSchema,
    newPasswordSchema,
    signInResultSchema,
    tokenRequestSchema,
} from './signIn';

export const PASSWORD_RESET_LIFETIME_MINUTES = 60;

/** The response is the same whether or not the email has an account. */
export const passwordResetRequestEndpoint = defineEndpoint({
    title: 'Email a password reset link',
    method: 'POST',
    path: 'auth/request-password-reset',
    input: z.object({ email: emailSchema }),
    output: z.object({}),
});

export const passwordResetEndpoint = defineEndpoint({
    title: 'Set a new password with an emailed code',
    method: 'POST',
    path: 'auth/reset-password',
    input: tokenRequestSchema.extend({ code: mailedCodeSchema, password: newPasswordSchema }),
    output: signInResultSchema,
});

export const passwordChangeEndpoint = defineEndpoint({
    title: 'Change your password',
    method: 'PUT',
    path: 'account/password',
    input: z.object({ password: currentPasswordSchema, newPassword: newPasswordSchema }),
    output: z.object({}),
});
