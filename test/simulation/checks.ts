import { isDeepStrictEqual } from 'node:util';
import { LISTS, runQuery, type BaseRecord, type ListDefinition } from '@cuelamp/core';
import { CompiledQuery } from 'kysely';
import { waitUntil } from '../support/polling';
import type { TestDevice } from '../support/testDevice';
import type { TestMember, TestStudio } from '../support/testStudio';

const CONVERGENCE_TIMEOUT_MS = 15_000;

/** Each query selects the rows of workspace $1 that violate its rule. */
const RULE_QUERIES = {
    "a member's shifts never overlap": `select from shifts a join shifts b using (workspace_id, member_id)
        where workspace_id = $1 and a.id < b.id and tstzrange(a.clock_in, a.clock_out) && tstzrange(b.clock_in, b.clock_out)`,
    "a room's sessions never overlap": `select from sessions a join sessions b using (workspace_id, room_id)
        where workspace_id = $1 and a.id < b.id and 'cancelled' not in (a.status, b.status) and a.start < b.end and b.start < a.end`,
    'a session has one checklist of each kind':
        'select from checklists where workspace_id = $1 group by session_id, kind having count(*) > 1',
    'an input has one source':
        'select from connections where workspace_id = $1 group by to_port_id having count(*) > 1',
    'a connection joins an output to an input': `select from connections where workspace_id = $1 and (
        from_port_id not in (select id from ports where workspace_id = $1 and direction = 'output') or
        to_port_id not in (select id from ports where workspace_id = $1 and direction = 'input'))`,
    'paid equals the payments less reversals, within the total': `select from invoices where workspace_id = $1 and (paid > total or paid <> (
        select coalesce(sum(amount), 0) from payments where workspace_id = $1 and invoice_id = invoices.id and reversed_at is null))`,
    'a bank match is mutual': `select from (
        select id, bank_txn_id from expenses where workspace_id = $1 and bank_txn_id is not null union all
        select expense_id, id from bank_transactions where workspace_id = $1 and expense_id is not null) pair
        group by id, bank_txn_id having count(*) <> 2`,
};

export function listReadableLists(device: TestDevice): ListDefinition[] {
    return LISTS.filter((list) => list.recordType.getReadFilter(device.sync.getReadContext()));
}

export async function findRuleViolations({ context, workspaceId }: TestStudio): Promise<string[]> {
    const violations: string[] = [];
    for (const [rule, text] of Object.entries(RULE_QUERIES)) {
        const { rows } = await context.database.executeQuery(CompiledQuery.raw(text, [workspaceId]));
        if (rows.length > 0) violations.push(`Violated rule: ${rule}`);
    }
    return violations;
}

/** Every queued edit must have been either accepted once or turned into one notice. */
export async function findEditViolations(
    { context, workspaceId }: TestStudio,
    editIds: string[],
    devices: TestDevice[],
): Promise<string[]> {
    const acceptedRows = await context.database
        .selectFrom('editLog')
        .select('idempotencyKey')
        .where('workspaceId', '=', workspaceId)
        .where('refusal', 'is', null)
        .execute();
    const notices = devices.flatMap((device) => device.getQueueState().notices);
    return editIds.flatMap((editId) => {
        const acceptedCount = acceptedRows.filter((row) => row.idempotencyKey === editId).length;
        const noticeCount = notices.filter((notice) => notice.edit.id === editId).length;
        return acceptedCount + noticeCount === 1
            ? []
            : `Edit ${editId} was accepted ${acceptedCount} times and has ${noticeCount} notices`;
    });
}

/** Compares what the device shows with the server, allowing time for live events in flight. */
export async function findDeviceDifferences(device: TestDevice, member: TestMember): Promise<string[]> {
    const sortById = (records: BaseRecord[]) => runQuery(records, { where: {} });
    const expectedLists = await Promise.all(
        listReadableLists(device).map(async (list) => ({ list, records: sortById(await member.listRecords(list)) })),
    );
    const listDifferences = () =>
        expectedLists
            .filter(({ list, records }) => !isDeepStrictEqual(sortById(device.listShownRecords(list)), records))
            .map(({ list }) => `The ${member.role}'s device differs from the server in ${list.recordType.collection}`);
    return waitUntil(() => listDifferences().length === 0, CONVERGENCE_TIMEOUT_MS).then(
        listDifferences,
        listDifferences,
    );
}
