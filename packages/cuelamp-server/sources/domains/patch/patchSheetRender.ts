import { drawHeading, drawParagraph, drawTable, renderPdf, type PdfColumn } from '../../documents/pdf';
import type { PatchSheet } from './patchSheetLoad';

const COLUMNS: PdfColumn[] = [
    { title: 'From', weight: 3 },
    { title: 'Output', weight: 2 },
    { title: 'To', weight: 3 },
    { title: 'Input', weight: 2 },
    { title: 'Signal', weight: 1 },
];

export function renderPatchSheet({ title, subtitle, cableRows, tieLineRows }: PatchSheet): Promise<Buffer> {
    return renderPdf({ title, footer: `${title} · ${subtitle}` }, (document) => {
        drawHeading(document, { title, subtitle });
        if (cableRows.length > 0) drawTable(document, { title: 'Cables', columns: COLUMNS, rows: cableRows });
        else drawParagraph(document, 'Nothing is patched within this room.');
        if (tieLineRows.length > 0) drawTable(document, { title: 'Tie lines', columns: COLUMNS, rows: tieLineRows });
    });
}
