import { randomUUID } from 'node:crypto';
import {
    addMinutes,
    bookingType,
    createClientRecord,
    createRecord,
    roomCreateEdit,
    sessionType,
    type RecordFields,
    type Role,
    type Session,
} from '@cuelamp/core';
import { createStudioBuilder, createUser, type StudioMember } from '../../dev/sample/studioBuilder';
import { SAMPLE_STAFF } from '../../dev/sample/team';
import { createTestClient, type TestClient } from './testClient';
import type { TestServer } from './testServer';

export type TestMember = StudioMember & TestClient;

/** Creates an empty workspace in America/New_York with one member, and HTTP client, per role. */
export async function createTestStudio(server: Pick<TestServer, 'url' | 'context'>, name = 'Harbor Lane Studios') {
    const builder = await createStudioBuilder(server.context, name);

    async function createMember(role: Role, displayName = SAMPLE_STAFF[role].name): Promise<TestMember> {
        const user = await createUser(server.context, displayName, `${role}-${randomUUID().slice(0, 8)}@studio.test`);
        return {
            ...(await builder.addMember(user, role)),
            ...createTestClient(server.url, builder.workspaceId, user.token),
        };
    }
    const members = {
        owner: await createMember('owner'),
        manager: await createMember('manager'),
        engineer: await createMember('engineer'),
        assistant: await createMember('assistant'),
        frontdesk: await createMember('frontdesk'),
    };

    async function createRoom(roomName = 'Room A', hourlyRate: number | null = null): Promise<string> {
        const id = randomUUID();
        await builder.runEdit(members.owner, roomCreateEdit, { id, name: roomName, hourlyRate });
        return id;
    }

    /** Inserts a client, a booking and a session. By default it is confirmed, starts in 30 minutes and lasts two hours. */
    async function createSession(
        fields: Partial<RecordFields<Session>> & { roomId: string },
    ): Promise<RecordFields<Session>> {
        const start = fields.start ?? addMinutes(`${server.context.services.clock.getNow().slice(0, 16)}Z`, 30);
        const session: RecordFields<Session> = {
            id: randomUUID(),
            bookingId: randomUUID(),
            clientId: randomUUID(),
            clientName: 'The Paper Kilns',
            start,
            end: addMinutes(start, 120),
            engineerId: null,
            status: 'confirmed',
            notes: '',
            ...fields,
        };
        await builder.writeChanges([
            createClientRecord({
                id: session.clientId,
                name: session.clientName,
                email: `client-${session.clientId.slice(0, 8)}@example.test`,
                phone: null,
            }),
            createRecord(bookingType, { id: session.bookingId, clientId: session.clientId }),
            createRecord(sessionType, session),
        ]);
        return session;
    }

    return {
        ...builder,
        ...members,
        anonymous: createTestClient(server.url, builder.workspaceId),
        createMember,
        createRoom,
        createSession,
    };
}

export type TestStudio = Awaited<ReturnType<typeof createTestStudio>>;
