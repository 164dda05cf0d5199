import { getTimesheetFileName, timesheetExportDownload } from '@cuelamp/core';
import { CSV_CONTENT_TYPE, renderCsv } from '../../documents/csv';
import { readWorkspace } from '../../storage/recordRead';
import type { Domain } from '../domain';
import { readTimesheetRows } from './timesheetExport';

export const shiftsDomain: Domain = {
    registerRoutes(router, { database }) {
        router.addDownload(timesheetExportDownload, async (input, { readContext }) => ({
            fileName: getTimesheetFileName(input),
            contentType: CSV_CONTENT_TYPE,
            body: renderCsv(
                await readWorkspace(database, readContext.workspaceId, readTimesheetRows(input, readContext)),
            ),
        }));
    },
};
