import { clientInputSchema, idSchema, noteSchema, type SlotDraft } from '@cuelamp/core';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export const bookingFormSchema = clientInputSchema.omit({ id: true }).extend({
    /** Null until an existing client is chosen. */
    clientId: idSchema.nullable(),
    /** Validated by `useCheckedDrafts`, which needs the studio's time zone and sessions. */
    drafts: z.array(z.custom<SlotDraft>()),
    engineerId: idSchema.nullable(),
    isConfirmed: z.boolean(),
    notes: noteSchema,
});

export type BookingFormControl = Control<
    z.input<typeof bookingFormSchema>,
    unknown,
    z.output<typeof bookingFormSchema>
>;
