import { randomUUID } from 'node:crypto';
import {
    addDays,
    addMilliseconds,
    bookingType,
    buildSessionLine,
    clientType,
    createMemoryStore,
    createRecord,
    DAY_MS,
    decideEdit,
    DEFAULT_PERMISSIONS,
    deriveId,
    findRecords,
    getEarlier,
    getRecord,
    invoiceCreateEdit,
    invoiceRemindEdit,
    invoiceSendEdit,
    invoiceType,
    invoiceVoidEdit,
    listUnbilledTime,
    parseInput,
    paymentRecordEdit,
    paymentReverseEdit,
    paymentType,
    roomType,
    runReading,
    sessionType,
    toLocalDate,
    updateInvoiceMailStatus,
    type BaseRecord,
    type EditDefinition,
    type InvoiceLine,
    type PaymentMethod,
    type Reading,
    type Session,
} from '@cuelamp/core';
import type { z } from 'zod';
import type { SampleStaffKey, SampleStudio } from './team';

const PAYMENT_TERM_DAYS = 14;
/** Sessions that ended less than this long ago are left unbilled. */
const BILLING_DELAY_DAYS = 2;
const METHODS: PaymentMethod[] = ['card', 'transfer', 'card', 'check', 'cash'];
const EXTRA_LINES: InvoiceLine[][] = [
    [],
    [{ description: 'Piano tuning', quantity: 1, unitPrice: 10_000 }],
    [{ description: 'Mixing, per song', quantity: 3, unitPrice: 15_000 }],
    [{ description: 'Two-inch tape reel', quantity: 2, unitPrice: 34_900 }],
];

type Outcome = 'draft' | 'sent' | 'partial' | 'paid' | 'overdue' | 'void' | 'corrected';

/** By index, counted from the newest invoice. Every other invoice is paid. */
const OUTCOMES: Record<number, Outcome> = {
    0: 'draft',
    1: 'sent',
    2: 'partial',
    4: 'sent',
    5: 'void',
    6: 'partial',
    7: 'corrected',
    9: 'sent',
    12: 'sent',
    26: 'overdue',
    31: 'overdue',
};

/** Runs the real rules in memory, because hundreds of edits through the server would be slow and would send mail. */
async function createLedger(studio: SampleStudio) {
    const storedRecords: Record<string, BaseRecord[]> = {
        [bookingType.collection]: await studio.read(findRecords(bookingType, {})),
        [sessionType.collection]: await studio.read(findRecords(sessionType, {})),
        [clientType.collection]: await studio.read(findRecords(clientType, {})),
    };
    const store = createMemoryStore((collection) => storedRecords[collection] ?? []);
    const read = <Result>(reading: Reading<Result>) => runReading(reading, store.readRecords);

    function applyEdit<Input extends z.ZodObject>(
        staffKey: SampleStaffKey,
        edit: EditDefinition<Input>,
        input: z.input<Input>,
        now: string,
    ): void {
        const { memberId, role, workspaceId } = studio.staff[staffKey];
        const actor = { memberId, role, permissions: DEFAULT_PERMISSIONS[role] };
        const context = {
            actor,
            workspaceId,
            timezone: studio.timezone,
            weekStart: 1,
            now,
            editedAt: now,
            editId: randomUUID(),
        };
        store.applyChanges(read(decideEdit(edit, parseInput(edit.input, input), context, 0)).changes);
    }

    function markMailsSent(invoiceId: string): void {
        for (const mail of read(getRecord(invoiceType, invoiceId)).mails) {
            store.applyChanges([updateInvoiceMailStatus(read(getRecord(invoiceType, invoiceId)), mail.id, 'sent')]);
        }
    }
    return { read, applyEdit, markMailsSent };
}

type Ledger = Awaited<ReturnType<typeof createLedger>>;

function addInvoice(
    { now, timezone }: SampleStudio,
    ledger: Ledger,
    session: Session,
    lines: InvoiceLine[],
    index: number,
): void {
    const id = deriveId('invoice', session.id);
    const outcome = OUTCOMES[index] ?? 'paid';
    const getInstant = (dayOffset: number) => getEarlier(addMilliseconds(session.end, dayOffset * DAY_MS), now);

    function recordPayment(amount: number, dayOffset: number, note = ''): string {
        const instant = getInstant(dayOffset);
        const payment = {
            id: randomUUID(),
            invoiceId: id,
            amount,
            note,
            method: METHODS[index % METHODS.length] ?? 'card',
        };
        ledger.applyEdit('frontdesk', paymentRecordEdit, { ...payment, date: toLocalDate(instant, timezone) }, instant);
        return payment.id;
    }

    const draft = {
        id,
        lines,
        bookingId: session.bookingId,
        dueDate: addDays(toLocalDate(session.end, timezone), PAYMENT_TERM_DAYS),
        taxPercent: index % EXTRA_LINES.length === 3 ? 8.875 : 0,
        note: index % 2 === 1 ? 'Pay by card at the front desk, or by check to Harbor Lane Studios.' : '',
    };
    ledger.applyEdit('manager', invoiceCreateEdit, draft, getInstant(0));
    if (outcome === 'draft') return;
    ledger.applyEdit('manager', invoiceSendEdit, { id }, getInstant(0));

    const { total, mails } = ledger.read(getRecord(invoiceType, id));
    if (outcome === 'void') ledger.applyEdit('manager', invoiceVoidEdit, { id }, getInstant(1));
    if (outcome === 'partial') recordPayment(20_000, 0, 'Deposit');
    if (outcome === 'corrected') {
        ledger.applyEdit(
            'manager',
            paymentReverseEdit,
            { id: recordPayment(5000, 0), reason: 'Meant for another invoice' },
            getInstant(1),
        );
    }
    if (outcome === 'paid' || outcome === 'corrected') recordPayment(total, 1 + (index % 4));
    if (outcome === 'overdue' && mails.length > 0)
        ledger.applyEdit('frontdesk', invoiceRemindEdit, { id }, getInstant(PAYMENT_TERM_DAYS + 2));
    ledger.markMailsSent(id);
}

export async function loadSampleMoney(studio: SampleStudio): Promise<void> {
    const rooms = await studio.read(findRecords(roomType, {}));
    const sessions = await studio.read(
        findRecords(sessionType, {
            status: 'confirmed',
            end: { lt: addMilliseconds(studio.now, -BILLING_DELAY_DAYS * DAY_MS) },
        }),
    );
    // The database orders equal start times by id, which is random.
    sessions.sort(
        (left, right) => left.start.localeCompare(right.start) || left.clientName.localeCompare(right.clientName),
    );
    const ledger = await createLedger(studio);
    for (const [sessionIndex, time] of listUnbilledTime(sessions, []).entries()) {
        const index = sessions.length - 1 - sessionIndex;
        const room = rooms.find(({ id }) => id === time.session.roomId);
        const lines = [
            buildSessionLine(time, room, studio.timezone),
            ...(EXTRA_LINES[index % EXTRA_LINES.length] ?? []),
        ];
        addInvoice(studio, ledger, time.session, lines, index);
    }
    await studio.writeChanges([
        ...ledger.read(findRecords(invoiceType, {})).map((invoice) => createRecord(invoiceType, invoice)),
        ...ledger.read(findRecords(paymentType, {})).map((payment) => createRecord(paymentType, payment)),
    ]);
}
