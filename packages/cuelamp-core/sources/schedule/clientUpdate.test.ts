import { expect, test } from 'vitest';
import { createMemoryInvoice } from '../../../../test/support/memoryInvoice';
import { deriveId } from '../ids';
import { patchSaveEdit } from '../patch/patchSave';
import { savedPatchType } from '../patch/savedPatch';
import { clientUpdateEdit } from './clientUpdate';
import { sessionType } from './session';

test("renaming a client renames the patches saved for the client's sessions", () => {
    const { applyEdit, listRecords } = createMemoryInvoice();
    const [{ id: sessionId, roomId, clientId }] = listRecords(sessionType);
    applyEdit(patchSaveEdit, { id: deriveId('patch'), roomId, kind: 'session', sessionId, cables: [] });

    applyEdit(clientUpdateEdit, { id: clientId, name: 'Kilns' });

    expect(listRecords(savedPatchType)).toMatchObject([{ name: 'Kilns' }]);
});
