import { canEditPatch } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { deferComponent } from '@/navigation/deferComponent';
import { PatchBackground } from './PatchBackground';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Patch: { roomId?: string };
        PatchChanges: { roomId: string };
        DeviceAdd: { roomId: string };
        Device: { id: string };
        PortRun: { deviceId: string };
        Port: { id: string };
        PortPair: { id: string };
        SignalPath: { portId: string };
        SavedPatches: { roomId: string };
        SavedPatch: { id: string };
    }
}

const tab = 'Patch';

export const patchArea: AppArea = {
    screens: {
        Patch: { path: 'patch', tab, Component: deferComponent('PatchScreen') },
        PatchChanges: { path: 'patch/rooms/:roomId/changes', tab, Component: deferComponent('PatchChangesScreen') },
        DeviceAdd: {
            path: 'patch/rooms/:roomId/add',
            tab,
            Component: deferComponent('DeviceAddScreen'),
            isAllowed: canEditPatch,
        },
        Device: { path: 'patch/devices/:id', tab, Component: deferComponent('DeviceScreen') },
        PortRun: {
            path: 'patch/devices/:deviceId/run',
            tab,
            Component: deferComponent('RunScreen'),
            isAllowed: canEditPatch,
        },
        Port: { path: 'patch/ports/:id', tab, Component: deferComponent('PortScreen'), isAllowed: canEditPatch },
        PortPair: {
            path: 'patch/ports/:id/pair',
            tab,
            Component: deferComponent('PortPairScreen'),
            isAllowed: canEditPatch,
        },
        SignalPath: { path: 'patch/ports/:portId/path', tab, Component: deferComponent('SignalPathScreen') },
        SavedPatches: { path: 'patch/rooms/:roomId/saved', tab, Component: deferComponent('SavedPatchesScreen') },
        SavedPatch: { path: 'patch/saved/:id', tab, Component: deferComponent('SavedPatchScreen') },
    },
    Background: PatchBackground,
};
