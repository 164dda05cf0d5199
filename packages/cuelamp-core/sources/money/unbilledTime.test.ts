import { expect, test } from 'vitest';
import { createMemoryInvoice } from '../../../../test/support/memoryInvoice';
import { deriveId } from '../ids';
import { sessionType } from '../schedule/session';
import { sessionCancelEdit } from '../schedule/sessionCancel';
import { invoiceType } from './invoice';
import { invoiceCreateEdit } from './invoiceCreate';
import { invoiceUpdateEdit } from './invoiceUpdate';
import { invoiceVoidEdit } from './invoiceVoid';
import { buildSessionLine, listUnbilledTime } from './unbilledTime';

const ROOM = { name: 'Room A', hourlyRate: 10_000 };
const INVOICE_ID = deriveId('session invoice');

/** A two-hour session whose time is on a draft invoice. */
function createBilledSession(lineOverrides = {}) {
    const workspace = createMemoryInvoice({ isDraft: true });
    const [session] = workspace.listRecords(sessionType);
    const buildLines = (sessionOverrides = {}, room = ROOM) =>
        listUnbilledTime([{ ...session, ...sessionOverrides }], workspace.listRecords(invoiceType)).map((time) =>
            buildSessionLine(time, room, 'America/New_York'),
        );
    const input = {
        id: INVOICE_ID,
        bookingId: workspace.bookingId,
        dueDate: '2027-06-10',
        lines: [{ ...buildLines()[0], ...lineOverrides }],
    };
    workspace.applyEdit(invoiceCreateEdit, input);
    return { ...workspace, input, buildLines };
}

test('a flat rate covers the whole session', () => {
    expect(createBilledSession({ quantity: 1, unitPrice: 15_000 }).buildLines()).toEqual([]);
});

test('an extension after invoicing is unbilled', () => {
    expect(createBilledSession().buildLines({ end: '2027-06-02T20:30:00.000Z' })).toMatchObject([
        { description: 'Room A, Jun 2, extra time', quantity: 0.5, unitPrice: 10_000 },
    ]);
});

test('voiding an invoice makes its time unbilled again', () => {
    const { applyEdit, buildLines } = createBilledSession();
    applyEdit(invoiceVoidEdit, { id: INVOICE_ID });
    expect(buildLines()).toMatchObject([{ description: 'Room A, Jun 2', quantity: 2 }]);
});

test('a cancelled session has no unbilled time', () => {
    expect(createBilledSession().buildLines({ id: deriveId('other'), status: 'cancelled' })).toEqual([]);
});

test('a room name that would exceed the description limit is replaced', () => {
    const lines = createBilledSession().buildLines({ id: deriveId('other') }, { ...ROOM, name: 'A'.repeat(200) });
    expect(lines).toMatchObject([{ description: 'Studio time, Jun 2' }]);
});

test('the same session time cannot go on a second invoice', () => {
    const { tryEdit, input } = createBilledSession();
    expect(tryEdit(invoiceCreateEdit, { ...input, id: deriveId('other') })).toMatchObject({
        code: 'time_already_billed',
    });
});

test('the same session time cannot be added to another draft', () => {
    const { tryEdit, id: otherDraftId, input } = createBilledSession();
    expect(tryEdit(invoiceUpdateEdit, { id: otherDraftId, lines: input.lines })).toMatchObject({
        code: 'time_already_billed',
    });
});

test('the same session time cannot go on two lines of one invoice', () => {
    const { applyEdit, tryEdit, input } = createBilledSession();
    applyEdit(invoiceVoidEdit, { id: INVOICE_ID });
    const lines = [...input.lines, ...input.lines];
    expect(tryEdit(invoiceCreateEdit, { ...input, id: deriveId('other'), lines })).toMatchObject({
        code: 'time_already_billed',
    });
});

test('a draft can reprice the line of a session that was cancelled since', () => {
    const { applyEdit, input } = createBilledSession();
    const [line] = input.lines;
    applyEdit(sessionCancelEdit, { id: line.sessionTime.sessionId });
    const { changes } = applyEdit(invoiceUpdateEdit, { id: INVOICE_ID, lines: [{ ...line, unitPrice: 5000 }] });
    expect(changes).toMatchObject([{ after: { total: 10_000 } }]);
});
