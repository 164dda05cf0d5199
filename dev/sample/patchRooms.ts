import type { Gear } from './patchGear';

interface SampleRoomPatch {
    gear: Gear[];
    defaultRoutes: string[];
}

const MONITOR_ROUTES = ['Interface · Monitor L > Nearfields · Left', 'Interface · Monitor R > Nearfields · Right'];
const CUE_ROUTES = ['Interface · Out 7 > Cue amp · Cue L', 'Interface · Out 8 > Cue amp · Cue R'];

export const ROOM_A_FIXED_ROUTES = [
    ...MONITOR_ROUTES,
    ...CUE_ROUTES,
    'Interface · Clock out > Preamp rack · Word clock',
    'Wall panel · Tie 5-8 > Console · Channel 5-8',
    'Console · Direct 5-8 > Patchbay · In 5-8',
    'Patchbay · Out 5-8 > Interface · Line 5-8',
    'Console · Aux 1 > Plate reverb · In L',
    'Console · Aux 2 > Plate reverb · In R',
    'Plate reverb · Out L > Console · Channel 23',
    'Plate reverb · Out R > Console · Channel 24',
    'Stage piano · MIDI out > Interface · MIDI in',
];

export const SAMPLE_ROOM_PATCHES: Record<string, SampleRoomPatch> = {
    'Room A': {
        gear: [
            { name: 'Tube mic', kind: 'microphone' },
            { name: 'Ribbon mic', kind: 'microphone' },
            { name: 'Stage piano', kind: 'instrument' },
            { name: 'Wall panel', kind: 'panel' },
            {
                name: 'Preamp rack',
                kind: 'preamp',
                ports: { digital: { inputs: 'Word clock', outputs: 'ADAT', isPaired: false } },
            },
            { name: 'Leveler', kind: 'compressor' },
            { name: 'FET limiter', kind: 'compressor' },
            { name: 'Rented EQ', kind: 'equalizer' },
            { name: 'Plate reverb', kind: 'effects' },
            { name: 'Console', kind: 'console' },
            { name: 'Interface', kind: 'interface' },
            { name: 'Nearfields', kind: 'monitors' },
            { name: 'Cue amp', kind: 'headphones' },
            { name: 'Patchbay', kind: 'patchbay' },
        ],
        defaultRoutes: [
            ...ROOM_A_FIXED_ROUTES,
            'Wall panel · Tie 3-4 > Preamp rack · Mic 1-2',
            'Preamp rack · Line 1-2 > Interface · Line 1-2',
        ],
    },
    'Room B': {
        gear: [
            { name: 'Choir left', kind: 'microphone' },
            { name: 'Choir right', kind: 'microphone' },
            { name: 'Valve preamp', kind: 'preamp' },
            { name: 'Tape machine', kind: 'recorder' },
            { name: 'Interface', kind: 'interface' },
            { name: 'Nearfields', kind: 'monitors' },
            { name: 'Cue amp', kind: 'headphones' },
        ],
        defaultRoutes: [
            ...MONITOR_ROUTES,
            ...CUE_ROUTES,
            'Choir left · Out > Valve preamp · Mic 1',
            'Choir right · Out > Valve preamp · Mic 2',
            'Valve preamp · Line 1-4 > Tape machine · Track in 1-4',
            'Tape machine · Track out 1-4 > Interface · Line 1-4',
        ],
    },
    Booth: {
        gear: [
            { name: 'Broadcast mic', kind: 'microphone' },
            { name: 'Guest mic', kind: 'microphone' },
            { name: 'Voice preamp', kind: 'preamp' },
            { name: 'Interface', kind: 'interface' },
            { name: 'Cue amp', kind: 'headphones' },
        ],
        defaultRoutes: [
            ...CUE_ROUTES,
            'Broadcast mic · Out > Voice preamp · Mic 1',
            'Guest mic · Out > Voice preamp · Mic 2',
            'Voice preamp · Line 1-2 > Interface · Line 1-2',
        ],
    },
};
