import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemoryWorkspace } from '../../../../test/support/memoryWorkspace';
import {
    bookingCreateEdit,
    checklistItemTickEdit,
    checklistTemplateSaveEdit,
    checklistType,
    deriveId,
    roomCreateEdit,
} from '..';

const ITEM_TEXTS = ['Power up', 'Set up mics', 'Line check', 'Coffee', 'Headphones'];
const sessionId = deriveId('session');

function createWorkspaceWithSession() {
    const workspace = createMemoryWorkspace();
    const roomId = deriveId('room');
    workspace.applyEdit(roomCreateEdit, { id: roomId, name: 'Room A' });
    workspace.applyEdit(bookingCreateEdit, {
        id: deriveId('booking'),
        client: { id: deriveId('client'), name: 'Ines Varga' },
        sessions: [{ id: sessionId, roomId, start: '2027-06-07T18:00:00Z', end: '2027-06-07T20:00:00Z' }],
    });
    return workspace;
}

test('whatever the template became, exactly the items that were ticked end up done', () => {
    fc.assert(
        fc.property(
            fc.shuffledSubarray(ITEM_TEXTS),
            fc.shuffledSubarray(ITEM_TEXTS, { minLength: 1 }),
            (templateItems, tickedTexts) => {
                const workspace = createWorkspaceWithSession();
                workspace.applyEdit(checklistTemplateSaveEdit, { kind: 'arrival', items: templateItems });

                for (const text of tickedTexts)
                    workspace.applyEdit(checklistItemTickEdit, { sessionId, kind: 'arrival', text, done: true });

                const doneItems = workspace
                    .listRecords(checklistType)
                    .flatMap(({ items }) => items.filter(({ done }) => done));
                expect(doneItems.map(({ text }) => text).sort()).toEqual([...tickedTexts].sort());
            },
        ),
    );
});
