import type { Page } from '@playwright/test';
import { DRUM_PATCH_ID, ROOM_A_GEAR } from '../../../dev/sample/patch';
import type { Scene } from '../scene';

const { roomId, getDeviceId, getPortId } = ROOM_A_GEAR;
const PREAMP_PATH = `/patch/devices/${getDeviceId('Preamp rack')}`;
const PORT_PATH = `/patch/ports/${getPortId('Preamp rack · Mic 1')}`;

function createButtonClick(name: string | RegExp) {
    return (page: Page) => page.getByRole('button', { name }).first().click();
}

export const scenes: Scene[] = [
    { name: 'room', viewer: 'assistant', path: '/patch' },
    { name: 'empty', viewer: 'emptyStudioOwner', path: '/patch' },
    { name: 'device', viewer: 'assistant', path: PREAMP_PATH },
    { name: 'device-options', viewer: 'assistant', path: PREAMP_PATH, prepare: createButtonClick('Device options') },
    {
        name: 'add-device',
        viewer: 'assistant',
        path: `/patch/rooms/${roomId}/add`,
        prepare: (page) => page.getByRole('radio', { name: 'Patchbay' }).click(),
    },
    { name: 'picker', viewer: 'assistant', path: PORT_PATH },
    { name: 'edit-port', viewer: 'assistant', path: PORT_PATH, prepare: createButtonClick('Edit port') },
    { name: 'pair', viewer: 'assistant', path: `${PORT_PATH}/pair` },
    { name: 'signal-path', viewer: 'frontdesk', path: `${PORT_PATH}/path` },
    {
        name: 'run',
        viewer: 'assistant',
        path: `${PREAMP_PATH}/run`,
        async prepare(page) {
            await createButtonClick(/^Line 1 /)(page);
            await page.getByRole('searchbox').fill('interface');
            await createButtonClick(/^Line 2 /)(page);
        },
    },
    { name: 'saved', viewer: 'engineer', path: `/patch/rooms/${roomId}/saved` },
    {
        name: 'save-to-session',
        viewer: 'engineer',
        path: `/patch/rooms/${roomId}/saved`,
        async prepare(page) {
            await createButtonClick('Save current patch')(page);
            await page.getByRole('radio', { name: 'Session' }).click();
        },
    },
    { name: 'recall', viewer: 'engineer', path: `/patch/saved/${DRUM_PATCH_ID}` },
    { name: 'changes', viewer: 'engineer', path: `/patch/rooms/${roomId}/changes` },
];
