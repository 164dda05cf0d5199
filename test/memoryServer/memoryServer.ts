import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
    buildVisibleCommit,
    createForbiddenRefusal,
    createNonMemberRefusal,
    createNotFoundRefusal,
    createRecord,
    createSignInRefusal,
    DEFAULT_PERMISSIONS,
    EDITS,
    getEarlier,
    getRecord,
    HEADERS,
    idSchema,
    instantSchema,
    LISTS,
    membershipListEndpoint,
    memberType,
    pageParamsSchema,
    parseInput,
    readPage,
    readVisibleRecord,
    RECORD_TYPES,
    Refusal,
    runReading,
    serverInfoEndpoint,
    signInEndpoint,
    signOutEndpoint,
    stampChanges,
    toActor,
    toErrorBody,
    workspaceProfileType,
    type Commit,
    type EditDefinition,
    type HttpMethod,
    type ReadContext,
    type Reading,
    type Role,
    type User,
} from '@cuelamp/core';
import { createMemoryWorkspace } from '../support/memoryWorkspace';

export interface MemoryRequest {
    method: string;
    url: string;
    headers: Record<string, string | string[] | undefined>;
    body?: object;
}

interface MemoryRoute {
    method: HttpMethod;
    path: string;
    handle(input: Record<string, unknown>, request: MemoryRequest): unknown;
}

interface Account {
    user: User;
    password: string;
    memberId: string;
}

const STUDIO_NAME = 'Memory Studio';

/** One workspace over plain maps, with sign-in and every edit and list of core's catalog. It has no live socket and no jobs. */
export function createMemoryServer(getNow = () => new Date().toISOString()) {
    const workspace = createMemoryWorkspace();
    const { workspaceId, timezone, weekStart } = workspace.defaultContext;
    const faults = { delayMs: 0, isFailing: false, isForbidden: false };
    const accounts: Account[] = [];
    const accountsByAuthorization = new Map<unknown, Account>();
    const responsesByKey = new Map<string, Commit | Refusal>();
    const read = <Result>(reading: Reading<Result>) => runReading(reading, workspace.store.readRecords);

    const profile = { id: workspaceId, name: STUDIO_NAME, currency: 'USD', timezone, weekStart } as const;
    workspace.store.applyChanges(
        stampChanges(
            [
                createRecord(workspaceProfileType, {
                    ...profile,
                    email: null,
                    phone: '',
                    address: '',
                    rolePermissions: {},
                }),
            ],
            0,
            getNow(),
        ),
    );

    function issueToken(account: Account): string {
        const token = randomUUID();
        accountsByAuthorization.set(`Bearer ${token}`, account);
        return token;
    }

    function addMember(role: Role, name: string) {
        const account = {
            user: { id: randomUUID(), name, email: `${randomUUID()}@studio.test` },
            password: randomUUID(),
            memberId: randomUUID(),
        };
        const fields = {
            id: account.memberId,
            userId: account.user.id,
            displayName: name,
            role,
            permissions: DEFAULT_PERMISSIONS[role],
            hasCustomPermissions: false,
            active: true,
        };
        workspace.store.applyChanges(stampChanges([createRecord(memberType, fields)], 0, getNow()));
        accounts.push(account);
        return {
            ...account,
            token: issueToken(account),
            membership: { ...profile, memberId: account.memberId, role, permissions: fields.permissions },
        };
    }

    function authenticateRequest({ headers }: MemoryRequest, requestedWorkspaceId: unknown = workspaceId): ReadContext {
        const account = accountsByAuthorization.get(headers.authorization);
        if (!account) throw createSignInRefusal();
        const member = read(getRecord(memberType, account.memberId));
        if (!member.active || requestedWorkspaceId !== workspaceId) throw createNonMemberRefusal();
        return { actor: toActor(member), workspaceId, timezone, weekStart, now: getNow() };
    }

    function applyEditOnce(
        edit: EditDefinition,
        input: Record<string, unknown>,
        context: ReadContext,
        { headers }: MemoryRequest,
    ): Commit {
        const editId = parseInput(idSchema, headers[HEADERS.idempotencyKey]);
        const editedAt = getEarlier(parseInput(instantSchema, headers[HEADERS.editedAt] ?? context.now), context.now);
        const key = `${context.actor.memberId}/${editId}`;
        let response = responsesByKey.get(key);
        if (!response) {
            const result = workspace.tryEdit(edit, input, { ...context, editId, editedAt });
            response =
                result instanceof Refusal
                    ? result
                    : {
                          ...buildVisibleCommit(workspace.getRevision(), result.changes, context),
                          warning: result.warning,
                      };
            responsesByKey.set(key, response);
        }
        if (response instanceof Refusal) throw response;
        return response;
    }

    function createWorkspaceRoute(
        method: HttpMethod,
        path: string,
        handle: (input: Record<string, unknown>, context: ReadContext, request: MemoryRequest) => unknown,
    ): MemoryRoute {
        return {
            method,
            path: `workspaces/:workspaceId/${path}`,
            handle: (input, request) => handle(input, authenticateRequest(request, input.workspaceId), request),
        };
    }

    function signIn(input: unknown) {
        const { email, password } = parseInput(signInEndpoint.input, input);
        const account = accounts.find((candidate) => candidate.user.email === email && candidate.password === password);
        if (!account)
            throw new Refusal('wrong_credentials', 'That email and password don’t match.', {
                status: 401,
                field: 'password',
            });
        return { token: issueToken(account), user: account.user };
    }

    const routes: MemoryRoute[] = [
        { ...serverInfoEndpoint, handle: () => ({ hasSingleSignOn: false, hasBank: false, receiptReaderName: null }) },
        { ...signInEndpoint, handle: signIn },
        {
            ...signOutEndpoint,
            handle: (_input, { headers }) => accountsByAuthorization.delete(headers.authorization) && {},
        },
        {
            ...membershipListEndpoint,
            handle: (_input, request) => ({
                items: [{ ...profile, ...authenticateRequest(request).actor }],
                nextCursor: null,
            }),
        },
        ...EDITS.map((edit) =>
            createWorkspaceRoute(edit.method, edit.path, (input, context, request) =>
                applyEditOnce(edit, input, context, request),
            ),
        ),
        ...LISTS.map((list) =>
            createWorkspaceRoute('GET', list.recordType.collection, (input, context) =>
                read(
                    readPage(
                        list,
                        { ...parseInput(list.params, input), ...parseInput(pageParamsSchema, input) },
                        context,
                    ),
                ),
            ),
        ),
        ...RECORD_TYPES.map((recordType) =>
            createWorkspaceRoute('GET', `${recordType.collection}/:id`, ({ id }, context) =>
                read(readVisibleRecord(recordType, parseInput(idSchema, id), context)),
            ),
        ),
    ];

    function dispatchRequest(request: MemoryRequest): unknown {
        if (faults.isFailing) throw new Refusal('internal_error', 'The server is set to fail.', { status: 500 });
        if (faults.isForbidden) throw createForbiddenRefusal();
        const { pathname, searchParams } = new URL(request.url, 'http://localhost');
        for (const route of routes.filter(({ method }) => method === request.method)) {
            const match = new RegExp(`^/v1/${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(pathname);
            if (match)
                return route.handle({ ...Object.fromEntries(searchParams), ...request.body, ...match.groups }, request);
        }
        throw createNotFoundRefusal('address');
    }

    async function handleRequest(
        request: MemoryRequest,
    ): Promise<{ status: number; headers: Record<string, string>; body: unknown }> {
        if (faults.delayMs > 0) await sleep(faults.delayMs);
        const headers = {
            'content-type': 'application/json',
            [HEADERS.serverTime]: getNow(),
            [HEADERS.workspaceRevision]: String(workspace.getRevision()),
        };
        try {
            return { status: 200, headers, body: dispatchRequest(request) };
        } catch (error) {
            if (error instanceof Refusal) return { status: error.status, headers, body: toErrorBody(error) };
            throw error;
        }
    }

    return { workspaceId, workspace, faults, addMember, handleRequest };
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;
