import { buildRequest, type WorkspaceRoute } from '@cuelamp/core';
import { useEffect, useMemo, useState } from 'react';
import type { z } from 'zod';
import { useMembership, useWorkspaceSync } from './WorkspaceProvider';

/** Returns the authenticated image source of a download route, or undefined until the token has been read. */
export function useImageSource<Input extends z.ZodObject>(route: WorkspaceRoute<Input>, input: z.input<Input>) {
    const { api } = useWorkspaceSync();
    const uri = api.serverUrl + buildRequest(route, input, useMembership().id).path;
    const [headers, setHeaders] = useState<Record<string, string>>();
    useEffect(() => {
        api.getAuthHeaders().then(setHeaders, console.warn);
    }, [api]);
    return useMemo(() => headers && { uri, headers }, [uri, headers]);
}
