import {
    formatReportPeriod,
    getReportFileName,
    profitAndLossDownloads,
    type ReportFormat,
    type ReportPeriod,
} from '@cuelamp/core';
import { Sheet } from '@/components/overlays/Sheet';
import { Row, type RowProps } from '@/components/Row';
import { Section } from '@/components/Section';
import { Spinner } from '@/components/Spinner';
import { useAction } from '@/hooks/useAction';
import { useShareDownload } from '@/sync/useEndpoint';
import { joinDetails } from '@/text/joinDetails';
import { reportsText } from '@/text/reports';

interface ExportRowProps extends Pick<RowProps, 'icon' | 'iconColor'> {
    period: ReportPeriod;
    format: ReportFormat;
}

function ExportRow({ period, format, ...iconProps }: ExportRowProps) {
    const shareDownload = useShareDownload();
    const [exportReport, isExporting] = useAction(() =>
        shareDownload(profitAndLossDownloads[format], period, getReportFileName(period, format)),
    );
    return (
        <Row
            {...iconProps}
            {...reportsText.export.formats[format]}
            trailing={isExporting && <Spinner />}
            onPress={exportReport}
        />
    );
}

export function ReportExportSheet({ period, onClose }: { period: ReportPeriod; onClose(): void }) {
    return (
        <Sheet
            title={reportsText.export.title}
            subtitle={joinDetails(reportsText.title, formatReportPeriod(period))}
            onClose={onClose}
        >
            <Section>
                <ExportRow period={period} format="pdf" icon="document-text-outline" iconColor="blue" />
                <ExportRow period={period} format="csv" icon="grid-outline" iconColor="green" />
            </Section>
        </Sheet>
    );
}
