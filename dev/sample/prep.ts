import { randomUUID } from 'node:crypto';
import {
    addMinutes,
    buildSessionOverlapFilter,
    CHECKLIST_KINDS,
    checklistItemTickEdit,
    checklistNoteAddEdit,
    checklistTemplateSaveEdit,
    findRecords,
    sessionType,
    type ChecklistKind,
    type Session,
} from '@cuelamp/core';
import type { SampleStudio } from './team';

const TEMPLATES: Record<ChecklistKind, string[]> = {
    arrival: [
        'Power up console and outboard',
        'Set up mics and stands',
        'Water and coffee in the lounge',
        'Line check every input',
        'Check the headphone mixes',
        'Open the session template',
    ],
    closeout: [
        'Back up the session to two drives',
        'Send rough mixes to the client',
        'Photograph outboard settings',
        'Return mics to the locker',
        'Zero the console and patchbay',
    ],
};
const TICK_INTERVAL_MINUTES = 6;
const RECENT_SESSION_MINUTES = 3 * 24 * 60;

/** Ticks the first `itemCount` items at intervals that end before `finishedAt`. */
async function tickItems(
    { staff, runEdit }: SampleStudio,
    session: Session,
    kind: ChecklistKind,
    finishedAt: string,
    itemCount = TEMPLATES[kind].length,
): Promise<void> {
    for (const [index, text] of TEMPLATES[kind].slice(0, itemCount).entries()) {
        await runEdit(
            text.includes('lounge') ? staff.frontdesk : staff.assistant,
            checklistItemTickEdit,
            { sessionId: session.id, kind, text, done: true },
            addMinutes(finishedAt, (index - itemCount) * TICK_INTERVAL_MINUTES),
        );
    }
}

export async function loadSamplePrep(studio: SampleStudio): Promise<void> {
    const { now, staff } = studio;
    for (const kind of CHECKLIST_KINDS) {
        await studio.runEdit(staff.manager, checklistTemplateSaveEdit, { kind, items: TEMPLATES[kind] });
    }
    const sessions = await studio.read(
        findRecords(sessionType, buildSessionOverlapFilter(addMinutes(now, -RECENT_SESSION_MINUTES), undefined), {
            orderBy: { field: 'end', direction: 'asc' },
        }),
    );

    for (const session of sessions.filter(({ start }) => start <= now)) {
        await tickItems(studio, session, 'arrival', session.start);
    }
    const endedSessions = sessions.filter(({ end }) => end <= now);
    for (const session of endedSessions) {
        const itemCount = session === endedSessions.at(-1) ? 3 : TEMPLATES.closeout.length;
        await tickItems(studio, session, 'closeout', addMinutes(session.end, 40), itemCount);
    }

    const nextSession = sessions.find(({ start }) => start > now);
    if (!nextSession) throw new Error('The sample schedule has no upcoming session');
    await studio.runEdit(
        staff.frontdesk,
        checklistNoteAddEdit,
        { sessionId: nextSession.id, kind: 'arrival', id: randomUUID(), text: 'Drummer is left-handed.' },
        addMinutes(now, -150),
    );
    await tickItems(studio, nextSession, 'arrival', now, 3);
}
