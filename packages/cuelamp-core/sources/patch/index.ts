import type { Area } from '../area';
import { connectionList, connectionType } from './connection';
import { connectionCreateEdit } from './connectionCreate';
import { connectionsUpdateEdit } from './connectionsUpdate';
import { deviceList, deviceType } from './device';
import { deviceCreateEdit } from './deviceCreate';
import { deviceDeleteEdit } from './deviceDelete';
import { deviceUpdateEdit } from './deviceUpdate';
import { patchRecallEdit } from './patchRecall';
import { patchSaveEdit } from './patchSave';
import { portList, portType } from './port';
import { portDeleteEdit } from './portDelete';
import { portDisconnectEdit } from './portDisconnect';
import { portsAddEdit } from './portsAdd';
import { portUpdateEdit } from './portUpdate';
import { savedPatchList, savedPatchType } from './savedPatch';
import { savedPatchDeleteEdit } from './savedPatchDelete';

export * from './connection';
export * from './connectionCreate';
export * from './connectionsUpdate';
export * from './device';
export * from './deviceCreate';
export * from './deviceDelete';
export * from './deviceKinds';
export * from './deviceUpdate';
export * from './patchGraph';
export * from './patchGraphLoad';
export * from './patchRecall';
export * from './patchSave';
export * from './patchSearch';
export * from './patchSheet';
export * from './port';
export * from './portDelete';
export * from './portDisconnect';
export * from './portDrafts';
export * from './portLabels';
export * from './portRun';
export * from './portsAdd';
export * from './portUpdate';
export * from './recallPlan';
export * from './savedPatch';
export * from './savedPatchDelete';
export * from './signalPath';

export const patchArea: Area = {
    recordTypes: [deviceType, portType, connectionType, savedPatchType],
    lists: [deviceList, portList, connectionList, savedPatchList],
    edits: [
        deviceCreateEdit,
        deviceUpdateEdit,
        deviceDeleteEdit,
        portsAddEdit,
        portUpdateEdit,
        portDeleteEdit,
        connectionCreateEdit,
        portDisconnectEdit,
        connectionsUpdateEdit,
        patchSaveEdit,
        patchRecallEdit,
        savedPatchDeleteEdit,
    ],
};
