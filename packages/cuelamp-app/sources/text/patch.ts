import { formatCount, type DeviceKind, type PortDirection, type SavedPatchKind } from '@cuelamp/core';

function describeLostConnections(count: number): string {
    if (count === 0) return 'Nothing is connected to it.';
    return `${formatCount(count, 'connection')} will be removed with it.`;
}

export const patchText = {
    title: 'Patch',
    room: 'Room',
    search: 'Search devices and ports',
    devices: 'Devices',
    ports: 'Ports',
    addDevice: 'Add device',
    sessionPatch: 'Saved patch',
    cableCount: (count: number) => formatCount(count, 'cable'),
    portCount: (count: number) => formatCount(count, 'port'),
    portUsage: (usedCount: number, count: number) =>
        count === 0 ? 'No ports' : `${usedCount} of ${formatCount(count, 'port')} in use`,
    noMatches: { title: 'Nothing matches', message: 'Try a device’s name and a port number, like “preamp 3”.' },
    noRooms: {
        title: 'No rooms yet',
        message: 'Add a room, then record its gear and how it’s wired.',
        readOnlyMessage: 'An owner or manager adds the studio’s rooms. Their gear and wiring then show here.',
        action: 'Add room',
    },
    noDevices: {
        title: 'No gear in this room yet',
        message: 'Add its mics, outboard and patchbay. Common gear starts with its usual ports.',
        readOnlyMessage: 'Engineers and assistants add the room’s gear and keep its wiring up to date.',
    },
    missing: {
        title: (label: string) => `This ${label} is gone`,
        message: 'It may have been deleted. Go back to see the current patch.',
    },

    kinds: {
        microphone: 'Microphone',
        instrument: 'Instrument',
        panel: 'Wall panel',
        preamp: 'Preamp',
        compressor: 'Compressor',
        equalizer: 'EQ',
        effects: 'Effects',
        console: 'Console',
        interface: 'Interface',
        recorder: 'Recorder',
        monitors: 'Monitors',
        headphones: 'Headphone amp',
        patchbay: 'Patchbay',
        other: 'Other',
    } satisfies Record<DeviceKind, string>,
    directions: { input: 'Inputs', output: 'Outputs' } satisfies Record<PortDirection, string>,

    summary: {
        patched: (count: number) => `${formatCount(count, 'cable')} patched`,
        matchesDefault: 'Matches the room’s default',
        differsFromDefault: (pullCount: number, addCount: number) =>
            `Back to default: pull ${pullCount}, add ${addCount}`,
        noDefault: 'No default saved yet',
        saveDefault: 'Save as the room’s default',
        defaultBadge: 'Default',
        changedBadge: 'Changed',
        recall: 'Save & recall',
        changes: 'Changes',
        sheet: 'Patch sheet',
        sheetFileName: (roomName: string) => `${roomName} patch sheet.pdf`,
    },

    device: {
        options: 'Device options',
        addPorts: 'Add ports',
        search: 'Search ports',
        usage: {
            input: (usedCount: number, count: number) => `${usedCount} of ${count} fed`,
            output: (usedCount: number, count: number) => `${usedCount} of ${count} in use`,
        },
        noPorts: { title: 'No ports yet', message: 'Its inputs and outputs show here once they’re added.' },
        connectRun: 'Connect a run',
        connectRunHint: 'Several outputs to several inputs, in order',
        rename: 'Rename',
        duplicate: 'Duplicate',
        duplicateHint: 'The same ports, with nothing connected',
        copyName: (name: string) => `${name} copy`,
        delete: 'Delete device',
    },
    deletion: {
        title: (name: string) => `Delete ${name}?`,
        message: describeLostConnections,
        done: (name: string) => `Deleted ${name}`,
    },

    form: {
        name: 'Name',
        kind: 'Kind',
        noPorts: 'None',
        portsFooter: 'Separate ports with commas. A range like “Line 1–24” adds all 24.',
        groupTitle: (signalLabel: string) => `${signalLabel} ports`,
        addGroup: (signalLabel: string) => `Add ${signalLabel} ports`,
        preview: (count: number, labels: string) => `${formatCount(count, 'port')}: ${labels}`,
        pair: 'Signal passes through',
        pairExample: (input: string, output: string) => `${input} to ${output}`,
    },

    port: {
        notConnected: 'Not connected',
        connection: {
            input: (name: string) => `From ${name}`,
            output: (name: string, otherCount: number) =>
                otherCount > 0 ? `To ${name}, and ${otherCount} more` : `To ${name}`,
        },
        connectedTitle: { input: 'Fed by', output: 'Feeds' },
        search: { input: 'Find an output to feed it', output: 'Find an input to feed' },
        noCandidates: {
            title: 'Nothing to connect to',
            input: 'Add a device that has an output with the same signal.',
            output: 'Add a device that has an input with the same signal.',
        },
        connectHint: { input: 'Tap an output below to connect it.', output: 'Tap an input below to feed it.' },
        replaceHint: 'Tap an output below to replace this source.',
        free: 'Free',
        connected: 'Connected',
        replaces: (name: string) => `Replaces ${name}`,
        tieLine: (roomName: string) => `Tie line to ${roomName}`,
        disconnect: 'Disconnect',
        disconnectFrom: (name: string) => `Disconnect ${name}`,
        connectedToast: (output: string, input: string, replacedSource: string | undefined) =>
            `${output} now feeds ${input}${replacedSource ? `, replacing ${replacedSource}` : ''}`,
        disconnectedToast: (input: string) => `Disconnected ${input}`,
        edit: 'Edit port',
        signal: 'Signal',
        delete: 'Delete port',
    },

    pair: {
        title: { input: 'Passes through to', output: 'Passes through from' },
        takenBy: (label: string) => `Now paired with ${label}`,
        paired: (input: string, output: string) => `${input} passes through to ${output}`,
        unpaired: (label: string) => `${label} is not paired`,
        none: 'Not paired',
        noneHint: 'The signal path ends at this port',
        noCandidates: { title: 'Nothing to pair with', message: 'A pair is an input and an output of one device.' },
    },

    path: {
        title: 'Signal path',
        open: (stages: string[]) => `Signal path: ${stages.join(', then ')}`,
        hiddenCount: (count: number) => formatCount(count, 'more device'),
        splitFrom: (name: string) => `Split from ${name}`,
        feedCount: (count: number) => `Feeds ${count}`,
        loop: 'Loop',
    },

    run: {
        title: 'Connect a run',
        chooseStart: (deviceName: string) => `Tap the first port of the run on ${deviceName}.`,
        chooseEnd: (portName: string) => `Tap the port that ${portName} connects to. The rest follow in order.`,
        count: 'Number of cables',
        countRange: (maxCount: number) => `Enter a number from 1 to ${maxCount}.`,
        fewer: 'One cable fewer',
        more: 'One cable more',
        route: (output: string, input: string) => `${output} → ${input}`,
        startOver: 'Start over',
        submit: (count: number) => (count > 0 ? `Connect ${formatCount(count, 'cable')}` : 'Connect'),
        done: (count: number) => `Connected ${formatCount(count, 'cable')}`,
    },

    saved: {
        title: 'Saved patches',
        save: 'Save current patch',
        sections: { default: 'Between sessions', named: 'By name', session: 'For sessions' },
        current: 'Current',
        empty: {
            title: 'No saved patches',
            message: 'A saved patch lists the cables to pull and to add to get the room back to it.',
        },
        saveAs: 'Save as',
        kinds: { named: 'By name', default: 'Default', session: 'Session' } satisfies Record<SavedPatchKind, string>,
        namePlaceholder: 'Drum tracking',
        chooseSession: 'Which session is it for?',
        noSessions: 'No sessions in this room around now',
        defaultHint: 'The default is how the room is left between sessions.',
        done: 'Patch saved',
        options: 'Saved patch options',
        replace: {
            action: 'Replace with current patch',
            title: (name: string) => `Replace “${name}”?`,
            message: 'Its saved cables will be replaced by the room’s current ones.',
            confirm: 'Replace',
        },
        delete: 'Delete saved patch',
        deleteMessage: 'The room’s current wiring stays as it is.',
    },

    recall: {
        toPull: 'To pull',
        toAdd: 'To add',
        inPlace: 'In place',
        skipped: 'Skipped',
        to: (name: string) => `To ${name}`,
        savedBy: (name: string | undefined, time: string) => (name ? `Saved by ${name}, ${time}` : `Saved ${time}`),
        submit: 'Recall this patch',
        isCurrent: 'Nothing to pull or add.',
        skippedWarning: (count: number) =>
            `${formatCount(count, 'cable')} can’t be recalled, because gear has gone or changed.`,
        done: (skippedCount: number) =>
            skippedCount > 0 ? `Patch recalled, ${formatCount(skippedCount, 'cable')} skipped` : 'Patch recalled',
    },

    changes: {
        title: 'Recent changes',
        empty: { title: 'No changes yet', message: 'Every change to this room’s patch shows here, with who and when.' },
    },
};
