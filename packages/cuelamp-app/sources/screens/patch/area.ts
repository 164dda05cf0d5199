import { canEditPatch } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { DeviceAddScreen } from './DeviceAddScreen';
import { DeviceScreen } from './DeviceScreen';
import { PatchBackground } from './PatchBackground';
import { PatchChangesScreen } from './PatchChangesScreen';
import { PatchScreen } from './PatchScreen';
import { PortPairScreen } from './PortPairScreen';
import { PortScreen } from './PortScreen';
import { RunScreen } from './RunScreen';
import { SavedPatchesScreen } from './SavedPatchesScreen';
import { SavedPatchScreen } from './SavedPatchScreen';
import { SignalPathScreen } from './SignalPathScreen';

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
        Patch: { path: 'patch', tab, Component: PatchScreen },
        PatchChanges: { path: 'patch/rooms/:roomId/changes', tab, Component: PatchChangesScreen },
        DeviceAdd: { path: 'patch/rooms/:roomId/add', tab, Component: DeviceAddScreen, isAllowed: canEditPatch },
        Device: { path: 'patch/devices/:id', tab, Component: DeviceScreen },
        PortRun: { path: 'patch/devices/:deviceId/run', tab, Component: RunScreen, isAllowed: canEditPatch },
        Port: { path: 'patch/ports/:id', tab, Component: PortScreen, isAllowed: canEditPatch },
        PortPair: { path: 'patch/ports/:id/pair', tab, Component: PortPairScreen, isAllowed: canEditPatch },
        SignalPath: { path: 'patch/ports/:portId/path', tab, Component: SignalPathScreen },
        SavedPatches: { path: 'patch/rooms/:roomId/saved', tab, Component: SavedPatchesScreen },
        SavedPatch: { path: 'patch/saved/:id', tab, Component: SavedPatchScreen },
    },
    Background: PatchBackground,
};
