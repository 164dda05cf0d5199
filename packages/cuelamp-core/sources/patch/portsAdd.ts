import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, LIMITS } from '../fields';
import { formatCount } from '../plural';
import { findRecords, getRecord } from '../records/reads';
import { Refusal } from '../refusal';
import { roomType } from '../schedule/room';
import { canEditPatch, deviceType } from './device';
import { PORT_LIMIT_MESSAGE, portType } from './port';
import { createPorts, portDraftsSchema, type PortDraft } from './portDrafts';

/** Two ports with the same key are indistinguishable on screen. */
function getDisplayKey({ direction, signal, label }: PortDraft): string {
    return `${direction}/${signal}/${label.toLowerCase()}`;
}

export const portsAddEdit = defineEdit({
    name: 'ports.add',
    title: 'Add ports',
    method: 'POST',
    path: 'devices/:id/ports',
    input: z.object({ id: idSchema, ports: portDraftsSchema.min(1, 'Enter at least one input or output.') }),
    isAllowed: canEditPatch,
    *decide({ id, ports }) {
        const device = yield* getRecord(deviceType, id);
        const existingPorts = yield* findRecords(portType, { deviceId: id });
        if (existingPorts.length + ports.length > LIMITS.portsPerDevice)
            throw new Refusal('too_many_ports', PORT_LIMIT_MESSAGE);

        const existingKeys = new Set(existingPorts.map(getDisplayKey));
        const duplicate = ports.find((port) => existingKeys.has(getDisplayKey(port)));
        if (duplicate) {
            throw new Refusal(
                'duplicate_label',
                `${device.name} already has an ${duplicate.direction} named “${duplicate.label}”.`,
            );
        }

        const firstSortOrder = Math.max(0, ...existingPorts.map(({ sortOrder }) => sortOrder + 1));
        return {
            changes: createPorts(device, ports, firstSortOrder),
            summary: `Add ${formatCount(ports.length, 'port')} to ${device.name}`,
            historySubjects: { recordType: roomType, ids: [device.roomId] },
        };
    },
});
