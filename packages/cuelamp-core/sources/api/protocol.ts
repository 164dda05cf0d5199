import type { Commit } from '../records/visibility';
import type { ErrorBody } from '../refusal';
import type { HttpMethod } from './endpoint';

export const HEADERS = {
    idempotencyKey: 'idempotency-key',
    editedAt: 'edited-at',
    /** Request: the server answers 401 unless the credential belongs to this user id. Browser tabs share one cookie. */
    expectedUser: 'expected-user',
    /** Response: the server's clock. Its presence also identifies a response as this API's. */
    serverTime: 'server-time',
    /** Response: the body reflects at least this revision. */
    workspaceRevision: 'workspace-revision',
} as const;

export const LIVE_SOCKET_PATH = '/v1/live';

export interface LiveEvents {
    /** Sent on connection and after the server skipped revisions. Commits continue from `revision + 1`. */
    resync: (state: { revision: number }) => void;
    commit: (commit: Commit) => void;
    /** Sent before the server closes a socket whose token or membership has ended. */
    revoked: (reason: ErrorBody) => void;
}

export interface RequestParts {
    method: HttpMethod;
    /** Absolute path, with the query string. */
    path: string;
    body?: object;
}

const PATH_PARAMETER = /:(\w+)/g;

export function listPathParameters(path: string): string[] {
    return (path.match(PATH_PARAMETER) ?? []).map((segment) => segment.slice(1));
}

/** Splits `input` into path, query string and body. Pass `workspaceId` for a workspace route. */
export function buildRequest(
    route: { method: HttpMethod; path: string },
    input: object,
    workspaceId?: string,
): RequestParts {
    const fields = new Map(Object.entries(input).filter(([, value]) => value !== undefined));
    const relativePath = route.path.replace(PATH_PARAMETER, (_segment, name: string) =>
        encodeURIComponent(fields.get(name)),
    );
    for (const name of listPathParameters(route.path)) fields.delete(name);

    const path = workspaceId ? `/v1/workspaces/${workspaceId}/${relativePath}` : `/v1/${relativePath}`;
    if (route.method !== 'GET') return { method: route.method, path, body: Object.fromEntries(fields) };
    const queryString = new URLSearchParams(
        [...fields].map(([name, value]): [string, string] => [name, String(value)]),
    ).toString();
    return { method: 'GET', path: queryString ? `${path}?${queryString}` : path };
}
