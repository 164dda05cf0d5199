export const lockScreenText = {
    onShift: 'On shift',
    since: (time: string) => `Since ${time}`,
    next: (details: string) => `Next: ${details}`,
    end: 'End',
    saved: 'Clock-out saved. Open Cuelamp to sync it.',
    clockOutSummary: (time: string | undefined) => `Clock out from the Lock Screen${time ? `, ${time}` : ''}`,
};
