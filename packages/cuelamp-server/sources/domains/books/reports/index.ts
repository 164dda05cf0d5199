import {
    getPreviousReportPeriod,
    getRecord,
    getReportFileName,
    profitAndLossDownloads,
    profitAndLossEndpoint,
    toLocalDate,
    workspaceProfileType,
} from '@cuelamp/core';
import { CSV_CONTENT_TYPE, renderCsv } from '../../../documents/csv';
import { readWorkspace } from '../../../storage/recordRead';
import type { Domain } from '../../domain';
import { readLedgerRows } from './ledgerRead';
import { renderProfitAndLossPdf } from './profitAndLossPdf';
import { readProfitAndLoss } from './profitAndLossRead';

export const reportsDomain: Domain = {
    registerRoutes(router, { database }) {
        router.addWorkspaceEndpoint(profitAndLossEndpoint, (period, { readContext }) =>
            readProfitAndLoss(database, readContext.workspaceId, period),
        );

        router.addDownload(profitAndLossDownloads.csv, async (period, { readContext: { workspaceId, actor } }) => ({
            fileName: getReportFileName(period, 'csv'),
            contentType: CSV_CONTENT_TYPE,
            body: renderCsv(await readWorkspace(database, workspaceId, readLedgerRows(period, actor))),
        }));

        router.addDownload(
            profitAndLossDownloads.pdf,
            async (period, { readContext: { workspaceId, now, timezone } }) => {
                const profile = await readWorkspace(
                    database,
                    workspaceId,
                    getRecord(workspaceProfileType, workspaceId),
                );
                const body = await renderProfitAndLossPdf({
                    studioName: profile.name,
                    report: await readProfitAndLoss(database, workspaceId, period),
                    previousReport: await readProfitAndLoss(database, workspaceId, getPreviousReportPeriod(period)),
                    today: toLocalDate(now, timezone),
                });
                return { fileName: getReportFileName(period, 'pdf'), contentType: 'application/pdf', body };
            },
        );
    },
};
