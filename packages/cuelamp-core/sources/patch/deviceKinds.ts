import type { PortSignal } from './port';

/** In signal flow order, which is also the display order of devices. */
export const DEVICE_KINDS = [
    'microphone',
    'instrument',
    'panel',
    'preamp',
    'compressor',
    'equalizer',
    'effects',
    'console',
    'interface',
    'recorder',
    'monitors',
    'headphones',
    'patchbay',
    'other',
] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

export function toDeviceKind(kind: string): DeviceKind {
    return DEVICE_KINDS.find((knownKind) => knownKind === kind.toLowerCase()) ?? 'other';
}

/** The ports of one signal as typed into a form. `parsePortLabels` reads `inputs` and `outputs`. */
interface PortGroupText {
    inputs: string;
    outputs: string;
    /** Pairs the nth input with the nth output. */
    isPaired: boolean;
}

export type PortGroupsText = Record<PortSignal, PortGroupText>;

const STARTING_PORTS: Record<DeviceKind, Partial<Record<PortSignal, Partial<PortGroupText>>>> = {
    microphone: { analog: { outputs: 'Out' } },
    instrument: { analog: { outputs: 'Out L, Out R' }, midi: { inputs: 'MIDI in', outputs: 'MIDI out' } },
    panel: { analog: { inputs: 'Mic 1–12', outputs: 'Tie 1–12', isPaired: true } },
    preamp: { analog: { inputs: 'Mic 1–4', outputs: 'Line 1–4', isPaired: true } },
    compressor: { analog: { inputs: 'In', outputs: 'Out', isPaired: true } },
    equalizer: { analog: { inputs: 'In', outputs: 'Out', isPaired: true } },
    effects: { analog: { inputs: 'In L, In R', outputs: 'Out L, Out R', isPaired: true } },
    console: { analog: { inputs: 'Channel 1–24', outputs: 'Direct 1–24, Aux 1–4, Mix L, Mix R', isPaired: true } },
    interface: {
        analog: { inputs: 'Line 1–8', outputs: 'Out 1–8, Monitor L, Monitor R' },
        digital: { inputs: 'ADAT in, Clock in', outputs: 'ADAT out, Clock out' },
        midi: { inputs: 'MIDI in', outputs: 'MIDI out' },
    },
    recorder: { analog: { inputs: 'Track in 1–24', outputs: 'Track out 1–24', isPaired: true } },
    monitors: { analog: { inputs: 'Left, Right' } },
    headphones: { analog: { inputs: 'Cue L, Cue R', outputs: 'Phones 1–4' } },
    patchbay: { analog: { inputs: 'In 1–48', outputs: 'Out 1–48', isPaired: true } },
    other: {},
};

export function getStartingPorts(kind: DeviceKind): PortGroupsText {
    const getGroup = (signal: PortSignal) => ({
        inputs: '',
        outputs: '',
        isPaired: false,
        ...STARTING_PORTS[kind][signal],
    });
    return {
        analog: getGroup('analog'),
        digital: getGroup('digital'),
        midi: getGroup('midi'),
        other: getGroup('other'),
    };
}
