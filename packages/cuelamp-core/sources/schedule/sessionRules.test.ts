import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemoryWorkspace } from '../../../../test/support/memoryWorkspace';
import {
    addMinutes,
    bookingCreateEdit,
    deriveId,
    roomCreateEdit,
    sessionCancelEdit,
    sessionConfirmEdit,
    sessionExtendEdit,
    sessionRescheduleEdit,
    sessionType,
} from '..';

const NOW = '2027-06-07T13:00:00.000Z';
const ROOM_IDS = [deriveId('Room A'), deriveId('Room B')];
const INITIAL_SESSION_IDS = [0, 1, 2].map((index) => deriveId('session', index));
const client = { id: deriveId('client'), name: 'Ines Varga' };

const roomIdArbitrary = fc.constantFrom(...ROOM_IDS);
const sessionIdArbitrary = fc.constantFrom(
    ...INITIAL_SESSION_IDS,
    ...[3, 4, 5, 6].map((index) => deriveId('session', index)),
);
const instantArbitrary = fc.integer({ min: -4, max: 24 }).map((halfHours) => addMinutes(NOW, halfHours * 30));
const sessionArbitrary = fc
    .tuple(sessionIdArbitrary, roomIdArbitrary, instantArbitrary, fc.integer({ min: -1, max: 6 }))
    .map(([id, roomId, start, halfHours]) => ({ id, roomId, start, end: addMinutes(start, halfHours * 30) }));
const bookingArbitrary = fc.record({
    id: fc.uuid(),
    client: fc.constant(client),
    sessions: fc.array(sessionArbitrary, { minLength: 1, maxLength: 3 }),
});
const editsArbitrary = fc.array(
    fc.oneof(
        fc.tuple(fc.constant(bookingCreateEdit), bookingArbitrary),
        fc.tuple(fc.constant(sessionRescheduleEdit), sessionArbitrary),
        fc.tuple(fc.constant(sessionExtendEdit), fc.record({ id: sessionIdArbitrary, end: instantArbitrary })),
        fc.tuple(fc.constantFrom(sessionConfirmEdit, sessionCancelEdit), fc.record({ id: sessionIdArbitrary })),
    ),
    { maxLength: 40, size: 'max' },
);

function createBookedWorkspace() {
    const workspace = createMemoryWorkspace(NOW);
    for (const id of ROOM_IDS) workspace.applyEdit(roomCreateEdit, { id, name: id });
    const sessions = INITIAL_SESSION_IDS.map((id, index) => ({
        id,
        roomId: ROOM_IDS[0],
        start: addMinutes(NOW, index * 180),
        end: addMinutes(NOW, index * 180 + 120),
    }));
    workspace.applyEdit(bookingCreateEdit, { id: deriveId('booking'), client, sessions });
    return workspace;
}

function listOverlappingSessions(workspace) {
    const sessions = workspace.listRecords(sessionType).filter(({ status }) => status !== 'cancelled');
    return sessions.filter((left) =>
        sessions.some(
            (right) =>
                left !== right && left.roomId === right.roomId && left.start < right.end && right.start < left.end,
        ),
    );
}

test('no order of edits leaves two live sessions overlapping in a room', () => {
    fc.assert(
        fc.property(editsArbitrary, (edits) => {
            const workspace = createBookedWorkspace();
            for (const [edit, input] of edits) {
                workspace.tryEdit(edit, input);
                expect(listOverlappingSessions(workspace)).toEqual([]);
            }
        }),
    );
});

test('running an edit over its own result changes no session', () => {
    const listSessionValues = (workspace) =>
        workspace.listRecords(sessionType).map(({ revision, ...values }) => values);
    fc.assert(
        fc.property(editsArbitrary, (edits) => {
            const workspace = createBookedWorkspace();
            for (const [edit, input] of edits) {
                workspace.tryEdit(edit, input);
                const expected = listSessionValues(workspace);
                workspace.tryEdit(edit, input);
                expect(listSessionValues(workspace)).toEqual(expected);
            }
        }),
    );
});
