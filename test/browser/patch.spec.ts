import {
    addMinutes,
    connectionsUpdateEdit,
    deviceDeleteEdit,
    portDeleteEdit,
    portList,
    savedPatchList,
} from '@cuelamp/core';
import { expect, getVisibleText, test } from '../support/browserTest';
import { createPatchedRoom } from '../support/testPatch';

const TUBE_ROUTE = 'Tube mic · Out > Preamp · Mic 1';
const RIBBON_ROUTE = 'Ribbon mic · Out > Preamp · Mic 1';

function clickButton(page, name) {
    return page.getByRole('button', { name, exact: true }).click();
}

async function openDevice(openApp, member, room, deviceName) {
    const page = await openApp(member, `/patch/devices/${room.getDeviceId(deviceName)}`);
    await expect(page.getByRole('heading', { name: deviceName })).toBeVisible();
    return page;
}

/** From a device screen, feeds `inputLabel` from the named microphone. */
async function connectMicrophone(page, inputLabel, microphoneName) {
    await clickButton(page, new RegExp(`^${inputLabel} `));
    await page.getByRole('searchbox').fill(microphoneName);
    await expect(page.getByRole('button', { name: /^Out / })).toHaveCount(1);
    await clickButton(page, /^Out /);
    await expect(page.getByRole('button', { name: `${inputLabel} From ${microphoneName}` })).toBeVisible();
}

async function waitUntilPatchIsStored(page) {
    const readStorage = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
    // One value that only each of these reads holds: rooms, devices, inputs, outputs and connections.
    for (const storedText of ['Booth', 'Tube mic', 'Clock in', 'Clock out', 'toRoomId'])
        await expect.poll(readStorage).toContain(storedText);
}

test('acceptance 5: connecting to a fed input replaces its source, also in a second browser', async ({
    studio,
    openApp,
}) => {
    const room = await createPatchedRoom(studio, [TUBE_ROUTE]);
    const observerPage = await openDevice(openApp, studio.engineer, room, 'Preamp');
    const page = await openDevice(openApp, studio.assistant, room, 'Ribbon mic');

    await clickButton(page, /^Out /);
    await clickButton(page, 'Mic 1 Replaces Tube mic · Out');

    await expect(observerPage.getByRole('button', { name: 'Mic 1 From Ribbon mic · Out' })).toBeVisible();
    expect(await room.listRoutes()).toEqual([RIBBON_ROUTE]);
});

test('Undo restores the replaced source', async ({ studio, openApp }) => {
    const room = await createPatchedRoom(studio, [TUBE_ROUTE]);
    const page = await openDevice(openApp, studio.assistant, room, 'Preamp');
    await connectMicrophone(page, 'Mic 1', 'Ribbon mic');
    await expect.poll(room.listRoutes).toEqual([RIBBON_ROUTE]);

    await clickButton(page, 'Undo');

    await expect.poll(room.listRoutes).toEqual([TUBE_ROUTE]);
});

test('of two offline phones that feed one input, the earlier gets a notice when it syncs last', async ({
    studio,
    openApp,
}) => {
    const room = await createPatchedRoom(studio);
    const earlierPage = await openDevice(openApp, studio.assistant, room, 'Preamp');
    const laterPage = await openDevice(openApp, studio.engineer, room, 'Preamp');
    for (const page of [earlierPage, laterPage]) await page.context().setOffline(true);
    await connectMicrophone(earlierPage, 'Mic 1', 'Tube mic');
    await connectMicrophone(laterPage, 'Mic 1', 'Ribbon mic');
    await laterPage.context().setOffline(false);
    await expect.poll(room.listRoutes).toEqual([RIBBON_ROUTE]);

    await earlierPage.context().setOffline(false);

    await expect(getVisibleText(earlierPage, 'Someone repatched Preamp · Mic 1 after you did')).toBeVisible();
    await expect(earlierPage.getByRole('button', { name: 'Mic 1 From Ribbon mic' })).toBeVisible();
});

test('a queued connection to a deleted port gets a notice and does not block the queue', async ({
    studio,
    openApp,
}) => {
    const room = await createPatchedRoom(studio);
    const page = await openDevice(openApp, studio.assistant, room, 'Preamp');
    await page.context().setOffline(true);
    await connectMicrophone(page, 'Mic 2', 'Tube mic');
    await connectMicrophone(page, 'Mic 1', 'Ribbon mic');
    await studio.engineer.sendEdit(portDeleteEdit, { id: room.getPortId('Preamp · Mic 2') });

    await page.context().setOffline(false);

    await expect(getVisibleText(page, 'Not saved: Connect Tube mic · Out to Preamp · Mic 2')).toBeVisible();
    await expect.poll(room.listRoutes).toEqual([RIBBON_ROUTE]);
});

test('a room that was never opened shows its patch after a restart without the server', async ({ studio, openApp }) => {
    await createPatchedRoom(studio);
    const booth = await createPatchedRoom(studio, [TUBE_ROUTE], 'Booth');
    const page = await openApp(studio.assistant);
    await waitUntilPatchIsStored(page);
    await page.route('**/v1/**', (route) => route.abort());

    await page.goto(`/patch/devices/${booth.getDeviceId('Preamp')}`);

    await expect(page.getByRole('button', { name: 'Mic 1 From Tube mic · Out' })).toBeVisible();
});

test('one form enters a 96-point patchbay, after saying why a backwards range is refused', async ({
    studio,
    openApp,
}) => {
    const roomId = await studio.createRoom();
    const page = await openApp(studio.assistant, `/patch/rooms/${roomId}/add`);
    await page.getByLabel('Name').fill('TT bay');
    await page.getByRole('radio', { name: 'Patchbay' }).click();
    await page.getByLabel('Analog Outputs').fill('96 - 49');
    await clickButton(page, 'Add device');
    await expect(page.getByText('“96 - 49” runs backwards')).toBeVisible();

    await page.getByLabel('Analog Outputs').fill('49 - 96');
    await clickButton(page, 'Add device');

    await expect(getVisibleText(page, '0 of 48 fed')).toBeVisible();
    await expect.poll(() => studio.assistant.listRecords(portList)).toHaveLength(96);
});

test('a run of outputs connects to a run of inputs in one step', async ({ studio, openApp }) => {
    const room = await createPatchedRoom(studio);
    const page = await openDevice(openApp, studio.assistant, room, 'Preamp');
    await clickButton(page, 'Device options');
    await clickButton(page, /^Connect a run/);
    await clickButton(page, /^Line 2 /);
    await page.getByRole('searchbox').fill('interface 5');
    await clickButton(page, 'Line 5 Free');
    await clickButton(page, 'One cable fewer');

    await clickButton(page, 'Connect 2 cables');

    await expect
        .poll(room.listRoutes)
        .toEqual(['Preamp · Line 2 > Interface · Line 5', 'Preamp · Line 3 > Interface · Line 6']);
});

test('recalling a saved patch restores it and says what it skipped', async ({ studio, openApp }) => {
    const room = await createPatchedRoom(studio, [TUBE_ROUTE, 'Preamp · Line 1 > Leveler · In']);
    const page = await openApp(studio.engineer, `/patch/rooms/${room.roomId}/saved`);
    await clickButton(page, 'Save current patch');
    await page.getByRole('textbox', { name: 'Name' }).fill('Vocals');
    await clickButton(page, 'Save');
    await expect.poll(() => studio.engineer.listRecords(savedPatchList)).toHaveLength(1);
    await studio.assistant.sendEdit(deviceDeleteEdit, { id: room.getDeviceId('Leveler') });
    await studio.assistant.sendEdit(
        connectionsUpdateEdit,
        { cables: room.buildCables([RIBBON_ROUTE]) },
        { editedAt: addMinutes(new Date().toISOString(), -1) },
    );
    await clickButton(page, /^Vocals/);

    await clickButton(page, 'Recall this patch');

    await expect(page.getByText('Patch recalled, 1 cable skipped')).toBeVisible();
    await expect.poll(room.listRoutes).toEqual([TUBE_ROUTE]);
});

test('deleting a device first says how many connections go with it', async ({ studio, openApp }) => {
    const room = await createPatchedRoom(studio, [TUBE_ROUTE, 'Preamp · Line 1-2 > Interface · Line 1-2']);
    const page = await openDevice(openApp, studio.assistant, room, 'Preamp');
    await clickButton(page, 'Device options');
    await clickButton(page, 'Delete device');
    await expect(page.getByText('3 connections will be removed with it.')).toBeVisible();

    await clickButton(page, 'Delete');

    await expect(getVisibleText(page, '0 cables patched')).toBeVisible();
});

test('without patch.edit, a port opens its signal path and nothing can be edited', async ({ studio, openApp }) => {
    const room = await createPatchedRoom(studio, [TUBE_ROUTE]);
    const page = await openDevice(openApp, studio.frontdesk, room, 'Preamp');
    await expect(page.getByRole('button', { name: /Add ports|Device options/ })).toHaveCount(0);

    await clickButton(page, /^Mic 1 /);

    await expect(page.getByRole('button', { name: 'Preamp Mic 1 → Line 1' })).toBeVisible();
});
