import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const serverInfoEndpoint = defineEndpoint({
    title: 'Read which optional services are set up',
    method: 'GET',
    path: 'server',
    input: z.object({}),
    output: z.object({
        hasSingleSignOn: z.boolean(),
        hasBank: z.boolean(),
        /** The recipient named in the consent dialog, or null when no reader is set up. */
        receiptReaderName: z.string().nullable(),
    }),
});
