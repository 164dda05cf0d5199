import type { Port, SignalStage } from '@cuelamp/core';

/** "Mic 1 → Line 1", or the label of a single port. */
export function formatStagePorts({ ports }: SignalStage): string {
    return ports.map(({ label }) => label).join(' → ');
}

/** Whether the path was traced from this stage. */
export function isTracedStage({ ports, isLoop }: SignalStage, tracedPort: Port): boolean {
    return !isLoop && ports.some(({ id }) => id === tracedPort.id);
}
