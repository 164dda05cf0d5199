import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { runSimulation } from './simulation';

test('five faulty devices converge on the server, with every edit applied once or noticed', async ({ server }) => {
    const { violations, noticeCount } = await runSimulation(server, 1, 400);

    expect(violations).toEqual([]);
    expect(noticeCount).toBeGreaterThan(0);
});

test('the simulation fails when the server forgets idempotency keys', async ({ server, onTestFinished }) => {
    const { database } = server.context;
    // A key is looked up by member, so a log row without its member is never found again.
    await sql`create function clear_member() returns trigger language plpgsql as 'begin new.member_id = null; return new; end';
        create trigger clear_member before insert on edit_log for each row execute function clear_member()`.execute(
        database,
    );
    onTestFinished(() => sql`drop function clear_member cascade`.execute(database));

    const { violations } = await runSimulation(server, 1, 200);

    expect(violations).toContainEqual(expect.stringMatching(/was accepted/));
});
