import { z } from 'zod';
import { defineEndpoint, type RouteDefinition } from '../api/endpoint';
import { mailedCodeSchema, signInResultSchema, tokenRequestSchema } from './signIn';

/** The values of the `error` parameter in a redirect back to the app. */
export const singleSignOnErrorSchema = z.enum([
    'not_set_up',
    'foreign_redirect',
    'invalid_state',
    'denied',
    'provider_failed',
]);
export type SingleSignOnError = z.infer<typeof singleSignOnErrorSchema>;

/** Opened in a browser session. The flow ends at `redirectUri` with a `code` or an `error` parameter. */
export const singleSignOnStartRoute = {
    title: 'Start single sign-on',
    method: 'GET',
    path: 'auth/single-sign-on/start',
    input: z.object({
        redirectUri: z.string().max(2000),
        codeChallenge: z.string().regex(/^[\w-]{43}$/, 'Expected an S256 PKCE challenge.'),
    }),
} satisfies RouteDefinition;

/** The redirect address to register at the OpenID provider. */
export const singleSignOnCallbackRoute = {
    title: 'Return from the OpenID provider',
    method: 'GET',
    path: 'auth/single-sign-on/callback',
    input: z.object({ state: z.string().max(2000).default('') }),
} satisfies RouteDefinition;

export const singleSignOnFinishEndpoint = defineEndpoint({
    title: 'Exchange a single sign-on code for a token',
    method: 'POST',
    path: 'auth/single-sign-on/finish',
    input: tokenRequestSchema.extend({
        code: z.string().max(2000),
        codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, 'Expected a PKCE verifier.'),
        /** An invitation to accept as part of the sign-in. */
        invitationCode: mailedCodeSchema.optional(),
    }),
    output: signInResultSchema,
});
