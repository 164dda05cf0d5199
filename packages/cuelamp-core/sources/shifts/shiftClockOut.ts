import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { updateRecord } from '../records/changes';
import { getRecord } from '../records/reads';
import { createForbiddenRefusal } from '../refusal';
import { allowEveryMember } from '../team/permissions';
import { formatDateTime } from '../time/formatting';
import { getLater } from '../time/instants';
import { shiftSourceSchema, shiftType } from './shift';

export const shiftClockOutEdit = defineEdit({
    name: 'shift.clockOut',
    title: 'Clock out',
    method: 'POST',
    path: 'shifts/:id/clock-out',
    input: z.object({ id: idSchema, source: shiftSourceSchema }),
    isAllowed: allowEveryMember,
    *decide({ id, source }, { actor, editedAt, now, timezone }) {
        const shift = yield* getRecord(shiftType, id);
        if (shift.memberId !== actor.memberId) throw createForbiddenRefusal('You can only clock yourself out.');

        const clockOut = getLater(editedAt, shift.clockIn);
        const isOpen = shift.clockOut === null;
        return {
            changes: isOpen ? [updateRecord(shiftType, shift, { clockOut, source, clockOutReceivedAt: now })] : [],
            summary: `Clock out, ${formatDateTime(clockOut, timezone)}`,
        };
    },
});
