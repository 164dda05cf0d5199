import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createActor, createMemoryWorkspace } from '../../../../test/support/memoryWorkspace';
import { deriveId } from '../ids';
import { createRecord } from '../records/changes';
import { memberType } from '../team/member';
import { addMilliseconds, SECOND_MS } from '../time/instants';
import {
    isShiftEmpty,
    shiftAddEdit,
    shiftClockInEdit,
    shiftClockOutEdit,
    shiftCorrectEdit,
    shiftCorrectionApproveEdit,
    shiftCorrectionRequestEdit,
    shiftCorrectionType,
    shiftType,
    shiftVoidEdit,
} from '.';

const NOW = '2027-06-08T04:00:00.000Z';
const engineer = createActor('engineer');
const { memberId } = engineer;
const shiftId = deriveId('shift');
const reason = 'Forgot';

function toMondayInstant(time) {
    return new Date(`2027-06-07T${time}-04:00`).toISOString();
}

function createWorkspace() {
    const workspace = createMemoryWorkspace(NOW);
    workspace.store.applyChanges([createRecord(memberType, { id: memberId, displayName: 'Mara Quill', active: true })]);
    return workspace;
}

function createWorkspaceWithShift(clockInTime, clockOutTime?) {
    const workspace = createWorkspace();
    const punch = { id: shiftId, source: 'app' };
    workspace.applyEdit(shiftClockInEdit, punch, { actor: engineer, now: toMondayInstant(clockInTime) });
    if (clockOutTime)
        workspace.applyEdit(shiftClockOutEdit, punch, { actor: engineer, now: toMondayInstant(clockOutTime) });
    return workspace;
}

function buildMissedShift(clockInTime, clockOutTime) {
    return {
        id: deriveId('missed'),
        memberId,
        clockIn: toMondayInstant(clockInTime),
        clockOut: toMondayInstant(clockOutTime),
        reason,
    };
}

test('an added shift that overlaps another is refused, naming it', () => {
    const workspace = createWorkspaceWithShift('10:00', '15:00');

    expect(() => workspace.applyEdit(shiftAddEdit, buildMissedShift('14:00', '18:00'))).toThrow(
        'This overlaps the shift on Mon, Jun 7, 10:00–15:00.',
    );
});

test('a shift entered from the minute in which another ended starts at that clock-out', () => {
    const workspace = createWorkspaceWithShift('10:00', '15:00:37');

    const { changes } = workspace.applyEdit(shiftAddEdit, buildMissedShift('15:00', '18:00'));

    expect(changes[0].after.clockIn).toBe(toMondayInstant('15:00:37'));
});

test.for([
    [{ clockOut: toMondayInstant('09:00') }, 'Clock-out must come after clock-in.'],
    [{ clockOut: '2027-06-08T05:00:00Z' }, 'Clock-out can’t be in the future.'],
    [{ clockIn: '2027-06-09T05:00:00Z' }, 'Clock-in can’t be in the future.'],
    [{ clockIn: '2027-05-07T14:00:00Z' }, 'A shift can be at most 72 hours. Check the dates.'],
    [{ clockOut: toMondayInstant('16:00'), reason: '  ' }, 'Give a reason.'],
    [{}, 'Change the clock-in or the clock-out.'],
])('the correction %j is refused with "%s"', ([fields, expectedMessage]) => {
    const workspace = createWorkspaceWithShift('10:00', '15:00');

    expect(() => workspace.applyEdit(shiftCorrectEdit, { id: shiftId, reason, ...fields })).toThrow(expectedMessage);
});

test('an older offline correction loses to a newer one', () => {
    const workspace = createWorkspaceWithShift('10:00', '15:00');
    workspace.applyEdit(shiftCorrectEdit, { id: shiftId, reason, clockOut: toMondayInstant('16:00') });

    const result = workspace.tryEdit(
        shiftCorrectEdit,
        { id: shiftId, reason, clockOut: toMondayInstant('17:00') },
        { editedAt: toMondayInstant('20:00') },
    );

    expect(result).toMatchObject({ code: 'superseded' });
});

test('approving a clock-in request keeps a clock-out made after the request', () => {
    const workspace = createWorkspaceWithShift('10:00');
    const request = { id: deriveId('request'), shiftId, clockIn: toMondayInstant('09:00'), reason };
    workspace.applyEdit(shiftCorrectionRequestEdit, request, { actor: engineer, now: toMondayInstant('11:00') });
    workspace.applyEdit(
        shiftClockOutEdit,
        { id: shiftId, source: 'app' },
        { actor: engineer, now: toMondayInstant('17:00') },
    );

    workspace.applyEdit(shiftCorrectionApproveEdit, { id: request.id });

    expect(workspace.listRecords(shiftType)).toMatchObject([
        { clockIn: toMondayInstant('09:00'), clockOut: toMondayInstant('17:00') },
    ]);
});

test('a voided shift does not block an earlier offline clock-in', () => {
    const workspace = createWorkspaceWithShift('10:00');
    workspace.applyEdit(shiftVoidEdit, { id: shiftId, reason });

    const { changes } = workspace.applyEdit(
        shiftClockInEdit,
        { id: deriveId('offline'), source: 'app' },
        { actor: engineer, editedAt: toMondayInstant('09:00') },
    );

    expect(changes[0].after.clockIn).toBe(toMondayInstant('09:00'));
});

const instantArbitrary = fc.nat(40).map((step) => addMilliseconds(NOW, -step * 20 * SECOND_MS));
const operationArbitrary = fc.record({
    kind: fc.constantFrom('clockIn', 'clockOut', 'add', 'correct', 'void', 'request', 'requestMissed', 'approve'),
    targetIndex: fc.nat(),
    editedAt: instantArbitrary,
    clockIn: fc.option(instantArbitrary, { nil: undefined }),
    clockOut: fc.option(instantArbitrary, { nil: undefined }),
});

function applyOperation(workspace, { kind, targetIndex, editedAt, ...times }, newId) {
    const pickId = (records) => records[targetIndex % records.length]?.id ?? newId;
    const targetId = pickId(workspace.listRecords(shiftType));
    const asEngineer = { actor: engineer, editedAt };
    const editArguments = {
        clockIn: [shiftClockInEdit, { id: newId, source: 'app' }, asEngineer],
        clockOut: [shiftClockOutEdit, { id: targetId, source: 'app' }, asEngineer],
        add: [shiftAddEdit, { id: newId, memberId, ...times, reason }],
        correct: [shiftCorrectEdit, { id: targetId, ...times, reason }],
        void: [shiftVoidEdit, { id: targetId, reason }],
        request: [shiftCorrectionRequestEdit, { id: newId, shiftId: targetId, ...times, reason }, asEngineer],
        requestMissed: [shiftCorrectionRequestEdit, { id: newId, ...times, reason }, asEngineer],
        approve: [shiftCorrectionApproveEdit, { id: pickId(workspace.listRecords(shiftCorrectionType)) }],
    };
    workspace.tryEdit(...editArguments[kind]);
}

test("a member's shifts never overlap, whatever is punched, corrected or approved", () => {
    fc.assert(
        fc.property(fc.array(operationArbitrary, { minLength: 20, maxLength: 40 }), (operations) => {
            const workspace = createWorkspace();
            for (const [index, operation] of operations.entries()) {
                applyOperation(workspace, operation, deriveId(index));
                const boundaries = workspace
                    .listRecords(shiftType)
                    .filter((shift) => !isShiftEmpty(shift))
                    .sort((left, right) => left.clockIn.localeCompare(right.clockIn))
                    .flatMap(({ clockIn, clockOut }) => [clockIn, clockOut ?? '9999']);
                expect(boundaries).toEqual(boundaries.toSorted());
            }
        }),
    );
});
