import { PDFiumLibrary } from '@hyzyla/pdfium';

let library: Promise<PDFiumLibrary> | undefined;

export async function readPdfPageTexts(pdf: Uint8Array): Promise<string[]> {
    library ??= PDFiumLibrary.init();
    const document = await (await library).loadDocument(pdf);
    const pageTexts = [...document.pages()].map((page) => page.getText());
    document.destroy();
    return pageTexts;
}
