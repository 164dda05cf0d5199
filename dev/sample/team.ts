import { randomUUID } from 'node:crypto';
import {
    addMilliseconds,
    createRecord,
    DAY_MS,
    invitationCreateEdit,
    invitationType,
    memberUpdateEdit,
    toLocalDate,
    workspaceUpdateEdit,
    type Role,
} from '@cuelamp/core';
import type { ServerContext } from '@cuelamp/server/context';
import { issueToken } from '@cuelamp/server/domains/auth/tokenIssue';
import type { StandIns } from '../standIns';
import { createStudioBuilder, createUser, type StudioBuilder, type StudioMember } from './studioBuilder';

export const SAMPLE_STAFF = {
    owner: { name: 'Jules Marchetti', role: 'owner', email: 'owner@harborlane.test' },
    manager: { name: 'Noor Haddad', role: 'manager', email: 'manager@harborlane.test' },
    engineer: { name: 'Mara Quill', role: 'engineer', email: 'engineer@harborlane.test' },
    secondEngineer: { name: 'Theo Lindqvist', role: 'engineer', email: 'theo@harborlane.test' },
    assistant: { name: 'Sam Ferreira', role: 'assistant', email: 'assistant@harborlane.test' },
    frontdesk: { name: 'Dana Okafor', role: 'frontdesk', email: 'frontdesk@harborlane.test' },
} satisfies Record<string, { name: string; role: Role; email: string }>;

export const SAMPLE_INVITED_EMAIL = 'priya@harborlane.test';

export type SampleStaffKey = keyof typeof SAMPLE_STAFF;

export interface SampleStudio extends StudioBuilder {
    staff: Record<SampleStaffKey, StudioMember>;
    standIns: StandIns;
    now: string;
    today: string;
}

/** Adds contact details, a second signed-in device, a former assistant, an open invitation and an expired one. */
async function loadTeamHistory({
    context,
    workspaceId,
    staff,
    now,
    addMember,
    runEdit,
    writeChanges,
}: SampleStudio): Promise<void> {
    await runEdit(staff.owner, workspaceUpdateEdit, {
        id: workspaceId,
        email: 'hello@harborlane.test',
        phone: '(718) 555-0142',
        address: '48 Harbor Lane\nBrooklyn, NY 11231',
    });
    await issueToken(context.database, staff.engineer.userId, 'Browser on Mac OS', addMilliseconds(now, -3 * DAY_MS));
    const formerAssistant = await addMember(
        await createUser(context, 'Wes Calloway', 'wes@harborlane.test'),
        'assistant',
    );
    await runEdit(staff.manager, memberUpdateEdit, { id: formerAssistant.memberId, active: false });
    await runEdit(staff.manager, invitationCreateEdit, { email: SAMPLE_INVITED_EMAIL, role: 'engineer' });
    await writeChanges([
        createRecord(invitationType, {
            id: randomUUID(),
            email: 'eli@harborlane.test',
            role: 'assistant',
            invitedBy: staff.owner.memberId,
            expiresAt: addMilliseconds(now, -2 * DAY_MS),
        }),
    ]);
}

export async function createSampleTeam(context: ServerContext, standIns: StandIns): Promise<SampleStudio> {
    const builder = await createStudioBuilder(context, 'Harbor Lane Studios');
    const members = Object.entries(SAMPLE_STAFF).map(async ([key, { name, email, role }]) => [
        key,
        await builder.addMember(await createUser(context, name, email), role),
    ]);
    const now = context.services.clock.getNow();
    const studio: SampleStudio = {
        ...builder,
        staff: Object.fromEntries(await Promise.all(members)),
        standIns,
        now,
        today: toLocalDate(now, builder.timezone),
    };
    await loadTeamHistory(studio);
    return studio;
}
