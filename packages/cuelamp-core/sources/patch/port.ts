import { z } from 'zod';
import { idSchema, instantSchema, LIMITS, nameSchema } from '../fields';
import { formatCount } from '../plural';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';

export const PORT_LIMIT_MESSAGE = `A device can have at most ${formatCount(LIMITS.portsPerDevice, 'port')}.`;

export const PORT_SIGNALS = ['analog', 'digital', 'midi', 'other'] as const;
export const portSignalSchema = z.enum(PORT_SIGNALS);
export type PortSignal = z.infer<typeof portSignalSchema>;

export const PORT_SIGNAL_LABELS: Record<PortSignal, string> = {
    analog: 'Analog',
    digital: 'Digital',
    midi: 'MIDI',
    other: 'Other',
};

export const portDirectionSchema = z.enum(['input', 'output']);
export type PortDirection = z.infer<typeof portDirectionSchema>;

const portSchema = baseRecordSchema.extend({
    deviceId: idSchema,
    /** The room of the device. */
    roomId: idSchema,
    label: nameSchema,
    direction: portDirectionSchema,
    signal: portSignalSchema,
    sortOrder: z.int(),
    /** On an input: the output of the same device that carries its signal on. Pairs are one-to-one. */
    pairedOutputId: idSchema.nullable(),
    /** On an input: the edit time of its latest connect or disconnect, which outlives a deleted connection. */
    patchedAt: instantSchema.nullable(),
});
export type Port = z.infer<typeof portSchema>;

export const portType = defineRecordType({
    collection: 'ports',
    label: 'port',
    schema: portSchema,
    getReadFilter: () => ({}),
});

export const portList = defineList({
    recordType: portType,
    params: z.object({ roomId: idSchema, deviceId: idSchema, direction: portDirectionSchema }).partial(),
    buildQuery: ({ roomId, deviceId, direction }) => ({ where: { roomId, deviceId, direction } }),
});

export function arePortsCompatible(left: Port, right: Port): boolean {
    const haveMatchingSignals = left.signal === right.signal || left.signal === 'other' || right.signal === 'other';
    return left.direction !== right.direction && haveMatchingSignals;
}
