import type { Page } from '@playwright/test';

interface ChosenFile {
    buffer: Buffer;
    name?: string;
    mimeType?: string;
}

/** Presses the button named `buttonName` and answers the browser's file chooser. The default type is PNG. */
export async function chooseFile(page: Page, buttonName: string, file: ChosenFile): Promise<void> {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: buttonName }).click();
    await (await fileChooser).setFiles({ name: 'receipt.png', mimeType: 'image/png', ...file });
}
