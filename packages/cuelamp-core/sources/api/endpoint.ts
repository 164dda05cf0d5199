import type { z } from 'zod';
import type { AccessRule } from '../team/permissions';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface RouteDefinition<Input extends z.ZodObject = z.ZodObject> {
    /** What the route does, as a short phrase that users can read. */
    title: string;
    method: HttpMethod;
    /** Each `:name` segment is a field of `input`. Other fields travel in the body, or the query string of a GET. */
    path: string;
    input: Input;
}

/** A route under `/v1/` that belongs to no workspace. */
export interface Endpoint<
    Input extends z.ZodObject = z.ZodObject,
    Output extends z.ZodType = z.ZodType,
> extends RouteDefinition<Input> {
    output: Output;
}

/** A route under `/v1/workspaces/:workspaceId/`. */
export interface WorkspaceRoute<Input extends z.ZodObject = z.ZodObject> extends RouteDefinition<Input> {
    isAllowed: AccessRule;
}

/** A workspace route with a JSON response that is neither an edit nor a list of records, such as a report. */
export interface WorkspaceEndpoint<
    Input extends z.ZodObject = z.ZodObject,
    Output extends z.ZodType = z.ZodType,
> extends WorkspaceRoute<Input> {
    output: Output;
    /** The app refetches the response when a record of one of these types changes. */
    dependsOn?: { collection: string }[];
}

export function defineEndpoint<Input extends z.ZodObject, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
    return endpoint;
}

export function defineWorkspaceEndpoint<Input extends z.ZodObject, Output extends z.ZodType>(
    endpoint: WorkspaceEndpoint<Input, Output>,
): WorkspaceEndpoint<Input, Output> {
    return endpoint;
}

/** Defines a workspace route that responds with a file. */
export function defineDownload<Input extends z.ZodObject>(
    route: Omit<WorkspaceRoute<Input>, 'method'>,
): WorkspaceRoute<Input> {
    return { ...route, method: 'GET' };
}
