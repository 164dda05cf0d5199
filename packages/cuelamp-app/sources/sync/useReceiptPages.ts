import { buildRequest, receiptPageDownload, type Receipt } from '@cuelamp/core';
import { useEffect, useState } from 'react';
import { useMembership, useWorkspaceSync } from './WorkspaceProvider';

export interface DocumentPage {
    pageNumber: number;
    uri: string;
    headers?: Record<string, string>;
}

/** Returns the authenticated addresses of a receipt's page images, or none until the token has been read. */
export function useReceiptPages({ id, pageNumbers }: Receipt): DocumentPage[] {
    const { api } = useWorkspaceSync();
    const workspaceId = useMembership().id;
    const [headers, setHeaders] = useState<Record<string, string>>();
    useEffect(() => {
        api.getAuthHeaders().then(setHeaders, console.warn);
    }, [api]);

    if (!headers) return [];
    return pageNumbers.map((pageNumber) => {
        const { path } = buildRequest(receiptPageDownload, { id, page: pageNumber }, workspaceId);
        return { pageNumber, uri: api.serverUrl + path, headers };
    });
}
