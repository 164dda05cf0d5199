import { patchSheetDownload } from '@cuelamp/core';
import { readWorkspace } from '../../storage/recordRead';
import type { Domain } from '../domain';
import { loadPatchSheet } from './patchSheetLoad';
import { renderPatchSheet } from './patchSheetRender';

export const patchDomain: Domain = {
    registerRoutes(router, { database }) {
        router.addDownload(patchSheetDownload, async ({ id }, { readContext }) => {
            const sheet = await readWorkspace(database, readContext.workspaceId, loadPatchSheet(id, readContext));
            return {
                fileName: `${sheet.title}.pdf`,
                contentType: 'application/pdf',
                body: await renderPatchSheet(sheet),
            };
        });
    },
};
