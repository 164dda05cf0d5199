import { buildRequest, type Endpoint, type WorkspaceEndpoint, type WorkspaceRoute } from '@cuelamp/core';
import { useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { useRuntime } from '@/runtime';
import { ENDPOINT_KEY, TRANSIENT_READ_OPTIONS } from './queryClient';
import type { ReadStatus } from './useRecords';
import { useMembership, useWorkspaceSync } from './WorkspaceProvider';

type AnyEndpoint<Input extends z.ZodObject, Output extends z.ZodType> =
    Endpoint<Input, Output> | WorkspaceEndpoint<Input, Output>;

/** A cached GET that is not a list of records. It refetches on mount and when a type in `dependsOn` changes, and ignores queued edits. */
export function useEndpoint<Input extends z.ZodObject, Output extends z.ZodType>(
    endpoint: AnyEndpoint<Input, Output>,
    input: z.input<Input>,
    { isEnabled = true }: { isEnabled?: boolean } = {},
): ReadStatus & { data: z.output<Output> | undefined } {
    const { api } = useWorkspaceSync();
    const membership = useMembership();
    const isWorkspaceEndpoint = 'isAllowed' in endpoint;
    const request = buildRequest(endpoint, input, isWorkspaceEndpoint ? membership.id : undefined);
    const collections = isWorkspaceEndpoint ? (endpoint.dependsOn ?? []).map(({ collection }) => collection) : [];

    const { data, error, isLoading, refetch } = useQuery({
        queryKey: [ENDPOINT_KEY, request.path, ...collections],
        queryFn: async () => (await api.sendRequest<z.output<Output>>(request)).body,
        enabled: isEnabled && (!isWorkspaceEndpoint || endpoint.isAllowed(membership)),
        staleTime: 0,
        ...(Boolean(input.search) && TRANSIENT_READ_OPTIONS),
    });
    return { data, isLoading, error: data === undefined ? error : null, refetch };
}

/** Returns a function that calls an endpoint once, without caching. */
export function useCallEndpoint() {
    const { api } = useWorkspaceSync();
    const workspaceId = useMembership().id;
    return <Input extends z.ZodObject, Output extends z.ZodType>(
        endpoint: AnyEndpoint<Input, Output>,
        input: z.input<Input>,
    ) => api.callEndpoint(endpoint, input, 'isAllowed' in endpoint ? workspaceId : undefined);
}

/** Returns a function that downloads a file route and hands the file to the user. */
export function useShareDownload() {
    const { device } = useRuntime();
    const { api, drainQueue } = useWorkspaceSync();
    const workspaceId = useMembership().id;
    return async <Input extends z.ZodObject>(
        route: WorkspaceRoute<Input>,
        input: z.input<Input>,
        fileName: string,
    ): Promise<void> => {
        // The file must include the edits that the screen already shows.
        await drainQueue();
        await device.shareFile({
            url: api.serverUrl + buildRequest(route, input, workspaceId).path,
            headers: await api.getAuthHeaders(),
            fileName: fileName.replace(/[\\/:*?"<>|#%\n]/g, '-'),
        });
    };
}
