import { toLocalDate, type Role } from '@cuelamp/core';
import type { ServerContext } from '@cuelamp/server/context';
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

export type SampleStaffKey = keyof typeof SAMPLE_STAFF;

export interface SampleStudio extends StudioBuilder {
    staff: Record<SampleStaffKey, StudioMember>;
    standIns: StandIns;
    now: string;
    today: string;
}

export async function createSampleTeam(context: ServerContext, standIns: StandIns): Promise<SampleStudio> {
    const builder = await createStudioBuilder(context, 'Harbor Lane Studios');
    const members = Object.entries(SAMPLE_STAFF).map(async ([key, { name, email, role }]) => [
        key,
        await builder.addMember(await createUser(context, name, email), role),
    ]);
    const now = context.services.clock.getNow();
    return {
        ...builder,
        staff: Object.fromEntries(await Promise.all(members)),
        standIns,
        now,
        today: toLocalDate(now, builder.timezone),
    };
}
