import { z } from 'zod';
import { idSchema } from '../fields';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { requireAnyPermission } from '../team/permissions';

const bookingSchema = baseRecordSchema.extend({ clientId: idSchema });
export type Booking = z.infer<typeof bookingSchema>;

const canReadBookings = requireAnyPermission('schedule.edit', 'money.view');

export const bookingType = defineRecordType({
    collection: 'bookings',
    label: 'booking',
    schema: bookingSchema,
    getReadFilter: ({ actor }) => (canReadBookings(actor) ? {} : null),
});

export const bookingList = defineList({
    recordType: bookingType,
    params: z.object({ clientId: idSchema }).partial(),
    buildQuery: ({ clientId }) => ({ where: { clientId } }),
});
