import { z } from 'zod';
import { idSchema, LIMITS, nameSchema } from '../fields';
import { createRecord, type Change } from '../records/changes';
import { Refusal } from '../refusal';
import type { Device } from './device';
import { PORT_LIMIT_MESSAGE, PORT_SIGNALS, portDirectionSchema, portSignalSchema, portType, type Port } from './port';
import { portLabelsSchema } from './portLabels';

/** A port that does not exist yet. `pairedOutputId` refers to another draft of the same edit. */
const portDraftSchema = z.object({
    id: idSchema,
    label: nameSchema,
    direction: portDirectionSchema,
    signal: portSignalSchema,
    pairedOutputId: idSchema.nullable().default(null),
});
export type PortDraft = z.infer<typeof portDraftSchema>;

export const portDraftsSchema = z.array(portDraftSchema).max(LIMITS.portsPerDevice, PORT_LIMIT_MESSAGE);

/** The port fields of a form, by signal. */
export const portGroupsSchema = z.record(
    portSignalSchema,
    z.object({ inputs: portLabelsSchema, outputs: portLabelsSchema, isPaired: z.boolean() }),
);

export function buildPortDrafts(groups: z.output<typeof portGroupsSchema>, createId: () => string): PortDraft[] {
    return PORT_SIGNALS.flatMap((signal) => {
        const { inputs, outputs, isPaired } = groups[signal];
        const outputDrafts = outputs.map((label): PortDraft => ({
            id: createId(),
            label,
            direction: 'output',
            signal,
            pairedOutputId: null,
        }));
        const inputDrafts = inputs.map((label, index): PortDraft => {
            const pairedOutput = isPaired ? outputDrafts[index] : undefined;
            return { id: createId(), label, direction: 'input', signal, pairedOutputId: pairedOutput?.id ?? null };
        });
        return [...inputDrafts, ...outputDrafts];
    });
}

/** Returns drafts with the labels, signals and pairs of `ports`, under new ids. */
export function copyPorts(ports: Port[], createId: () => string): PortDraft[] {
    const copies = ports.map((original) => ({ original, id: createId() }));
    return copies.map(({ id, original: { label, direction, signal, pairedOutputId } }) => {
        const pairedCopy = copies.find(({ original }) => original.id === pairedOutputId);
        return { id, label, direction, signal, pairedOutputId: pairedCopy?.id ?? null };
    });
}

export function createInvalidPairRefusal(): Refusal {
    return new Refusal('invalid_pair', 'A pair is one input and one output of the same device.');
}

export function createPorts(device: Pick<Device, 'id' | 'roomId'>, drafts: PortDraft[], firstSortOrder = 0): Change[] {
    const unpairedOutputIds = new Set(drafts.filter(({ direction }) => direction === 'output').map(({ id }) => id));
    for (const { direction, pairedOutputId } of drafts) {
        if (pairedOutputId === null) continue;
        if (direction !== 'input' || !unpairedOutputIds.has(pairedOutputId)) throw createInvalidPairRefusal();
        unpairedOutputIds.delete(pairedOutputId);
    }
    return drafts.map((draft, index) =>
        createRecord(portType, {
            ...draft,
            deviceId: device.id,
            roomId: device.roomId,
            sortOrder: firstSortOrder + index,
            patchedAt: null,
        }),
    );
}
