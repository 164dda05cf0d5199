import { randomUUID } from 'node:crypto';
import {
    buildPortDrafts,
    deriveId,
    getStartingPorts,
    parsePortLabels,
    portGroupsSchema,
    type DeviceKind,
    type PortGroupsText,
} from '@cuelamp/core';

export interface Gear {
    name: string;
    kind: DeviceKind;
    /** Replaces the kind's starting ports, by signal. Labels must be unique within the device. */
    ports?: Partial<PortGroupsText>;
}

/** Builds edit inputs for one room. Ids derive from names, so a port can be written as "Preamp · Mic 1". */
export function createRoomGear(roomId: string) {
    const getDeviceId = (deviceName: string) => deriveId(roomId, deviceName);
    const getPortId = (portName: string) => deriveId(roomId, portName);

    /** Returns the input of `deviceCreateEdit`. */
    function buildDevice({ name, kind, ports }: Gear) {
        const drafts = buildPortDrafts(portGroupsSchema.parse({ ...getStartingPorts(kind), ...ports }), randomUUID);
        const namedDrafts = drafts.map((draft) => {
            const pairedOutput = drafts.find(({ id }) => id === draft.pairedOutputId);
            const pairedOutputId = pairedOutput ? getPortId(`${name} · ${pairedOutput.label}`) : null;
            return { ...draft, id: getPortId(`${name} · ${draft.label}`), pairedOutputId };
        });
        return { id: getDeviceId(name), roomId, name, kind, ports: namedDrafts };
    }

    function buildCable(outputName: string, inputName: string) {
        return { fromPortId: getPortId(outputName), toPortId: getPortId(inputName) };
    }

    /** Each route is "Mic · Out > Preamp · Mic 1", or a run such as "Preamp · Line 1-4 > Interface · Line 5-8". */
    function buildCables(routes: string[]) {
        return routes.flatMap((route) => {
            const [outputNames = [], inputNames = []] = route.split(' > ').map(parsePortLabels);
            return outputNames.map((outputName, index) => buildCable(outputName, inputNames[index] ?? ''));
        });
    }

    return { roomId, getDeviceId, getPortId, buildDevice, buildCable, buildCables };
}

export type RoomGear = ReturnType<typeof createRoomGear>;
