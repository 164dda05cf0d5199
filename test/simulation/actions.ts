import * as core from '@cuelamp/core';
import type { TestDevice } from '../support/testDevice';
import type { Random } from './random';

export const CHECKLIST_ITEMS = ['Power up', 'Line check', 'Water'];
const PAST_DATE = '2026-12-01';

/** Returns one function per kind of edit. Each submits a random edit based on what the device shows. */
export function listActions(
    device: TestDevice,
    { createId, pickInteger, pickElement }: Random,
): (() => Promise<void>)[] {
    const { submitEdit, getReadContext } = device.sync;
    const { actor, now } = getReadContext();
    const pickRecord = <R extends core.BaseRecord>(
        list: core.ListDefinition<R>,
        matches: (record: R) => boolean = () => true,
    ) => pickElement(device.listShownRecords(list).filter(matches));
    const pickId = (list: core.ListDefinition) => pickRecord(list).id;
    const pickPortId = (direction: string) => pickRecord(core.portList, (port) => port.direction === direction).id;
    const buildPort = (direction: 'input' | 'output') => ({
        id: createId(),
        label: createId(),
        direction,
        signal: 'analog' as const,
    });
    const pickChecklist = () => ({ sessionId: pickId(core.sessionList), kind: 'arrival' as const });

    function pickTimeRange(firstHour: number) {
        const start = core.addMinutes(`${now.slice(0, 10)}T00:00Z`, (firstHour + pickInteger(48)) * 60);
        return { start, end: core.addMinutes(start, 60 + 60 * pickInteger(4)) };
    }

    function submitMissedShift(): Promise<void> {
        const { start, end } = pickTimeRange(-96);
        return submitEdit(core.shiftCorrectionRequestEdit, {
            id: createId(),
            clockIn: start,
            clockOut: end,
            reason: 'Missed',
        });
    }

    function submitExtension(): Promise<void> {
        const { id, end } = pickRecord(core.sessionList);
        return submitEdit(core.sessionExtendEdit, { id, end: core.addMinutes(end, 60) });
    }

    return [
        () => submitEdit(core.shiftClockInEdit, { id: createId(), source: 'app' }),
        () =>
            submitEdit(core.shiftClockOutEdit, {
                id: pickRecord(core.shiftList, (shift) => !shift.clockOut && shift.memberId === actor.memberId).id,
                source: 'app',
            }),
        submitMissedShift,
        () => submitEdit(core.shiftCorrectionApproveEdit, { id: pickId(core.shiftCorrectionList) }),
        () =>
            submitEdit(core.plannedShiftCreateEdit, {
                memberId: pickId(core.memberList),
                shifts: [{ id: createId(), ...pickTimeRange(48) }],
            }),
        () => submitEdit(core.plannedShiftDeleteEdit, { id: pickId(core.plannedShiftList) }),
        () =>
            submitEdit(core.bookingCreateEdit, {
                id: createId(),
                client: { id: createId(), name: createId() },
                sessions: [{ id: createId(), roomId: pickId(core.roomList), ...pickTimeRange(48) }],
            }),
        () => submitEdit(core.clientUpdateEdit, { id: pickId(core.clientList), name: createId() }),
        () =>
            submitEdit(pickElement([core.sessionConfirmEdit, core.sessionConfirmEdit, core.sessionCancelEdit]), {
                id: pickId(core.sessionList),
            }),
        () =>
            submitEdit(core.sessionRescheduleEdit, {
                id: pickId(core.sessionList),
                roomId: pickId(core.roomList),
                ...pickTimeRange(48),
            }),
        submitExtension,
        () => submitEdit(core.sessionAssignEdit, { id: pickId(core.sessionList), engineerId: pickId(core.memberList) }),
        () =>
            submitEdit(core.checklistItemTickEdit, {
                ...pickChecklist(),
                text: pickElement(CHECKLIST_ITEMS),
                done: pickElement([true, false]),
            }),
        () => submitEdit(core.checklistNoteAddEdit, { ...pickChecklist(), id: createId(), text: 'Note' }),
        () =>
            submitEdit(core.deviceCreateEdit, {
                id: createId(),
                roomId: pickId(core.roomList),
                name: createId(),
                kind: 'preamp',
                ports: [buildPort('input'), buildPort('output')],
            }),
        () =>
            submitEdit(core.portsAddEdit, {
                id: pickId(core.deviceList),
                ports: [buildPort('input'), buildPort('output')],
            }),
        () =>
            submitEdit(
                pickElement([
                    core.deviceUpdateEdit,
                    core.deviceUpdateEdit,
                    core.deviceDeleteEdit,
                ] as core.EditDefinition[]),
                { id: pickId(core.deviceList), name: createId() },
            ),
        () => submitEdit(pickElement([core.portDisconnectEdit, core.portDeleteEdit]), { id: pickPortId('input') }),
        () =>
            submitEdit(core.connectionCreateEdit, {
                id: createId(),
                fromPortId: pickPortId('output'),
                toPortId: pickPortId('input'),
            }),
        () =>
            submitEdit(core.paymentRecordEdit, {
                id: createId(),
                invoiceId: pickId(core.invoiceList),
                amount: 1 + pickInteger(30_000),
                method: 'cash',
                date: PAST_DATE,
            }),
        () => submitEdit(core.paymentReverseEdit, { id: pickId(core.paymentList), reason: 'Mistake' }),
        () =>
            submitEdit(core.expenseCreateEdit, {
                id: createId(),
                vendor: 'Cable Barn',
                date: PAST_DATE,
                amount: 1200,
                category: 'Supplies',
            }),
        () => submitEdit(core.expenseUpdateEdit, { id: pickId(core.expenseList), vendor: createId() }),
        () => submitEdit(core.expenseDeleteEdit, { id: pickId(core.expenseList) }),
        () =>
            submitEdit(core.bankTransactionMatchEdit, {
                id: pickId(core.bankTransactionList),
                expenseId: pickId(core.expenseList),
            }),
        () => submitEdit(core.bankTransactionUnreconcileEdit, { id: pickId(core.bankTransactionList) }),
    ];
}
