import type { Endpoint } from '@cuelamp/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import { useAuthState, useRuntime } from '@/runtime';
import { createQueryClient } from '@/sync/queryClient';

/** Reads an endpoint that needs no sign-in, from a screen outside a workspace. The result lasts while the caller is mounted. */
export function usePublicEndpoint<Input extends z.ZodObject, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    input: z.input<Input>,
) {
    const { auth } = useRuntime();
    const serverUrl = useAuthState(auth.getServerUrl);
    const [queryClient] = useState(createQueryClient);
    return useQuery(
        {
            queryKey: [serverUrl, endpoint.path, input],
            queryFn: () => auth.createApi(null).callEndpoint(endpoint, input),
        },
        queryClient,
    );
}
