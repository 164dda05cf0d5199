import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import { waitForMail } from '../support/polling';
import { startProductionServer } from '../support/productionServer';
import { fillVisibleField } from '../support/signInForm';

const OWNER_EMAIL = 'owner@newstudio.test';

test('on an empty production server, the owner of a new studio joins from the mail and clocks in', async ({ page }) => {
    const server = await startProductionServer();
    try {
        const studioArguments = ['--name', 'New Studio', '--timezone', 'America/Chicago', '--owner', OWNER_EMAIL];
        await promisify(execFile)('npm', ['run', 'studio:create', '--', ...studioArguments], {
            env: { ...process.env, ...server.environment },
        });
        const [invitationLink] = /http\S+/.exec((await waitForMail(server, OWNER_EMAIL)).text);

        await page.goto(invitationLink);
        await fillVisibleField(page, 'Your name', 'Robin Ash');
        await fillVisibleField(page, 'Password', 'a long passphrase');
        await page.keyboard.press('Enter');
        await page.getByRole('button', { name: 'Clock in' }).click();

        await expect
            .poll(() => server.context.database.selectFrom('shifts').select('clockOut').execute())
            .toEqual([{ clockOut: null }]);
    } finally {
        await page.close();
        await server.stop();
    }
});
