import { checklistList, checklistTemplateSaveEdit, sessionList } from '@cuelamp/core';
import { expect, getVisibleText, test } from '../support/browserTest';

async function clickButtons(page, ...names) {
    for (const name of names) await page.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

async function waitUntilCached(page, expectedTexts) {
    const readStoredData = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
    for (const text of expectedTexts) await expect.poll(readStoredData).toContain(text);
}

async function tickAllItems(page) {
    await expect(getVisibleText(page, /^0 of \d+ done$/)).toBeVisible();
    for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
}

test('an empty workspace gets to two finished checklists by the screens alone', async ({ studio, openApp }) => {
    const page = await openApp(studio.owner, '/schedule');
    await clickButtons(page, 'Add room');
    await page.getByLabel('Room name').fill('Live room');
    await clickButtons(page, 'Save', 'New booking');
    await page.getByLabel('Client name').fill('Ines Varga');
    await clickButtons(
        page,
        'Book session',
        /Ines Varga.*Tentative/,
        'Confirm',
        /Arrival checklist/,
        /Set up the templates/,
        'Use the starter list',
    );
    await clickButtons(page, 'Set up the close-out list');
    await expect(getVisibleText(page, 'No close-out template yet')).toBeVisible();
    await clickButtons(page, 'Use the starter list', 'Back');

    await tickAllItems(page);
    await page.getByRole('radio', { name: 'Close-out' }).click();
    await tickAllItems(page);

    const listFinishedKinds = async () =>
        (await studio.owner.listRecords(checklistList))
            .filter(({ items }) => items.every(({ done }) => done))
            .map(({ kind }) => kind)
            .sort();
    await expect.poll(listFinishedKinds).toEqual(['arrival', 'closeout']);
    expect(await studio.owner.listRecords(sessionList)).toMatchObject([
        { status: expect.not.stringMatching('tentative') },
    ]);
});

test('two phones start one checklist offline, and both ticks end up on both', async ({ studio, openApp }) => {
    await studio.manager.sendEdit(checklistTemplateSaveEdit, {
        kind: 'arrival',
        items: ['Power up', 'Line check', 'Coffee'],
    });
    await studio.createSession({ roomId: await studio.createRoom() });

    /** Goes offline before Prep has ever been opened. */
    async function tickOffline(member, text) {
        const page = await openApp(member, '/more');
        await expect(page.getByText('Live', { exact: true })).toBeVisible();
        await waitUntilCached(page, ['The Paper Kilns', text]);
        await page.context().setOffline(true);
        await page.getByRole('tab', { name: 'Prep' }).click();
        await clickButtons(page, /The Paper Kilns/);
        await page.getByRole('checkbox', { name: text }).click();
        await expect(getVisibleText(page, '1 of 3 done')).toBeVisible();
        return page;
    }
    const pages = await Promise.all([
        tickOffline(studio.assistant, 'Power up'),
        tickOffline(studio.engineer, 'Line check'),
    ]);

    await Promise.all(pages.map((page) => page.context().setOffline(false)));

    for (const page of pages) {
        await expect(page.getByRole('checkbox', { name: /Power up.*Sam Ferreira/ })).toBeChecked();
        await expect(page.getByRole('checkbox', { name: /Line check.*Mara Quill/ })).toBeChecked();
    }
    expect(await studio.manager.listRecords(checklistList)).toHaveLength(1);
});

test("an added item and note appear live on a colleague's phone", async ({ studio, openApp }) => {
    const { id } = await studio.createSession({ roomId: await studio.createRoom() });
    const [page, colleaguePage] = await Promise.all(
        [studio.assistant, studio.engineer].map((member) => openApp(member, `/prep/sessions/${id}`)),
    );
    await expect(getVisibleText(colleaguePage, 'No items')).toBeVisible();

    await clickButtons(page, 'Add item');
    await page.getByRole('textbox', { name: 'Item' }).fill('Tune the piano');
    await clickButtons(page, 'Add', 'Add note');
    await page.getByRole('textbox', { name: 'Note' }).fill('Drummer is left-handed.');
    await clickButtons(page, 'Add');

    await expect(colleaguePage.getByRole('checkbox', { name: 'Tune the piano' })).toBeVisible();
    await expect(colleaguePage.getByText('Drummer is left-handed.')).toBeVisible();
});
