import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/sample/studioBuilder';

/** Fills a field of the current screen. The sign-in screen stays mounted, hidden, under the screens that it opens. */
export function fillVisibleField(page: Page, label: string, value: string): Promise<void> {
    return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
}

export async function submitSignInForm(page: Page, email: string, password = TEST_PASSWORD): Promise<void> {
    await fillVisibleField(page, 'Email', email);
    await fillVisibleField(page, 'Password', password);
    await page.keyboard.press('Enter');
}
